import { and, eq } from 'drizzle-orm';
import { getOnlyRow, isUniqueViolation } from '../../db/queries.ts';
import { clients } from '../../db/schema/clients.ts';
import { tours } from '../../db/schema/tours.ts';
import { ApiError, createFieldError, NotFoundError } from '../../http/errors.ts';
import { collapseWhitespace } from '../../http/schemas.ts';
import { assertPaidFeature } from '../plans/plans.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import type { ClientChanges, NewClient } from './schemas.ts';

const FEATURE_NAME = 'Client records';

const clientColumns = {
  id: clients.id,
  name: clients.name,
  company: clients.company,
  email: clients.email,
  phone: clients.phone,
  notes: clients.notes,
  createdAt: clients.createdAt,
};

export function getClientNameKey(name: string): string {
  return collapseWhitespace(name).normalize('NFC').toLowerCase();
}

function rethrowNameConflict(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  const message = 'You already have a client with this name.';
  throw new ApiError(409, 'duplicate_client', message, { errors: [{ field: 'name', message }] });
}

export function listClients({ db, studio }: StudioContext) {
  return db
    .select(clientColumns)
    .from(clients)
    .where(eq(clients.studioId, studio.id))
    .orderBy(clients.nameKey);
}

export async function getClient({ db, studio }: StudioContext, clientId: string) {
  const [client] = await db
    .select(clientColumns)
    .from(clients)
    .where(and(eq(clients.studioId, studio.id), eq(clients.id, clientId)));
  if (!client) throw new NotFoundError('client');
  return client;
}

export async function assertClientAssignable(context: StudioContext, clientId: string) {
  await getClient(context, clientId);
  assertPaidFeature(context.studio, FEATURE_NAME);
}

export function createClient({ db, studio, now }: StudioContext, input: NewClient) {
  assertPaidFeature(studio, FEATURE_NAME);
  const nameKey = getClientNameKey(input.name);
  return db
    .insert(clients)
    .values({ ...input, nameKey, studioId: studio.id, createdAt: now })
    .returning(clientColumns)
    .then(getOnlyRow, rethrowNameConflict);
}

export async function updateClient(context: StudioContext, id: string, changes: ClientChanges) {
  const client = await getClient(context, id);
  assertPaidFeature(context.studio, FEATURE_NAME);
  return context.db
    .update(clients)
    .set({ ...changes, nameKey: getClientNameKey(changes.name ?? client.name) })
    .where(eq(clients.id, id))
    .returning(clientColumns)
    .then(getOnlyRow, rethrowNameConflict);
}

async function reassignTours({ db, now }: StudioContext, fromId: string, toId: string | null) {
  // Jobs lock tours in id order. An update alone locks them in scan order, which can deadlock.
  await db
    .select({ id: tours.id })
    .from(tours)
    .where(eq(tours.clientId, fromId))
    .orderBy(tours.id)
    .for('no key update');
  await db.update(tours).set({ clientId: toId, updatedAt: now }).where(eq(tours.clientId, fromId));
}

/** reassignTo is the id of the client who takes over the tours, or 'none' to leave them without. */
export async function deleteClient(context: StudioContext, id: string, reassignTo?: string) {
  const { db, studio } = context;
  const client = await getClient(context, id);
  assertPaidFeature(studio, FEATURE_NAME);

  if (reassignTo === id) throw createFieldError('reassignTo', 'Choose another client.');
  if (reassignTo) {
    const clientId = reassignTo === 'none' ? null : (await getClient(context, reassignTo)).id;
    await reassignTours(context, id, clientId);
  } else if ((await db.$count(tours, eq(tours.clientId, id))) > 0) {
    const detail = `${client.name} still has tours. Reassign them first.`;
    throw new ApiError(409, 'client_has_tours', detail);
  }
  await db.delete(clients).where(eq(clients.id, id));
}
