import { and, desc, eq, ne } from 'drizzle-orm';
import { studios } from '../../db/schema/studios.ts';
import { tours } from '../../db/schema/tours.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PageResult } from '../../outbound/fetcher.ts';
import { tourHost } from '../links/process-due-tours.ts';
import { matchPaidStudios } from '../plans/plans.ts';
import type { CompletedCheck } from './health-state.ts';

const NETWORK_FAILURE: PageResult = { kind: 'error', errorCode: 'network_unavailable' };

export async function checkTour(
  dependencies: Dependencies,
  { id, url }: { id: string; url: string },
): Promise<CompletedCheck> {
  const page = await dependencies.fetcher.fetchPage(url);
  const isNetworkFailure = isTimeout(page) && (await isNetworkDown(dependencies, url));
  return {
    tourId: id,
    url,
    page: isNetworkFailure ? NETWORK_FAILURE : page,
    checkedAt: dependencies.clock.now(),
  };
}

function isTimeout(page: PageResult): boolean {
  return page.kind === 'error' && page.errorCode === 'timeout';
}

/**
 * A local network that drops packets gives the same timeout as a host that is down. To tell them
 * apart, this requests the host of the latest passed check, other than the host of `timedOutUrl`.
 */
async function isNetworkDown({ db, clock, fetcher }: Dependencies, timedOutUrl: string) {
  const [controlTour] = await db
    .select({ host: tourHost })
    .from(tours)
    .innerJoin(studios, eq(studios.id, tours.studioId))
    .where(
      and(
        matchPaidStudios(clock.now()),
        eq(tours.isArchived, false),
        eq(tours.health, 'online'),
        eq(tours.consecutiveFailures, 0),
        ne(tourHost, new URL(timedOutUrl).host),
      ),
    )
    .orderBy(desc(tours.nextCheckAt))
    .limit(1);
  if (!controlTour) return false;
  // Requests the root, so that the control tour's view count does not rise.
  return isTimeout(await fetcher.fetchPage(`https://${controlTour.host}/`));
}
