import { stripVTControlCharacters } from 'node:util';

const MAX_QUOTE_LENGTH = 40;
const CONTROL_CHARACTERS = /[^\P{Cc}\t\n\r]/gu;
const PLACEHOLDER = /^(?:[-–—?]+|#?n\/a|null)$/i;
const EMPTY_VALUE_KEYWORDS = new Set(['none', 'na', 'tbd', 'tbc', 'tba', 'unknown']);

/** Removes what cannot be stored or shown, such as NUL and unpaired surrogates. */
export function cleanText(text: string): string {
  return stripVTControlCharacters(text)
    .replace(CONTROL_CHARACTERS, '')
    .replace(/\p{Cs}/gu, '')
    .normalize('NFC')
    .trim();
}

/** Reduces text to lower-case words without accents or punctuation: `Payé.` becomes `paye`. */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** True for the marks that people type into a cell that has no value. */
export function isPlaceholder(text: string): boolean {
  return text === '' || PLACEHOLDER.test(text);
}

/** Like `isPlaceholder`, with words that could be a name but are never a date or an amount. */
export function isEmptyValue(text: string): boolean {
  return isPlaceholder(text) || EMPTY_VALUE_KEYWORDS.has(text.toLowerCase());
}

/** Shortens `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/\p{Cs}$/u, '')}…`;
}

/** Quotes a cell's text in a message. */
export function quoteText(text: string): string {
  return `“${truncateText(text, MAX_QUOTE_LENGTH)}”`;
}
