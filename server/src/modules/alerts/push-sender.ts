import { randomUUID } from 'node:crypto';
import { and, eq, gt, inArray, lte, min, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { isAnyOf } from '../../db/queries.ts';
import { alertRecipients, alerts, storedPushAlerts } from '../../db/schema/alerts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS, type Clock } from '../../lib/clock.ts';
import { loadCurrentAlerts, pickAlerts, type CurrentAlert } from './current-alerts.ts';
import { createAlertMessage, createSummaryMessage } from './messages.ts';

/** Limits the backlog of a device that has not fetched for a long time. */
export const PUSH_LIFETIME_MS = 7 * DAY_MS;

interface PushData {
  /** The tour that a tap opens. Null for a summary. */
  tourId: string | null;
  alertIds: string[];
}

export interface PushSender {
  send(token: string, title: string, body: string, data: PushData): Promise<void>;
}

/** pushAlerts must not be empty. Several become a summary. */
export function createPush(pushAlerts: CurrentAlert[]) {
  const [firstAlert] = pushAlerts;
  return firstAlert && pushAlerts.length === 1
    ? { ...createAlertMessage(firstAlert), tourId: firstAlert.tourId }
    : { ...createSummaryMessage(pushAlerts), tourId: null };
}

/**
 * There is no push vendor: a push is stored until its device fetches it. That can be days later, so
 * it is stored as its alerts, and listPushes writes the text that is true at that time.
 */
export function createPushSender(db: Database, clock: Clock): PushSender {
  return {
    async send(token, _title, _body, { alertIds }) {
      await db.execute(sql`
        insert into ${storedPushAlerts} (recipient_id, alert_id, push_id, created_at)
        select alert_recipients.id, alerts.id, ${randomUUID()}, ${clock.now()}
        from ${alertRecipients}, ${alerts}
        where alert_recipients.push_token = ${token} and ${isAnyOf(alerts.id, alertIds)}
        on conflict do nothing`);
    },
  };
}

function getExpiryCutoff(clock: Clock): Date {
  return addMilliseconds(clock.now(), -PUSH_LIFETIME_MS);
}

function matchSessionPushes(db: Database, sessionId: string) {
  const recipientIds = db
    .select({ id: alertRecipients.id })
    .from(alertRecipients)
    .where(eq(alertRecipients.sessionId, sessionId));
  return inArray(storedPushAlerts.recipientId, recipientIds);
}

/** Oldest first. An alert that is no longer true is left out, and so is a push with no other. */
export async function listPushes({ db, clock }: Dependencies, sessionId: string) {
  const { pushId, alertId, createdAt } = storedPushAlerts;
  const storedPushes = await db
    .select({ id: pushId, alertIds: sql<string[]>`array_agg(${alertId})` })
    .from(storedPushAlerts)
    .where(and(matchSessionPushes(db, sessionId), gt(createdAt, getExpiryCutoff(clock))))
    .groupBy(pushId)
    .orderBy(min(createdAt));
  if (storedPushes.length === 0) return [];

  const storedAlertIds = storedPushes.flatMap((push) => push.alertIds);
  const currentAlerts = await loadCurrentAlerts(db, storedAlertIds, clock.now());
  return storedPushes.flatMap(({ id, alertIds }) => {
    const pushAlerts = pickAlerts(currentAlerts, alertIds);
    return pushAlerts.length > 0 ? [{ id, ...createPush(pushAlerts) }] : [];
  });
}

export async function acknowledgePushes(
  { db }: Dependencies,
  sessionId: string,
  pushIds: string[],
): Promise<void> {
  await db
    .delete(storedPushAlerts)
    .where(and(matchSessionPushes(db, sessionId), isAnyOf(storedPushAlerts.pushId, pushIds)));
}

export async function prunePushes({ db, clock }: Dependencies): Promise<void> {
  await db.delete(storedPushAlerts).where(lte(storedPushAlerts.createdAt, getExpiryCutoff(clock)));
}
