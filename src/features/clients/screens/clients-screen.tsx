import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import {
  ClientListArt,
  EmptyState,
  ErrorState,
  IconButton,
  LockedState,
  NoResults,
  Screen,
  SearchBar,
  SkeletonList,
  TabHeader,
  useListProps,
} from '@/components';
import { CLIENT_RECORDS_REASON } from '@/features/plans/plan-reasons';
import { useTours } from '@/features/tours/queries';
import { formatCount } from '@/lib/pluralize';
import { filterBySearch } from '@/lib/search';

import { type ClientSummary, summarizeClients } from '../client-summary';
import { ClientNotices } from '../components/client-notices';
import { ClientRow } from '../components/client-row';
import { useClients } from '../queries';
import { useClientAccess } from '../use-client-access';

const BENEFITS = [
  'See whom to invoice, and when',
  "Each client's tours and next expiry",
  'Renewal notices in one tap',
];

function describeTotals(summaries: ClientSummary[]): string {
  const tourCount = summaries.reduce((sum, summary) => sum + summary.tourCount, 0);
  return `${formatCount(summaries.length, 'client')} • ${formatCount(tourCount, 'tour')}`;
}

export function ClientsScreen() {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { data: clients, error: clientsError, refetch: refetchClients } = useClients();
  const { data: tours, error: toursError, refetch: refetchTours } = useTours();
  const refetchScreen = () => Promise.all([refetchClients(), refetchTours()]);
  const listProps = useListProps(refetchScreen);
  const { hasPaidFeatures } = useStudio().data;
  const isOffline = useIsOffline();
  const { isLocked, canEdit } = useClientAccess();

  const summaries = useMemo(
    () => (clients && tours ? summarizeClients(clients, tours) : []),
    [clients, tours],
  );
  const hasClients = summaries.length > 0;
  const addClient = () => navigation.navigate('ClientForm');

  function renderEmptyState() {
    if (hasClients) return <NoResults query={query} onClear={() => setQuery('')} />;
    if (!clients || !tours) {
      const error = clientsError ?? toursError;
      if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetchScreen} />;
      return <SkeletonList leading="avatar" />;
    }
    if (!hasPaidFeatures) {
      return (
        <LockedState
          art={<ClientListArt />}
          title="Keep your clients here"
          message={CLIENT_RECORDS_REASON}
          benefits={BENEFITS}
          onSeePlans={() => navigation.navigate('Plans', { reason: CLIENT_RECORDS_REASON })}
        />
      );
    }
    return (
      <EmptyState
        art={<ClientListArt />}
        title="No clients yet"
        message="Add the people you invoice, and reminders will name them."
        action={{ label: 'Add client', icon: 'add', disabled: !canEdit, onPress: addClient }}
      />
    );
  }

  return (
    <Screen>
      <FlashList
        {...listProps}
        data={filterBySearch(summaries, query, ({ client }) => [
          client.name,
          client.company,
          client.email,
        ])}
        keyExtractor={({ client }) => client.id}
        renderItem={({ item }) => <ClientRow {...item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={renderEmptyState()}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <TabHeader
              title="Clients"
              subtitle={hasClients ? describeTotals(summaries) : undefined}
              actions={
                !isLocked && (
                  <IconButton
                    icon="person-add-outline"
                    label="New client"
                    disabled={!canEdit}
                    onPress={addClient}
                  />
                )
              }
            />
            {(hasClients || hasPaidFeatures || isOffline) && (
              <ClientNotices onRetry={refetchScreen} />
            )}
            {hasClients && (
              <SearchBar value={query} onChangeText={setQuery} placeholder="Search clients" />
            )}
          </View>
        }
      />
    </Screen>
  );
}
