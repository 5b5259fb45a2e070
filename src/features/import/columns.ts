import type { ImportField, Spreadsheet, SpreadsheetLayout } from './types';

const LETTER_COUNT = 26;

export function getFields({ options, layout }: Spreadsheet): (ImportField | null)[] {
  return options.fields ?? layout.columns.map((column) => column.field);
}

/** Takes `field` away from any other column. Earlier answers go too: they were about those columns. */
export function assignField(
  spreadsheet: Spreadsheet,
  columnIndex: number,
  field: ImportField | null,
): Spreadsheet {
  const fields = getFields(spreadsheet).map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field ? null : currentField;
  });
  return { ...spreadsheet, options: { sheetName: spreadsheet.options.sheetName, fields } };
}

export function isLayoutCurrent(spreadsheet: Spreadsheet): boolean {
  const fields = getFields(spreadsheet);
  return spreadsheet.layout.columns.every((column, index) => column.field === fields[index]);
}

export function hasQuestions({ dateQuestion, decimalQuestion, currencies }: SpreadsheetLayout) {
  return dateQuestion !== null || decimalQuestion !== null || currencies.length > 0;
}

/** Returns a spreadsheet's name for a column: A to Z, then AA. */
export function getColumnLetters(columnIndex: number): string {
  const prefix =
    columnIndex < LETTER_COUNT ? '' : getColumnLetters(Math.floor(columnIndex / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % LETTER_COUNT));
}
