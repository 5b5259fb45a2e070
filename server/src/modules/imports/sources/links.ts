import { collapseWhitespace } from '../../../http/schemas.ts';
import { extractUrls } from '../../links/extract-urls.ts';
import { MAX_LINK_TEXT_LENGTH, parseTourLink } from '../../links/parse-tour-link.ts';
import { MAX_TITLE_LENGTH } from '../../tours/schemas.ts';
import { cleanText, isPlaceholder, truncateText } from '../cells/text.ts';
import { ImportFileError, MAX_ROW_COUNT } from '../files/sheet.ts';
import type { ImportRow } from '../import-row.ts';

/** A line break inside an HTML tag does not end the entry. */
const ENTRY = /(?:<[^<>]{1,2000}>|[^\r\n<]+|<)+/g;
const ADJACENT_LINK_SEPARATOR = /[,;|](?=https?:\/\/)/gi;

export function createImportRow(rowNumber: number, linkText: string, titleText = ''): ImportRow {
  const result = parseTourLink(linkText);
  const link = result.isValid ? result.link : null;
  const row: ImportRow = { rowNumber, link, values: {}, errors: [], warnings: [] };
  if (!result.isValid) {
    row.errors.push(isPlaceholder(linkText.trim()) ? 'This row has no link.' : result.message);
  }

  const title = collapseWhitespace(cleanText(titleText));
  if (title !== '' && title !== linkText) row.values.title = truncateText(title, MAX_TITLE_LENGTH);
  if (row.values.title && title.length > MAX_TITLE_LENGTH) {
    row.warnings.push(`The title is shortened to ${MAX_TITLE_LENGTH} characters.`);
  }
  return row;
}

export function readLinks(links: { url: string; title?: string | null }[]): ImportRow[] {
  return links.map(({ url, title }, index) => createImportRow(index + 1, url, title ?? ''));
}

/** Gives a row for each link in `text`, and an invalid row for each line that has none. */
export function readPastedText(text: string): ImportRow[] {
  const rows: ImportRow[] = [];
  for (const [entry] of text.matchAll(ENTRY)) {
    if (entry.trim() === '') continue;
    const spacedEntry = entry.replace(ADJACENT_LINK_SEPARATOR, ' ');
    const isTooLong = spacedEntry.split(/\s/).some((word) => word.length > MAX_LINK_TEXT_LENGTH);
    const urls = isTooLong ? [] : extractUrls(spacedEntry);
    if (rows.length + Math.max(urls.length, 1) > MAX_ROW_COUNT) {
      throw new ImportFileError('too_many_rows');
    }
    for (const linkText of urls.length > 0 ? urls : [entry]) {
      const row = createImportRow(rows.length + 1, linkText);
      // The text identifies an invalid row in the preview.
      if (!row.link) row.values.title = truncateText(cleanText(linkText), MAX_TITLE_LENGTH);
      rows.push(row);
    }
  }
  return rows;
}
