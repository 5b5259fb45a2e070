import type { InvoiceStatus, TourRow } from '../../db/schema/tours.ts';

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  none: 'Not invoiced',
  to_invoice: 'To invoice',
  invoiced: 'Invoiced',
  paid: 'Paid',
};

export const INVOICE_TERM_LABELS: Record<TourRow['invoiceTerm'], string> = {
  current: 'Current term',
  next: 'Next term',
};

export function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}
