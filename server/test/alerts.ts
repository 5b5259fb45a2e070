import { Writable } from 'node:stream';
import { deliverAlerts } from '../src/modules/alerts/deliver-alerts.ts';
import { createOfflineAlerts } from '../src/modules/alerts/offline-alerts.ts';
import { createReminders } from '../src/modules/alerts/reminders.ts';
import { createLogger } from '../src/lib/logger.ts';
import { context } from './context.ts';
import { getDateInDays, insertTours } from './factories.ts';

export async function registerDevice(user, token = 'device-1') {
  await user.put('/me/push-token').send({ token }).expect(204);
  return user;
}

export async function runDelivery() {
  await deliverAlerts(context, 'push');
  await deliverAlerts(context, 'email');
}

export async function runReminders() {
  await createReminders(context);
  await runDelivery();
}

export function getPushBodies() {
  return context.pushSender.pushes.map((push) => push.body);
}

/** Inserts tours that end in 7 days, with their reminders pending. */
export async function insertRemindedTours(owner, tourCount, columns = {}) {
  const term = { termEndDate: getDateInDays(7), termEndSetOn: getDateInDays(0) };
  const tours = await insertTours(owner, tourCount, { ...term, ...columns });
  await createReminders(context);
  return tours;
}

export function createOutage({ id, studioId }, offlineSince = context.clock.now()) {
  return { studioId, tourId: id, offlineSince, httpStatus: 404, error: 'http_error' };
}

/** Inserts tours that have just gone offline, with their alerts pending. */
export async function insertOfflineTours(owner, tourCount, columns = {}) {
  const outage = { health: 'offline', offlineSince: context.clock.now() };
  const tours = await insertTours(owner, tourCount, { ...outage, ...columns });
  await createOfflineAlerts(
    context.db,
    tours.map((tour) => createOutage(tour)),
  );
  return tours;
}

/** Replaces the logger, and returns the array that receives its lines. */
export function captureLogLines() {
  const lines = [];
  const stream = new Writable({
    write(chunk, _encoding, callback) {
      lines.push(String(chunk));
      callback();
    },
  });
  context.logger = createLogger('warn', stream);
  return lines;
}
