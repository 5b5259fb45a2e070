import type { AlertChannel } from '../../db/schema/alerts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, HOUR_MS } from '../../lib/clock.ts';
import { getMailErrorFields } from '../../mail/mailer.ts';
import { createAlertEmail } from './alert-email.ts';
import { loadCurrentAlerts, pickAlerts, type CurrentAlert } from './current-alerts.ts';
import { groupAlerts } from './group-alerts.ts';
import { createPush } from './push-sender.ts';
import {
  leaseRecipients,
  releaseRecipients,
  type DeliveryResult,
  type Recipient,
} from './recipient-leases.ts';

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
  const { db, clock } = dependencies;
  let lastRecipientId: string | undefined;
  while (!abortSignal?.aborted) {
    const recipients = await leaseRecipients(dependencies, channel, lastRecipientId);
    if (recipients.length === 0) return;

    const alertIds = recipients.flatMap((recipient) => recipient.pendingAlertIds);
    const currentAlerts = await loadCurrentAlerts(db, alertIds, clock.now());
    const results = await Promise.all(
      recipients.map((recipient) => deliverToRecipient(dependencies, recipient, currentAlerts)),
    );
    await releaseRecipients(db, results);
    lastRecipientId = recipients.at(-1)?.id;
  }
}

async function deliverToRecipient(
  dependencies: Dependencies,
  recipient: Recipient,
  currentAlerts: CurrentAlert[],
): Promise<DeliveryResult> {
  const { id, channel, pushToken, pendingAlertIds } = recipient;
  const now = dependencies.clock.now();
  const alerts = pickAlerts(currentAlerts, pendingAlertIds).filter(
    (alert) => recipient.isEnabled && alert.studioId === recipient.studioId,
  );

  const unsentAlertIds = new Set(alerts.map((alert) => alert.id));
  let { offlineHoldUntil } = recipient;
  for (const group of groupAlerts(alerts, channel, offlineHoldUntil, now)) {
    const isSent = pushToken
      ? await sendPush(dependencies, pushToken, group.alerts)
      : await sendEmail(dependencies, recipient, group.alerts);
    if (!isSent) continue;
    for (const alert of group.alerts) unsentAlertIds.delete(alert.id);
    if (group.startsHold) offlineHoldUntil = addMilliseconds(now, OFFLINE_HOLD_MS);
  }
  const finishedAlertIds = pendingAlertIds.filter((alertId) => !unsentAlertIds.has(alertId));
  return { recipientId: id, finishedAlertIds, offlineHoldUntil };
}

async function sendPush(
  { pushSender, logger }: Dependencies,
  pushToken: string,
  alerts: CurrentAlert[],
): Promise<boolean> {
  const { title, body, tourId } = createPush(alerts);
  const alertIds = alerts.map((alert) => alert.id);
  try {
    await pushSender.send(pushToken, title, body, { tourId, alertIds });
    return true;
  } catch (error) {
    logger.warn({ error, alertCount: alerts.length }, 'Sending a push failed');
    return false;
  }
}

/** Without a mailer the alerts count as sent, so that setting SMTP_URL later sends no backlog. */
async function sendEmail(
  { mailer, logger }: Dependencies,
  recipient: Recipient,
  alerts: CurrentAlert[],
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
