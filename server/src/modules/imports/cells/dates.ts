import { z } from 'zod';
import type { Readings } from './column-format.ts';
import { toKeyword } from './text.ts';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
type DateOrder = (typeof DATE_ORDERS)[number];

const MAX_DATE_TEXT_LENGTH = 80;
const MONTH_NAME_LOCALES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt', 'sv', 'da', 'pl'];
const TIME_OF_DAY = /(?:(?<=\d)T|[\s,]+(?:at\s+)?)\d{1,2}:\d{2}.*$/i;
const YEAR_FIRST = /^(\d{4})[-/. 年년]+(\d{1,2})[-/. 月월]+(\d{1,2})[.日일]?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+'?(\d{4}|\d{2})\.?$/;
/** A date cell that lost its format: days since 1899-12-30, from 1995 to 2091. */
const SERIAL_NUMBER = /^(3[5-9]|[4-6]\d)\d{3}(?:[.,]\d+)?$/;
const FILLER_WORD =
  /^(?:st|nd|rd|th|er|of|the|de|del|(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?)$/;

const MONTH_NUMBERS = createMonthNumbers();

/** Returns the `YYYY-MM-DD` date that `cellText` means in each order that is possible. */
export function getDateReadings(cellText: string): Readings<DateOrder> {
  if (cellText.length > MAX_DATE_TEXT_LENGTH) return {};
  const text = cellText
    .normalize('NFKC')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(TIME_OF_DAY, '');

  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) {
    return {
      day_first: formatDate(year, second, first),
      month_first: formatDate(year, first, second),
    };
  }
  const date = parseUnambiguousDate(text);
  return { day_first: date, month_first: date };
}

function parseUnambiguousDate(text: string): string | undefined {
  const [, year, month, day] = YEAR_FIRST.exec(text) ?? COMPACT.exec(text) ?? [];
  if (year) return formatDate(year, month, day);
  if (SERIAL_NUMBER.test(text)) {
    return new Date(Date.UTC(1899, 11, 30 + parseInt(text, 10))).toISOString().slice(0, 10);
  }
  return parseDateWithMonthName(text);
}

function parseDateWithMonthName(text: string): string | undefined {
  const keyword = toKeyword(text);
  const words = (keyword.match(/\p{L}+/gu) ?? []).filter((word) => !FILLER_WORD.test(word));
  const numbers = keyword.match(/\d+/g) ?? [];
  if (words.length !== 1 || numbers.length !== 2) return undefined;

  const month = MONTH_NUMBERS.get(words.join());
  const [day, year] = numbers[0]?.length === 4 ? numbers.toReversed() : numbers;
  return formatDate(year, month, day);
}

/** Returns undefined unless the parts are a calendar date. A two-digit year is in this century. */
function formatDate(year = '', month = '', day = ''): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(date) ? date : undefined;
}

function createMonthNumbers(): Map<string, string> {
  const monthNumbers = new Map([
    ['sept', '9'],
    ['mrz', '3'],
  ]);
  for (const locale of MONTH_NAME_LOCALES) {
    for (const month of ['long', 'short'] as const) {
      // With a day, the name takes the grammatical case that it has in a date.
      const format = new Intl.DateTimeFormat(locale, { day: 'numeric', month, timeZone: 'UTC' });
      for (let monthIndex = 0; monthIndex < 12; monthIndex += 1) {
        const parts = format.formatToParts(Date.UTC(2000, monthIndex));
        const name = parts.find(({ type }) => type === 'month')?.value ?? '';
        monthNumbers.set(toKeyword(name), String(monthIndex + 1));
      }
    }
  }
  return monthNumbers;
}
