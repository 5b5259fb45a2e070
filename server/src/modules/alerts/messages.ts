import type { AlertRow } from '../../db/schema/alerts.ts';

type FailedCheck = Pick<AlertRow, 'httpStatus' | 'error'>;

/** What an alert's text is made from. daysLeft is null for an offline alert. */
interface AlertFacts extends FailedCheck {
  tourTitle: string;
  clientName: string | null;
  daysLeft: number | null;
}

interface AlertMessage {
  title: string;
  body: string;
}

const CAUSES_BY_ERROR: Partial<Record<NonNullable<AlertRow['error']>, string>> = {
  timeout: 'the host did not answer',
  hostname_not_found: 'the web address was not found',
  blocked_address: 'the link leads to a private network',
  redirect_loop: 'the link redirects in a loop',
  invalid_redirect: 'the link redirects to a broken address',
  certificate_expired: 'the security certificate has expired',
  certificate_invalid: 'the secure connection is not valid',
};

const CAUSES_BY_STATUS: Partial<Record<number, string>> = {
  401: 'the page asks for a password',
  402: 'the host asks for payment',
  404: 'the page was not found',
  410: 'the page was removed',
};

export function describeOutageCause({ httpStatus, error }: FailedCheck): string {
  if (error === 'http_error' && httpStatus !== null) {
    if (httpStatus >= 500) return 'the host had a server error';
    return CAUSES_BY_STATUS[httpStatus] ?? 'the host refused the request';
  }
  return (error && CAUSES_BY_ERROR[error]) ?? 'the host could not be reached';
}

export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'today';
  return daysLeft === 1 ? 'tomorrow' : `in ${daysLeft} days`;
}

/** A client name such as "Oakline Inc." already ends the sentence. */
export function endSentence(text: string): string {
  return text.endsWith('.') ? text : `${text}.`;
}

function formatReminder(tourTitle: string, clientName: string | null, daysLeft: number) {
  const request = clientName === null ? '' : ` — invoice ${clientName}`;
  return endSentence(`Tour '${tourTitle}' ends ${formatDaysLeft(daysLeft)}${request}`);
}

export function createAlertMessage(alert: AlertFacts): AlertMessage {
  const { tourTitle, clientName, daysLeft } = alert;
  if (daysLeft !== null) {
    return { title: 'Renewal due', body: formatReminder(tourTitle, clientName, daysLeft) };
  }
  const body = `Tour '${tourTitle}' is offline — ${describeOutageCause(alert)}.`;
  return { title: 'Tour offline', body };
}

function formatTourCount(tourCount: number): string {
  return tourCount === 1 ? '1 tour is' : `${tourCount} tours are`;
}

/** For two or more alerts. It names the first two tours. */
export function createSummaryMessage(alerts: AlertFacts[]): AlertMessage {
  const offlineCount = alerts.filter((alert) => alert.daysLeft === null).length;
  const expiryCount = alerts.length - offlineCount;
  const title = [
    offlineCount > 0 && `${formatTourCount(offlineCount)} offline`,
    expiryCount > 0 && `${formatTourCount(expiryCount)} due for renewal`,
  ]
    .filter(Boolean)
    .join(' and ');

  const names = alerts.slice(0, 2).map((alert) => `'${alert.tourTitle}'`);
  const otherCount = alerts.length - names.length;
  const list = otherCount > 0 ? `${names.join(', ')} and ${otherCount} more` : names.join(' and ');
  return { title, body: `${list}.` };
}
