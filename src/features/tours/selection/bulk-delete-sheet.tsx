import { getErrorMessage } from '@/api/errors';
import { ConfirmSheet, showToast } from '@/components';
import { formatCount } from '@/lib/pluralize';

import { UnsettledRenewalsWarning } from '../components/unsettled-renewals-warning';
import { useBulkDeleteTours } from '../queries';
import type { BulkSheetProps } from './bulk-sheet-props';

export function BulkDeleteSheet({ tours, isOpen, onClose, onDone }: BulkSheetProps) {
  const { mutate, isPending, error, reset } = useBulkDeleteTours({ isErrorHandled: true });
  const tourCount = formatCount(tours.length, 'tour');

  function deleteTours() {
    mutate(
      tours.map((tour) => tour.id),
      {
        onSuccess: (_result, tourIds) => {
          showToast(`${formatCount(tourIds.length, 'tour')} deleted`);
          onDone();
        },
      },
    );
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={() => {
        reset();
        onClose();
      }}
      title={`Delete ${tourCount}?`}
      message="This also deletes renewal and check history, and can't be undone. Nothing changes at your host."
      confirmLabel={`Delete ${tourCount}`}
      isDestructive
      onConfirm={deleteTours}
      isLoading={isPending}
      error={error && getErrorMessage(error)}
    >
      <UnsettledRenewalsWarning tours={tours} />
    </ConfirmSheet>
  );
}
