import type { IconName } from '@/components';

import type { ChargeAction } from './charge-actions';

export const ACTION_LABELS: Record<ChargeAction, { label: string; icon: IconName }> = {
  emailClient: { label: 'E-mail client', icon: 'mail-outline' },
  assignClient: { label: 'Assign client', icon: 'person-add-outline' },
  markInvoiced: { label: 'Mark invoiced', icon: 'receipt-outline' },
  markPaid: { label: 'Mark paid', icon: 'checkmark-circle-outline' },
  markSomePaid: { label: 'Only some paid', icon: 'checkmark-done-outline' },
  markRenewed: { label: 'Mark renewed', icon: 'refresh-outline' },
  waiveCharge: { label: 'No charge', icon: 'remove-circle-outline' },
  requireInvoice: { label: 'Needs an invoice', icon: 'receipt-outline' },
  confirmStatus: { label: 'For this renewal', icon: 'checkmark-outline' },
};
