import { eq } from 'drizzle-orm';
import { alerts, unreadAlerts } from '../../src/db/schema/alerts.ts';
import { studios, type StudioRow } from '../../src/db/schema/studios.ts';
import { tours, type TourRow } from '../../src/db/schema/tours.ts';
import { users } from '../../src/db/schema/users.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { countDaysBetween, getDateInTimeZone } from '../../src/lib/calendar-date.ts';
import { addMilliseconds, DAY_MS } from '../../src/lib/clock.ts';
import { matchPaidStudios } from '../../src/modules/plans/plans.ts';

const UNREAD_AGE_MS = 2.5 * DAY_MS;

type NewAlert = typeof alerts.$inferInsert;

function createPastReminders(tour: TourRow, studio: StudioRow, now: Date): NewAlert[] {
  if (!tour.termEndDate || tour.isArchived) return [];
  const daysLeft = countDaysBetween(getDateInTimeZone(now, studio.timeZone), tour.termEndDate);
  return studio.reminderLeadDays
    .filter((leadDays) => leadDays >= daysLeft)
    .map((leadDays) => ({
      studioId: studio.id,
      tourId: tour.id,
      kind: 'expiry',
      termEndDate: tour.termEndDate,
      leadDays,
      daysLeft: leadDays,
      createdAt: addMilliseconds(now, (daysLeft - leadDays) * DAY_MS),
    }));
}

function createPastOutage({ id, studioId, offlineSince }: TourRow): NewAlert[] {
  if (!offlineSince) return [];
  const cause = { httpStatus: 404, error: 'http_error' } as const;
  return [
    { studioId, tourId: id, kind: 'offline', offlineSince, ...cause, createdAt: offlineSince },
  ];
}

/** Logs the alerts that the demo's tours would have caused by now, as already delivered. */
export async function seedAlerts({ db, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  const paidTours = await db
    .select({ tour: tours, studio: studios })
    .from(tours)
    .innerJoin(studios, eq(studios.id, tours.studioId))
    .where(matchPaidStudios(now));
  const pastAlerts = paidTours
    .flatMap(({ tour, studio }) => [
      ...createPastReminders(tour, studio, now),
      ...createPastOutage(tour),
    ])
    .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());
  const storedAlerts = await db.insert(alerts).values(pastAlerts).returning();

  const demoUsers = await db.select().from(users);
  const unreadRows = storedAlerts
    .filter((alert) => alert.createdAt > addMilliseconds(now, -UNREAD_AGE_MS))
    .flatMap((alert) =>
      demoUsers
        .filter((user) => user.studioId === alert.studioId)
        .map((user) => ({ userId: user.id, alertId: alert.id })),
    );
  await db.insert(unreadAlerts).values(unreadRows);
}
