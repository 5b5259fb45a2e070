import { eq } from 'drizzle-orm';
import { alertRecipients, pendingDeliveries, type AlertChannel } from '../../db/schema/alerts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getDateInTimeZone } from '../../lib/calendar-date.ts';
import { addMilliseconds, HOUR_MS } from '../../lib/clock.ts';
import { getMailErrorFields } from '../../mail/mailer.ts';
import { getEffectivePlan, PLAN_LIMITS } from '../plans/plans.ts';
import { createAlertEmail } from './alert-email.ts';
import { groupAlerts, type AlertGroup } from './group-alerts.ts';
import { createAlertMessage, createSummaryMessage } from './messages.ts';
import { deletePendingAlerts, loadPendingAlerts, type PendingAlert } from './pending-alerts.ts';
import { leaseRecipients, releaseRecipient, type Recipient } from './recipient-leases.ts';

const OFFLINE_HOLD_MS = HOUR_MS;

/**
 * Sends the channel's pending alerts, trying each recipient once. A delivery stays pending until
 * its send has succeeded, so a failure or a crash delays an alert and never loses it.
 */
export async function deliverAlerts(
  dependencies: Dependencies,
  channel: AlertChannel,
  abortSignal?: AbortSignal,
): Promise<void> {
  let lastRecipientId: string | undefined;
  do {
    const recipients = await leaseRecipients(dependencies, channel, lastRecipientId);
    await Promise.all(
      recipients.map(async (recipient) => {
        await deliverToRecipient(dependencies, channel, recipient).catch((error: unknown) => {
          dependencies.logger.error({ error, recipientId: recipient.id }, 'Alert delivery failed');
        });
        await releaseRecipient(dependencies.db, recipient.id);
      }),
    );
    lastRecipientId = recipients.at(-1)?.id;
  } while (lastRecipientId && !abortSignal?.aborted);
}

async function deliverToRecipient(
  dependencies: Dependencies,
  channel: AlertChannel,
  recipient: Recipient,
): Promise<void> {
  const { db, clock } = dependencies;
  const { id, studio, pushToken, email } = recipient;
  const now = clock.now();
  const isPaid = studio && PLAN_LIMITS[getEffectivePlan(studio, now)].hasPaidFeatures;
  if (!isPaid || !recipient.isEnabled) {
    await db.delete(pendingDeliveries).where(eq(pendingDeliveries.recipientId, id));
    return;
  }

  const pendingAlerts = await loadPendingAlerts(db, id, getDateInTimeZone(now, studio.timeZone));
  const isDeliverable = (alert: PendingAlert) => alert.isCurrent && alert.studioId === studio.id;
  const obsoleteAlerts = pendingAlerts.filter((alert) => !isDeliverable(alert));
  await deletePendingAlerts(db, id, obsoleteAlerts);

  const currentAlerts = pendingAlerts.filter(isDeliverable);
  for (const group of groupAlerts(currentAlerts, channel, recipient.offlineHoldUntil, now)) {
    const isSent = pushToken
      ? await sendPush(dependencies, pushToken, group.alerts)
      : await sendEmail(dependencies, { email, studioName: studio.name }, group.alerts);
    if (isSent) await completeDelivery(dependencies, id, group);
  }
}

async function sendPush(
  { pushSender, logger }: Dependencies,
  pushToken: string,
  alerts: PendingAlert[],
): Promise<boolean> {
  const onlyAlert = alerts.length === 1 ? alerts[0] : undefined;
  const { title, body } = onlyAlert ? createAlertMessage(onlyAlert) : createSummaryMessage(alerts);
  try {
    await pushSender.send(pushToken, title, body, onlyAlert?.tourId);
    return true;
  } catch (error) {
    logger.warn({ error, alertCount: alerts.length }, 'Sending a push failed');
    return false;
  }
}

/** Without a mailer the alerts count as sent, so that setting SMTP_URL later sends no backlog. */
async function sendEmail(
  { mailer, logger }: Dependencies,
  recipient: { email: string; studioName: string },
  alerts: PendingAlert[],
): Promise<boolean> {
  try {
    await mailer?.send(createAlertEmail(recipient, alerts));
    return true;
  } catch (error) {
    const fields = { ...getMailErrorFields(error), alertCount: alerts.length };
    logger.warn(fields, 'Sending an alert e-mail failed');
    return false;
  }
}

async function completeDelivery(
  { db, clock }: Dependencies,
  recipientId: string,
  { alerts, startsHold }: AlertGroup,
): Promise<void> {
  await deletePendingAlerts(db, recipientId, alerts);
  if (!startsHold) return;
  await db
    .update(alertRecipients)
    .set({ offlineHoldUntil: addMilliseconds(clock.now(), OFFLINE_HOLD_MS) })
    .where(eq(alertRecipients.id, recipientId));
}
