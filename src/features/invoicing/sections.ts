import type { RankedTour } from '@/features/tours/attention';
import { formatTotals } from '@/lib/money';

import {
  type Charges,
  type ChargeStage,
  type ClientGroup,
  collectCharges,
  groupByClient,
  sumCharges,
} from './charges';

export type InvoicingItem =
  | { type: 'heading'; key: string; title: string; subtitle: string; total?: string }
  | { type: 'clientCharges'; key: string; stage: ChargeStage; group: ClientGroup };

/** Flattens the To invoice view into list items. It is empty when no charge is open. */
export function getInvoicingItems(rankedTours: RankedTour[]): InvoicingItem[] {
  const charges = collectCharges(rankedTours);
  return [
    ...getCards(charges, 'toInvoice'),
    ...addHeading({ title: 'Worth a check', subtitle: 'These may still need an invoice.' }, [
      ...getCards(charges, 'unbilledRenewals'),
      ...getCards(charges, 'staleStatuses'),
    ]),
    ...addHeading(
      {
        title: 'Awaiting payment',
        subtitle: 'Invoiced and not paid yet.',
        total: formatTotals(sumCharges(charges.unpaidInvoices)),
      },
      getCards(charges, 'unpaidInvoices'),
    ),
    ...addHeading(
      { title: 'Ready to renew', subtitle: 'Paid. Extend the hosting, then mark them renewed.' },
      getCards(charges, 'paidNotRenewed'),
    ),
  ];
}

function getCards(charges: Charges, stage: ChargeStage): InvoicingItem[] {
  return groupByClient(charges[stage]).map((group) => ({
    type: 'clientCharges',
    key: `${stage}:${group.key}`,
    stage,
    group,
  }));
}

function addHeading(
  heading: { title: string; subtitle: string; total?: string },
  cards: InvoicingItem[],
): InvoicingItem[] {
  return cards.length === 0 ? [] : [{ type: 'heading', key: heading.title, ...heading }, ...cards];
}
