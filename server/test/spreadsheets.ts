import { readFileSync } from 'node:fs';
import type { SpreadsheetOptions } from '../src/modules/imports/schemas.ts';
import { readSpreadsheet } from '../src/modules/imports/sources/spreadsheet.ts';

export function readCaseFile(fileName: string): Buffer {
  return readFileSync(new URL(`cases/${fileName}`, import.meta.url));
}

export function readContent(content: string | Buffer, options: SpreadsheetOptions = {}) {
  return readSpreadsheet(Buffer.from(content), { ...options, defaultCurrency: 'USD' });
}

/** Reads a sheet that has a link column and one column of `texts`. */
export function readColumn(header: string, texts: string[], options?: SpreadsheetOptions) {
  const lines = texts.map((text, index) => `https://tours.example/${index}\t${text}`);
  return readContent([`Link\t${header}`, ...lines].join('\n'), options);
}

export function createUpload(content: string | Buffer, options?: SpreadsheetOptions) {
  return { contentBase64: Buffer.from(content).toString('base64'), options };
}

export async function previewContent(user, content: string | Buffer, options?: SpreadsheetOptions) {
  const request = user.post('/imports/spreadsheet/preview').send(createUpload(content, options));
  return (await request.expect(200)).body;
}

export async function importContent(user, content: string | Buffer, options?: SpreadsheetOptions) {
  const request = user.post('/imports/spreadsheet').send(createUpload(content, options));
  return (await request.expect(200)).body;
}

export async function listTours(user) {
  return (await user.get('/tours').expect(200)).body.items;
}
