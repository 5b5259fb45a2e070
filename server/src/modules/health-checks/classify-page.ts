import type { HealthCheckRow } from '../../db/schema/health-checks.ts';
import type { FetchErrorCode } from '../../outbound/fetch-error.ts';
import type { PageResponse, PageResult } from '../../outbound/fetcher.ts';
import { findPlatform } from '../links/platforms.ts';

type CheckOutcome = Pick<HealthCheckRow, 'result' | 'httpStatus' | 'error'>;

/** Errors that a visitor's browser would not meet. */
const INCONCLUSIVE_ERROR_CODES = new Set<FetchErrorCode>([
  'certificate_incomplete',
  'invalid_response',
  'network_unavailable',
]);

export function classifyPage(page: PageResult): CheckOutcome {
  if (page.kind === 'error') {
    const result = INCONCLUSIVE_ERROR_CODES.has(page.errorCode) ? 'inconclusive' : 'failed';
    return { result, httpStatus: null, error: page.errorCode };
  }

  const httpStatus = page.status;
  if (httpStatus === 429) return { result: 'inconclusive', httpStatus, error: 'rate_limited' };
  if (isBlockedAsBot(page)) return { result: 'inconclusive', httpStatus, error: 'bot_challenge' };
  if (httpStatus >= 200 && httpStatus < 400) return { result: 'ok', httpStatus, error: null };
  return { result: 'failed', httpStatus, error: 'http_error' };
}

function isBlockedAsBot(page: PageResponse): boolean {
  if (page.isChallenge) return true;
  // Matterport is reported to answer 403 to servers for tours that are live.
  return (
    page.status === 403 && findPlatform(new URL(page.finalUrl).hostname)?.host === 'matterport'
  );
}
