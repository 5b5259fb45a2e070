import { DAY_MS } from './clock.ts';

// A calendar date is a YYYY-MM-DD string. The arithmetic reads and writes it in UTC only, so no
// time zone or daylight-saving transition can move it to another day.

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function toCalendarDate(timestampMs: number): string {
  const date = new Date(timestampMs);
  return `${date.getUTCFullYear()}-${padNumber(date.getUTCMonth() + 1)}-${padNumber(date.getUTCDate())}`;
}

export function getDateInTimeZone(instant: Date, timeZone: string): string {
  let formatter = formatterByTimeZone.get(timeZone);
  if (!formatter) {
    // The Swedish locale formats dates as YYYY-MM-DD.
    formatter = new Intl.DateTimeFormat('sv-SE', { timeZone });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatter.format(instant);
}

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  // Newer Node versions also accept a UTC offset, which has no daylight-saving rules.
  return /^[a-z]/i.test(timeZone);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarDate(Date.parse(date) + dayCount * DAY_MS);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

/** The result falls on anchorDay, or on the last day of a month that is shorter than that. */
export function addMonths(date: string, monthCount: number, anchorDay = getDayOfMonth(date)) {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1 + monthCount;
  const lastDayOfMonthMs = Date.UTC(year, monthIndex + 1, 0);
  return toCalendarDate(Math.min(Date.UTC(year, monthIndex, anchorDay), lastDayOfMonthMs));
}
