import { extractUrls } from '../../links/extract-urls.ts';
import { MAX_LINK_TEXT_LENGTH } from '../../links/parse-tour-link.ts';
import type { Cell } from '../files/sheet.ts';

const WRITTEN_URL = /^(?:https?:\/\/|www\.)\S*[^.…\s]$/i;

/** A URL written in the cell wins, since editing a cell's text leaves its old hyperlink behind. */
export function getLinkText({ text, hyperlink }: Cell): string {
  return WRITTEN_URL.test(text) ? text : (hyperlink ?? text);
}

/** True for a web address with a path, which a name such as `Booking.com` does not have. */
export function hasLink(cell: Cell): boolean {
  const text = getLinkText(cell).slice(0, MAX_LINK_TEXT_LENGTH);
  return text.includes('/') && extractUrls(text).some((url) => /^https?:/i.test(url));
}
