import { EXPIRING_THRESHOLD_DAYS } from '@/features/tours/attention';

const DAYS_PER_MONTH = 365 / 12;
const DEFAULT_TERM_MONTHS = 12;

/**
 * Returns the part of the ring to fill, from 0 to 1. An expiring tour counts down its last 30 days,
 * which would be a barely visible part of its whole term. An expired tour fills the ring.
 */
export function getCountdownFraction(daysLeft: number, termMonths: number | null): number {
  if (daysLeft < 0) return 1;
  if (daysLeft <= EXPIRING_THRESHOLD_DAYS) return daysLeft / EXPIRING_THRESHOLD_DAYS;
  return Math.min(daysLeft / ((termMonths ?? DEFAULT_TERM_MONTHS) * DAYS_PER_MONTH), 1);
}
