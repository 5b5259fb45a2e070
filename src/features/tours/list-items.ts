import { getInvoicingItems, type InvoicingItem } from '@/features/invoicing/sections';

import type { RankedTour } from './attention';
import { filterTours, type TourFilter } from './filters';
import type { Tour } from './types';

export type ListItem = { type: 'tour'; key: string; tour: Tour } | InvoicingItem;

const CHECK_LINK_HEADING: ListItem = {
  type: 'heading',
  key: 'check_link',
  title: 'Check link',
  subtitle: 'These respond, but may no longer show the tour.',
};

/** Returns what the Attention list shows for `filter`. Only tour rows can be selected. */
export function getListItems(
  rankedTours: RankedTour[],
  filter: TourFilter,
  isSelecting: boolean,
): ListItem[] {
  if (filter === 'to_invoice' && !isSelecting) return getInvoicingItems(rankedTours);

  const items = filterTours(rankedTours, filter).map(toTourItem);
  if (filter !== 'offline') return items;

  const linkItems = rankedTours.filter(({ attention }) => attention.needsLinkCheck).map(toTourItem);
  return linkItems.length === 0 ? items : [...items, CHECK_LINK_HEADING, ...linkItems];
}

function toTourItem({ tour }: RankedTour): ListItem {
  return { type: 'tour', key: tour.id, tour };
}
