import { defineRoute } from '../../http/route.ts';
import { createListSchema } from '../../http/schemas.ts';
import { deleteAccount } from './service.ts';
import { listTimeZones, timeZoneSchema } from './time-zones.ts';

export const accountRoutes = [
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: "Delete the caller's account and, for an owner, the studio with all its records",
    access: 'user',
    handle: ({ dependencies, caller }) => deleteAccount(dependencies, caller),
  }),
  defineRoute({
    method: 'get',
    path: '/time-zones',
    summary: 'List the time zones that a studio can choose',
    access: 'user',
    response: createListSchema(timeZoneSchema),
    handle: () => ({ items: listTimeZones() }),
  }),
];
