import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { studios } from '../../db/schema/studios.ts';
import { tours } from '../../db/schema/tours.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, MINUTE_MS } from '../../lib/clock.ts';

/** After this long, the tours of a worker that died are due again. */
export const LEASE_MS = 5 * MINUTE_MS;
const STORE_INTERVAL_MS = 500;
const DRAIN_TIMEOUT_MS = 20_000;
const MAX_HOST_BATCH_SHARE = 0.2;

export const tourHost = sql<string>`split_part(${tours.url}, '/', 3)`;

export interface ClaimedTour {
  id: string;
  url: string;
  host: string;
}

/** Work that requests the URL of each due tour. */
export interface TourJob<Result> {
  dueField: 'nextCheckAt' | 'nextPreviewAt';
  /** A further condition on `tours` and `studios`. */
  getCondition(now: Date): SQL | undefined;
  maxConcurrency: number;
  /** Runs outside any transaction. */
  processTour(tour: ClaimedTour): Promise<Result>;
  storeResults(results: Result[]): Promise<void>;
}

/**
 * Runs `job` until no tour is due. Results are stored as they arrive and each host has a bounded
 * share of the concurrency, so neither a stalled page nor a large host delays the other tours.
 * On `abortSignal` it claims no more, and stores the requests in progress.
 */
export async function processDueTours<Result>(
  dependencies: Dependencies,
  job: TourJob<Result>,
  abortSignal?: AbortSignal,
): Promise<void> {
  // One second of the host's rate limit, so that "Check now" never queues for long behind a batch.
  const hostBatchSize = Math.min(
    Math.ceil(dependencies.fetcher.requestsPerSecondPerHost),
    Math.ceil(job.maxConcurrency * MAX_HOST_BATCH_SHARE),
  );
  const activeTours = new Map<ClaimedTour, Promise<unknown>>();
  const results: Result[] = [];
  let drainDeadline = Infinity;

  function startTour(tour: ClaimedTour): void {
    const completion = job
      .processTour(tour)
      .then((result) => results.push(result))
      .catch((error: unknown) => dependencies.logger.error({ error }, 'Processing a tour failed'))
      .finally(() => activeTours.delete(tour));
    activeTours.set(tour, completion);
  }

  async function startDueTours(): Promise<void> {
    const excludedHosts = getBusyHosts(activeTours.keys(), hostBatchSize);
    let remainingCount = job.maxConcurrency - activeTours.size;
    while (remainingCount > 0) {
      const limits = { count: remainingCount, hostBatchSize, excludedHosts };
      const claimedTours = await claimDueTours(dependencies, job, limits);
      if (claimedTours.length === 0) return;
      claimedTours.forEach(startTour);
      excludedHosts.push(...new Set(claimedTours.map((tour) => tour.host)));
      remainingCount -= claimedTours.length;
    }
  }

  while (performance.now() < drainDeadline) {
    if (!abortSignal?.aborted) await startDueTours();
    else drainDeadline = Math.min(drainDeadline, performance.now() + DRAIN_TIMEOUT_MS);
    if (activeTours.size === 0 && results.length === 0) return;

    await Promise.race([Promise.all(activeTours.values()), sleep(STORE_INTERVAL_MS)]);
    if (results.length > 0) await job.storeResults(results.splice(0));
  }
}

function getBusyHosts(activeTours: Iterable<ClaimedTour>, hostBatchSize: number): string[] {
  const countsByHost = new Map<string, number>();
  for (const { host } of activeTours) countsByHost.set(host, (countsByHost.get(host) ?? 0) + 1);
  return [...countsByHost].filter(([, count]) => count >= hostBatchSize).map(([host]) => host);
}

/** Leases the longest-due tours, up to `count` in all and `hostBatchSize` per host. */
function claimDueTours(
  { db, clock }: Dependencies,
  job: TourJob<unknown>,
  limits: { count: number; hostBatchSize: number; excludedHosts: string[] },
): Promise<ClaimedTour[]> {
  const now = clock.now();
  const dueColumn = tours[job.dueField];
  const candidates = db
    .select({ id: tours.id, host: tourHost.as('host'), dueAt: sql`${dueColumn}`.as('due_at') })
    .from(tours)
    .innerJoin(studios, eq(studios.id, tours.studioId))
    .where(
      and(
        lte(dueColumn, now),
        eq(tours.isArchived, false),
        sql`${tourHost} <> all(${sql.param(limits.excludedHosts)})`,
        job.getCondition(now),
      ),
    )
    .orderBy(dueColumn)
    .limit(limits.count)
    .for('no key update', { of: tours, skipLocked: true });

  return db
    .update(tours)
    .set({ [job.dueField]: addMilliseconds(now, LEASE_MS) })
    .where(
      sql`${tours.id} = any(array(
        select id from (
          select id, row_number() over (partition by host order by due_at) as host_index
          from (${candidates}) as candidates
        ) as ranked
        where host_index <= ${limits.hostBatchSize}
      ))`,
    )
    .returning({ id: tours.id, url: tours.url, host: tourHost });
}
