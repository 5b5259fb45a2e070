import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { context } from '../context.ts';

export const WAIT_OPTIONS = { timeout: 45_000, interval: 100 };
// The processes' connections carry this name, so that a test can cut them and keep its own.
const APPLICATION_NAME = 'panokeep_fault_test';

export function spawnProcess(entryPath, environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: {
      PATH: process.env.PATH,
      PGAPPNAME: APPLICATION_NAME,
      PGPASSWORD: process.env.PGPASSWORD,
      DATABASE_URL: context.config.DATABASE_URL,
      PUBLIC_BASE_URL: context.config.PUBLIC_BASE_URL,
      ACCESS_TOKEN_SECRET: context.config.ACCESS_TOKEN_SECRET,
      GOOGLE_CLIENT_IDS: 'client-id',
      PORT: '0',
      ...environment,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let stderr = '';
  child.stderr.on('data', (chunk) => (stderr += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, stderr }));
  const logLines = createInterface({ input: child.stdout });

  function waitForLog(message) {
    return new Promise((resolve, reject) => {
      logLines.on(
        'line',
        (line) => line.includes(`"msg":"${message}"`) && resolve(JSON.parse(line)),
      );
      exit.then(() =>
        reject(new Error(`The process exited before logging "${message}": ${stderr}`)),
      );
    });
  }
  return { child, exit, waitForLog };
}

/** Starts the production entry without its worker, so that it requests no tour. */
export async function startApiProcess(environment = {}) {
  const api = spawnProcess('src/main.ts', { PROCESS_ROLE: 'api', ...environment });
  const { address } = await api.waitForLog('Started');
  const url = `http://127.0.0.1:${address.port}`;
  const createAgent = (user) => supertest.agent(url).auth(user.accessToken, { type: 'bearer' });
  return { ...api, url, createAgent };
}

export async function cutDatabaseConnections() {
  await context.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [APPLICATION_NAME],
  );
}

export async function countRows(query) {
  return (await context.pool.query(query)).rowCount;
}
