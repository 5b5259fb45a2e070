import { useState } from 'react';

import { useIsOffline } from '@/api/connectivity';
import { Button } from '@/components';

import type { Tour } from '../types';
import { useSetArchived } from './use-set-archived';
import { BulkArchiveSheet } from './bulk-archive-sheet';
import { BulkDeleteSheet } from './bulk-delete-sheet';

interface SelectionActionsProps {
  tours: Tour[];
  isArchiveShown: boolean;
  onEdit: () => void;
  onDone: () => void;
}

/** The buttons of the action bar. A read-only tour can only be deleted. */
export function SelectionActions({ tours, isArchiveShown, onEdit, onDone }: SelectionActionsProps) {
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'archive' | 'delete' | null>(null);
  const restoration = useSetArchived(false);
  const editableTours = tours.filter((tour) => !tour.isReadOnly);
  const isEditDisabled = isOffline || editableTours.length === 0;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Button
        label="Delete"
        variant="dangerTint"
        disabled={isOffline || tours.length === 0}
        onPress={() => setOpenSheet('delete')}
        className="grow"
      />
      <Button
        label={isArchiveShown ? 'Restore' : 'Archive'}
        variant="secondary"
        disabled={isEditDisabled}
        isLoading={restoration.isPending}
        onPress={() =>
          isArchiveShown ? restoration.setArchived(editableTours, onDone) : setOpenSheet('archive')
        }
        className="grow"
      />
      <Button label="Edit" disabled={isEditDisabled} onPress={onEdit} className="grow" />

      <BulkArchiveSheet
        tours={editableTours}
        isOpen={openSheet === 'archive'}
        onClose={closeSheet}
        onDone={onDone}
      />
      <BulkDeleteSheet
        tours={tours}
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        onDone={onDone}
      />
    </>
  );
}
