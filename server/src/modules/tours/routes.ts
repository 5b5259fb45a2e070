import { z } from 'zod';
import { BULK_BODY_BYTES, defineRoute } from '../../http/route.ts';
import { createListSchema, idParamsSchema } from '../../http/schemas.ts';
import { CURRENCIES } from '../../lib/money.ts';
import { changeStudio, loadStudioContext } from '../studios/studio-context.ts';
import { getTour, getTourDefaults, listTours } from './queries.ts';
import {
  bulkDeleteSchema,
  bulkUpdateSchema,
  newTourSchema,
  tourChangesSchema,
  tourDefaultsSchema,
  tourSchema,
} from './schemas.ts';
import { createTour, deleteTours, updateTour, updateTours } from './service.ts';

const cursorSchema = z.string().regex(/^\d{1,15}$/, 'Use the nextCursor of the previous page.');

export const tourRoutes = [
  defineRoute({
    method: 'get',
    path: '/tours',
    summary: 'List tours, up to 1,000 a page; 304 when If-None-Match holds the ETag of the page',
    access: 'member',
    query: z.object({ cursor: z.union([cursorSchema, z.literal('')]).optional() }),
    response: createListSchema(tourSchema).extend({ nextCursor: z.string().nullable() }),
    handle: async ({ dependencies, caller, query }) =>
      listTours(await loadStudioContext(dependencies, caller), query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/tours',
    summary: 'Add a tour; a duplicate is a 409 that holds existingTour',
    access: 'member',
    body: newTourSchema,
    status: 201,
    response: tourSchema,
    handle: ({ dependencies, caller, body }) =>
      changeStudio(dependencies, caller, (context) => createTour(context, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/tours/bulk-update',
    summary: 'Apply the same changes to many tours, in one transaction',
    access: 'member',
    maxBodyBytes: BULK_BODY_BYTES,
    body: bulkUpdateSchema,
    response: createListSchema(tourSchema),
    handle: ({ dependencies, caller, body }) =>
      changeStudio(dependencies, caller, async (context) => ({
        items: await updateTours(context, body.tourIds, body.changes),
      })),
  }),
  defineRoute({
    method: 'post',
    path: '/tours/bulk-delete',
    summary: 'Delete many tours, in one transaction',
    access: 'member',
    maxBodyBytes: BULK_BODY_BYTES,
    body: bulkDeleteSchema,
    handle: ({ dependencies, caller, body }) =>
      changeStudio(dependencies, caller, (context) => deleteTours(context, body.tourIds)),
  }),
  defineRoute({
    method: 'get',
    path: '/tours/{id}',
    summary: 'Get a tour',
    access: 'member',
    params: idParamsSchema,
    response: tourSchema,
    handle: async ({ dependencies, caller, params }) =>
      getTour(await loadStudioContext(dependencies, caller), params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/tours/{id}',
    summary: 'Change the given fields of a tour',
    access: 'member',
    params: idParamsSchema,
    body: tourChangesSchema,
    response: tourSchema,
    handle: ({ dependencies, caller, params, body }) =>
      changeStudio(dependencies, caller, (context) => updateTour(context, params.id, body)),
  }),
  defineRoute({
    method: 'delete',
    path: '/tours/{id}',
    summary: 'Delete a tour with its history',
    access: 'member',
    params: idParamsSchema,
    handle: ({ dependencies, caller, params }) =>
      changeStudio(dependencies, caller, (context) => deleteTours(context, [params.id])),
  }),
  defineRoute({
    method: 'get',
    path: '/tour-defaults',
    summary: 'Get the last used term length, price and currency',
    access: 'member',
    response: tourDefaultsSchema,
    handle: async ({ dependencies, caller }) =>
      getTourDefaults(await loadStudioContext(dependencies, caller)),
  }),
  defineRoute({
    method: 'get',
    path: '/currencies',
    summary: 'List the ISO 4217 currencies',
    access: 'member',
    response: createListSchema(
      z.object({ code: z.string(), name: z.string(), digits: z.int() }).meta({ id: 'Currency' }),
    ),
    handle: () => ({ items: CURRENCIES }),
  }),
];
