import { View } from 'react-native';

import { useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { useCanEditStudio } from '@/api/use-can-edit-studio';
import { ChipRow, IconButton, SearchBar, TabHeader } from '@/components';
import { AlertsButton } from '@/features/alerts/components/alerts-button';
import { SummaryCard } from '@/features/invoicing/components/summary-card';
import { formatCount, formatNumber, pluralize } from '@/lib/pluralize';

import type { RankedTour } from '../attention';
import { countUrgentTours, filterTours } from '../filters';
import type { AttentionList } from '../use-attention-list';
import { ConnectionNotice, PlanNotice } from './attention-notices';

interface AttentionHeaderProps {
  list: AttentionList;
  isSelecting: boolean;
  onStartSelection: () => void;
}

export function AttentionHeader({ list, isSelecting, onStartSelection }: AttentionHeaderProps) {
  const studio = useStudio().data;
  const isOffline = useIsOffline();
  const canEdit = useCanEditStudio();
  const { rankedTours, filter, setFilter } = list;
  const hasTours = rankedTours.length > 0;
  const isBrowsing = !isSelecting && list.searchQuery === '' && filter !== 'to_invoice';
  const isSummaryShown = studio.hasPaidFeatures && hasTours && !isOffline && isBrowsing;

  return (
    <View className="gap-3">
      {!isSelecting && (
        <TabHeader
          title="Attention"
          subtitle={hasTours && studio.hasPaidFeatures ? describeUrgency(rankedTours) : studio.name}
          actions={
            <>
              {hasTours && canEdit && (
                <IconButton icon="checkmark-done" label="Select tours" onPress={onStartSelection} />
              )}
              <AlertsButton />
            </>
          }
        />
      )}
      <ConnectionNotice list={list} />
      {isSummaryShown && (
        <SummaryCard rankedTours={rankedTours} onShowInvoicing={() => setFilter('to_invoice')} />
      )}
      {hasTours && (
        <>
          <PlanNotice rankedTours={rankedTours} />
          <View className="gap-2">
            <SearchBar
              value={list.searchQuery}
              onChangeText={list.setSearchQuery}
              placeholder="Search title or client"
            />
            <ChipRow
              options={list.chips.map((chip) => ({
                value: chip.filter,
                label: chip.label,
                count: chip.count ?? undefined,
              }))}
              value={filter}
              onChange={setFilter}
            />
          </View>
        </>
      )}
    </View>
  );
}

function describeUrgency(rankedTours: RankedTour[]): string {
  const urgentCount = countUrgentTours(rankedTours);
  const tourCount = formatCount(filterTours(rankedTours, 'all').length, 'tour');
  return urgentCount === 0
    ? `${tourCount}, nothing urgent`
    : `${formatNumber(urgentCount)} of ${tourCount} ${pluralize(urgentCount, 'needs', 'need')} you`;
}
