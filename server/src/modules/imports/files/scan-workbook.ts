import { posix } from 'node:path';

import { ImportFileError, MAX_LEADING_ROW_COUNT, MAX_ROW_COUNT } from './sheet.ts';
import { findElements, walkXml, type XmlElement } from './walk-xml.ts';

const WORKBOOK_PATH = 'xl/workbook.xml';
/** read-excel-file allocates every cell between A1 and the last value. */
const MAX_GRID_CELL_COUNT = 3_000_000;
const MAX_FORMAT_LENGTH = 255;
const HYPERLINK_FORMULA = /^\s*HYPERLINK\(\s*"([^"]+)"\s*[,;)]/i;

type Archive = Map<string, string>;

/** What read-excel-file does not report about a sheet. Each map's key is `getCellKey`. */
export interface SheetMetadata {
  hyperlinks: Map<string, string>;
  numberFormats: Map<string, string>;
  /** For a cell that is merged with those above it, the index of the row that holds the value. */
  mergeOriginRows: Map<string, number>;
}

interface WorkbookScan {
  archive: Archive;
  numberFormatsByStyle: (string | undefined)[];
  filledRowCount: number;
  gridCellCount: number;
}

export function getCellKey(rowIndex: number, columnIndex: number): string {
  return `${rowIndex}:${columnIndex}`;
}

/** Returns the visible sheets' metadata by name. Hidden sheets count toward the limits too. */
export function scanWorkbook(archive: Archive): Map<string, SheetMetadata> {
  const scan: WorkbookScan = {
    archive,
    numberFormatsByStyle: readNumberFormats(archive.get('xl/styles.xml')),
    filledRowCount: 0,
    gridCellCount: 0,
  };
  const targets = readRelationships(archive, WORKBOOK_PATH);
  const sheetsMetadata = new Map<string, SheetMetadata>();
  const scannedPaths = new Set<string>();
  for (const { attributes } of findElements(archive.get(WORKBOOK_PATH), 'sheet')) {
    const { name = '', state = 'visible' } = attributes;
    const path = posix.resolve('/xl', targets.get(getRelationshipId(attributes)) ?? '').slice(1);
    if (scannedPaths.has(path)) throw new ImportFileError('unreadable_workbook');
    scannedPaths.add(path);
    const metadata = scanWorksheet(scan, path);
    if (state === 'visible') sheetsMetadata.set(name, metadata);
  }
  return sheetsMetadata;
}

function scanWorksheet(scan: WorkbookScan, path: string): SheetMetadata {
  const metadata: SheetMetadata = {
    hyperlinks: new Map(),
    numberFormats: new Map(),
    mergeOriginRows: new Map(),
  };
  const targets = readRelationships(scan.archive, path);
  const extent = { rowCount: 0, filledRowCount: 0, filledColumnCount: 0 };
  let hasValue = false;
  let formula = '';

  function visitCell({ attributes }: XmlElement) {
    const { rowIndex, columnIndex } = parseAddress(attributes.r);
    const hyperlink = HYPERLINK_FORMULA.exec(formula)?.[1];
    const numberFormat = scan.numberFormatsByStyle[Number(attributes.s)];
    if (hyperlink) metadata.hyperlinks.set(getCellKey(rowIndex, columnIndex), hyperlink);
    if (numberFormat) metadata.numberFormats.set(getCellKey(rowIndex, columnIndex), numberFormat);
    if (hasValue) {
      if (rowIndex >= extent.filledRowCount) addFilledRow(scan);
      extent.filledRowCount = Math.max(extent.filledRowCount, rowIndex + 1);
      extent.filledColumnCount = Math.max(extent.filledColumnCount, columnIndex + 1);
    }
    hasValue = false;
    formula = '';
  }

  function visitRange({ name, attributes }: XmlElement) {
    const [start, end = start] = (attributes.ref ?? '').split(':');
    const { rowIndex: firstRow, columnIndex } = parseAddress(start);
    const lastRow = Math.min(parseAddress(end).rowIndex, Math.max(firstRow, extent.rowCount - 1));
    const target = targets.get(getRelationshipId(attributes));
    // Excel stores a URL's fragment apart from the rest.
    const fragment = attributes.location ? `#${attributes.location}` : '';
    addGridCells(scan, Math.max(0, lastRow - firstRow));
    for (let rowIndex = firstRow; rowIndex <= lastRow; rowIndex += 1) {
      const key = getCellKey(rowIndex, columnIndex);
      if (name === 'mergeCell') metadata.mergeOriginRows.set(key, firstRow);
      else if (target) metadata.hyperlinks.set(key, target + fragment);
    }
  }

  walkXml(scan.archive.get(path), (element) => {
    const { name, text, attributes } = element;
    if (name === 'v' || name === 't') hasValue ||= text !== '';
    else if (name === 'f') formula = text;
    else if (name === 'c') visitCell(element);
    else if (name === 'row') {
      extent.rowCount = Math.max(extent.rowCount + 1, Number(attributes.r) || 0);
    } else if (name === 'hyperlink' || name === 'mergeCell') visitRange(element);
  });
  addGridCells(scan, extent.rowCount + extent.filledRowCount * extent.filledColumnCount);
  return metadata;
}

function addFilledRow(scan: WorkbookScan): void {
  scan.filledRowCount += 1;
  if (scan.filledRowCount > MAX_ROW_COUNT + MAX_LEADING_ROW_COUNT) {
    throw new ImportFileError('too_many_rows');
  }
}

function addGridCells(scan: WorkbookScan, cellCount: number): void {
  scan.gridCellCount += cellCount;
  if (scan.gridCellCount > MAX_GRID_CELL_COUNT) throw new ImportFileError('workbook_too_large');
}

/** Converts an address such as `AB12` to zero-based indexes. */
function parseAddress(address = ''): { rowIndex: number; columnIndex: number } {
  const [, letters, digits] = /^([A-Z]{1,3})(\d{1,7})$/.exec(address) ?? [];
  if (!letters || !digits) throw new ImportFileError('unreadable_workbook');
  const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

function readRelationships(archive: Archive, partPath: string) {
  const xml = archive.get(`${posix.dirname(partPath)}/_rels/${posix.basename(partPath)}.rels`);
  return new Map(
    findElements(xml, 'Relationship').map(({ attributes }) => [attributes.Id, attributes.Target]),
  );
}

function getRelationshipId(attributes: XmlElement['attributes']): string | undefined {
  return Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1];
}

/** Returns the custom number format of each cell style, by style index. */
function readNumberFormats(stylesXml: string | undefined): (string | undefined)[] {
  const formatCodes = new Map(
    findElements(stylesXml, 'numFmt')
      .filter(({ parentName }) => parentName === 'numFmts')
      .map(({ attributes }) => [
        attributes.numFmtId,
        attributes.formatCode?.slice(0, MAX_FORMAT_LENGTH),
      ]),
  );
  return findElements(stylesXml, 'xf')
    .filter(({ parentName }) => parentName === 'cellXfs')
    .map(({ attributes }) => formatCodes.get(attributes.numFmtId));
}
