import { and, desc, eq, gte, isNotNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { formatInstant, selectPlainRows } from '../../db/queries.ts';
import { clients } from '../../db/schema/clients.ts';
import { tours } from '../../db/schema/tours.ts';
import { NotFoundError } from '../../http/errors.ts';
import { loadUnsettledRenewals } from '../renewals/unsettled-renewals.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { getThumbnailUrl } from '../thumbnails/thumbnail-url.ts';
import { loadReadOnlyPredicate, matchStudioTours } from './limits.ts';
import type { Tour } from './schemas.ts';
import { getNextTermEndDate, getRenewalInvoiceStatus } from './terms.ts';

const PAGE_SIZE = 1000;

const tourColumns = {
  id: tours.id,
  url: tours.url,
  host: tours.host,
  hostName: tours.hostName,
  title: tours.title,
  notes: tours.notes,
  clientId: tours.clientId,
  clientName: sql<string | null>`${clients.name}`,
  termEndDate: tours.termEndDate,
  termAnchorDay: tours.termAnchorDay,
  termMonths: tours.termMonths,
  renewalPrice: tours.renewalPrice,
  currency: tours.currency,
  invoiceStatus: tours.invoiceStatus,
  invoiceTerm: tours.invoiceTerm,
  health: tours.health,
  lastCheckedAt: formatInstant(tours.lastCheckedAt),
  consecutiveFailures: tours.consecutiveFailures,
  isSoft404: tours.isSoft404,
  inconclusiveSince: formatInstant(tours.inconclusiveSince),
  inGallery: tours.inGallery,
  galleryOrder: tours.galleryOrder,
  source: tours.source,
  isArchived: tours.isArchived,
  createdAt: formatInstant(tours.createdAt),
  updatedAt: formatInstant(tours.updatedAt),
};

async function loadTours(context: StudioContext, condition: SQL | undefined): Promise<Tour[]> {
  const { db, config } = context;
  const thumbnailUrlPrefix = getThumbnailUrl(config.PUBLIC_BASE_URL, '');
  const thumbnailUrl = sql<string | null>`${thumbnailUrlPrefix} || ${tours.thumbnailId}`;
  const rows = await selectPlainRows(
    db,
    { ...tourColumns, thumbnailUrl },
    sql`from ${tours} left join ${clients} on ${eq(clients.id, tours.clientId)}
      where ${condition} order by ${tours.sequenceNumber}`,
  );
  const isReadOnly = await loadReadOnlyPredicate(context);
  const renewalsByTourId = await loadUnsettledRenewals(
    db,
    rows.map((row) => row.id),
  );

  // The spread comes last, because V8 is several times slower at adding properties after one.
  return rows.map((row) => ({
    nextTermEndDate: getNextTermEndDate(row),
    renewalInvoiceStatus: getRenewalInvoiceStatus(row),
    unsettledRenewals: renewalsByTourId.get(row.id) ?? [],
    isReadOnly: isReadOnly(row.id),
    ...row,
  }));
}

/** A cursor is the sequenceNumber of its page's first tour. */
export async function listTours(context: StudioContext, cursor = '0') {
  const isFromCursor = and(
    eq(tours.studioId, context.studio.id),
    gte(tours.sequenceNumber, Number(cursor)),
  );
  const [nextPage] = await context.db
    .select({ start: tours.sequenceNumber })
    .from(tours)
    .where(isFromCursor)
    .orderBy(tours.sequenceNumber)
    .offset(PAGE_SIZE)
    .limit(1);
  const isOnPage = and(isFromCursor, nextPage && lt(tours.sequenceNumber, nextPage.start));
  return {
    items: await loadTours(context, isOnPage),
    nextCursor: nextPage ? String(nextPage.start) : null,
  };
}

export function getTours(context: StudioContext, tourIds: string[]): Promise<Tour[]> {
  return loadTours(context, matchStudioTours(context, tourIds));
}

export async function getTour(context: StudioContext, tourId: string): Promise<Tour> {
  const [tour] = await getTours(context, [tourId]);
  if (!tour) throw new NotFoundError('tour');
  return tour;
}

export async function getTourDefaults({ db, studio }: StudioContext) {
  const hasTerms = or(isNotNull(tours.termMonths), isNotNull(tours.renewalPrice));
  const [latestTour] = await db
    .select({
      termMonths: tours.termMonths,
      renewalPrice: tours.renewalPrice,
      currency: tours.currency,
    })
    .from(tours)
    .where(and(eq(tours.studioId, studio.id), hasTerms))
    .orderBy(desc(tours.sequenceNumber))
    .limit(1);
  return latestTour ?? { termMonths: null, renewalPrice: null, currency: null };
}
