import { once } from 'node:events';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { createDevConfig } from '../dev/config.ts';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.ts';
import { createFakeClock } from '../dev/fake-clock.ts';
import { createFakeDependencies } from '../dev/fake-dependencies.ts';
import { createApp } from '../src/app.ts';
import { createDatabase, createPool } from '../src/db/client.ts';
import { createLogger } from '../src/lib/logger.ts';
import { context, PUBLIC_BASE_URL, START_TIME } from './context.ts';

const logger = createLogger('error');
let databaseUrl;

async function deleteAllRows() {
  const { rows } = await context.pool.query(
    `select format('delete from %I;', tablename) as statement from pg_tables where schemaname = 'public'`,
  );
  await context.pool.query(rows.map((row) => row.statement).join(''));
}

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  context.pool = createPool(databaseUrl, logger);
});

beforeEach(async () => {
  await deleteAllRows();
  const dependencies = createFakeDependencies({
    config: createDevConfig({ DATABASE_URL: databaseUrl, PUBLIC_BASE_URL }),
    db: createDatabase(context.pool),
    clock: createFakeClock({ now: () => new Date(START_TIME) }),
    logger,
  });
  Object.assign(context, dependencies);
  context.server = createApp(context).listen(0, '127.0.0.1');
  await once(context.server, 'listening');
});

afterEach(() => {
  context.server.closeAllConnections();
  context.server.close();
});

afterAll(async () => {
  await context.pool.end();
  await dropDatabase(databaseUrl);
});
