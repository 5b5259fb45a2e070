import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { createExampleLink } from '../dev/demo/example-link.ts';
import { createIdentity } from '../dev/fake-identity-provider.ts';
import { insertRows } from '../src/db/queries.ts';
import { sessions } from '../src/db/schema/sessions.ts';
import { studios } from '../src/db/schema/studios.ts';
import { tours } from '../src/db/schema/tours.ts';
import { users } from '../src/db/schema/users.ts';
import { addDays, getDateInTimeZone } from '../src/lib/calendar-date.ts';
import { createAccessToken } from '../src/modules/auth/access-tokens.ts';
import { createLinkColumns } from '../src/modules/tours/tour-links.ts';
import { context } from './context.ts';

// A token signed at this time stays valid however far a test moves the clock.
const DISTANT_FUTURE_CLOCK = { now: () => new Date('2100-01-01') };

function createUniqueName(prefix) {
  return `${prefix}-${randomUUID().slice(0, 8)}`;
}

/** A supertest agent that sends bearerToken, or no credentials without one. */
export function createAgent(bearerToken?) {
  const agent = supertest.agent(context.server);
  return bearerToken ? agent.auth(bearerToken, { type: 'bearer' }) : agent;
}

/** A signed-in user: an agent that also has userId, sessionId, studioId, role, email and accessToken. */
export async function createUser({
  email = `${createUniqueName('user')}@example.com`,
  ...columns
} = {}) {
  const now = context.clock.now();
  const [user] = await context.db
    .insert(users)
    .values({ ...createIdentity(email), createdAt: now, ...columns })
    .returning();
  const [session] = await context.db
    .insert(sessions)
    .values({ userId: user.id, refreshedAt: now })
    .returning();
  const { studioId, role } = user;
  const caller = { userId: user.id, sessionId: session.id, studioId, role, email: user.email };
  const accessToken = await createAccessToken({ ...context, clock: DISTANT_FUTURE_CLOCK }, caller);
  return Object.assign(createAgent(accessToken), caller, { accessToken });
}

/** The owner of a new studio, on Pro and in UTC unless studioColumns say otherwise. */
export async function createOwner({ email, ...studioColumns } = {}) {
  const [studio] = await context.db
    .insert(studios)
    .values({
      name: 'North Lens',
      slug: createUniqueName('studio'),
      timeZone: 'UTC',
      plan: 'pro',
      createdAt: context.clock.now(),
      ...studioColumns,
    })
    .returning();
  return createUser({ email, studioId: studio.id, role: 'owner' });
}

/** A member can edit only while the owner's studio is on the Studio plan. */
export function createMember(owner, userColumns = {}) {
  return createUser({ studioId: owner.studioId, role: 'member', ...userColumns });
}

export async function setStudioColumns(user, columns) {
  await context.db.update(studios).set(columns).where(eq(studios.id, user.studioId));
}

export async function setTourColumns(tour, columns) {
  await context.db.update(tours).set(columns).where(eq(tours.id, tour.id));
}

export async function createTour(user, fields = {}) {
  const url = `https://tours.example/${createUniqueName('tour')}`;
  const response = await user.post('/tours').send({ url, title: 'Smith loft', ...fields });
  if (response.status !== 201) throw new Error(`POST /tours failed: ${response.text}`);
  return response.body;
}

export async function createClient(user, fields = {}) {
  const response = await user.post('/clients').send({ name: 'Oakline Realty', ...fields });
  if (response.status !== 201) throw new Error(`POST /clients failed: ${response.text}`);
  return response.body;
}

/** Inserts "Tour 1" to "Tour <tourCount>" directly, whatever the plan's limit. */
export async function insertTours(user, tourCount, columns = {}) {
  const now = context.clock.now();
  const rows = Array.from({ length: tourCount }, (_, index) => ({
    id: randomUUID(),
    studioId: user.studioId,
    ...createLinkColumns(createExampleLink(randomUUID())),
    title: `Tour ${index + 1}`,
    currency: 'USD',
    nextCheckAt: now,
    createdAt: now,
    updatedAt: now,
    ...columns,
  }));
  await insertRows(context.db, tours, rows);
  return rows;
}

export async function fetchTour(user, tour) {
  return (await user.get(`/tours/${tour.id}`).expect(200)).body;
}

/** The UTC date dayCount days after the fake clock's date. */
export function getDateInDays(dayCount) {
  return addDays(getDateInTimeZone(context.clock.now(), 'UTC'), dayCount);
}
