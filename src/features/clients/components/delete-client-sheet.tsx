import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { ConfirmSheet, FieldGroup, SelectField, showToast } from '@/components';
import { invalidateTours } from '@/features/tours/tour-cache';
import type { Tour } from '@/features/tours/types';
import { formatCount } from '@/lib/pluralize';

import { type Client, useClients, useDeleteClient } from '../queries';

const NO_CLIENT_OPTION = { value: 'none', label: 'No client' };

interface DeleteClientSheetProps {
  client: Client;
  tours: Tour[];
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteClientSheet({ client, tours, isOpen, onClose }: DeleteClientSheetProps) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { data: clients = [] } = useClients();
  const deleteClient = useDeleteClient();
  const [reassignTo, setReassignTo] = useState('');
  const [isChoiceMissing, setIsChoiceMissing] = useState(false);
  const hasTours = tours.length > 0;
  const archiveNote = tours.some((tour) => tour.isArchived) ? ', counting the archive' : '';
  const clientOptions = clients
    .filter(({ id }) => id !== client.id)
    .map(({ id, name }) => ({ value: id, label: name }));

  function confirmDeletion() {
    if (hasTours && !reassignTo) return setIsChoiceMissing(true);
    // This sheet unmounts with the deleted client, which would cancel an onSuccess callback.
    deleteClient.mutateAsync({ clientId: client.id, reassignTo: reassignTo || undefined }).then(
      () => {
        showToast(`${client.name} deleted`);
        navigation.goBack();
      },
      // A teammate may have given the client a tour.
      () => invalidateTours(queryClient),
    );
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={hasTours ? 'Reassign the tours first' : `Delete ${client.name}?`}
      message={
        hasTours
          ? `${client.name} can't be deleted with ${formatCount(tours.length, 'tour')} assigned${archiveNote}. Choose who takes over. No tour is deleted.`
          : "Their contact details and notes will be deleted. This can't be undone."
      }
      confirmLabel={hasTours ? 'Reassign and delete' : 'Delete'}
      isDestructive
      isLoading={deleteClient.isPending}
      error={deleteClient.error && getErrorMessage(deleteClient.error)}
      onConfirm={confirmDeletion}
    >
      {hasTours && (
        <FieldGroup>
          <SelectField
            label="Move tours to"
            placeholder="Choose a client"
            options={[...clientOptions, NO_CLIENT_OPTION]}
            value={reassignTo}
            error={isChoiceMissing && !reassignTo ? 'Choose who takes over the tours.' : undefined}
            onChange={setReassignTo}
          />
        </FieldGroup>
      )}
    </ConfirmSheet>
  );
}
