import { REMINDER_HOUR } from '../alerts/reminders.ts';
import { formatDaysLeft } from '../alerts/messages.ts';
import { escapeText, joinContentLines } from './content-lines.ts';

export interface CalendarTour {
  id: string;
  title: string;
  url: string;
  clientName: string | null;
  termEndDate: string;
  updatedAt: Date;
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
  return joinContentLines([
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `TRIGGER:${formatTrigger(leadDays)}`,
    `DESCRIPTION:The hosting term ends ${formatDaysLeft(leadDays)}`,
    'END:VALARM',
  ]);
}

/** The UID is the tour's, so a renewal moves its event. A date without DTEND lasts one day. */
function renderEvent(tour: CalendarTour, alarms: string): string {
  const description = tour.clientName ? `Invoice ${tour.clientName}\n${tour.url}` : tour.url;
  const properties = joinContentLines([
    'BEGIN:VEVENT',
    `UID:${tour.id}`,
    `DTSTAMP:${tour.updatedAt.toISOString().replace(/[-:]|\.\d+/g, '')}`,
    `DTSTART;VALUE=DATE:${tour.termEndDate.replaceAll('-', '')}`,
    `SUMMARY:Term ends: ${escapeText(tour.title)}`,
    `DESCRIPTION:${escapeText(description)}`,
    'TRANSP:TRANSPARENT',
  ]);
  return `${properties}${alarms}END:VEVENT\r\n`;
}

export function renderCalendar(studio: CalendarStudio, tours: CalendarTour[]): string {
  const name = escapeText(`${studio.name} renewals`);
  const properties = joinContentLines([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Panokeep//Term end dates//EN',
    `NAME:${name}`,
    `X-WR-CALNAME:${name}`,
    'REFRESH-INTERVAL;VALUE=DURATION:PT6H',
    'X-PUBLISHED-TTL:PT6H',
  ]);
  const alarms = studio.reminderLeadDays.map(renderAlarm).join('');
  const events = tours.map((tour) => renderEvent(tour, alarms)).join('');
  return `${properties}${events}END:VCALENDAR\r\n`;
}
