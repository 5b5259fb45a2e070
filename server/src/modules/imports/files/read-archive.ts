import { text } from 'node:stream/consumers';

import yauzl from 'yauzl';

import { ImportFileError } from './sheet.ts';

/** A workbook of 10,000 rows and 20 columns expands to about 12 MB. */
const MAX_EXPANDED_BYTES = 32 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;

/**
 * Returns the text of each archive entry by path. yauzl stops at an entry that inflates past its
 * declared size, so the sum of the declared sizes bounds the work.
 */
export async function readArchive(content: Buffer): Promise<Map<string, string>> {
  const archive = await yauzl.fromBufferPromise(content);
  if (archive.entryCount > MAX_ENTRY_COUNT) throw new ImportFileError('workbook_too_large');

  const entries = new Map<string, string>();
  let expandedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    expandedBytes += entry.uncompressedSize;
    if (expandedBytes > MAX_EXPANDED_BYTES) throw new ImportFileError('workbook_too_large');
    entries.set(entry.fileName, await text(await archive.openReadStreamPromise(entry)));
  }
  return entries;
}
