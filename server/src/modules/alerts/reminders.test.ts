import { describe, expect, it } from 'vitest';
import { getPushBodies, registerDevice, runReminders } from '../../../test/alerts.ts';
import { context } from '../../../test/context.ts';
import {
  createClient,
  createOwner,
  createTour,
  getDateInDays,
  insertTours,
  setTourColumns,
} from '../../../test/factories.ts';
import { isUniqueViolation } from '../../db/queries.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { DAY_MS } from '../../lib/clock.ts';
import { createReminders } from './reminders.ts';
import { alertTasks } from './tasks.ts';

async function createTourEndingIn(dayCount, studioColumns = {}) {
  const owner = await registerDevice(await createOwner(studioColumns));
  const tour = await createTour(owner, { termEndDate: getDateInDays(dayCount), termMonths: 12 });
  return { owner, tour };
}

async function runRemindersDaily(dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    await runReminders();
    context.clock.advance(DAY_MS);
  }
}

describe('the reminder job', () => {
  it('sends one push when it runs twice', async () => {
    const owner = await registerDevice(await createOwner());
    const client = await createClient(owner);
    const tour = await createTour(owner, { termEndDate: '2027-01-17', clientId: client.id });

    await runReminders();
    await runReminders();

    expect(context.pushSender.pushes).toEqual([
      {
        token: 'device-1',
        title: 'Renewal due',
        body: "Tour 'Smith loft' ends in 7 days — invoice Oakline Realty.",
        tourId: tour.id,
      },
    ]);
  });

  it('sends each lead on its day', async () => {
    await createTourEndingIn(9, { reminderLeadDays: [7, 1, 0] });

    await runRemindersDaily(12);

    expect(getPushBodies()).toEqual([
      "Tour 'Smith loft' ends in 7 days.",
      "Tour 'Smith loft' ends tomorrow.",
      "Tour 'Smith loft' ends today.",
    ]);
  });

  it('catches up several missed leads with one reminder of the true days left', async () => {
    await createTourEndingIn(40);
    context.clock.advance(35 * DAY_MS);

    await runRemindersDaily(3);

    expect(getPushBodies()).toEqual(["Tour 'Smith loft' ends in 5 days."]);
  });

  it('skips a lead that was reached before the end date was set', async () => {
    await createTourEndingIn(6);

    expect(await createReminders(context)).toBe(0);
  });

  it('skips an expired tour', async () => {
    await createTourEndingIn(10);
    context.clock.advance(11 * DAY_MS);

    expect(await createReminders(context)).toBe(0);
  });

  it('skips an archived tour', async () => {
    const { tour } = await createTourEndingIn(7);
    await setTourColumns(tour, { isArchived: true });

    expect(await createReminders(context)).toBe(0);
  });

  it.each([
    ['is on Free', { plan: 'free' }],
    ['has an expired plan', { planExpiresAt: new Date('2027-01-01') }],
    ['has no lead times', { reminderLeadDays: [] }],
  ])('skips a studio that %s', async (_description, studioColumns) => {
    await createTourEndingIn(7, studioColumns);

    expect(await createReminders(context)).toBe(0);
  });

  it('reminds again in the next term', async () => {
    const { owner, tour } = await createTourEndingIn(7);
    await runReminders();
    await owner.post(`/tours/${tour.id}/renewals`).send({ previousEnd: tour.termEndDate });

    context.clock.advance(365 * DAY_MS);
    await runReminders();

    expect(getPushBodies()).toHaveLength(2);
  });

  it('does not repeat a reminder when an earlier lead replaces the one that was sent', async () => {
    const { owner } = await createTourEndingIn(20);
    context.clock.advance(13 * DAY_MS);
    await runReminders();

    await owner
      .patch('/studio')
      .send({ reminderLeadDays: [14] })
      .expect(200);

    expect(await createReminders(context)).toBe(0);
  });

  it("counts the days left in the studio's time zone", async () => {
    await createTourEndingIn(8, { timeZone: 'Pacific/Kiritimati' });

    await runReminders();

    expect(getPushBodies()).toEqual(["Tour 'Smith loft' ends in 7 days."]);
  });

  it('creates each reminder once when three runs overlap', async () => {
    const term = { termEndDate: getDateInDays(7), termEndSetOn: getDateInDays(0) };
    await insertTours(await createOwner(), 200, term);

    await Promise.all([1, 2, 3].map(() => createReminders(context)));

    expect(await context.db.$count(alerts)).toBe(200);
  });
});

it('has the database refuse a second alert for the same term and lead', async () => {
  const { owner, tour } = await createTourEndingIn(7);
  await createReminders(context);

  const insertion = context.db.insert(alerts).values({
    studioId: owner.studioId,
    tourId: tour.id,
    kind: 'expiry',
    termEndDate: tour.termEndDate,
    leadDays: 7,
    createdAt: context.clock.now(),
  });

  await expect(insertion).rejects.toSatisfy(isUniqueViolation);
});

describe('the scheduled task', () => {
  const task = alertTasks.find(({ name }) => name === 'create-reminders');

  it.each([
    ['America/Los_Angeles', '2027-01-10T16:59Z', 0],
    ['America/Los_Angeles', '2027-01-10T17:00Z', 1],
    ['America/Los_Angeles', '2027-01-11T07:59Z', 1],
    ['America/Los_Angeles', '2027-01-11T08:00Z', 0],
    ['Asia/Katmandu', '2027-01-11T03:14Z', 0],
    ['Asia/Katmandu', '2027-01-11T03:15Z', 1],
  ])('in %s at %s creates %i reminders', async (timeZone, now, expectedCount) => {
    await createTourEndingIn(7, { timeZone });
    context.clock.set(now);

    expect(await task.run(context)).toBe(expectedCount);
  });
});
