import readExcelFile, { type CellValue, type SheetData } from 'read-excel-file/universal';

import { unescapeFormula } from '../../exports/formula-escaping.ts';
import { cleanText } from '../cells/text.ts';
import { readArchive } from './read-archive.ts';
import { getCellKey, scanWorkbook, type SheetMetadata } from './scan-workbook.ts';
import { ImportFileError, trimCells, type Cell, type Sheet, type SheetRow } from './sheet.ts';

/** Shared strings and merged cells let a small workbook repeat a long text in many cells. */
const MAX_CHARACTER_COUNT = 10_000_000;

export async function readXlsx(content: Buffer): Promise<Sheet[]> {
  try {
    // The scan comes first: read-excel-file has no size limits of its own.
    const sheetsMetadata = scanWorkbook(await readArchive(content));
    const sheets = await readExcelFile(new Blob([new Uint8Array(content)]));
    const budget = { characterCount: MAX_CHARACTER_COUNT };
    return sheets.flatMap(({ sheet: name, data }) => {
      const metadata = sheetsMetadata.get(name);
      return metadata ? [{ name, rows: toSheetRows(data, metadata, budget) }] : [];
    });
  } catch (error) {
    // Neither library has one error type for malformed input.
    throw error instanceof ImportFileError ? error : new ImportFileError('unreadable_workbook');
  }
}

function toSheetRows(
  data: SheetData,
  metadata: SheetMetadata,
  budget: { characterCount: number },
): SheetRow[] {
  return data.flatMap((values, rowIndex) => {
    if (values.every((value) => value === null)) return [];
    const cells = values.map((_, columnIndex): Cell => {
      const originRow = metadata.mergeOriginRows.get(getCellKey(rowIndex, columnIndex)) ?? rowIndex;
      const key = getCellKey(originRow, columnIndex);
      const value = data[originRow]?.[columnIndex] ?? '';
      budget.characterCount -= typeof value === 'string' ? value.length : 0;
      if (budget.characterCount < 0) throw new ImportFileError('workbook_too_large');
      return {
        text: formatValue(value),
        isNumber: typeof value === 'number',
        numberFormat: metadata.numberFormats.get(key),
        hyperlink: metadata.hyperlinks.get(key),
      };
    });
    return [{ rowNumber: rowIndex + 1, cells: trimCells(cells) }];
  });
}

function formatValue(value: CellValue): string {
  if (!(value instanceof Date)) return unescapeFormula(cleanText(String(value)));
  // A date cell has no time zone; read-excel-file returns its wall-clock time as UTC.
  return Number.isNaN(value.getTime()) ? '#####' : value.toISOString().slice(0, 10);
}
