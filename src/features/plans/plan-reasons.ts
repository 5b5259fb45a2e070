import type { Studio } from '@/api/account';

// Reasons for opening Plans without a request. They follow the wording of the server's 402s.

export const CLIENT_RECORDS_REASON = 'Client records come with Pro and Studio.';
export const ALERTS_REASON = 'Alerts come with Pro and Studio.';
export const REMINDERS_REASON = 'Renewal reminders come with Pro and Studio.';
export const EMAIL_ALERTS_REASON = 'E-mail alerts come with Pro and Studio.';
export const CALENDAR_FEED_REASON = 'Calendar feeds come with Pro and Studio.';

export function describeTourLimit({ plan, tourLimit }: Studio): string {
  return `You have used all ${tourLimit} ${plan === 'free' ? 'free' : 'Pro'} tours.`;
}
