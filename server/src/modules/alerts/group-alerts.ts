import type { AlertChannel } from '../../db/schema/alerts.ts';
import type { CurrentAlert } from './current-alerts.ts';

const MAX_SEPARATE_PUSH_COUNT = 5;

interface AlertGroup {
  alerts: CurrentAlert[];
  /** The message summarises outages, so further offline alerts are held after it. */
  startsHold: boolean;
}

/** Splits a recipient's pending alerts into the messages to send now. Held alerts are left out. */
export function groupAlerts(
  pendingAlerts: CurrentAlert[],
  channel: AlertChannel,
  offlineHoldUntil: Date | null,
  now: Date,
): AlertGroup[] {
  const isOnHold = offlineHoldUntil !== null && offlineHoldUntil > now;
  const alerts = pendingAlerts.filter((alert) => !(isOnHold && alert.kind === 'offline'));
  if (alerts.length === 0) return [];

  const outages = alerts.filter((alert) => alert.kind === 'offline');
  const wasHeld = outages.some((alert) => offlineHoldUntil && alert.createdAt < offlineHoldUntil);
  const isSummary = alerts.length > MAX_SEPARATE_PUSH_COUNT || (wasHeld && alerts.length > 1);
  if (isSummary) return [{ alerts, startsHold: outages.length > 0 }];
  if (channel === 'email') return [{ alerts, startsHold: false }];
  return alerts.map((alert) => ({ alerts: [alert], startsHold: false }));
}
