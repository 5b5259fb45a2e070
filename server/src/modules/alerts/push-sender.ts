import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { isAnyOf } from '../../db/queries.ts';
import { alertRecipients, pushMessages } from '../../db/schema/alerts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS, type Clock } from '../../lib/clock.ts';

/** A push states the days left, which would be wrong for a device that fetches it much later. */
const PUSH_LIFETIME_MS = DAY_MS;

export interface PushSender {
  /** tourId is the tour that a tap opens. A summary has none. */
  send(token: string, title: string, body: string, tourId?: string): Promise<void>;
}

/** There is no push vendor: a message is stored until its device fetches it. */
export function createPushSender(db: Database, clock: Clock): PushSender {
  return {
    async send(token, title, body, tourId) {
      const [recipient] = await db
        .select({ id: alertRecipients.id })
        .from(alertRecipients)
        .where(eq(alertRecipients.pushToken, token));
      if (!recipient) return;
      await db
        .insert(pushMessages)
        .values({ recipientId: recipient.id, title, body, tourId, createdAt: clock.now() });
    },
  };
}

function getExpiryCutoff(clock: Clock): Date {
  return addMilliseconds(clock.now(), -PUSH_LIFETIME_MS);
}

function matchSessionMessages(db: Database, sessionId: string) {
  const recipientIds = db
    .select({ id: alertRecipients.id })
    .from(alertRecipients)
    .where(eq(alertRecipients.sessionId, sessionId));
  return inArray(pushMessages.recipientId, recipientIds);
}

export function listPushMessages({ db, clock }: Dependencies, sessionId: string) {
  const { id, title, body, tourId, createdAt } = pushMessages;
  return db
    .select({ id, title, body, tourId })
    .from(pushMessages)
    .where(and(matchSessionMessages(db, sessionId), gt(createdAt, getExpiryCutoff(clock))))
    .orderBy(createdAt);
}

export async function acknowledgePushMessages(
  { db }: Dependencies,
  sessionId: string,
  messageIds: string[],
): Promise<void> {
  await db
    .delete(pushMessages)
    .where(and(matchSessionMessages(db, sessionId), isAnyOf(pushMessages.id, messageIds)));
}

export async function prunePushMessages({ db, clock }: Dependencies): Promise<void> {
  await db.delete(pushMessages).where(lte(pushMessages.createdAt, getExpiryCutoff(clock)));
}
