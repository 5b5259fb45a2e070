import { stringify } from 'csv-stringify/sync';
import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { clients } from '../../db/schema/clients.ts';
import { renewals } from '../../db/schema/renewals.ts';
import { tours } from '../../db/schema/tours.ts';
import { users } from '../../db/schema/users.ts';
import { getDateInTimeZone, getDayOfMonth } from '../../lib/calendar-date.ts';
import { listClients } from '../clients/service.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { isBilled } from '../tours/terms.ts';
import { escapeFormula } from './formula-escaping.ts';
import { formatBoolean, INVOICE_STATUS_LABELS, INVOICE_TERM_LABELS } from './labels.ts';
import type { ExportKind } from './schemas.ts';

type CsvColumns<Row> = Record<string, (row: Row) => string | number | null>;

function formatCsv<Row>(rows: Row[], columns: CsvColumns<Row>): string {
  const getters = Object.values(columns);
  const records = rows.map((row) =>
    getters.map((getValue) => escapeFormula(String(getValue(row) ?? ''))),
  );
  return stringify([Object.keys(columns), ...records], {
    // Excel reads a CSV file as UTF-8 only when it has a byte-order mark.
    bom: true,
    record_delimiter: 'windows',
    // A program that splits on semicolons or tabs must not find a formula's start inside a cell.
    quoted_match: /[;\t\r\n]/,
  });
}

/** The importer matches each of these headers, so the file imports back unchanged. */
async function exportTours({ db, studio }: StudioContext): Promise<string> {
  const rows = await db
    .select({ ...getTableColumns(tours), clientName: clients.name })
    .from(tours)
    .leftJoin(clients, eq(clients.id, tours.clientId))
    .where(eq(tours.studioId, studio.id))
    .orderBy(tours.sequenceNumber);
  const galleryPositions = new Map(
    rows
      .filter((tour) => tour.inGallery)
      .toSorted((a, b) => a.galleryOrder - b.galleryOrder)
      .map((tour, index) => [tour.id, index + 1]),
  );
  return formatCsv(rows, {
    Title: (tour) => (tour.isTitlePending ? null : tour.title),
    Link: (tour) => tour.url,
    Host: (tour) => (tour.host === 'other' ? 'Other' : tour.hostName),
    Client: (tour) => tour.clientName,
    'Term end': (tour) => tour.termEndDate,
    'Term months': (tour) => tour.termMonths,
    'Renewal price': (tour) => tour.renewalPrice,
    Currency: (tour) => tour.currency,
    'Invoice status': (tour) => INVOICE_STATUS_LABELS[tour.invoiceStatus],
    'Invoice is for': (tour) =>
      isBilled(tour.invoiceStatus) ? INVOICE_TERM_LABELS[tour.invoiceTerm] : null,
    'Renews on day': ({ termEndDate, termAnchorDay }) =>
      termEndDate && termAnchorDay !== getDayOfMonth(termEndDate) ? termAnchorDay : null,
    'In gallery': (tour) => formatBoolean(tour.inGallery),
    'Gallery order': (tour) => galleryPositions.get(tour.id) ?? null,
    Archived: (tour) => formatBoolean(tour.isArchived),
    Notes: (tour) => tour.notes,
  });
}

async function exportClients(context: StudioContext): Promise<string> {
  return formatCsv(await listClients(context), {
    Name: (client) => client.name,
    Company: (client) => client.company,
    'E-mail': (client) => client.email,
    Phone: (client) => client.phone,
    Notes: (client) => client.notes,
  });
}

async function exportRenewals({ db, studio }: StudioContext): Promise<string> {
  const rows = await db
    .select({
      ...getTableColumns(renewals),
      title: tours.title,
      url: tours.url,
      clientName: clients.name,
      userName: users.displayName,
    })
    .from(renewals)
    .innerJoin(tours, eq(tours.id, renewals.tourId))
    .leftJoin(clients, eq(clients.id, tours.clientId))
    .leftJoin(users, eq(users.id, renewals.createdBy))
    .where(eq(tours.studioId, studio.id))
    .orderBy(renewals.sequenceNumber);
  return formatCsv(rows, {
    Tour: (renewal) => renewal.title,
    Link: (renewal) => renewal.url,
    Client: (renewal) => renewal.clientName,
    'Previous end': (renewal) => renewal.previousEnd,
    'New end': (renewal) => renewal.newEnd,
    Price: (renewal) => renewal.price,
    Currency: (renewal) => renewal.currency,
    'Invoice status': ({ invoiceStatus }) =>
      invoiceStatus === 'none' ? 'No charge' : INVOICE_STATUS_LABELS[invoiceStatus],
    'Renewed on': (renewal) => getDateInTimeZone(renewal.createdAt, studio.timeZone),
    'Renewed by': (renewal) => renewal.userName,
  });
}

const EXPORTERS: Record<ExportKind, (context: StudioContext) => Promise<string>> = {
  tours: exportTours,
  clients: exportClients,
  renewals: exportRenewals,
};

export async function createExport(context: StudioContext, kind: ExportKind) {
  const { slug, today } = context.studio;
  return { fileName: `${slug}-${kind}-${today}.csv`, content: await EXPORTERS[kind](context) };
}

export async function countExportRows({ db, studio }: StudioContext) {
  const isStudioTour = eq(tours.studioId, studio.id);
  const studioTourIds = db.select({ id: tours.id }).from(tours).where(isStudioTour);
  return {
    tours: await db.$count(tours, isStudioTour),
    clients: await db.$count(clients, eq(clients.studioId, studio.id)),
    renewals: await db.$count(renewals, inArray(renewals.tourId, studioTourIds)),
  };
}
