import { EVERY_MINUTE, type Task } from '../../jobs/task.ts';
import { runPreviews } from '../links/run-previews.ts';
import { deleteUnusedThumbnails } from '../thumbnails/service.ts';
import { CHECK_TASK_NAME, PREVIEW_TASK_NAME } from './enqueue-monitoring.ts';
import { runHealthChecks } from './run-checks.ts';

export const healthCheckTasks: Task[] = [
  { name: CHECK_TASK_NAME, schedule: EVERY_MINUTE, run: runHealthChecks },
  { name: PREVIEW_TASK_NAME, schedule: EVERY_MINUTE, run: runPreviews },
  { name: 'prune-thumbnails', schedule: '41 * * * *', run: deleteUnusedThumbnails },
];
