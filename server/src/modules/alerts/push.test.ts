import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  insertOfflineTours,
  insertRemindedTours,
  registerDevice,
  runDelivery,
} from '../../../test/alerts.ts';
import { context } from '../../../test/context.ts';
import { createAgent, createMember, createOwner, setTourColumns } from '../../../test/factories.ts';
import { storedPushAlerts } from '../../db/schema/alerts.ts';
import { DAY_MS } from '../../lib/clock.ts';
import { createPushSender, prunePushes, PUSH_LIFETIME_MS } from './push-sender.ts';

let owner;

beforeEach(async () => {
  owner = await registerDevice(await createOwner({ plan: 'studio' }), 'phone');
});

async function signInOnNewDevice(user) {
  const idToken = await context.identityProvider.issueIdToken(user.email);
  const { body } = await createAgent().post('/auth/google').send({ idToken });
  return Object.assign(createAgent(body.accessToken), { refreshToken: body.refreshToken });
}

async function sendReminder() {
  const [tour] = await insertRemindedTours(owner, 1);
  await runDelivery();
  return tour;
}

function getPushTokens() {
  return context.pushSender.pushes.map((push) => push.token).sort();
}

async function fetchPushes(user) {
  return (await user.get('/me/pushes').expect(200)).body.items;
}

describe('PUT /me/push-token', () => {
  it("adds each of a user's devices", async () => {
    await registerDevice(await signInOnNewDevice(owner), 'tablet');

    await sendReminder();

    expect(getPushTokens()).toEqual(['phone', 'tablet']);
  });

  it("replaces the device's previous token", async () => {
    await registerDevice(owner, 'new-token');

    await sendReminder();

    expect(getPushTokens()).toEqual(['new-token']);
  });

  it('keeps pending pushes when the same token is registered again', async () => {
    await insertRemindedTours(owner, 1);

    await registerDevice(owner, 'phone');
    await runDelivery();

    expect(getPushTokens()).toEqual(['phone']);
  });

  it("gives a token to its last user, without the previous user's pending pushes", async () => {
    await insertRemindedTours(owner, 1);
    const outsider = await registerDevice(await createOwner(), 'phone');
    await insertRemindedTours(outsider, 1, { title: 'Own tour' });

    await runDelivery();

    expect(context.pushSender.pushes.map((push) => push.body)).toEqual([
      "Tour 'Own tour' ends in 7 days.",
    ]);
  });

  it('stops pushes with a null token', async () => {
    await registerDevice(owner, null);

    await sendReminder();

    expect(getPushTokens()).toEqual([]);
  });

  it('is undone for one device by signing out there', async () => {
    const tablet = await registerDevice(await signInOnNewDevice(owner), 'tablet');

    await tablet.post('/auth/sign-out').send({ refreshToken: tablet.refreshToken });
    await sendReminder();

    expect(getPushTokens()).toEqual(['phone']);
  });

  it.each(['', 'a\0b', 'x'.repeat(501), 7])('refuses invalid token %#', async (token) => {
    await owner.put('/me/push-token').send({ token }).expect(400);
  });

  it('requires a session', async () => {
    await createAgent().put('/me/push-token').send({ token: 'phone' }).expect(401);
  });
});

describe('the production push store', () => {
  beforeEach(() => {
    context.pushSender = createPushSender(context.db, context.clock);
  });

  it('holds a push for its device', async () => {
    const tour = await sendReminder();

    expect(await fetchPushes(owner)).toEqual([
      {
        id: expect.any(String),
        title: 'Renewal due',
        body: "Tour 'Tour 1' ends in 7 days.",
        tourId: tour.id,
      },
    ]);
  });

  it('shows an outsider nothing', async () => {
    const outsider = await registerDevice(await createOwner(), 'outsider-phone');

    await sendReminder();

    expect(await fetchPushes(outsider)).toEqual([]);
  });

  it('removes a push that its device acknowledges', async () => {
    await sendReminder();
    const [push] = await fetchPushes(owner);

    await owner
      .post('/me/pushes/acknowledge')
      .send({ ids: [push.id] })
      .expect(204);

    expect(await fetchPushes(owner)).toEqual([]);
  });

  it('keeps a push that another device acknowledges', async () => {
    const member = await registerDevice(await createMember(owner), 'member-phone');
    await sendReminder();
    const [push] = await fetchPushes(owner);

    await member
      .post('/me/pushes/acknowledge')
      .send({ ids: [push.id] })
      .expect(204);

    expect(await fetchPushes(owner)).toEqual([push]);
  });

  it.each([
    ['renewed', { termEndDate: '2028-01-17' }],
    ['archived', { isArchived: true }],
  ])('withholds a reminder whose tour is %s before the fetch', async (_description, columns) => {
    const tour = await sendReminder();

    await setTourColumns(tour, columns);

    expect(await fetchPushes(owner)).toEqual([]);
  });

  it('withholds an offline alert whose tour is back online before the fetch', async () => {
    const [tour] = await insertOfflineTours(owner, 1);
    await runDelivery();

    await setTourColumns(tour, { health: 'online', offlineSince: null });

    expect(await fetchPushes(owner)).toEqual([]);
  });

  it('leaves a recovered and a deleted tour out of a summary', async () => {
    const [recoveredTour, deletedTour] = await insertOfflineTours(owner, 6);
    await runDelivery();

    await setTourColumns(recoveredTour, { health: 'online', offlineSince: null });
    await owner.delete(`/tours/${deletedTour.id}`);

    expect(await fetchPushes(owner)).toMatchObject([
      { title: '4 tours are offline', body: "'Tour 3', 'Tour 4' and 2 more.", tourId: null },
    ]);
  });

  it('counts the days left from the day of the fetch', async () => {
    await sendReminder();

    context.clock.advance(2 * DAY_MS);

    expect(await fetchPushes(owner)).toMatchObject([{ body: "Tour 'Tour 1' ends in 5 days." }]);
  });

  it('stores a push once when its send is repeated', async () => {
    const send = vi.spyOn(context.pushSender, 'send');
    await sendReminder();

    await context.pushSender.send(...send.mock.lastCall);

    expect(await fetchPushes(owner)).toHaveLength(1);
  });

  it('withholds a push that is a week old', async () => {
    await insertOfflineTours(owner, 1);
    await runDelivery();

    context.clock.advance(7 * DAY_MS);

    expect(await fetchPushes(owner)).toEqual([]);
  });

  it('prunes only expired pushes', async () => {
    await sendReminder();
    context.clock.advance(PUSH_LIFETIME_MS);
    await sendReminder();

    await prunePushes(context);

    expect(await context.db.$count(storedPushAlerts)).toBe(1);
  });
});
