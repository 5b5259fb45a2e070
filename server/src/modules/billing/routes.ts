import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { createListSchema } from '../../http/schemas.ts';
import { MINUTE_MS } from '../../lib/clock.ts';
import { planSchema, studioSchema } from '../studios/schemas.ts';
import { applyReceipt, listPlans } from './service.ts';

const planLimitsSchema = studioSchema
  .pick({ tourLimit: true, memberLimit: true, hasPaidFeatures: true })
  .extend({ plan: planSchema })
  .meta({ id: 'PlanLimits' });

export const billingRoutes = [
  defineRoute({
    method: 'get',
    path: '/plans',
    summary: 'List the plans with their limits, lowest first, and whom to contact about them',
    access: 'user',
    response: createListSchema(planLimitsSchema).extend({ contactEmail: z.string().nullable() }),
    handle: ({ dependencies }) => ({
      items: listPlans(),
      contactEmail: dependencies.config.BILLING_CONTACT_EMAIL ?? null,
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/billing/verify',
    summary: "Apply a store receipt to the caller's studio; 409 when another studio has used it",
    access: 'owner',
    rateLimit: { limit: 30, windowMs: MINUTE_MS },
    body: z.object({ receipt: z.string() }),
    response: studioSchema,
    handle: ({ dependencies, caller, body }) => applyReceipt(dependencies, caller, body.receipt),
  }),
];
