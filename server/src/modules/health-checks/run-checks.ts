import { and, inArray, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { tours } from '../../db/schema/tours.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../lib/clock.ts';
import { processDueTours, tourHost, type TourJob } from '../links/process-due-tours.ts';
import { matchPaidStudios } from '../plans/plans.ts';
import { checkTour } from './check-tour.ts';
import type { CompletedCheck } from './health-state.ts';
import { storeChecks } from './store-checks.ts';

const MAX_CONCURRENT_CHECKS = 120;
/** Shorter than a tour's own retry delay, so that one link cannot keep its host paused. */
const MAX_HOST_PAUSE_MS = 10 * MINUTE_MS;

/** Checks every due tour of the paid studios. */
export function runHealthChecks(dependencies: Dependencies, abortSignal?: AbortSignal) {
  const job: TourJob<CompletedCheck> = {
    dueField: 'nextCheckAt',
    getCondition: matchPaidStudios,
    maxConcurrency: MAX_CONCURRENT_CHECKS,
    processTour: (tour) => checkTour(dependencies, tour),
    async storeResults(checks) {
      await storeChecks(dependencies.db, checks);
      for (const [host, resumeAt] of getHostPauses(checks)) {
        await postponeHostChecks(dependencies.db, host, resumeAt);
      }
    },
  };
  return processDueTours(dependencies, job, abortSignal);
}

/** A 429's Retry-After applies to the whole host, not only to the tour that received it. */
function getHostPauses(checks: CompletedCheck[]): Map<string, Date> {
  const resumeTimesByHost = new Map<string, Date>();
  for (const { page, checkedAt } of checks) {
    if (page.kind !== 'response' || page.status !== 429 || !page.retryAfterSeconds) continue;
    const pauseMs = Math.min(page.retryAfterSeconds * SECOND_MS, MAX_HOST_PAUSE_MS);
    resumeTimesByHost.set(new URL(page.finalUrl).host, addMilliseconds(checkedAt, pauseMs));
  }
  return resumeTimesByHost;
}

async function postponeHostChecks(db: Database, host: string, resumeAt: Date): Promise<void> {
  const earlierTours = db
    .select({ id: tours.id })
    .from(tours)
    .where(and(lt(tours.nextCheckAt, resumeAt), sql`${tourHost} = ${host}`))
    .for('no key update', { skipLocked: true });
  await db.update(tours).set({ nextCheckAt: resumeAt }).where(inArray(tours.id, earlierTours));
}
