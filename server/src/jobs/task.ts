import { sql } from 'drizzle-orm';
import type { Database } from '../db/client.ts';
import type { Dependencies } from '../dependencies.ts';

export const EVERY_MINUTE = '* * * * *';

/**
 * A task takes no payload: it finds its due rows in the database. Several workers may run the
 * same task at once, and the next scheduled run takes over from one that failed.
 */
export interface Task {
  name: string;
  /** A cron expression, in UTC. */
  schedule: string;
  /** abortSignal fires when the process is asked to stop. */
  run(dependencies: Dependencies, abortSignal: AbortSignal): Promise<unknown>;
}

/** Runs the task as soon as the surrounding transaction commits. Pending requests merge. */
export async function enqueueTask(db: Database, taskName: string): Promise<void> {
  await db.execute(
    sql`select graphile_worker.add_job(${taskName}, job_key => ${taskName}, max_attempts => 1)`,
  );
}
