import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { storableTextSchema } from '../../http/schemas.ts';
import { loadStudioContext } from '../studios/studio-context.ts';
import {
  createCalendarFeed,
  deleteCalendarFeed,
  getCalendarFeed,
  renderCalendarFeed,
} from './service.ts';

const calendarFeedSchema = z
  .object({ url: z.string().nullable().describe('Null while the caller has no feed') })
  .meta({ id: 'CalendarFeed' });

export const calendarRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/calendar-feed',
    summary: "Get the address of the caller's calendar feed",
    access: 'member',
    response: calendarFeedSchema,
    handle: ({ dependencies, caller }) => getCalendarFeed(dependencies, caller),
  }),
  defineRoute({
    method: 'post',
    path: '/me/calendar-feed',
    summary: "Create the caller's calendar feed, revoking its previous address",
    access: 'member',
    status: 201,
    response: calendarFeedSchema,
    handle: async ({ dependencies, caller }) =>
      createCalendarFeed(await loadStudioContext(dependencies, caller)),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/calendar-feed',
    summary: "Revoke the caller's calendar feed",
    access: 'member',
    handle: ({ dependencies, caller }) => deleteCalendarFeed(dependencies, caller),
  }),
  defineRoute({
    method: 'get',
    path: '/calendar/{token}.ics',
    summary: 'Get the term end dates as iCalendar events, with the lead times as alarms',
    access: 'public',
    params: z.object({ token: storableTextSchema }),
    contentType: 'text/calendar',
    handle({ dependencies, params, response }) {
      response.set({ 'Cache-Control': 'private, no-cache', 'X-Robots-Tag': 'noindex' });
      return renderCalendarFeed(dependencies, params.token);
    },
  }),
];
