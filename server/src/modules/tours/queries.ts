import { and, desc, eq, gt, isNotNull, or, type SQL } from 'drizzle-orm';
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
  sequenceNumber: tours.sequenceNumber,
  url: tours.url,
  host: tours.host,
  hostName: tours.hostName,
  title: tours.title,
  notes: tours.notes,
  clientId: tours.clientId,
  clientName: clients.name,
  termEndDate: tours.termEndDate,
  termAnchorDay: tours.termAnchorDay,
  termMonths: tours.termMonths,
  renewalPrice: tours.renewalPrice,
  currency: tours.currency,
  invoiceStatus: tours.invoiceStatus,
  invoiceTerm: tours.invoiceTerm,
  health: tours.health,
  lastCheckedAt: tours.lastCheckedAt,
  consecutiveFailures: tours.consecutiveFailures,
  isSoft404: tours.isSoft404,
  inconclusiveSince: tours.inconclusiveSince,
  thumbnailId: tours.thumbnailId,
  inGallery: tours.inGallery,
  galleryOrder: tours.galleryOrder,
  source: tours.source,
  isArchived: tours.isArchived,
  createdAt: tours.createdAt,
  updatedAt: tours.updatedAt,
};

function selectTours({ db }: StudioContext, condition: SQL | undefined) {
  return db
    .select(tourColumns)
    .from(tours)
    .leftJoin(clients, eq(clients.id, tours.clientId))
    .where(condition)
    .orderBy(tours.sequenceNumber);
}

async function presentTours(
  context: StudioContext,
  rows: Awaited<ReturnType<typeof selectTours>>,
): Promise<Tour[]> {
  const isReadOnly = await loadReadOnlyPredicate(context);
  const renewalsByTourId = await loadUnsettledRenewals(
    context.db,
    rows.map((row) => row.id),
  );
  return rows.map(({ sequenceNumber, thumbnailId, ...tour }) => ({
    ...tour,
    nextTermEndDate: getNextTermEndDate(tour),
    renewalInvoiceStatus: getRenewalInvoiceStatus(tour),
    unsettledRenewals: renewalsByTourId.get(tour.id) ?? [],
    thumbnailUrl: thumbnailId && getThumbnailUrl(context.config.PUBLIC_BASE_URL, thumbnailId),
    isReadOnly: isReadOnly(tour.id),
  }));
}

export async function listTours(context: StudioContext, cursor = '0') {
  const rows = await selectTours(
    context,
    and(eq(tours.studioId, context.studio.id), gt(tours.sequenceNumber, Number(cursor))),
  ).limit(PAGE_SIZE + 1);
  const pageRows = rows.slice(0, PAGE_SIZE);
  const nextCursor = rows.length > PAGE_SIZE ? String(pageRows.at(-1)?.sequenceNumber) : null;
  return { items: await presentTours(context, pageRows), nextCursor };
}

export async function getTours(context: StudioContext, tourIds: string[]): Promise<Tour[]> {
  return presentTours(context, await selectTours(context, matchStudioTours(context, tourIds)));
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
