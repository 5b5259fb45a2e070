import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { studios } from '../src/db/schema/studios.ts';
import { tours } from '../src/db/schema/tours.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { defineRoute, type Route } from '../src/http/route.ts';
import { checkTour } from '../src/modules/health-checks/check-tour.ts';
import { storeChecks } from '../src/modules/health-checks/store-checks.ts';
import { matchPaidStudios } from '../src/modules/plans/plans.ts';
import { deliverAllAlerts } from './deliver-all-alerts.ts';
import { URL_BEHAVIORS, type FakeFetcher } from './fake-fetcher.ts';

/** Takes no lease, so it neither waits for the background worker nor leaves a tour to it. */
async function checkAllTours(dependencies: Dependencies): Promise<number> {
  const { db, clock } = dependencies;
  const monitoredTours = await db
    .select({ id: tours.id, url: tours.url })
    .from(tours)
    .innerJoin(studios, eq(studios.id, tours.studioId))
    .where(and(matchPaidStudios(clock.now()), eq(tours.isArchived, false)));
  const checks = await Promise.all(monitoredTours.map((tour) => checkTour(dependencies, tour)));
  await storeChecks(db, checks);
  return checks.length;
}

export function createHealthCheckDevRoutes(fetcher: FakeFetcher): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/dev/jobs/health-checks',
      summary: 'Check every monitored tour, due or not, and deliver the alerts',
      access: 'public',
      response: z.object({ checkCount: z.int() }),
      async handle({ dependencies }) {
        const checkCount = await checkAllTours(dependencies);
        await deliverAllAlerts(dependencies);
        return { checkCount };
      },
    }),
    defineRoute({
      method: 'put',
      path: '/dev/links',
      summary: 'Switch what a URL answers; null restores its default',
      access: 'public',
      body: z.object({ url: z.url(), behavior: z.enum(URL_BEHAVIORS).nullable() }),
      handle: ({ body }) => fetcher.setBehavior(body.url, body.behavior),
    }),
  ];
}
