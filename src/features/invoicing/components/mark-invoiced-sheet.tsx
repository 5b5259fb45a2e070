import { getErrorMessage } from '@/api/errors';
import { ConfirmSheet } from '@/components';
import { useSetInvoiceStatuses } from '@/features/tours/renewal-queries';
import { formatCount } from '@/lib/pluralize';

import { createStatusChanges } from '../charge-actions';
import type { ClientGroup } from '../charges';

interface MarkInvoicedSheetProps {
  group: ClientGroup;
  isOpen: boolean;
  onClose: () => void;
}

/** Follows "E-mail client". It asks, because the app cannot know whether the e-mail was sent. */
export function MarkInvoicedSheet({ group, isOpen, onClose }: MarkInvoicedSheetProps) {
  const setStatuses = useSetInvoiceStatuses({ isErrorHandled: true });

  function closeSheet() {
    setStatuses.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={`Sent to ${group.clientName}?`}
      message={`${formatCount(group.charges.length, 'renewal')} will move to Awaiting payment.`}
      confirmLabel="Yes, mark invoiced"
      cancelLabel="Not yet"
      onConfirm={() =>
        setStatuses.mutate(createStatusChanges(group.charges, 'markInvoiced'), {
          onSuccess: closeSheet,
        })
      }
      isLoading={setStatuses.isPending}
      error={setStatuses.error && getErrorMessage(setStatuses.error)}
    />
  );
}
