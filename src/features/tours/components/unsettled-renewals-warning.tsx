import { Notice } from '@/components';
import { formatTotals, sumByCurrency } from '@/lib/money';
import { formatCount } from '@/lib/pluralize';

import { getRecordedPrice } from '../price';
import type { Tour } from '../types';

/** Says what money owed would be forgotten by deleting `tours`. */
export function UnsettledRenewalsWarning({ tours }: { tours: Tour[] }) {
  const renewals = tours.flatMap((tour) => tour.unsettledRenewals);
  if (renewals.length === 0) return null;

  const totals = sumByCurrency(renewals.flatMap((renewal) => getRecordedPrice(renewal) ?? []));
  const amount = totals.length > 0 ? ` (${formatTotals(totals)})` : '';
  return (
    <Notice
      title={`${formatCount(renewals.length, 'renewal is', 'renewals are')} not paid yet${amount}`}
      message="Archive instead to keep track of what you are owed."
    />
  );
}
