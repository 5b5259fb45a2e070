import type { InvoiceStatus, InvoiceStatusChanges } from '@/features/tours/types';

import { type Charge, type ChargeStage, type ClientGroup, getToursToRenew } from './charges';

export type StatusAction =
  'markInvoiced' | 'markPaid' | 'waiveCharge' | 'requireInvoice' | 'confirmStatus';

export type ChargeAction =
  StatusAction | 'emailClient' | 'assignClient' | 'markSomePaid' | 'markRenewed';

/** `confirmStatus` keeps each tour's status, and moves it to the coming renewal. */
const STATUS_BY_ACTION: Record<StatusAction, InvoiceStatus | null> = {
  markInvoiced: 'invoiced',
  markPaid: 'paid',
  waiveCharge: 'none',
  requireInvoice: 'to_invoice',
  confirmStatus: null,
};

const ACTIONS_BY_STAGE: Record<ChargeStage, ChargeAction[]> = {
  toInvoice: ['assignClient', 'emailClient', 'markInvoiced', 'markPaid', 'markRenewed'],
  unbilledRenewals: ['assignClient', 'emailClient', 'markInvoiced', 'markPaid', 'waiveCharge'],
  staleStatuses: ['requireInvoice', 'confirmStatus'],
  unpaidInvoices: ['markPaid', 'markSomePaid', 'markRenewed', 'waiveCharge'],
  paidNotRenewed: ['markRenewed'],
};

/** Returns the actions that apply to `group`, the most likely first. */
export function getChargeActions(stage: ChargeStage, group: ClientGroup): ChargeAction[] {
  if (group.isReadOnly) return [];

  const hasToursToRenew = getToursToRenew(group.charges).length > 0;
  const isAvailable: Partial<Record<ChargeAction, boolean>> = {
    assignClient: group.clientId === null,
    emailClient: group.clientId !== null,
    markSomePaid: group.charges.length > 1,
    markRenewed: hasToursToRenew,
    // A due tour with the status `none` would be flagged "To invoice" again.
    waiveCharge: !hasToursToRenew,
  };
  return ACTIONS_BY_STAGE[stage].filter((action) => isAvailable[action] ?? true);
}

/** Builds the request that applies `action` to each of `charges`. */
export function createStatusChanges(charges: Charge[], action: StatusAction): InvoiceStatusChanges {
  const status = STATUS_BY_ACTION[action];
  return {
    tours: charges
      .filter((charge) => charge.renewal === null)
      .map(({ tour, attention }) => ({
        id: tour.id,
        invoiceStatus: status ?? tour.invoiceStatus,
        // Without a term, the server would infer one from the date and advance an older renewal.
        invoiceTerm: attention.isDue ? 'next' : tour.invoiceTerm,
        termEndDate: tour.termEndDate,
      })),
    renewals: charges.flatMap(({ renewal }) =>
      renewal ? { id: renewal.id, invoiceStatus: status ?? renewal.invoiceStatus } : [],
    ),
  };
}
