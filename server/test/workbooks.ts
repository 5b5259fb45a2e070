import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Builds a minimal XLSX file whose one worksheet has `rowsXml` as its sheet data. */
export function createWorkbookFromXml(rowsXml: string, trailingXml = ''): Buffer {
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="Tours" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rowsXml}</sheetData>${trailingXml}</worksheet>`,
  };
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)] as const);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

/** Takes up to 26 columns of text that needs no XML escaping. */
export function createWorkbook(rows: string[][]): Buffer {
  const rowsXml = rows.map((texts, rowIndex) => {
    const cellsXml = texts.map((text, columnIndex) => {
      const address = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
      return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return createWorkbookFromXml(rowsXml.join(''));
}
