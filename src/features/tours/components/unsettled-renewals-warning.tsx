import { Notice } from '@/components';
import { collectCharges, sumCharges } from '@/features/invoicing/charges';
import { formatTotals } from '@/lib/money';
import { formatCount } from '@/lib/pluralize';

import type { Tour } from '../types';
import { useRankedTours } from '../use-ranked-tours';

/** Says what money owed would be forgotten by deleting `tours`. */
export function UnsettledRenewalsWarning({ tours }: { tours: Tour[] }) {
  const { unbilledRenewals, unpaidInvoices } = collectCharges(useRankedTours(tours));
  const charges = [...unbilledRenewals, ...unpaidInvoices];
  if (charges.length === 0) return null;

  const total = formatTotals(sumCharges(charges));
  const amount = total ? ` (${total})` : '';
  return (
    <Notice
      title={`${formatCount(charges.length, 'renewal is', 'renewals are')} not paid yet${amount}`}
      message="Archive instead to keep track of what you are owed."
    />
  );
}
