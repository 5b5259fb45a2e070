import { and, eq, not, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { isAnyOf } from '../../db/queries.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { clients } from '../../db/schema/clients.ts';
import { studios } from '../../db/schema/studios.ts';
import { tours } from '../../db/schema/tours.ts';
import { countDaysBetween, getDateInTimeZone } from '../../lib/calendar-date.ts';
import { matchPaidStudios } from '../plans/plans.ts';

export type CurrentAlert = Awaited<ReturnType<typeof loadCurrentAlerts>>[number];

/** The alert's outage or term is still the tour's, and no later reminder has replaced it. */
const matchesTourState = sql`case ${alerts.kind}
  when 'offline' then ${alerts.offlineSince} = ${tours.offlineSince}
  else ${alerts.termEndDate} = ${tours.termEndDate} and not exists (
    select from ${alerts} as later
    where later.tour_id = ${alerts.tourId}
      and later.term_end_date = ${alerts.termEndDate}
      and later.days_left < ${alerts.daysLeft}
  ) end`;

/**
 * Returns those of alertIds that are still true at `now`: outages first, then the nearest term end.
 * daysLeft counts from the studio's date at `now`.
 */
export async function loadCurrentAlerts(db: Database, alertIds: string[], now: Date) {
  const rows = await db
    .select({
      id: alerts.id,
      kind: alerts.kind,
      studioId: alerts.studioId,
      tourId: alerts.tourId,
      termEndDate: alerts.termEndDate,
      httpStatus: alerts.httpStatus,
      error: alerts.error,
      createdAt: alerts.createdAt,
      tourTitle: tours.title,
      tourUrl: tours.url,
      hostName: tours.hostName,
      clientName: clients.name,
      timeZone: studios.timeZone,
    })
    .from(alerts)
    .innerJoin(studios, eq(studios.id, alerts.studioId))
    .innerJoin(tours, eq(tours.id, alerts.tourId))
    .leftJoin(clients, eq(clients.id, tours.clientId))
    .where(
      and(
        isAnyOf(alerts.id, alertIds),
        matchPaidStudios(now),
        not(tours.isArchived),
        matchesTourState,
      ),
    )
    .orderBy(sql`${alerts.termEndDate} nulls first`, tours.title);

  return rows
    .map(({ timeZone, ...alert }) => ({
      ...alert,
      daysLeft: alert.termEndDate
        ? countDaysBetween(getDateInTimeZone(now, timeZone), alert.termEndDate)
        : null,
    }))
    .filter(({ daysLeft }) => daysLeft === null || daysLeft >= 0);
}

/** Keeps the order of currentAlerts. */
export function pickAlerts(currentAlerts: CurrentAlert[], alertIds: string[]): CurrentAlert[] {
  const pickedIds = new Set(alertIds);
  return currentAlerts.filter((alert) => pickedIds.has(alert.id));
}
