import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import {
  createBulkSchema,
  createListSchema,
  idParamsSchema,
  idSchema,
} from '../../http/schemas.ts';
import { listAlerts, markAlertsReadThrough, markTourAlertsRead } from './alert-list.ts';
import { acknowledgePushes, listPushes } from './push-sender.ts';
import { getEmailAlerts, setEmailAlerts, setPushToken } from './recipients.ts';
import {
  alertCursorSchema,
  alertPageSchema,
  emailAlertsSchema,
  pushMessageSchema,
  pushTokenSchema,
  unreadCountSchema,
} from './schemas.ts';

export const alertRoutes = [
  defineRoute({
    method: 'get',
    path: '/alerts',
    summary: "List the studio's alerts, newest first, with the caller's unread count",
    access: 'member',
    query: z.object({ cursor: alertCursorSchema.optional() }),
    response: alertPageSchema,
    handle: ({ dependencies, caller, query }) => listAlerts(dependencies, caller, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/alerts/{id}/read-through',
    summary: 'Mark an alert and every older one read for the caller',
    access: 'member',
    params: idParamsSchema,
    response: unreadCountSchema,
    handle: ({ dependencies, caller, params }) =>
      markAlertsReadThrough(dependencies, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/tours/{id}/alerts/read',
    summary: "Mark a tour's alerts read for the caller",
    access: 'member',
    params: idParamsSchema,
    response: unreadCountSchema,
    handle: ({ dependencies, caller, params }) =>
      markTourAlertsRead(dependencies, caller, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/me/push-token',
    summary: "Set this device's push token; null removes it",
    access: 'user',
    body: z.object({ token: pushTokenSchema.nullable() }),
    handle: ({ dependencies, caller, body }) => setPushToken(dependencies, caller, body.token),
  }),
  defineRoute({
    method: 'get',
    path: '/me/pushes',
    summary: 'List the pushes that wait for this device',
    access: 'user',
    response: createListSchema(pushMessageSchema),
    handle: async ({ dependencies, caller }) => ({
      items: await listPushes(dependencies, caller.sessionId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/pushes/acknowledge',
    summary: 'Remove the pushes that this device has shown',
    access: 'user',
    body: z.object({ ids: createBulkSchema(idSchema) }),
    handle: ({ dependencies, caller, body }) =>
      acknowledgePushes(dependencies, caller.sessionId, body.ids),
  }),
  defineRoute({
    method: 'get',
    path: '/me/email-alerts',
    summary: "Get the caller's e-mail alert setting",
    access: 'member',
    response: emailAlertsSchema,
    handle: ({ dependencies, caller }) => getEmailAlerts(dependencies, caller.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/me/email-alerts',
    summary: "Turn the caller's e-mail alerts on or off; 409 when the server cannot send e-mail",
    access: 'member',
    body: z.object({ isEnabled: z.boolean() }),
    response: emailAlertsSchema,
    handle: ({ dependencies, caller, body }) =>
      setEmailAlerts(dependencies, caller.userId, body.isEnabled),
  }),
];
