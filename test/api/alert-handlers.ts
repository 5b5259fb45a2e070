import type { Schemas } from '@/api/types';

import type { FakeServer } from './fake-server';

const PAGE_SIZE = 50;

declare module './fake-server' {
  interface FakeState {
    /** Newest first. */
    alerts: Schemas['Alert'][];
    pushToken: string | null;
    pushMessages: Schemas['PushMessage'][];
    emailAlerts: Schemas['EmailAlerts'];
    calendarFeed: Schemas['CalendarFeed'];
  }
}

export function registerHandlers(server: FakeServer): void {
  const { state } = server;
  state.alerts = [];
  state.pushToken = null;
  state.pushMessages = [];
  state.emailAlerts = { isAvailable: true, isEnabled: true };
  state.calendarFeed = { url: null };

  const countUnread = () => state.alerts.filter((alert) => !alert.isRead).length;

  function markRead(alerts: Schemas['Alert'][]) {
    for (const alert of alerts) alert.isRead = true;
    return { unreadCount: countUnread() };
  }

  server.on('get', '/alerts', ({ query }) => {
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    return {
      items: state.alerts.slice(startIndex, endIndex),
      nextCursor: endIndex < state.alerts.length ? String(endIndex) : null,
      unreadCount: countUnread(),
    };
  });
  server.on('post', '/alerts/{id}/read-through', ({ params }) =>
    markRead(state.alerts.slice(state.alerts.findIndex((alert) => alert.id === params.id))),
  );
  server.on('post', '/tours/{id}/alerts/read', ({ params }) =>
    markRead(state.alerts.filter((alert) => alert.tourId === params.id)),
  );

  server.on('put', '/me/push-token', ({ body }) => {
    state.pushToken = body.token;
  });
  server.on('get', '/me/pushes', () => ({ items: state.pushMessages }));
  server.on('post', '/me/pushes/acknowledge', ({ body }) => {
    state.pushMessages = state.pushMessages.filter((message) => !body.ids.includes(message.id));
  });

  server.on('get', '/me/email-alerts', () => state.emailAlerts);
  server.on('put', '/me/email-alerts', ({ body }) => Object.assign(state.emailAlerts, body));

  server.on('get', '/me/calendar-feed', () => state.calendarFeed);
  server.on('post', '/me/calendar-feed', () => {
    const feedNumber = server.getRequests('post', '/me/calendar-feed').length;
    state.calendarFeed = { url: `https://panokeep.example/calendar/feed-${feedNumber}.ics` };
    return state.calendarFeed;
  });
  server.on('delete', '/me/calendar-feed', () => {
    state.calendarFeed = { url: null };
  });
}
