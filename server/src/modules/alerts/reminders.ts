import { sql } from 'drizzle-orm';
import { alerts } from '../../db/schema/alerts.ts';
import { studios } from '../../db/schema/studios.ts';
import { tours } from '../../db/schema/tours.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getDateInTimeZone } from '../../lib/calendar-date.ts';
import { matchPaidStudios } from '../plans/plans.ts';
import { queueDeliveries } from './queue-deliveries.ts';

/** The hour of the studio's day from which reminders are sent. */
export const REMINDER_HOUR = 9;

type ReminderDependencies = Pick<Dependencies, 'db' | 'clock'>;

function getHourInTimeZone(instant: Date, timeZone: string): number {
  return Number(instant.toLocaleString('en', { timeZone, hour: 'numeric', hourCycle: 'h23' }));
}

/** Local dates come from Intl, which validated the zones: PostgreSQL may not know every name. */
async function listTimeZones({ db }: ReminderDependencies, now: Date) {
  const rows = await db.selectDistinct({ name: studios.timeZone }).from(studios);
  return rows.map(({ name }) => ({
    name,
    today: getDateInTimeZone(now, name),
    hour: getHourInTimeZone(now, name),
  }));
}

/**
 * Creates the due expiry alerts of the paid studios whose local hour is at least minLocalHour, and
 * returns their count. A lead is due from the day the tour reaches it until the term ends, unless
 * that day was before the end date was set, or a reminder for the term has been created since.
 */
export async function createReminders(
  dependencies: ReminderDependencies,
  minLocalHour = 0,
): Promise<number> {
  const now = dependencies.clock.now();
  const timeZones = await listTimeZones(dependencies, now);

  return dependencies.db.transaction(async (tx) => {
    // Concurrent runs insert in the same order, so they cannot deadlock on the unique index.
    const { rows } = await tx.execute<{ id: string }>(sql`
      insert into ${alerts}
        (studio_id, tour_id, kind, term_end_date, lead_days, days_left, created_at)
      select studios.id, tours.id, 'expiry', tours.term_end_date, due.lead_days, term.days_left, ${now}
      from json_to_recordset(${JSON.stringify(timeZones)}) as zones (name text, today date, hour int)
      join ${studios} on studios.time_zone = zones.name
      join ${tours} on tours.studio_id = studios.id
      cross join lateral (select tours.term_end_date - zones.today as days_left) as term
      cross join lateral (
        select min(lead_days) as lead_days
        from unnest(studios.reminder_lead_days) as lead_days
        where lead_days between term.days_left and tours.term_end_date - tours.term_end_set_on
      ) as due
      where zones.hour >= ${minLocalHour}
        and ${matchPaidStudios(now)}
        and not tours.is_archived
        and term.days_left >= 0
        and term.days_left <= any(studios.reminder_lead_days)
        and due.lead_days is not null
        and not exists (
          select from ${alerts}
          where alerts.tour_id = tours.id
            and alerts.term_end_date = tours.term_end_date
            and alerts.days_left <= due.lead_days
        )
      order by tours.id
      for key share of tours
      on conflict do nothing
      returning id`);

    await queueDeliveries(
      tx,
      rows.map((row) => row.id),
    );
    return rows.length;
  });
}
