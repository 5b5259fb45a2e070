import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  captureLogLines,
  createOutage,
  getPushBodies,
  insertOfflineTours,
  insertRemindedTours,
  registerDevice,
  runDelivery,
  runReminders,
} from '../../../test/alerts.ts';
import { context } from '../../../test/context.ts';
import {
  createMember,
  createOwner,
  setStudioColumns,
  setTourColumns,
} from '../../../test/factories.ts';
import { pendingDeliveries } from '../../db/schema/alerts.ts';
import { users } from '../../db/schema/users.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/clock.ts';
import { createOfflineAlerts } from './offline-alerts.ts';

let owner;

beforeEach(async () => {
  owner = await registerDevice(await createOwner({ plan: 'studio' }), 'owner-phone');
});

function getPushTokens() {
  return context.pushSender.pushes.map((push) => push.token).sort();
}

function getPushTitles() {
  return context.pushSender.pushes.map((push) => push.title);
}

describe('recipients', () => {
  it("are the studio's owner and members, and no outsider", async () => {
    const member = await registerDevice(await createMember(owner), 'member-phone');
    await registerDevice(await createOwner(), 'outsider-phone');
    await insertRemindedTours(owner, 1);

    await runDelivery();

    expect(getPushTokens()).toEqual(['member-phone', 'owner-phone']);
    expect(context.mailer.messages.map((message) => message.to).sort()).toEqual(
      [member.email, owner.email].sort(),
    );
  });

  it('exclude a member who left after the alert was created', async () => {
    const member = await registerDevice(await createMember(owner), 'member-phone');
    await insertRemindedTours(owner, 1);
    const { studioId } = await createOwner();
    await context.db.update(users).set({ studioId }).where(eq(users.id, member.userId));

    await runDelivery();

    expect(getPushTokens()).toEqual(['owner-phone']);
  });
});

describe('an outage', () => {
  it('is one alert, however often it is reported', async () => {
    const [tour] = await insertOfflineTours(owner, 1);
    await runDelivery();

    await createOfflineAlerts(context.db, [createOutage(tour)]);
    await runDelivery();

    expect(getPushBodies()).toEqual(["Tour 'Tour 1' is offline — the page was not found."]);
  });

  it('is alerted again when it is a new one', async () => {
    const [tour] = await insertOfflineTours(owner, 1);
    await runDelivery();

    context.clock.advance(DAY_MS);
    await setTourColumns(tour, { offlineSince: context.clock.now() });
    await createOfflineAlerts(context.db, [createOutage(tour)]);
    await runDelivery();

    expect(getPushTitles()).toEqual(['Tour offline', 'Tour offline']);
  });
});

describe('a failed send', () => {
  let logLines;

  beforeEach(() => {
    logLines = captureLogLines();
    vi.spyOn(context.pushSender, 'send').mockRejectedValueOnce(new Error('Connection reset'));
  });

  it('is logged', async () => {
    await insertRemindedTours(owner, 1);

    await runDelivery();

    expect(logLines.map((line) => JSON.parse(line).msg)).toEqual(['Sending a push failed']);
  });

  it('is retried on the next run, for that recipient and channel only', async () => {
    await registerDevice(await createMember(owner), 'member-phone');
    await insertRemindedTours(owner, 1);
    await runDelivery();
    expect(getPushTokens()).toHaveLength(1);

    await runDelivery();

    expect(getPushTokens()).toEqual(['member-phone', 'owner-phone']);
    expect(context.mailer.messages).toHaveLength(2);
  });

  it('is retried with the true days left', async () => {
    await insertRemindedTours(owner, 1);
    await runDelivery();

    context.clock.advance(DAY_MS);
    await runDelivery();

    expect(getPushBodies()).toEqual(["Tour 'Tour 1' ends in 6 days."]);
  });

  it('is replaced by the reminder of a later lead', async () => {
    await insertRemindedTours(owner, 1, { termEndDate: '2027-02-09' });
    await runDelivery();

    context.clock.advance(23 * DAY_MS);
    await runReminders();

    expect(getPushBodies()).toEqual(["Tour 'Tour 1' ends in 7 days."]);
  });
});

describe('a pending alert is dropped', () => {
  async function expectNothingDelivered() {
    await runDelivery();
    expect([...context.pushSender.pushes, ...context.mailer.messages]).toEqual([]);
    expect(await context.db.$count(pendingDeliveries)).toBe(0);
  }

  it.each([
    ['is renewed', (tour) => setTourColumns(tour, { termEndDate: '2028-01-17' })],
    ['loses its end date', (tour) => setTourColumns(tour, { termEndDate: null })],
    ['is archived', (tour) => setTourColumns(tour, { isArchived: true })],
    ['is deleted', (tour) => owner.delete(`/tours/${tour.id}`)],
    ['expires', () => context.clock.advance(8 * DAY_MS)],
    ['is in a studio that drops to Free', () => setStudioColumns(owner, { plan: 'free' })],
  ])('when the tour %s', async (_description, changeTour) => {
    const [tour] = await insertRemindedTours(owner, 1);

    await changeTour(tour);

    await expectNothingDelivered();
  });

  it('when the tour is back online', async () => {
    const [tour] = await insertOfflineTours(owner, 1);

    await setTourColumns(tour, { health: 'online', offlineSince: null });

    await expectNothingDelivered();
  });
});

describe('several alerts', () => {
  it('are separate pushes and one e-mail up to five', async () => {
    await insertRemindedTours(owner, 5);

    await runDelivery();

    expect(context.pushSender.pushes).toHaveLength(5);
    expect(context.mailer.messages).toHaveLength(1);
  });

  it('are one summary push from six', async () => {
    await insertRemindedTours(owner, 5);
    await insertOfflineTours(owner, 1, { title: 'Juniper Café' });

    await runDelivery();

    expect(context.pushSender.pushes).toEqual([
      {
        token: 'owner-phone',
        title: '1 tour is offline and 5 tours are due for renewal',
        body: "'Juniper Café', 'Tour 1' and 4 more.",
        tourId: null,
      },
    ]);
  });
});

describe('after 200 tours fail together', () => {
  beforeEach(async () => {
    await insertOfflineTours(owner, 200);
    await runDelivery();
    context.clock.advance(MINUTE_MS);
  });

  it('there is one summary on each channel', () => {
    expect(getPushTitles()).toEqual(['200 tours are offline']);
    expect(context.mailer.messages.map(({ subject }) => subject)).toEqual(getPushTitles());
  });

  it('further outages are held for an hour', async () => {
    await insertOfflineTours(owner, 2);

    context.clock.advance(58 * MINUTE_MS);
    await runDelivery();

    expect(getPushTitles()).toHaveLength(1);
    expect(context.mailer.messages).toHaveLength(1);
  });

  it('the held outages are summarised again', async () => {
    await insertOfflineTours(owner, 2);

    context.clock.advance(59 * MINUTE_MS);
    await runDelivery();

    expect(getPushTitles()).toEqual(['200 tours are offline', '2 tours are offline']);
  });

  it('a reminder is not held', async () => {
    await insertOfflineTours(owner, 2);
    await insertRemindedTours(owner, 1);

    await runDelivery();

    expect(getPushTitles()).toEqual(['200 tours are offline', 'Renewal due']);
  });

  it('outages that start after the hour are separate pushes again', async () => {
    context.clock.advance(HOUR_MS);
    await insertOfflineTours(owner, 2);

    await runDelivery();

    expect(getPushTitles()).toEqual(['200 tours are offline', 'Tour offline', 'Tour offline']);
  });
});
