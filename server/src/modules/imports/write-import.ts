import { randomUUID } from 'node:crypto';
import { insertRows, updateRows } from '../../db/queries.ts';
import { clients } from '../../db/schema/clients.ts';
import { tours, type TourRow } from '../../db/schema/tours.ts';
import { addMonths } from '../../lib/calendar-date.ts';
import { DEFAULT_CURRENCY } from '../../lib/money.ts';
import { getClientNameKey } from '../clients/service.ts';
import { enqueueMonitoring } from '../health-checks/enqueue-monitoring.ts';
import { advanceUnsettledRenewals } from '../renewals/unsettled-renewals.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { getTourDefaults } from '../tours/queries.ts';
import { MAX_TITLE_LENGTH } from '../tours/schemas.ts';
import { isBilled } from '../tours/terms.ts';
import {
  applyTourChanges,
  EMPTY_TOUR_FIELDS,
  getNextGalleryOrder,
  type TourFields,
} from '../tours/tour-fields.ts';
import { createLinkColumns } from '../tours/tour-links.ts';
import { truncateText } from './cells/text.ts';
import type { ImportValues } from './import-row.ts';
import type { ImportPlan } from './plan-import.ts';

type ClientIds = ImportPlan['clientIds'];

export async function writeImport(
  context: StudioContext,
  plan: ImportPlan,
  source: TourRow['source'],
): Promise<void> {
  const clientIds = new Map([...plan.clientIds, ...(await insertClients(context, plan))]);
  await insertTours(context, plan, clientIds, source);
  await fillTours(context, plan, clientIds);
  if (plan.newTours.length > 0) await enqueueMonitoring(context.db);
}

export async function getDefaultCurrency(context: StudioContext): Promise<string> {
  return (await getTourDefaults(context)).currency ?? DEFAULT_CURRENCY;
}

async function insertClients({ db, studio, now }: StudioContext, plan: ImportPlan) {
  const rows = [...plan.newClients].map(([nameKey, client]) => ({
    id: randomUUID(),
    studioId: studio.id,
    name: client.clientName,
    nameKey,
    company: client.clientCompany ?? null,
    email: client.clientEmail ?? null,
    phone: client.clientPhone ?? null,
    createdAt: now,
  }));
  await insertRows(db, clients, rows);
  return new Map(rows.map(({ nameKey, id }) => [nameKey, id]));
}

async function insertTours(
  context: StudioContext,
  { newTours }: ImportPlan,
  clientIds: ClientIds,
  source: TourRow['source'],
) {
  const { db, studio, now } = context;
  const currency =
    newTours.find(({ values }) => values.currency)?.values.currency ??
    (await getDefaultCurrency(context));
  const emptyFields = { ...EMPTY_TOUR_FIELDS, currency };
  const firstGalleryOrder = await getNextGalleryOrder(context);
  const galleryOrders = new Map(
    newTours
      .map(({ values }) => values)
      .filter(({ inGallery }) => inGallery)
      .toSorted(
        (a, b) => (a.galleryOrder ?? Number.MAX_VALUE) - (b.galleryOrder ?? Number.MAX_VALUE),
      )
      .map((values, index) => [values, firstGalleryOrder + index]),
  );

  const rows = newTours.map(({ link, values }) => ({
    studioId: studio.id,
    title: values.title ?? truncateText(link.url, MAX_TITLE_LENGTH),
    isTitlePending: values.title === undefined,
    notes: values.notes ?? null,
    source,
    nextCheckAt: now,
    createdAt: now,
    updatedAt: now,
    ...createLinkColumns(link, values.host),
    ...applyValues(context, emptyFields, values, clientIds),
    galleryOrder: galleryOrders.get(values) ?? emptyFields.galleryOrder,
  }));
  await insertRows(db, tours, rows);
}

async function fillTours(context: StudioContext, plan: ImportPlan, clientIds: ClientIds) {
  const rows = plan.updatedTours.map(({ tour, values }) => ({
    id: tour.id,
    title: values.title ?? tour.title,
    isTitlePending: tour.isTitlePending && values.title === undefined,
    notes: values.notes ?? tour.notes,
    updatedAt: context.now,
    ...applyValues(context, tour, values, clientIds),
  }));
  await updateRows(context.db, tours, rows);
  await advanceUnsettledRenewals(
    context.db,
    rows.filter((_, index) => plan.updatedTours[index]?.values.invoiceStatus),
  );
}

/** Applies the rules of an edit by hand, then the two values that only an export states. */
function applyValues(
  context: StudioContext,
  tour: TourFields,
  values: ImportValues,
  clientIds: ClientIds,
): TourFields {
  const { clientName, termEndDate, termAnchorDay, invoiceTerm } = values;
  const clientId = clientName ? clientIds.get(getClientNameKey(clientName)) : undefined;
  const fields = applyTourChanges(context, tour, { clientId, ...values }, tour.galleryOrder);
  // The anchor day no longer applies if the date was edited in the exported file.
  if (termEndDate && termAnchorDay && addMonths(termEndDate, 0, termAnchorDay) === termEndDate) {
    fields.termAnchorDay = termAnchorDay;
  }
  if (invoiceTerm && isBilled(fields.invoiceStatus)) fields.invoiceTerm = invoiceTerm;
  return fields;
}
