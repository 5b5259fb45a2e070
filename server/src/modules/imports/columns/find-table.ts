import { hasLink } from '../cells/links.ts';
import { truncateText } from '../cells/text.ts';
import {
  ImportFileError,
  isBlankCell,
  MAX_LEADING_ROW_COUNT,
  MAX_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from '../files/sheet.ts';
import { countKnownHeaders, MAX_HEADER_LENGTH, type Column } from './match-columns.ts';

const SAMPLE_CELL_COUNT = 20;

export interface Table {
  sheetName: string | null;
  headerRow: SheetRow | null;
  columns: Column[];
  rows: SheetRow[];
}

/** Without `sheetName`, takes the first sheet that has links near its top. */
export function findTable(sheets: Sheet[], sheetName: string | undefined): Table {
  const sheet =
    sheets.find(({ name }) => name === sheetName) ??
    sheets.find(({ rows }) => rows.slice(0, MAX_LEADING_ROW_COUNT).some(isDataRow)) ??
    sheets[0];
  if (!sheet) throw new ImportFileError('no_rows');

  const headerIndex = findHeaderIndex(sheet.rows.slice(0, MAX_LEADING_ROW_COUNT));
  const headerRow = sheet.rows[headerIndex] ?? null;
  const rows = sheet.rows.slice(headerIndex + 1);
  if (rows.length > MAX_ROW_COUNT) throw new ImportFileError('too_many_rows');

  const columnCount = Math.max(0, ...sheet.rows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, columnIndex) => ({
    header: truncateText(headerRow?.cells[columnIndex]?.text ?? '', MAX_HEADER_LENGTH),
    sampleCells: rows
      .flatMap(({ cells }) => cells[columnIndex] ?? [])
      .filter((cell) => !isBlankCell(cell))
      .slice(0, SAMPLE_CELL_COUNT),
  }));
  return { sheetName: sheet.name, headerRow, columns, rows };
}

function isDataRow({ cells }: SheetRow): boolean {
  return cells.some(hasLink);
}

/** Returns -1 when the sheet has no header. */
function findHeaderIndex(leadingRows: SheetRow[]): number {
  const headerCounts = leadingRows.map((row) =>
    isDataRow(row) ? 0 : countKnownHeaders(row.cells.map(({ text }) => text)),
  );
  const maxHeaderCount = Math.max(0, ...headerCounts);
  if (maxHeaderCount >= 2) return headerCounts.indexOf(maxHeaderCount);

  // Otherwise the header is a label above the first link: a known one, or else the nearest.
  const dataIndex = leadingRows.findIndex(isDataRow);
  const linkColumnIndex = leadingRows[dataIndex]?.cells.findIndex(hasLink);
  if (linkColumnIndex === undefined) return 0;
  const labels = leadingRows.slice(0, dataIndex).map(({ cells }) => cells[linkColumnIndex]?.text);
  const knownIndex = labels.findLastIndex((label, index) => label && headerCounts[index] === 1);
  return knownIndex === -1 ? labels.findLastIndex(Boolean) : knownIndex;
}
