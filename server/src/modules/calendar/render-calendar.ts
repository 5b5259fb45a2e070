import { formatDaysLeft } from '../alerts/messages.ts';
import { REMINDER_HOUR } from '../alerts/reminders.ts';
import { formatTextProperty } from './text-property.ts';

const CRLF = '\r\n';

export interface CalendarTour {
  id: string;
  title: string;
  url: string;
  clientName: string | null;
  /** An iCalendar DATE, such as 20270301. */
  termEndDate: string;
  /** An iCalendar DATE-TIME, such as 20270110T120000Z. */
  updatedAt: string;
}

interface CalendarStudio {
  name: string;
  reminderLeadDays: number[];
}

/** An all-day event starts at midnight, and the alarm rings at REMINDER_HOUR on its lead day. */
function formatTrigger(leadDays: number): string {
  return leadDays === 0 ? `PT${REMINDER_HOUR}H` : `-P${leadDays - 1}DT${24 - REMINDER_HOUR}H`;
}

function renderAlarm(leadDays: number): string {
  return [
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `TRIGGER:${formatTrigger(leadDays)}`,
    formatTextProperty('DESCRIPTION', `The hosting term ends ${formatDaysLeft(leadDays)}`),
    'END:VALARM',
  ].join(CRLF);
}

/** The UID is the tour's, so a renewal moves its event. A date without DTEND lasts one day. */
function renderEvent(tour: CalendarTour, alarms: string[]): string {
  const description = tour.clientName ? `Invoice ${tour.clientName}\n${tour.url}` : tour.url;
  return [
    'BEGIN:VEVENT',
    `UID:${tour.id}`,
    `DTSTAMP:${tour.updatedAt}`,
    `DTSTART;VALUE=DATE:${tour.termEndDate}`,
    formatTextProperty('SUMMARY', `Term ends: ${tour.title}`),
    formatTextProperty('DESCRIPTION', description),
    'TRANSP:TRANSPARENT',
    ...alarms,
    'END:VEVENT',
  ].join(CRLF);
}

export function renderCalendar(studio: CalendarStudio, tours: CalendarTour[]): string {
  const name = `${studio.name} renewals`;
  const alarms = studio.reminderLeadDays.map(renderAlarm);
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Panokeep//Term end dates//EN',
    formatTextProperty('NAME', name),
    formatTextProperty('X-WR-CALNAME', name),
    'REFRESH-INTERVAL;VALUE=DURATION:PT6H',
    'X-PUBLISHED-TTL:PT6H',
    ...tours.map((tour) => renderEvent(tour, alarms)),
    `END:VCALENDAR${CRLF}`,
  ].join(CRLF);
}
