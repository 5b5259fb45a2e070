import { INVOICE_STATUS_OPTIONS } from '@/features/tour-form/options';
import { getInvoiceStatusPill, type TourPill } from '@/features/tours/pills';
import type { InvoiceStatus } from '@/features/tours/types';

// On a renewal, `none` is a settled state: nothing is owed.
const NO_CHARGE_LABEL = 'No charge';

export const RENEWAL_STATUS_OPTIONS = INVOICE_STATUS_OPTIONS.map((option) =>
  option.value === 'none' ? { ...option, label: NO_CHARGE_LABEL } : option,
);

export function getRenewalStatusPill(invoiceStatus: InvoiceStatus): TourPill {
  const pill = getInvoiceStatusPill(invoiceStatus);
  return invoiceStatus === 'none' ? { ...pill, label: NO_CHARGE_LABEL } : pill;
}
