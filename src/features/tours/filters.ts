import { createSearchMatcher } from '@/lib/search';

import { AttentionRank, type RankedTour } from './attention';

export type TourFilter =
  'all' | 'expiring' | 'offline' | 'to_invoice' | 'needs_term_date' | 'archived';

type FilterDefinition = {
  filter: TourFilter;
  label: string;
  isPaidFeature?: boolean;
  isHiddenWhenEmpty?: boolean;
};

/** `count` is null for a chip that the plan locks. */
type FilterChip = { filter: TourFilter; label: string; count: number | null };

const FILTER_DEFINITIONS: FilterDefinition[] = [
  { filter: 'all', label: 'All' },
  { filter: 'expiring', label: 'Expiring', isPaidFeature: true },
  { filter: 'offline', label: 'Offline', isPaidFeature: true },
  { filter: 'to_invoice', label: 'To invoice', isPaidFeature: true },
  { filter: 'needs_term_date', label: 'Needs term date', isHiddenWhenEmpty: true },
  { filter: 'archived', label: 'Archived', isHiddenWhenEmpty: true },
];

const FILTER_PREDICATES: Record<TourFilter, (rankedTour: RankedTour) => boolean> = {
  all: ({ tour }) => !tour.isArchived,
  expiring: ({ attention }) => attention.isDue,
  offline: ({ attention }) => attention.isOffline,
  to_invoice: ({ attention }) => attention.isToInvoice,
  needs_term_date: ({ attention }) => attention.needsTermDate,
  archived: ({ tour }) => tour.isArchived,
};

export function filterTours(rankedTours: RankedTour[], filter: TourFilter): RankedTour[] {
  return rankedTours.filter(FILTER_PREDICATES[filter]);
}

/** Matches `query` against each tour's title and client name. */
export function searchTours(rankedTours: RankedTour[], query: string): RankedTour[] {
  const isMatch = createSearchMatcher(query);
  return rankedTours.filter(({ searchText }) => isMatch(searchText));
}

/** `allTours` decides which chips exist; `matchingTours`, the search result, gives their counts. */
export function getFilterChips(
  allTours: RankedTour[],
  matchingTours: RankedTour[],
  hasPaidFeatures: boolean,
): FilterChip[] {
  return FILTER_DEFINITIONS.filter(
    ({ filter, isHiddenWhenEmpty }) =>
      !isHiddenWhenEmpty || allTours.some(FILTER_PREDICATES[filter]),
  ).map(({ filter, label, isPaidFeature }) => ({
    filter,
    label,
    count: isPaidFeature && !hasPaidFeatures ? null : filterTours(matchingTours, filter).length,
  }));
}

/** Counts the tours that are offline, expired or expiring. */
export function countUrgentTours(rankedTours: RankedTour[]): number {
  return rankedTours.filter(({ attention }) => attention.rank <= AttentionRank.expiring).length;
}
