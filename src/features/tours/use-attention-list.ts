import { useMemo, useState } from 'react';

import { useStudio } from '@/api/account';

import { getFilterChips, searchTours, type TourFilter } from './filters';
import { getListItems } from './list-items';
import { useTours } from './queries';
import { useRankedTours } from './use-ranked-tours';

export type AttentionList = ReturnType<typeof useAttentionList>;

/** Tours are ranked when the data or the day changes. A keystroke only searches and filters. */
export function useAttentionList(isSelecting: boolean) {
  const { hasPaidFeatures } = useStudio().data;
  const { data: tours, error, dataUpdatedAt, refetch } = useTours();
  const [searchQuery, setSearchQuery] = useState('');
  const [chosenFilter, setFilter] = useState<TourFilter>('all');

  const rankedTours = useRankedTours(tours);
  const matchingTours = useMemo(
    () => searchTours(rankedTours, searchQuery),
    [rankedTours, searchQuery],
  );
  const chips = useMemo(
    () => getFilterChips(rankedTours, matchingTours, hasPaidFeatures),
    [rankedTours, matchingTours, hasPaidFeatures],
  );

  // A chip disappears with its last tour, and the list then returns to All.
  const activeChip = chips.find((chip) => chip.filter === chosenFilter);
  if (!activeChip) setFilter('all');
  const filter = activeChip?.filter ?? 'all';
  const isLocked = activeChip?.count === null;

  const items = useMemo(
    () => (isLocked ? [] : getListItems(matchingTours, filter, isSelecting)),
    [isLocked, matchingTours, filter, isSelecting],
  );

  return {
    isLoaded: tours !== undefined,
    error,
    dataUpdatedAt,
    refetch,
    rankedTours,
    searchQuery,
    setSearchQuery,
    chips,
    filter,
    filterLabel: activeChip?.label,
    setFilter,
    isLocked,
    items,
  };
}
