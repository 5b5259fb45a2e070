import type { InvoiceStatus, TourRow } from '../../db/schema/tours.ts';
import { addMonths, countDaysBetween, getDayOfMonth } from '../../lib/calendar-date.ts';
import type { Studio } from '../studios/studio-context.ts';

const MIN_RENEWAL_WINDOW_DAYS = 30;

type Term = Pick<TourRow, 'termEndDate' | 'termAnchorDay' | 'termMonths'>;
type Invoice = Pick<TourRow, 'invoiceStatus' | 'invoiceTerm'>;
type StudioCalendar = Pick<Studio, 'today' | 'reminderLeadDays'>;

export function isBilled(invoiceStatus: InvoiceStatus): boolean {
  return invoiceStatus === 'invoiced' || invoiceStatus === 'paid';
}

/** The columns for an end date that is set by hand or by import, which resets the anchor day. */
export function createTermEnd(studio: StudioCalendar, termEndDate: string | null) {
  return {
    termEndDate,
    termAnchorDay: termEndDate ? getDayOfMonth(termEndDate) : null,
    termEndSetOn: termEndDate ? studio.today : null,
  };
}

export function getNextTermEndDate({ termEndDate, termAnchorDay, termMonths }: Term) {
  if (!termEndDate || !termMonths) return null;
  return addMonths(termEndDate, termMonths, termAnchorDay ?? undefined);
}

/** A bill recorded inside the renewal window is for the next term; before it, for the current one. */
export function getInvoiceTerm(
  studio: StudioCalendar,
  { termEndDate, invoiceStatus }: Pick<TourRow, 'termEndDate' | 'invoiceStatus'>,
): TourRow['invoiceTerm'] {
  if (!isBilled(invoiceStatus)) return 'next';
  const windowDays = Math.max(MIN_RENEWAL_WINDOW_DAYS, ...studio.reminderLeadDays);
  const isInWindow = termEndDate && countDaysBetween(studio.today, termEndDate) <= windowDays;
  return isInWindow ? 'next' : 'current';
}

/** A renewal inherits only a bill that was for the term that it starts. */
export function getRenewalInvoiceStatus({ invoiceStatus, invoiceTerm }: Invoice): InvoiceStatus {
  return isBilled(invoiceStatus) && invoiceTerm === 'next' ? invoiceStatus : 'to_invoice';
}
