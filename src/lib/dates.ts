import dayjs from 'dayjs';

/** A day without a time or time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
type Instant = string | number;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
export const MS_PER_DAY = 86_400_000;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | Instant): CalendarDate {
  return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return dayjs(date).toDate();
}

export function getToday(): CalendarDate {
  return toCalendarDate(Date.now());
}

export function getMsUntilMidnight(): number {
  return dayjs().add(1, 'day').startOf('day').diff(dayjs());
}

export function getDaysBetween(from: CalendarDate, to: CalendarDate): number {
  // Date.parse gives both dates the same offset, so daylight saving cannot shorten a day.
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

/** Counts month boundaries and ignores the day: January 31 to February 1 is 1. */
export function getMonthsBetween(from: CalendarDate, to: CalendarDate): number {
  return getMonthIndex(to) - getMonthIndex(from);
}

function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return dayjs(date).add(monthCount, 'month').format(CALENDAR_DATE_FORMAT);
}

export function formatDate(date: CalendarDate): string {
  return dayjs(date).format('MMM D, YYYY');
}

export function formatLongDate(date: CalendarDate): string {
  return dayjs(date).format('MMMM D, YYYY');
}

/** Omits the year when it is the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return dayjs(date).isSame(today, 'year') ? dayjs(date).format('MMM D') : formatDate(date);
}

/** Omits the year when it is the year of `today`. */
export function formatMonth(date: CalendarDate, today: CalendarDate): string {
  return dayjs(date).format(dayjs(date).isSame(today, 'year') ? 'MMMM' : 'MMMM YYYY');
}

export function formatTime(instant: Instant): string {
  return dayjs(instant).format('h:mm A');
}

export function formatDateTime(instant: Instant, today: CalendarDate): string {
  return `${formatRelativeDay(toCalendarDate(instant), today)}, ${formatTime(instant)}`;
}

function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  const daysAgo = getDaysBetween(date, today);
  if (daysAgo === 0) return 'Today';
  return daysAgo === 1 ? 'Yesterday' : formatShortDate(date, today);
}
