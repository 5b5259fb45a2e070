import { inferColumnFormat, selectReading } from '../cells/column-format.ts';
import { DATE_ORDERS, getDateReadings } from '../cells/dates.ts';
import { hasLink } from '../cells/links.ts';
import { truncateText } from '../cells/text.ts';
import type { ImportField } from '../columns/fields.ts';
import { findTable, type Table } from '../columns/find-table.ts';
import { matchColumns } from '../columns/match-columns.ts';
import { readSheets } from '../files/read-sheets.ts';
import { ImportFileError, type Cell } from '../files/sheet.ts';
import type { ImportRow } from '../import-row.ts';
import type { SpreadsheetLayout, SpreadsheetOptions } from '../schemas.ts';
import { parseRow } from './parse-row.ts';
import { readPriceColumn } from './price-column.ts';

const EXAMPLE_COUNT = 2;
const MAX_EXAMPLE_LENGTH = 80;
const EXTRA_CELLS_MESSAGE =
  'This row has more cells than the header. Put quotation marks around any value with a comma in it.';

interface SpreadsheetSettings extends SpreadsheetOptions {
  defaultCurrency: string;
}

/** Converts a CSV or XLSX file to import rows, and describes how it was read. */
export async function readSpreadsheet(
  content: Buffer,
  settings: SpreadsheetSettings,
): Promise<{ rows: ImportRow[]; layout: SpreadsheetLayout }> {
  const sheets = (await readSheets(content)).filter(({ rows }) => rows.length > 0);
  const table = findTable(sheets, settings.sheetName);
  if (table.rows.length === 0 && sheets.length === 1) throw new ImportFileError('no_rows');

  const fields = settings.fields ?? matchColumns(table.columns);
  const columnIndexes = getColumnIndexes(table, fields);
  const headers = mapByField(
    columnIndexes,
    table.columns.map(({ header }) => header),
  );
  const rowCells = table.rows.map(({ cells }) => mapByField(columnIndexes, cells));

  const dateCells = rowCells.map((cells) => {
    const text = cells.get('termEndDate')?.text ?? '';
    return { text, readings: getDateReadings(text) };
  });
  const dates = inferColumnFormat(DATE_ORDERS, dateCells, settings.dateOrder);
  const prices = readPriceColumn(
    rowCells.map((cells) => ({
      priceCell: cells.get('renewalPrice') ?? { text: '' },
      currencyText: cells.get('currency')?.text ?? '',
    })),
    { ...settings, header: headers.get('renewalPrice') ?? '' },
  );

  const rows = table.rows.map((sheetRow, index) => {
    const row = parseRow({
      rowNumber: sheetRow.rowNumber,
      cells: rowCells[index] ?? new Map<ImportField, Cell>(),
      headers,
      termEndDate: selectReading(dateCells[index]?.readings ?? {}, dates.format),
      price: prices.values[index] ?? {},
    });
    // An unquoted delimiter shifts the values that follow it into other columns.
    const hasExtraCells = sheetRow.cells.length > (table.headerRow?.fieldCount ?? Infinity);
    return hasExtraCells ? { ...row, errors: [EXTRA_CELLS_MESSAGE] } : row;
  });
  const layout = {
    sheetNames: sheets.flatMap(({ name }) => name ?? []),
    sheetName: table.sheetName,
    columns: table.columns.map(({ header, sampleCells }, columnIndex) => ({
      header,
      examples: [...new Set(sampleCells.map(({ text }) => text))]
        .slice(0, EXAMPLE_COUNT)
        .map((text) => truncateText(text, MAX_EXAMPLE_LENGTH)),
      field: fields[columnIndex] ?? null,
    })),
    hasLinkColumn: columnIndexes.has('url'),
    dateQuestion: dates.question,
    decimalQuestion: prices.question,
    currencies: prices.currencies,
  };
  return { rows, layout };
}

function getColumnIndexes(table: Table, fields: (ImportField | null)[]): Map<ImportField, number> {
  const columnIndexes = new Map<ImportField, number>();
  fields.slice(0, table.columns.length).forEach((field, columnIndex) => {
    if (field) columnIndexes.set(field, columnIndex);
  });
  // A column of hyperlinked titles gives both the title and the link.
  const titleIndex = fields.indexOf('title');
  if (!columnIndexes.has('url') && table.columns[titleIndex]?.sampleCells.some(hasLink)) {
    columnIndexes.set('url', titleIndex);
  }
  return columnIndexes;
}

function mapByField<Item>(columnIndexes: Map<ImportField, number>, items: Item[]) {
  const itemsByField = new Map<ImportField, Item>();
  for (const [field, columnIndex] of columnIndexes) {
    const item = items[columnIndex];
    if (item !== undefined) itemsByField.set(field, item);
  }
  return itemsByField;
}
