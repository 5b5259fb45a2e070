import type { Schemas } from '@/api/types';

export type ImportReport = Schemas['ImportReport'];
export type ReportRow = Schemas['ImportReportRow'];
export type Outcome = ReportRow['outcome'];
export type SpreadsheetLayout = Schemas['SpreadsheetLayout'];
export type SpreadsheetOptions = Schemas['SpreadsheetOptions'];
export type SpreadsheetColumn = SpreadsheetLayout['columns'][number];
export type ImportField = NonNullable<SpreadsheetColumn['field']>;

export type Upload = { fileName: string; contentBase64: string; options: SpreadsheetOptions };

/** `layout` is how the server read the file most recently. */
export type Spreadsheet = Upload & { layout: SpreadsheetLayout };

export type ImportSource = { text: string } | Upload;
