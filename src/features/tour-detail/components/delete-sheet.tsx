import { ConfirmSheet, Notice } from '@/components';
import { getRecordedPrice } from '@/features/tours/price';
import type { Tour, UnsettledRenewal } from '@/features/tours/types';
import { formatTotals, sumByCurrency } from '@/lib/money';
import { formatCount, pluralize } from '@/lib/pluralize';

function describeUnsettledRenewals(renewals: UnsettledRenewal[]): string {
  const prices = renewals.map(getRecordedPrice).filter((price) => price !== null);
  const total = prices.length > 0 ? ` (${formatTotals(sumByCurrency(prices))})` : '';
  const verb = pluralize(renewals.length, 'has', 'have');
  return `${formatCount(renewals.length, 'renewal')}${total} ${verb} not been paid. Deleting the tour removes that record.`;
}

interface DeleteSheetProps {
  tour: Tour;
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function DeleteSheet({ tour, ...props }: DeleteSheetProps) {
  return (
    <ConfirmSheet
      {...props}
      title="Delete this tour?"
      message={`“${tour.title}” and its history are removed from Panokeep for good. The tour stays at ${tour.hostName}.`}
      confirmLabel="Delete for good"
      isDestructive
    >
      {tour.unsettledRenewals.length > 0 && (
        <Notice message={describeUnsettledRenewals(tour.unsettledRenewals)} />
      )}
    </ConfirmSheet>
  );
}
