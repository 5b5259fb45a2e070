import type { CheckOutcome, HealthCheck } from './types';

const ERROR_LABELS: Record<NonNullable<HealthCheck['error']>, string> = {
  http_error: 'The host refused the request',
  timeout: 'No answer within 15 seconds',
  hostname_not_found: 'The web address was not found',
  connection_failed: 'The host could not be reached',
  blocked_address: 'The link leads to a private network',
  redirect_loop: 'The link redirects in a loop',
  invalid_redirect: 'The link redirects to a broken address',
  certificate_expired: 'The site’s security certificate has expired',
  certificate_invalid: 'The site’s secure connection is not valid',
  certificate_incomplete: 'The site’s security certificate is incomplete',
  invalid_response: 'The host’s answer could not be read',
  network_unavailable: 'Our checker could not look up or reach the site',
  rate_limited: 'The host asked us to try later',
  bot_challenge: 'The host blocks automatic checks',
};

const STATUS_LABELS: Partial<Record<number, string>> = {
  401: 'The page asks for a password',
  402: 'The host asks for payment',
  403: 'The host denied access to the page',
  404: 'The page was not found',
  410: 'The page was removed',
};

/** Returns the cause of a check's result in the user's words. */
export function describeCheck({ error, httpStatus }: CheckOutcome): string {
  if (error === null) return 'Responded normally';
  if (error !== 'http_error' || httpStatus === null) return ERROR_LABELS[error];
  if (httpStatus >= 500) return 'The host had a server error';
  return STATUS_LABELS[httpStatus] ?? ERROR_LABELS.http_error;
}

/** An inconclusive check neither passed nor failed, so it is counted apart. */
export function summarizeChecks(checks: Pick<HealthCheck, 'result'>[]): string {
  const passedCount = checks.filter((check) => check.result === 'ok').length;
  const inconclusiveCount = checks.filter((check) => check.result === 'inconclusive').length;
  const failedCount = checks.length - passedCount - inconclusiveCount;

  if (inconclusiveCount > 0) {
    return [
      passedCount > 0 && `${passedCount} passed`,
      failedCount > 0 && `${failedCount} failed`,
      `${inconclusiveCount} not checked`,
    ]
      .filter(Boolean)
      .join(', ');
  }
  if (checks.length === 1) return passedCount === 1 ? 'First check passed' : 'First check failed';
  return `${passedCount} of the last ${checks.length} checks passed`;
}
