import { ConfirmSheet } from '@/components';
import { UnsettledRenewalsWarning } from '@/features/tours/components/unsettled-renewals-warning';
import type { Tour } from '@/features/tours/types';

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
      <UnsettledRenewalsWarning tours={[tour]} />
    </ConfirmSheet>
  );
}
