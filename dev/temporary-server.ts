import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { waitUntilResponding } from './wait-until-responding';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0);
  await once(listener, 'listening');
  const address = listener.address();
  await once(listener.close(), 'close');
  if (address === null || typeof address === 'string') throw new Error('Expected a TCP address');
  return address.port;
}

function runDatabaseCommand(...args: string[]): string {
  return execFileSync(process.execPath, ['--import', 'tsx', 'dev/temporary-database.ts', ...args], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  }).trim();
}

/** Starts the server's dev entry on a free port, with a new database and no outbound requests. */
export async function startTemporaryServer({ hasDemo }: { hasDemo: boolean }) {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const databaseUrl = runDatabaseCommand('create');
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      PORT: String(port),
      PUBLIC_BASE_URL: url,
      DATABASE_URL: databaseUrl,
      DEV_SEED: hasDemo ? '1' : '0',
      DEV_OFFLINE: '1',
    },
  });
  const exit = once(child, 'exit');

  async function stop() {
    child.kill('SIGKILL');
    await exit;
    runDatabaseCommand('drop', databaseUrl);
  }

  try {
    await waitUntilResponding(`${url}/ready`, child);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, databaseUrl, stop };
}
