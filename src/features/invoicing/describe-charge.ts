import { EXPIRY_COLORS, formatDaysLeft, formatStaleStatus } from '@/features/tours/labels';
import { type CalendarDate, formatShortDate } from '@/lib/dates';
import type { ColorName } from '@/theme/tokens';

import type { Charge } from './charges';

/** Returns the line under a charge's title, which says what term the charge is for. */
export function describeChargeTerm(
  { tour, attention, renewal }: Charge,
  today: CalendarDate,
): { text: string; color: ColorName } {
  const prefix = tour.isArchived ? 'Archived • ' : '';
  if (renewal) {
    const suffix = renewal.invoiceStatus === 'to_invoice' ? ' without an invoice' : '';
    const text = `${prefix}Renewed from ${formatShortDate(renewal.previousEnd, today)}${suffix}`;
    return { text, color: 'text-muted' };
  }

  if (!attention.isDue || attention.daysLeft === null) {
    const text = tour.termEndDate
      ? `Term end ${formatShortDate(tour.termEndDate, today)}`
      : 'No term date';
    return { text: prefix + text, color: 'text-muted' };
  }

  const daysLeft = formatDaysLeft(attention.daysLeft);
  const color = EXPIRY_COLORS[attention.expiryState];
  if (attention.isInvoiceStatusStale) {
    return { text: `${formatStaleStatus(tour.invoiceStatus)} • ${daysLeft}`, color };
  }
  return {
    text: attention.expiryState === 'expiring' ? `Expiring • ${daysLeft}` : daysLeft,
    color,
  };
}
