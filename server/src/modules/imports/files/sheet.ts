import { ApiError } from '../../../http/errors.ts';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 200;
/** The header is expected within this many non-blank rows of the top. */
export const MAX_LEADING_ROW_COUNT = 30;

export interface Cell {
  /** A workbook's date is `YYYY-MM-DD`, and its number has a decimal point and no grouping. */
  text: string;
  /** True for a workbook's numeric cell, whose `text` does not depend on a locale. */
  isNumber?: boolean;
  /** The workbook's display format, which can name a currency. */
  numberFormat?: string;
  hyperlink?: string;
}

export interface SheetRow {
  /** One-based, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: Cell[];
  /** A CSV record's field count, blank fields included. */
  fieldCount?: number;
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Blank rows are omitted. */
  rows: SheetRow[];
}

const FILE_ERROR_MESSAGES = {
  file_too_large: 'That file is larger than 5 MB. Split it into smaller files.',
  too_many_rows: 'One import takes up to 10,000 rows. Split the list into smaller parts.',
  too_many_columns: 'That sheet has more than 200 columns. Delete the ones that you don’t need.',
  workbook_too_large:
    'That workbook holds too much to read. Copy the tours into a new workbook, or save their sheet as “CSV UTF-8”.',
  not_utf8:
    'That file isn’t UTF-8 text. In Excel, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”, and pick the new file.',
  legacy_workbook:
    'That workbook has a password or is in the old .xls format. Save it as “Excel Workbook (.xlsx)” without a password.',
  unreadable_workbook:
    'That file is damaged or isn’t an Excel workbook. Save or export it as .xlsx or “CSV UTF-8”.',
  malformed_csv:
    'A quotation mark (") is out of place. Open the file in a spreadsheet app and save it again.',
  no_rows: 'There are no tours in that file. It needs one row for each tour, with its link.',
};

/** A fault of the whole input, as opposed to one row's. */
export class ImportFileError extends ApiError {
  constructor(code: keyof typeof FILE_ERROR_MESSAGES, rowNumber?: number) {
    super(400, code, `${rowNumber ? `Row ${rowNumber}: ` : ''}${FILE_ERROR_MESSAGES[code]}`);
  }
}

export function isBlankCell(cell: Cell): boolean {
  return cell.text === '' && !cell.hyperlink;
}

/** Returns `cells` without the blank cells at the end. */
export function trimCells(cells: Cell[]): Cell[] {
  const columnCount = cells.findLastIndex((cell) => !isBlankCell(cell)) + 1;
  if (columnCount > MAX_COLUMN_COUNT) throw new ImportFileError('too_many_columns');
  return cells.slice(0, columnCount);
}
