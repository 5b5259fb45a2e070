import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { getErrorMessage, getFieldErrorMessage } from '@/api/errors';
import {
  Avatar,
  EmptyState,
  ErrorState,
  IconCircle,
  Notice,
  OptionRow,
  SearchBar,
  SettingsRow,
  SkeletonList,
} from '@/components';
import { useClients, useCreateClient } from '@/features/clients/queries';
import { filterBySearch } from '@/lib/search';

const AVATAR_SIZE = 38;

interface ClientPickerProps {
  value: string | null | undefined;
  onChange: (clientId: string | null) => void;
}

export function ClientPicker({ value, onChange }: ClientPickerProps) {
  const [query, setQuery] = useState('');
  const { data: clients, error, refetch } = useClients();
  const createClient = useCreateClient({ isErrorHandled: true });

  if (!clients) {
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    return <SkeletonList leading="avatar" />;
  }

  const name = query.trim();
  const isNewName =
    name !== '' && !clients.some((client) => client.name.toLowerCase() === name.toLowerCase());

  const noClientRow = name === '' && clients.length > 0 && (
    <OptionRow
      role="radio"
      label="No client"
      leading={<IconCircle name="remove" size={AVATAR_SIZE} />}
      isChecked={value === null}
      onPress={() => onChange(null)}
    />
  );
  const createRow = isNewName && (
    <SettingsRow
      icon="person-add-outline"
      label={`Add “${name}”`}
      description="As a new client"
      hasChevron={false}
      isLoading={createClient.isPending}
      onPress={() => createClient.mutate({ name }, { onSuccess: (client) => onChange(client.id) })}
    />
  );
  const emptyState = name === '' && (
    <EmptyState
      icon="people-outline"
      title="No clients yet"
      message="Type a name above to add your first client."
    />
  );

  return (
    <>
      <SearchBar value={query} onChangeText={setQuery} placeholder="Search or add a client" />
      {createClient.error && (
        <Notice
          tone="danger"
          message={
            getFieldErrorMessage(createClient.error, 'name') ?? getErrorMessage(createClient.error)
          }
        />
      )}
      <FlashList
        data={filterBySearch(clients, query, (client) => [client.name, client.company])}
        keyExtractor={(client) => client.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={noClientRow || null}
        ListEmptyComponent={emptyState || null}
        ListFooterComponent={createRow || null}
        renderItem={({ item: client }) => (
          <OptionRow
            role="radio"
            label={client.name}
            description={client.company ?? undefined}
            leading={<Avatar name={client.name} size={AVATAR_SIZE} />}
            isChecked={client.id === value}
            onPress={() => onChange(client.id)}
          />
        )}
      />
    </>
  );
}
