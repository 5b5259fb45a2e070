import type { Database } from '../../db/client.ts';
import { enqueueTask } from '../../jobs/task.ts';

export const CHECK_TASK_NAME = 'check-tours';
export const PREVIEW_TASK_NAME = 'fetch-previews';

/** Starts the due checks and previews on commit, ahead of their schedule. */
export async function enqueueMonitoring(db: Database): Promise<void> {
  await enqueueTask(db, CHECK_TASK_NAME);
  await enqueueTask(db, PREVIEW_TASK_NAME);
}
