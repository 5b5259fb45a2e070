import { beforeEach, describe, expect, it } from 'vitest';
import { insertOfflineTours, insertRemindedTours } from '../../../test/alerts.ts';
import { context, START_TIME } from '../../../test/context.ts';
import { createAgent, createMember, createOwner, setTourColumns } from '../../../test/factories.ts';
import { DAY_MS } from '../../lib/clock.ts';

let owner;

beforeEach(async () => {
  owner = await createOwner({ plan: 'studio' });
});

async function fetchAlerts(user, query = {}) {
  return (await user.get('/alerts').query(query).expect(200)).body;
}

describe('GET /alerts', () => {
  it('lists an alert as it read on its day', async () => {
    const [tour] = await insertRemindedTours(owner, 1);
    context.clock.advance(2 * DAY_MS);

    expect(await fetchAlerts(owner)).toEqual({
      items: [
        {
          id: expect.any(String),
          kind: 'expiry',
          tourId: tour.id,
          title: 'Renewal due',
          body: "Tour 'Tour 1' ends in 7 days.",
          resolution: null,
          isRead: false,
          createdAt: START_TIME,
        },
      ],
      nextCursor: null,
      unreadCount: 1,
    });
  });

  it('pages from the newest alert to the oldest', async () => {
    await insertRemindedTours(owner, 1);
    await insertOfflineTours(owner, 50);

    const firstPage = await fetchAlerts(owner);
    const lastPage = await fetchAlerts(owner, { cursor: firstPage.nextCursor });

    expect(firstPage.items.map((alert) => alert.kind)).toEqual(Array(50).fill('offline'));
    expect(lastPage).toMatchObject({ items: [{ kind: 'expiry' }], nextCursor: null });
  });

  it.each([
    ['renewed', insertRemindedTours, { termEndDate: '2028-01-17' }],
    ['archived', insertRemindedTours, { isArchived: true }],
    ['back_online', insertOfflineTours, { health: 'online', offlineSince: null }],
  ])('reports the resolution %s', async (resolution, insertAlertedTours, columns) => {
    const [tour] = await insertAlertedTours(owner, 1);

    await setTourColumns(tour, columns);

    expect((await fetchAlerts(owner)).items).toMatchObject([{ resolution }]);
  });

  it('shows a new member the earlier alerts as read', async () => {
    await insertRemindedTours(owner, 1);

    const page = await fetchAlerts(await createMember(owner));

    expect(page).toMatchObject({ items: [{ isRead: true }], unreadCount: 0 });
  });

  it('shows an outsider nothing', async () => {
    const outsider = await createOwner();
    await insertRemindedTours(owner, 1);

    expect(await fetchAlerts(outsider)).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
  });

  it.each(['abc', '-1', '9'.repeat(30)])('refuses the cursor %s', async (cursor) => {
    await owner.get('/alerts').query({ cursor }).expect(400);
  });

  it('requires a session', async () => {
    await createAgent().get('/alerts').expect(401);
  });
});

describe('POST /alerts/{id}/read', () => {
  async function createAlertIds(alertCount) {
    await insertRemindedTours(owner, alertCount);
    return (await fetchAlerts(owner)).items.map((alert) => alert.id);
  }

  async function fetchReadFlags(user) {
    return (await fetchAlerts(user)).items.map((alert) => alert.isRead);
  }

  it('marks one alert read', async () => {
    const alertIds = await createAlertIds(3);

    const response = await owner.post(`/alerts/${alertIds[1]}/read`);

    expect(response.body).toEqual({ unreadCount: 2 });
    expect(await fetchReadFlags(owner)).toEqual([false, true, false]);
  });

  it('marks the older alerts too with includesOlder, and no newer one', async () => {
    const alertIds = await createAlertIds(3);

    await owner.post(`/alerts/${alertIds[1]}/read`).send({ includesOlder: true });

    expect(await fetchReadFlags(owner)).toEqual([false, true, true]);
  });

  it('marks an alert read for a member and not for the owner', async () => {
    const member = await createMember(owner);
    const [alertId] = await createAlertIds(1);

    await member.post(`/alerts/${alertId}/read`).expect(200);

    expect(await fetchReadFlags(member)).toEqual([true]);
    expect(await fetchReadFlags(owner)).toEqual([false]);
  });

  it('returns 404 to an outsider', async () => {
    const [alertId] = await createAlertIds(1);
    const outsider = await createOwner();

    await outsider.post(`/alerts/${alertId}/read`).expect(404);
  });
});
