import { and, desc, eq, inArray, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { alerts, unreadAlerts } from '../../db/schema/alerts.ts';
import { clients } from '../../db/schema/clients.ts';
import { tours } from '../../db/schema/tours.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Member } from '../auth/caller.ts';
import { createAlertMessage } from './messages.ts';
import type { AlertResponse } from './schemas.ts';

const PAGE_SIZE = 50;

const resolution = sql<AlertResponse['resolution']>`case
  when ${tours.isArchived} then 'archived'
  when ${tours.termEndDate} > ${alerts.termEndDate} then 'renewed'
  when ${alerts.kind} = 'offline' and ${tours.health} = 'online' then 'back_online'
  end`;

function countUnreadAlerts(db: Database, member: Member): Promise<number> {
  return db.$count(unreadAlerts, eq(unreadAlerts.userId, member.userId));
}

/** Newest first. An alert keeps the days left of its own day, and the tour's current names. */
export async function listAlerts({ db }: Dependencies, member: Member, cursor?: number) {
  const rows = await db
    .select({
      sequenceNumber: alerts.sequenceNumber,
      alert: {
        id: alerts.id,
        kind: alerts.kind,
        tourId: alerts.tourId,
        createdAt: alerts.createdAt,
      },
      resolution,
      unreadAlertId: unreadAlerts.alertId,
      daysLeft: alerts.daysLeft,
      httpStatus: alerts.httpStatus,
      error: alerts.error,
      tourTitle: tours.title,
      clientName: clients.name,
    })
    .from(alerts)
    .innerJoin(tours, eq(tours.id, alerts.tourId))
    .leftJoin(clients, eq(clients.id, tours.clientId))
    .leftJoin(
      unreadAlerts,
      and(eq(unreadAlerts.alertId, alerts.id), eq(unreadAlerts.userId, member.userId)),
    )
    .where(
      and(
        eq(alerts.studioId, member.studioId),
        cursor ? lt(alerts.sequenceNumber, cursor) : undefined,
      ),
    )
    .orderBy(desc(alerts.sequenceNumber))
    .limit(PAGE_SIZE + 1);

  const page = rows.slice(0, PAGE_SIZE);
  return {
    items: page.map((row) => ({
      ...row.alert,
      ...createAlertMessage(row),
      resolution: row.resolution,
      isRead: row.unreadAlertId === null,
    })),
    nextCursor: rows.length > PAGE_SIZE ? String(page.at(-1)?.sequenceNumber) : null,
    unreadCount: await countUnreadAlerts(db, member),
  };
}

async function markAlertsRead(db: Database, member: Member, condition: SQL) {
  const alertIds = db
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(eq(alerts.studioId, member.studioId), condition));
  await db
    .delete(unreadAlerts)
    .where(and(eq(unreadAlerts.userId, member.userId), inArray(unreadAlerts.alertId, alertIds)));
  return { unreadCount: await countUnreadAlerts(db, member) };
}

/** Leaves unread any alert newer than alertId, which the user may not have seen. */
export async function markAlertsReadThrough({ db }: Dependencies, member: Member, alertId: string) {
  const [alert] = await db
    .select({ sequenceNumber: alerts.sequenceNumber })
    .from(alerts)
    .where(and(eq(alerts.id, alertId), eq(alerts.studioId, member.studioId)));
  if (!alert) throw new NotFoundError('alert');
  return markAlertsRead(db, member, lte(alerts.sequenceNumber, alert.sequenceNumber));
}

export async function markTourAlertsRead({ db }: Dependencies, member: Member, tourId: string) {
  const isStudioTour = and(eq(tours.id, tourId), eq(tours.studioId, member.studioId));
  if ((await db.$count(tours, isStudioTour)) === 0) throw new NotFoundError('tour');
  return markAlertsRead(db, member, eq(alerts.tourId, tourId));
}
