import { z } from 'zod';
import { defineRoute, type Route } from '../src/http/route.ts';
import { instantSchema } from '../src/http/schemas.ts';
import { planSchema } from '../src/modules/studios/schemas.ts';
import type { FakeDependencies } from './fake-dependencies.ts';

const optionalInstantSchema = z.iso.datetime({ offset: true }).pipe(z.coerce.date()).optional();

export function createBillingDevRoutes({ store }: FakeDependencies): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/dev/receipts',
      summary: 'Issue a store receipt, by default bought now and valid for 30 days',
      access: 'public',
      body: z.object({
        plan: planSchema,
        purchasedAt: optionalInstantSchema,
        expiresAt: optionalInstantSchema,
      }),
      response: z.object({ receipt: z.string(), plan: planSchema, expiresAt: instantSchema }),
      handle: ({ body: { plan, ...dates } }) => store.issueReceipt(plan, dates),
    }),
  ];
}
