import { Logger, parseCronItems, run, type Runner, type Task as Executor } from 'graphile-worker';
import type pg from 'pg';
import type { Dependencies } from './dependencies.ts';
import type { Task } from './jobs/task.ts';
import { alertTasks } from './modules/alerts/tasks.ts';
import { authTasks } from './modules/auth/tasks.ts';
import { healthCheckTasks } from './modules/health-checks/tasks.ts';

export const tasks: Task[] = [...authTasks, ...healthCheckTasks, ...alertTasks];

/** Runs a task once at a time per process, so that a long task cannot occupy every worker slot. */
function createExecutor(dependencies: Dependencies, task: Task): Executor {
  let isRunning = false;
  let isRunRequested = false;
  return async (_payload, { abortSignal }) => {
    isRunRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRunRequested && !abortSignal.aborted) {
      isRunRequested = false;
      // Not rethrown: graphile-worker would store the message, which can hold users' data.
      await task.run(dependencies, abortSignal).catch((error: unknown) => {
        dependencies.logger.error({ error, task: task.name }, 'Task failed');
      });
    }
    isRunning = false;
  };
}

export function startWorker(dependencies: Dependencies, pool: pg.Pool): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: tasks.length + 1,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    taskList: Object.fromEntries(
      tasks.map((task) => [task.name, createExecutor(dependencies, task)]),
    ),
    parsedCronItems: parseCronItems(
      tasks.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: { jobKey: name, maxAttempts: 1 },
      })),
    ),
    logger: new Logger(() => (level, message) => {
      const isProblem = ['error', 'warning'].includes(level);
      dependencies.logger[isProblem ? 'warn' : 'debug'](message);
    }),
  });
}
