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

describe('marking alerts read', () => {
  const PATH_BUILDERS = [
    ['an alert', (alert) => `/alerts/${alert.id}/read-through`],
    ['a tour', (alert) => `/tours/${alert.tourId}/alerts/read`],
  ];

  async function createAlerts(alertCount) {
    await insertRemindedTours(owner, alertCount);
    return (await fetchAlerts(owner)).items;
  }

  async function fetchReadFlags(user) {
    return (await fetchAlerts(user)).items.map((alert) => alert.isRead);
  }

  it("by a tour marks only that tour's alerts", async () => {
    const alerts = await createAlerts(3);

    const response = await owner.post(`/tours/${alerts[1].tourId}/alerts/read`);

    expect(response.body).toEqual({ unreadCount: 2 });
    expect(await fetchReadFlags(owner)).toEqual([false, true, false]);
  });

  it('by an alert marks the older alerts too, and no newer one', async () => {
    const alerts = await createAlerts(3);

    await owner.post(`/alerts/${alerts[1].id}/read-through`);

    expect(await fetchReadFlags(owner)).toEqual([false, true, true]);
  });

  it.each(PATH_BUILDERS)('by %s affects the member and not the owner', async (_name, getPath) => {
    const member = await createMember(owner);
    const [alert] = await createAlerts(1);

    await member.post(getPath(alert)).expect(200);

    expect(await fetchReadFlags(member)).toEqual([true]);
    expect(await fetchReadFlags(owner)).toEqual([false]);
  });

  it.each(PATH_BUILDERS)('by %s returns 404 to an outsider', async (_name, getPath) => {
    const [alert] = await createAlerts(1);
    const outsider = await createOwner();

    await outsider.post(getPath(alert)).expect(404);
  });
});
