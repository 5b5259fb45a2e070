import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { selectPlainRows } from '../../db/queries.ts';
import { calendarFeeds } from '../../db/schema/calendar.ts';
import { clients } from '../../db/schema/clients.ts';
import { studios } from '../../db/schema/studios.ts';
import { tours } from '../../db/schema/tours.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { createRandomToken } from '../../lib/tokens.ts';
import type { Member } from '../auth/caller.ts';
import { assertPaidFeature, getEffectivePlan, PLAN_LIMITS } from '../plans/plans.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { renderCalendar, type CalendarTour } from './render-calendar.ts';

export async function getCalendarFeed({ db, config }: Dependencies, member: Member) {
  const [feed] = await db
    .select({ token: calendarFeeds.token })
    .from(calendarFeeds)
    .where(
      and(eq(calendarFeeds.userId, member.userId), eq(calendarFeeds.studioId, member.studioId)),
    );
  return { url: feed ? `${config.PUBLIC_BASE_URL}/calendar/${feed.token}.ics` : null };
}

/** Replaces the member's feed, so its previous address stops working. */
export async function createCalendarFeed(context: StudioContext) {
  const { db, member, studio } = context;
  assertPaidFeature(studio, 'Calendar feeds');
  const feed = { studioId: studio.id, token: createRandomToken() };
  await db
    .insert(calendarFeeds)
    .values({ userId: member.userId, ...feed })
    .onConflictDoUpdate({ target: calendarFeeds.userId, set: feed });
  return getCalendarFeed(context, member);
}

export async function deleteCalendarFeed({ db }: Dependencies, member: Member): Promise<void> {
  await db.delete(calendarFeeds).where(eq(calendarFeeds.userId, member.userId));
}

function listDatedTours(db: Database, studioId: string): Promise<CalendarTour[]> {
  const columns = {
    id: tours.id,
    title: tours.title,
    url: tours.url,
    clientName: sql<string | null>`${clients.name}`,
    termEndDate: sql<string>`to_char(${tours.termEndDate}, 'YYYYMMDD')`,
    updatedAt: sql<string>`to_char(${tours.updatedAt} at time zone 'UTC', 'YYYYMMDD"T"HH24MISS"Z"')`,
  };
  const isListed = and(
    eq(tours.studioId, studioId),
    eq(tours.isArchived, false),
    isNotNull(tours.termEndDate),
  );
  return selectPlainRows(
    db,
    columns,
    sql`from ${tours} left join ${clients} on ${eq(clients.id, tours.clientId)}
      where ${isListed} order by ${tours.sequenceNumber}`,
  );
}

/** On Free the calendar is empty and not missing, so a subscription resumes after an upgrade. */
export async function renderCalendarFeed({ db, clock }: Dependencies, token: string) {
  const [row] = await db
    .select({ studio: studios })
    .from(calendarFeeds)
    .innerJoin(users, eq(users.id, calendarFeeds.userId))
    .innerJoin(studios, eq(studios.id, users.studioId))
    .where(and(eq(calendarFeeds.token, token), eq(calendarFeeds.studioId, studios.id)));
  if (!row) throw new NotFoundError('calendar feed');

  const { hasPaidFeatures } = PLAN_LIMITS[getEffectivePlan(row.studio, clock.now())];
  return renderCalendar(row.studio, hasPaidFeatures ? await listDatedTours(db, row.studio.id) : []);
}
