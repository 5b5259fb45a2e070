import { z } from 'zod';
import { getOnlyRow } from '../../db/queries.ts';
import { BULK_BODY_BYTES, defineRoute } from '../../http/route.ts';
import {
  createBulkSchema,
  createListSchema,
  idParamsSchema,
  idSchema,
} from '../../http/schemas.ts';
import { changeStudio, loadStudioContext } from '../studios/studio-context.ts';
import { getTour, getTours } from '../tours/queries.ts';
import { tourSchema } from '../tours/schemas.ts';
import { setInvoiceStatuses } from './invoice-statuses.ts';
import {
  invoiceStatusChangesSchema,
  newRenewalSchema,
  renewalRequestSchema,
  renewalSchema,
} from './schemas.ts';
import { listRenewals, renewTours, undoRenewals } from './service.ts';

const changedToursSchema = z.object({ tours: z.array(tourSchema) });

export const renewalRoutes = [
  defineRoute({
    method: 'get',
    path: '/tours/{id}/renewals',
    summary: "List a tour's renewals, newest first",
    access: 'member',
    params: idParamsSchema,
    response: createListSchema(renewalSchema),
    handle: async ({ dependencies, caller, params }) => ({
      items: await listRenewals(await loadStudioContext(dependencies, caller), params.id),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/tours/{id}/renewals',
    summary: 'Renew a tour; 409 when previousEnd is no longer its end date',
    access: 'member',
    params: idParamsSchema,
    body: newRenewalSchema,
    status: 201,
    response: z.object({ tour: tourSchema, renewal: renewalSchema }),
    handle: ({ dependencies, caller, params, body }) =>
      changeStudio(dependencies, caller, async (context) => {
        const renewal = getOnlyRow(await renewTours(context, [{ ...body, tourId: params.id }]));
        return { tour: await getTour(context, params.id), renewal };
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/renewals',
    summary: 'Renew many tours, in one transaction',
    access: 'member',
    maxBodyBytes: BULK_BODY_BYTES,
    body: z.object({ items: createBulkSchema(renewalRequestSchema) }),
    status: 201,
    response: changedToursSchema.extend({ renewals: z.array(renewalSchema) }),
    handle: ({ dependencies, caller, body }) =>
      changeStudio(dependencies, caller, async (context) => {
        const renewals = await renewTours(context, body.items);
        const tourIds = renewals.map((renewal) => renewal.tourId);
        return { tours: await getTours(context, tourIds), renewals };
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/renewals/undo',
    summary: "Undo renewals, each of which must be its tour's latest",
    access: 'member',
    maxBodyBytes: BULK_BODY_BYTES,
    body: z.object({ renewalIds: createBulkSchema(idSchema) }),
    response: changedToursSchema,
    handle: ({ dependencies, caller, body }) =>
      changeStudio(dependencies, caller, async (context) => ({
        tours: await getTours(context, await undoRenewals(context, body.renewalIds)),
      })),
  }),
  defineRoute({
    method: 'put',
    path: '/invoice-statuses',
    summary: 'Set the invoice statuses of tours and renewals; sending `undo` back restores them',
    access: 'member',
    maxBodyBytes: BULK_BODY_BYTES,
    body: invoiceStatusChangesSchema,
    response: changedToursSchema.extend({ undo: invoiceStatusChangesSchema }),
    handle: ({ dependencies, caller, body }) =>
      changeStudio(dependencies, caller, (context) => setInvoiceStatuses(context, body)),
  }),
];
