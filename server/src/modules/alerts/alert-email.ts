import type { MailMessage } from '../../mail/mailer.ts';
import { renderEmail, type EmailItem } from '../../mail/render-email.ts';
import type { CurrentAlert } from './current-alerts.ts';
import {
  createAlertMessage,
  createSummaryMessage,
  describeOutageCause,
  endSentence,
  formatDaysLeft,
} from './messages.ts';

// Gmail clips a message above 102 KB.
const MAX_ITEM_COUNT = 50;

const dateFormatter = new Intl.DateTimeFormat('en', { dateStyle: 'long', timeZone: 'UTC' });

function createItem(alert: CurrentAlert): EmailItem {
  const { tourTitle: title, clientName, daysLeft, termEndDate } = alert;
  const link = { label: `Open on ${alert.hostName}`, url: alert.tourUrl };
  if (daysLeft === null || termEndDate === null) {
    const description = `It failed two checks in a row: ${describeOutageCause(alert)}.`;
    return { title, link, description, badge: { label: 'Offline', tone: 'danger' } };
  }
  const term = `The hosting term ends on ${dateFormatter.format(new Date(termEndDate))}.`;
  return {
    title,
    link,
    description: clientName === null ? term : endSentence(`${term} Invoice ${clientName}`),
    badge: { label: `Ends ${formatDaysLeft(daysLeft)}`, tone: 'warning' },
  };
}

function getHeadings(alerts: CurrentAlert[]) {
  const [firstAlert] = alerts;
  if (firstAlert && alerts.length === 1) {
    const { title, body } = createAlertMessage(firstAlert);
    return { subject: body, heading: title };
  }
  const { title } = createSummaryMessage(alerts);
  return { subject: title, heading: title };
}

export function createAlertEmail(
  recipient: { email: string; studioName: string },
  alerts: CurrentAlert[],
): MailMessage {
  const omittedCount = alerts.length - MAX_ITEM_COUNT;
  return renderEmail(recipient.email, {
    ...getHeadings(alerts),
    paragraphs: [endSentence(`Here is what needs attention at ${recipient.studioName}`)],
    items: alerts.slice(0, MAX_ITEM_COUNT).map(createItem),
    note: omittedCount > 0 ? `See ${omittedCount} more under Alerts in the app.` : undefined,
    footer:
      'You get this message because e-mail alerts are on for your Panokeep account. To stop them, open Settings in the app, then E-mail alerts.',
  });
}
