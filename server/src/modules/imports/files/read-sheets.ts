import { readCsv } from './read-csv.ts';
import { readXlsx } from './read-xlsx.ts';
import { ImportFileError, MAX_FILE_BYTES, type Sheet } from './sheet.ts';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of password-protected workbooks. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Reads a CSV or XLSX file. The format comes from the content, since names are often wrong. */
export async function readSheets(content: Buffer): Promise<Sheet[]> {
  if (content.length > MAX_FILE_BYTES) throw new ImportFileError('file_too_large');
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw new ImportFileError('legacy_workbook');
  return signature === ZIP_SIGNATURE ? readXlsx(content) : [readCsv(content)];
}
