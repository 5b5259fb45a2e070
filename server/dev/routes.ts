import { z } from 'zod';
import { defineRoute, type Route } from '../src/http/route.ts';
import { createListSchema, emailSchema, instantSchema } from '../src/http/schemas.ts';
import { enqueueTask } from '../src/jobs/task.ts';
import { tasks } from '../src/worker.ts';
import { createAlertDevRoutes } from './alerts.ts';
import { createBillingDevRoutes } from './billing.ts';
import { DEMO_ACCOUNTS } from './demo/accounts.ts';
import type { FakeDependencies } from './fake-dependencies.ts';
import { createHealthCheckDevRoutes } from './health-checks.ts';

export function createDevRoutes(dependencies: FakeDependencies): Route[] {
  const { clock, db, identityProvider } = dependencies;
  return [
    defineRoute({
      method: 'get',
      path: '/dev/accounts',
      summary: 'List the test logins',
      access: 'public',
      response: createListSchema(
        z.object({ email: z.string(), label: z.string(), description: z.string() }),
      ),
      handle: () => ({ items: Object.values(DEMO_ACCOUNTS) }),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/id-tokens',
      summary: 'Issue an ID token for any e-mail address',
      access: 'public',
      body: z.object({ email: emailSchema }),
      response: z.object({ idToken: z.string() }),
      handle: async ({ body }) => ({ idToken: await identityProvider.issueIdToken(body.email) }),
    }),
    defineRoute({
      method: 'put',
      path: '/dev/clock',
      summary: "Set the server's time; null resets it",
      access: 'public',
      body: z.object({ now: z.union([z.iso.datetime({ offset: true }), z.iso.date()]).nullable() }),
      response: z.object({ now: instantSchema }),
      async handle({ body }) {
        clock.set(body.now);
        // The cron schedule follows real time, so start the runs that the skipped time would hold.
        for (const task of tasks) await enqueueTask(db, task.name);
        return { now: clock.now() };
      },
    }),
    ...createHealthCheckDevRoutes(dependencies.fetcher),
    ...createAlertDevRoutes(dependencies),
    ...createBillingDevRoutes(dependencies),
  ];
}
