import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  SectionHeader,
  useListProps,
} from '@/components';
import { TourRow } from '@/features/tours/components/tour-row';
import { useTours } from '@/features/tours/queries';
import { useRankedTours } from '@/features/tours/use-ranked-tours';

import { ClientNotices } from '../components/client-notices';
import { ClientOverview } from '../components/client-overview';
import { ClientPlaceholder } from '../components/client-placeholder';
import { DeleteClientSheet } from '../components/delete-client-sheet';
import { useClient } from '../queries';
import { useClientAccess } from '../use-client-access';

export function ClientDetailScreen({ route }: StaticScreenProps<{ clientId: string }>) {
  const { clientId } = route.params;
  const navigation = useNavigation();
  const { data: client, error: clientError, refetch: refetchClient } = useClient(clientId);
  const { data: allTours, error: toursError, refetch: refetchTours } = useTours();
  const refetchScreen = () => Promise.all([refetchClient(), refetchTours()]);
  const listProps = useListProps(refetchScreen);
  const { canEdit } = useClientAccess();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  const tours = useMemo(
    () => allTours?.filter((tour) => tour.clientId === clientId),
    [allTours, clientId],
  );
  const activeToursFirst = useRankedTours(tours)
    .map(({ tour }) => tour)
    .sort((a, b) => Number(a.isArchived) - Number(b.isArchived));

  if (!client || !tours) {
    return (
      <ClientPlaceholder
        isMissing={client === null}
        error={clientError ?? toursError}
        onRetry={refetchScreen}
      />
    );
  }

  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label="Edit client"
        disabled={!canEdit}
        onPress={() => navigation.navigate('ClientForm', { clientId })}
      />
      <IconButton
        icon="trash-outline"
        label="Delete client"
        disabled={!canEdit}
        onPress={() => setIsDeleteOpen(true)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader actions={actions} />}>
      <FlashList
        {...listProps}
        data={activeToursFirst}
        keyExtractor={(tour) => tour.id}
        renderItem={({ item }) => <TourRow tour={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-4">
            <ClientNotices onRetry={refetchScreen} />
            <ClientOverview client={client} tours={tours} />
            {tours.length > 0 && <SectionHeader title="Tours" className="pt-2" />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cube-outline"
            title="No tours yet"
            message="Add a tour above, or choose this client when you edit one."
          />
        }
      />
      <DeleteClientSheet
        client={client}
        tours={tours}
        isOpen={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
      />
    </Screen>
  );
}
