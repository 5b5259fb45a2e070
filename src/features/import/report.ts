import { INVOICE_STATUS_LABELS } from '@/features/tours/labels';
import { formatDate } from '@/lib/dates';
import { formatShortMoney } from '@/lib/money';
import { formatCount } from '@/lib/pluralize';

import type { ImportReport, ReportRow } from './types';

export function countSkippedRows({ counts, rows }: ImportReport): number {
  return rows.length - counts.new - counts.updated;
}

export function countUndatedTours({ rows }: ImportReport): number {
  return rows.filter((row) => row.outcome === 'new' && !row.values.termEndDate).length;
}

/** Returns null when the import would change nothing. */
export function getConfirmLabel({ counts }: ImportReport): string | null {
  if (counts.new === 0 && counts.updated === 0) return null;
  if (counts.new === 0) return `Update ${formatCount(counts.updated, 'tour')}`;
  return `Import ${formatCount(counts.new + counts.updated, 'tour')}`;
}

export function getSummaryTitle({ counts }: ImportReport): string {
  if (counts.new > 0) return `${formatCount(counts.new, 'tour')} added`;
  return counts.updated > 0 ? `${formatCount(counts.updated, 'tour')} updated` : 'Nothing to add';
}

export function formatRowValues({ values, hostName }: ReportRow): string {
  const { clientName, termEndDate, termMonths, renewalPrice, currency, invoiceStatus } = values;
  const details = [
    clientName,
    termEndDate && `Ends ${formatDate(termEndDate)}`,
    termMonths && formatCount(termMonths, 'month'),
    renewalPrice && currency && formatShortMoney({ amount: renewalPrice, currency }),
    invoiceStatus && invoiceStatus !== 'none' && INVOICE_STATUS_LABELS[invoiceStatus],
  ].filter(Boolean);
  return details.length > 0 ? details.join(' • ') : (hostName ?? '');
}
