import { rankTours, type AttentionContext } from '@/features/tours/attention';
import type { Tour } from '@/features/tours/types';

/** Returns the other editable tours without a term date, in list order starting after `tourId`. */
export function getNextUndatedTours(
  tours: Tour[],
  tourId: string,
  context: AttentionContext,
): Tour[] {
  const candidates = tours.filter(
    (tour) =>
      tour.id === tourId || (tour.termEndDate === null && !tour.isArchived && !tour.isReadOnly),
  );
  const sortedTours = rankTours(candidates, context).map(({ tour }) => tour);
  const index = sortedTours.findIndex((tour) => tour.id === tourId);
  return [...sortedTours.slice(index + 1), ...sortedTours.slice(0, Math.max(index, 0))];
}
