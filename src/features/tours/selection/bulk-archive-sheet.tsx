import { getErrorMessage } from '@/api/errors';
import { ConfirmSheet, Notice } from '@/components';
import { formatCount, pluralize } from '@/lib/pluralize';

import type { BulkSheetProps } from './bulk-sheet-props';
import { useSetArchived } from './use-set-archived';

export function BulkArchiveSheet({ tours, isOpen, onClose, onDone }: BulkSheetProps) {
  const { setArchived, isPending, error, reset } = useSetArchived(true, { isErrorHandled: true });
  const tourCount = formatCount(tours.length, 'tour');

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={() => {
        reset();
        onClose();
      }}
      title={`Not renewing ${tourCount}?`}
      message="Archived tours leave the list, the gallery, link checks and reminders. They keep their history and any unpaid invoices, and still count toward your plan."
      confirmLabel={`Archive ${tourCount}`}
      onConfirm={() => setArchived(tours, onDone)}
      isLoading={isPending}
      error={error && getErrorMessage(error)}
    >
      <Notice
        icon="bulb-outline"
        message={`Remember to free the ${pluralize(tours.length, 'slot')} at your host too.`}
      />
    </ConfirmSheet>
  );
}
