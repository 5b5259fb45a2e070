import { z } from 'zod';
import { CHECK_ERROR_CODES, checkResultEnum } from '../../db/schema/health-checks.ts';
import { defineRoute } from '../../http/route.ts';
import { createListSchema, idParamsSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { MINUTE_MS } from '../../lib/clock.ts';
import { changeStudio, loadStudioContext } from '../studios/studio-context.ts';
import { tourSchema } from '../tours/schemas.ts';
import { acceptCurrentPage, checkTourNow, listHealthChecks } from './service.ts';

const outcomeFields = {
  result: z.enum(checkResultEnum.enumValues),
  httpStatus: z.int().nullable(),
  error: z.enum(CHECK_ERROR_CODES).nullable(),
};

const healthCheckSchema = z
  .object({
    id: z.string(),
    tourId: idSchema,
    checkedAt: instantSchema,
    ok: z.boolean(),
    ...outcomeFields,
  })
  .meta({ id: 'HealthCheck' });

export const healthCheckRoutes = [
  defineRoute({
    method: 'get',
    path: '/tours/{id}/health-checks',
    summary: "List a tour's last 10 checks, newest first",
    access: 'member',
    params: idParamsSchema,
    response: createListSchema(healthCheckSchema),
    handle: async ({ dependencies, caller, params }) => ({
      items: await listHealthChecks(await loadStudioContext(dependencies, caller), params.id),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/tours/{id}/health-checks',
    summary: 'Check a tour now; the reply waits for the check, which can take 30 seconds',
    access: 'member',
    rateLimit: { limit: 10, windowMs: MINUTE_MS },
    params: idParamsSchema,
    response: z.object({ ...outcomeFields, tour: tourSchema }).meta({ id: 'ManualCheck' }),
    handle: async ({ dependencies, caller, params }) =>
      checkTourNow(await loadStudioContext(dependencies, caller), params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/tours/{id}/accept-page',
    summary: 'Accept the page that was flagged as a soft 404',
    access: 'member',
    params: idParamsSchema,
    response: tourSchema,
    handle: ({ dependencies, caller, params }) =>
      changeStudio(dependencies, caller, (context) => acceptCurrentPage(context, params.id)),
  }),
];
