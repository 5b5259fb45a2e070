import { and, eq, getTableColumns } from 'drizzle-orm';
import { isAnyOf } from '../../db/queries.ts';
import { clients } from '../../db/schema/clients.ts';
import { tours } from '../../db/schema/tours.ts';
import { hashToken } from '../../lib/tokens.ts';
import { getClientNameKey, listClients } from '../clients/service.ts';
import type { TourLink } from '../links/parse-tour-link.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { countAvailableTourSlots, loadReadOnlyPredicate } from '../tours/limits.ts';
import type { ImportRow, ImportValues } from './import-row.ts';
import { mergeValues, type StoredTour } from './merge-values.ts';
import type { ImportOutcome } from './schemas.ts';

const LIST_FORMAT = new Intl.ListFormat('en-GB');

interface PlannedRow {
  row: ImportRow;
  outcome: ImportOutcome;
  messages: string[];
  /** Kept apart from `messages` because these quote stored values. */
  conflicts?: string[];
}

/** What an import will do. The preview reports it, and the import writes it. */
export interface ImportPlan {
  rows: PlannedRow[];
  newTours: { link: TourLink; values: ImportValues }[];
  updatedTours: { tour: StoredTour; values: ImportValues }[];
  /** By name key. Each detail comes from the first row that has it. */
  newClients: Map<string, ImportValues & { clientName: string }>;
  /** The ids of the existing clients, by name key. */
  clientIds: Map<string, string>;
}

/** Call it inside `changeStudio`, whose lock keeps the plan valid until it is written. */
export async function planImport(context: StudioContext, rows: ImportRow[]): Promise<ImportPlan> {
  const toursByKeyHash = await lockMatchingTours(context, rows);
  const isReadOnly = await loadReadOnlyPredicate(context);
  const slotCount = await countAvailableTourSlots(context);
  const newTours: ImportPlan['newTours'] = [];
  const updatedTours: ImportPlan['updatedTours'] = [];
  const firstRowNumbers = new Map<string, number>();

  function planRow(row: ImportRow): PlannedRow {
    const { link, errors, warnings } = row;
    if (!link || errors.length > 0) return { row, outcome: 'invalid', messages: errors };

    const firstRowNumber = firstRowNumbers.get(link.urlKey);
    if (firstRowNumber) {
      return { row, outcome: 'duplicate', messages: [`The same tour as row ${firstRowNumber}.`] };
    }
    firstRowNumbers.set(link.urlKey, row.rowNumber);

    const values = context.studio.hasPaidFeatures
      ? row.values
      : { ...row.values, clientName: undefined };
    const tour = toursByKeyHash.get(hashToken(link.urlKey));
    if (tour) return planExistingTour(row, tour, values);
    if (newTours.length >= slotCount) return { row, outcome: 'over_limit', messages: [] };
    newTours.push({ link, values });
    return { row, outcome: 'new', messages: warnings };
  }

  function planExistingTour(row: ImportRow, tour: StoredTour, values: ImportValues): PlannedRow {
    const { fills, filledLabels, conflicts } = mergeValues(tour, values);
    if (filledLabels.length === 0) return { row, outcome: 'existing', messages: [], conflicts };
    if (isReadOnly(tour.id)) {
      const message = 'This tour is over your plan’s limit, so it is read-only and stays as it is.';
      return { row, outcome: 'existing', messages: [message] };
    }
    updatedTours.push({ tour, values: fills });
    const messages = [`Fills in its ${LIST_FORMAT.format(filledLabels)}.`, ...row.warnings];
    return { row, outcome: 'updated', messages, conflicts };
  }

  const plannedRows = rows.map(planRow);
  const clientIds = new Map(
    (await listClients(context)).map(({ name, id }) => [getClientNameKey(name), id]),
  );
  const newClients = findNewClients([...newTours, ...updatedTours], clientIds);
  return { rows: plannedRows, newTours, updatedTours, newClients, clientIds };
}

async function lockMatchingTours({ db, studio }: StudioContext, rows: ImportRow[]) {
  const keyHashes = rows.flatMap(({ link }) => (link ? [hashToken(link.urlKey)] : []));
  const matchingTours = await db
    .select({ ...getTableColumns(tours), clientName: clients.name })
    .from(tours)
    .leftJoin(clients, eq(clients.id, tours.clientId))
    .where(and(eq(tours.studioId, studio.id), isAnyOf(tours.urlKeyHash, keyHashes)))
    .orderBy(tours.id)
    .for('no key update', { of: tours });
  return new Map(matchingTours.map((tour) => [tour.urlKeyHash, tour]));
}

function findNewClients(writes: { values: ImportValues }[], clientIds: Map<string, string>) {
  const newClients: ImportPlan['newClients'] = new Map();
  for (const { values } of writes) {
    if (!values.clientName) continue;
    const nameKey = getClientNameKey(values.clientName);
    if (clientIds.has(nameKey)) continue;
    const client = newClients.get(nameKey) ?? { clientName: values.clientName };
    client.clientCompany ??= values.clientCompany;
    client.clientEmail ??= values.clientEmail;
    client.clientPhone ??= values.clientPhone;
    newClients.set(nameKey, client);
  }
  return newClients;
}
