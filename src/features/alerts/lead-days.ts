import { formatCount } from '@/lib/pluralize';

export const MAX_LEAD_COUNT = 5;
export const MAX_LEAD_DAYS = 365;
export const SUGGESTED_LEAD_DAYS = [60, 30, 14, 7, 1, 0];

/** Returns the distinct values, largest first, as the server stores them. */
export function normalizeLeadDays(leadDays: number[]): number[] {
  return [...new Set(leadDays)].sort((first, second) => second - first);
}

/** Returns null unless `text` is a whole number from 0 to MAX_LEAD_DAYS. */
export function parseLeadDays(text: string): number | null {
  return /^\d+$/.test(text.trim()) && Number(text) <= MAX_LEAD_DAYS ? Number(text) : null;
}

export function formatLead(leadDays: number): string {
  return leadDays === 0 ? 'On the last day' : `${formatCount(leadDays, 'day')} before`;
}

/** For example "30 and 7 days". */
export function summarizeLeadDays(leadDays: number[]): string {
  const lastLead = leadDays.at(-1);
  if (lastLead === undefined) return 'Off';
  if (leadDays.length > 1) return `${leadDays.slice(0, -1).join(', ')} and ${lastLead} days`;
  return lastLead === 0 ? 'Last day' : formatCount(lastLead, 'day');
}
