import { z } from 'zod';
import { defineRoute, type Route } from '../src/http/route.ts';
import { instantSchema } from '../src/http/schemas.ts';
import { planSchema } from '../src/modules/studios/schemas.ts';
import type { FakeDependencies } from './fake-dependencies.ts';

const optionalInstantSchema = z.iso.datetime({ offset: true }).pipe(z.coerce.date()).optional();

const storeSettingsSchema = z.object({
  purchaseOutcome: z.enum(['granted', 'cancelled', 'failed', 'unavailable']),
});

export function createBillingDevRoutes({ store }: FakeDependencies): Route[] {
  let storeSettings: z.infer<typeof storeSettingsSchema> = { purchaseOutcome: 'granted' };
  return [
    defineRoute({
      method: 'get',
      path: '/dev/store',
      summary: 'Get how purchases end in the dev app',
      access: 'public',
      response: storeSettingsSchema,
      handle: () => storeSettings,
    }),
    defineRoute({
      method: 'put',
      path: '/dev/store',
      summary: 'Set how purchases end in the dev app; "unavailable" behaves as production does',
      access: 'public',
      body: storeSettingsSchema,
      handle({ body }) {
        storeSettings = body;
      },
    }),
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
