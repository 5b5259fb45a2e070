import { eq, max } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.ts';
import { tours, type TourRow } from '../../db/schema/tours.ts';
import { createFieldError } from '../../http/errors.ts';
import { countDaysBetween } from '../../lib/calendar-date.ts';
import { DEFAULT_CURRENCY, parsePrice } from '../../lib/money.ts';
import type { Studio, StudioContext } from '../studios/studio-context.ts';
import type { TourChanges } from './schemas.ts';
import { createTermEnd, getInvoiceTerm, isBilled } from './terms.ts';

const SHORTEST_TERM_DAYS = 28;

/** The columns that adding, editing and bulk editing all write. */
export type TourFields = Pick<
  TourRow,
  | 'clientId'
  | 'termEndDate'
  | 'termAnchorDay'
  | 'termEndSetOn'
  | 'termMonths'
  | 'renewalPrice'
  | 'currency'
  | 'invoiceStatus'
  | 'invoiceTerm'
  | 'inGallery'
  | 'galleryOrder'
  | 'isArchived'
>;

export const EMPTY_TOUR_FIELDS: TourFields = {
  clientId: null,
  termEndDate: null,
  termAnchorDay: null,
  termEndSetOn: null,
  termMonths: null,
  renewalPrice: null,
  currency: DEFAULT_CURRENCY,
  invoiceStatus: 'none',
  invoiceTerm: 'next',
  inGallery: false,
  galleryOrder: 0,
  isArchived: false,
};

export async function getNextGalleryOrder({ db, studio }: StudioContext): Promise<number> {
  const { lastOrder } = await db
    .select({ lastOrder: max(tours.galleryOrder) })
    .from(tours)
    .where(eq(tours.studioId, studio.id))
    .then(getOnlyRow);
  return (lastOrder ?? 0) + 1;
}

function resolvePrice(tour: TourFields, changes: TourChanges) {
  // Without trailing zeros in its fraction, a stored 120.00 is valid in JPY too.
  const storedPrice = tour.renewalPrice?.replace(/(\.\d*?)0+$/, '$1') ?? null;
  const { renewalPrice = storedPrice, currency = tour.currency } = changes;
  if (renewalPrice === null) return { renewalPrice, currency };
  const result = parsePrice(renewalPrice, currency);
  if (!result.isValid) throw createFieldError('renewalPrice', result.message);
  return { renewalPrice: result.price, currency };
}

function resolveInvoiceTerm(studio: Studio, tour: TourFields, changes: TourChanges) {
  const { termEndDate = tour.termEndDate, invoiceStatus } = changes;
  if (invoiceStatus) return getInvoiceTerm(studio, { termEndDate, invoiceStatus });
  if (termEndDate === tour.termEndDate || tour.invoiceTerm === 'current') return tour.invoiceTerm;

  // Moving the end date by a whole term, or out of the renewal window, uses up a bill for the next
  // term. If the bill stayed 'next', it would pass as the following renewal's too.
  const addedDayCount =
    termEndDate && tour.termEndDate ? countDaysBetween(tour.termEndDate, termEndDate) : 0;
  if (isBilled(tour.invoiceStatus) && addedDayCount >= SHORTEST_TERM_DAYS) return 'current';
  return getInvoiceTerm(studio, { termEndDate, invoiceStatus: tour.invoiceStatus });
}

/** galleryOrder is the position that the tour takes if this change adds it to the gallery. */
export function applyTourChanges(
  { studio }: StudioContext,
  tour: TourFields,
  changes: TourChanges,
  galleryOrder: number,
): TourFields {
  const {
    clientId = tour.clientId,
    termEndDate = tour.termEndDate,
    termMonths = tour.termMonths,
    invoiceStatus = tour.invoiceStatus,
    inGallery = tour.inGallery,
    isArchived = tour.isArchived,
  } = changes;
  const isTermEndChanged = termEndDate !== tour.termEndDate;
  const { termAnchorDay, termEndSetOn } = isTermEndChanged
    ? createTermEnd(studio, termEndDate)
    : tour;

  return {
    clientId,
    termEndDate,
    termAnchorDay,
    termEndSetOn,
    termMonths,
    ...resolvePrice(tour, changes),
    invoiceStatus,
    invoiceTerm: resolveInvoiceTerm(studio, tour, changes),
    inGallery,
    galleryOrder: inGallery && !tour.inGallery ? galleryOrder : tour.galleryOrder,
    isArchived,
  };
}
