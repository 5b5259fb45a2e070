import type { Studio } from '@/api/account';

// Reasons for opening Plans without a request. Each matches the server's 402 for the same limit.

export const CLIENT_RECORDS_REASON = 'Client records come with Pro and Studio.';

export function describeTourLimit({ plan, tourLimit }: Studio): string {
  return `You have used all ${tourLimit} ${plan === 'free' ? 'free' : 'Pro'} tours.`;
}
