import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { useCanEditStudio } from '@/api/use-can-edit-studio';
import {
  Button,
  ConfirmSheet,
  NoResults,
  OfflineBanner,
  OptionRow,
  Pill,
  Screen,
  ScreenHeader,
  SearchBar,
  SkeletonList,
  TextButton,
  useListProps,
} from '@/components';
import { getAttention } from '@/features/tours/attention';
import { TourThumbnail } from '@/features/tours/components/tour-thumbnail';
import { useTours } from '@/features/tours/queries';
import type { Tour } from '@/features/tours/types';
import { useAttentionContext } from '@/features/tours/use-attention-context';
import { formatCount, formatNumber } from '@/lib/pluralize';
import { filterBySearch } from '@/lib/search';
import { radii } from '@/theme/tokens';

import { NoShownTours } from '../components/no-shown-tours';
import { useSetInGallery } from '../queries';

const titleCollator = new Intl.Collator(undefined, { numeric: true });

function getActiveToursByTitle(tours: Tour[]): Tour[] {
  return tours
    .filter((tour) => !tour.isArchived)
    .sort((a, b) => titleCollator.compare(a.title, b.title));
}

export function GalleryToursScreen() {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const { data: allTours, refetch } = useTours();
  const listProps = useListProps(refetch);
  const isOffline = useIsOffline();
  const canEdit = useCanEditStudio();
  const context = useAttentionContext();
  const setInGallery = useSetInGallery();

  const tours = useMemo(() => getActiveToursByTitle(allTours ?? []), [allTours]);
  const matches = filterBySearch(tours, query, (tour) => [tour.title, tour.clientName]);
  const editableMatches = matches.filter((tour) => !tour.isReadOnly);
  const isAnyHidden = editableMatches.some((tour) => !tour.inGallery);
  const shownCount = tours.filter((tour) => tour.inGallery).length;

  function setToursInGallery(changedTours: Tour[], inGallery: boolean) {
    const tourIds = changedTours.flatMap((tour) => (tour.inGallery === inGallery ? [] : tour.id));
    setInGallery.mutate({ tourIds, inGallery });
  }

  function renderEmptyState() {
    if (!allTours) return <SkeletonList />;
    if (tours.length === 0) return <NoShownTours hasTours={false} />;
    return <NoResults query={query} onClear={() => setQuery('')} />;
  }

  const header = (
    <View className="gap-2 pb-2">
      <ScreenHeader
        title="Choose tours"
        subtitle={`${formatNumber(shownCount)} of ${formatCount(tours.length, 'tour')} shown`}
        actions={
          editableMatches.length > 0 && (
            <TextButton
              label={isAnyHidden ? 'Show all' : 'Hide all'}
              disabled={!canEdit}
              onPress={() => setIsConfirmationOpen(true)}
            />
          )
        }
      />
      {isOffline && <OfflineBanner onRetry={refetch} />}
      <SearchBar value={query} onChangeText={setQuery} placeholder="Search your tours" />
    </View>
  );

  return (
    <Screen
      header={header}
      footer={<Button label="Done" className="flex-1" onPress={navigation.goBack} />}
    >
      <FlashList
        {...listProps}
        data={matches}
        keyExtractor={(tour) => tour.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item: tour }) => (
          <OptionRow
            label={tour.title}
            description={tour.isReadOnly ? 'Read-only on your plan' : tour.hostName}
            leading={<TourThumbnail tour={tour} size={46} radius={radii.field} />}
            trailing={
              getAttention(tour, context).isOffline && <Pill label="Offline" tone="danger" />
            }
            isChecked={tour.inGallery}
            disabled={!canEdit || tour.isReadOnly}
            onPress={() => setToursInGallery([tour], !tour.inGallery)}
          />
        )}
      />
      <ConfirmSheet
        isOpen={isConfirmationOpen}
        onClose={() => setIsConfirmationOpen(false)}
        title={`${isAnyHidden ? 'Show' : 'Hide'} ${formatCount(editableMatches.length, 'tour')}?`}
        message={
          isAnyHidden
            ? 'While the gallery is published, anyone with its link can open them.'
            : 'They leave the gallery and lose their places in its order.'
        }
        confirmLabel={isAnyHidden ? 'Show tours' : 'Hide tours'}
        onConfirm={() => {
          setIsConfirmationOpen(false);
          setToursInGallery(editableMatches, isAnyHidden);
        }}
      />
    </Screen>
  );
}
