import { eq } from 'drizzle-orm';
import { healthChecks } from '../../db/schema/health-checks.ts';
import { tours } from '../../db/schema/tours.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { enqueueMonitoring } from './enqueue-monitoring.ts';
import { createInitialHealthState } from './health-state.ts';

/** Discards everything that was learned from the tour's previous URL. */
export async function resetMonitoring({ db, now }: StudioContext, tourId: string): Promise<void> {
  await db
    .update(tours)
    .set({
      ...createInitialHealthState(now),
      thumbnailId: null,
      nextPreviewAt: now,
      previewAttemptCount: 0,
    })
    .where(eq(tours.id, tourId));
  await db.delete(healthChecks).where(eq(healthChecks.tourId, tourId));
  await enqueueMonitoring(db);
}
