import dayjs from 'dayjs';

import {
  formatShortDate,
  formatTime,
  getDaysBetween,
  toCalendarDate,
  type CalendarDate,
} from '@/lib/dates';
import { groupBy } from '@/lib/group-by';

import type { Alert } from './queries';

const DAYS_PER_WEEK = 7;

type Period = 'Today' | 'This week' | 'Earlier';

function getPeriod(alert: Alert, today: CalendarDate): Period {
  const daysAgo = getDaysBetween(toCalendarDate(alert.createdAt), today);
  if (daysAgo <= 0) return 'Today';
  return daysAgo < DAYS_PER_WEEK ? 'This week' : 'Earlier';
}

/** Returns each period's heading followed by its alerts. */
export function createAlertListItems(alerts: Alert[], today: CalendarDate): (Period | Alert)[] {
  const alertsByPeriod = groupBy(alerts, (alert) => getPeriod(alert, today));
  return [...alertsByPeriod].flatMap(([period, periodAlerts]) => [period, ...periodAlerts]);
}

export function formatAlertTime(alert: Alert, today: CalendarDate): string {
  const period = getPeriod(alert, today);
  if (period === 'Today') return formatTime(alert.createdAt);
  if (period === 'This week') return dayjs(alert.createdAt).format('ddd');
  return formatShortDate(toCalendarDate(alert.createdAt), today);
}
