import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import { Button, Notice, OfflineBanner, playHaptic, Sheet, showToast } from '@/components';
import { formatCount } from '@/lib/pluralize';

import { useBulkUpdateTours } from '../queries';
import { BulkEditFields } from './bulk-edit-fields';
import {
  type BulkEditValues,
  createBulkEditSchema,
  getFieldErrors,
  getSharedCurrency,
  toBulkChanges,
  UNCHANGED_VALUES,
} from './bulk-edit-values';
import type { BulkSheetProps } from './bulk-sheet-props';

export function BulkEditSheet({ tours, isOpen, onClose, onDone }: BulkSheetProps) {
  const isOffline = useIsOffline();
  const { mutate, isPending, error } = useBulkUpdateTours({ isErrorHandled: true });
  const editableTours = tours.filter((tour) => !tour.isReadOnly);
  const readOnlyCount = tours.length - editableTours.length;
  const tourCount = formatCount(editableTours.length, 'tour');
  const form = useForm<BulkEditValues>({
    resolver: zodResolver(createBulkEditSchema(editableTours)),
    defaultValues: UNCHANGED_VALUES,
  });

  function saveChanges(values: BulkEditValues) {
    mutate(
      { tourIds: editableTours.map((tour) => tour.id), changes: toBulkChanges(values) },
      {
        onSuccess: () => {
          playHaptic();
          showToast(`${tourCount} updated`);
          onDone();
        },
        onError: (saveError) => {
          for (const { field, message } of getFieldErrors(saveError)) {
            form.setError(field, { message });
          }
        },
      },
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Edit ${tourCount}`}
      subtitle="Only the fields you fill in change."
      footer={
        <Button
          label={`Apply to ${tourCount}`}
          disabled={isOffline || !form.formState.isDirty || editableTours.length === 0}
          isLoading={isPending}
          onPress={form.handleSubmit(saveChanges)}
        />
      }
    >
      {isOffline && <OfflineBanner />}
      {readOnlyCount > 0 && (
        <Notice message={`${formatCount(readOnlyCount, 'read-only tour')} will not change.`} />
      )}
      <BulkEditFields control={form.control} sharedCurrency={getSharedCurrency(editableTours)} />
      {error && getFieldErrors(error).length === 0 && (
        <Notice tone="danger" message={getErrorMessage(error)} />
      )}
    </Sheet>
  );
}
