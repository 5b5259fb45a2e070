import dayjs from 'dayjs';

import type { Tour } from '@/features/tours/types';
import { toCalendarDate, type CalendarDate } from '@/lib/dates';

/** Previews the end date for a term length that the server has not been sent yet. */
export function getRenewedEndDate(
  { termEndDate, termAnchorDay }: Pick<Tour, 'termEndDate' | 'termAnchorDay'>,
  termMonths: number,
): CalendarDate | null {
  if (termEndDate === null || !Number.isInteger(termMonths) || termMonths < 1) return null;
  const end = dayjs(termEndDate).add(termMonths, 'month');
  const day = Math.min(termAnchorDay ?? end.date(), end.daysInMonth());
  return toCalendarDate(end.date(day).toDate());
}
