import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { insertRows, isAnyOf, updateRows } from '../../db/queries.ts';
import { healthChecks } from '../../db/schema/health-checks.ts';
import { tours } from '../../db/schema/tours.ts';
import { createOfflineAlerts } from '../alerts/offline-alerts.ts';
import { classifyPage } from './classify-page.ts';
import { getNextHealthState, type CompletedCheck } from './health-state.ts';

export const HISTORY_LENGTH = 10;

/**
 * Stores a batch of checks, their tours' new health and the offline alerts in one transaction.
 * A check is discarded when its tour was deleted, archived or given another URL in the meantime.
 */
export function storeChecks(db: Database, checks: CompletedCheck[]): Promise<void> {
  const checksByTourId = new Map(checks.map((check) => [check.tourId, check]));

  return db.transaction(async (tx) => {
    const lockedTours = await lockTours(tx, [...checksByTourId.keys()]);
    const changes = lockedTours.flatMap(({ id, url, studioId, state }) => {
      const check = checksByTourId.get(id);
      if (check?.url !== url) return [];
      return [{ id, studioId, check, state, nextState: getNextHealthState(state, check) }];
    });

    await updateRows(
      tx,
      tours,
      changes.map(({ id, nextState }) => ({ id, ...nextState })),
    );
    await appendHistory(
      tx,
      changes.map(({ check }) => check),
    );
    await createOfflineAlerts(
      tx,
      changes.flatMap(({ id, studioId, check, state, nextState: { offlineSince } }) => {
        if (offlineSince === null || state.offlineSince !== null) return [];
        const { httpStatus, error } = classifyPage(check.page);
        return [{ tourId: id, studioId, offlineSince, httpStatus, error }];
      }),
    );
  });
}

function lockTours(tx: Database, tourIds: string[]) {
  return tx
    .select({
      id: tours.id,
      url: tours.url,
      studioId: tours.studioId,
      state: {
        health: tours.health,
        lastCheckedAt: tours.lastCheckedAt,
        consecutiveFailures: tours.consecutiveFailures,
        offlineSince: tours.offlineSince,
        inconclusiveSince: tours.inconclusiveSince,
        nextCheckAt: tours.nextCheckAt,
        isSoft404: tours.isSoft404,
        acceptedPage: tours.acceptedPage,
        suspectPage: tours.suspectPage,
      },
    })
    .from(tours)
    .where(and(isAnyOf(tours.id, tourIds), eq(tours.isArchived, false)))
    .orderBy(tours.id)
    .for('no key update');
}

async function appendHistory(tx: Database, checks: CompletedCheck[]): Promise<void> {
  const tourIds = checks.map((check) => check.tourId);
  await insertRows(
    tx,
    healthChecks,
    checks.map(({ tourId, checkedAt, page }) => ({ tourId, checkedAt, ...classifyPage(page) })),
  );
  await tx.delete(healthChecks).where(
    sql`${healthChecks.id} = any(array(
      select id from (
        select id, row_number() over (partition by tour_id order by id desc) as history_index
        from ${healthChecks}
        where ${isAnyOf(healthChecks.tourId, tourIds)}
      ) as ranked
      where history_index > ${HISTORY_LENGTH}
    ))`,
  );
}
