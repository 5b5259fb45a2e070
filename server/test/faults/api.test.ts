import { readdirSync } from 'node:fs';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { context } from '../context.ts';
import { createOwner } from '../factories.ts';
import {
  countRows,
  cutDatabaseConnections,
  spawnProcess,
  startApiProcess,
  WAIT_OPTIONS,
} from './processes.ts';

const NEW_TOUR = { url: 'https://tours.example/loft', title: 'Smith loft' };

/** Starts an add that stays in its transaction, waiting for the studio's lock, until it is released. */
async function startBlockedAdd(agent) {
  const lockHolder = await context.pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('begin; select from studios for update');

  const request = agent.post('/tours').send(NEW_TOUR);
  const response = request.catch((error) => error);
  await vi.waitUntil(
    () =>
      countRows(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      ),
    WAIT_OPTIONS,
  );
  return { request, response, release: () => lockHolder.query('commit') };
}

describe('a running API process', () => {
  it('serves requests again after its connections are cut in the middle of a transaction', async () => {
    const agent = (await startApiProcess()).createAgent(await createOwner());
    const add = await startBlockedAdd(agent);

    await cutDatabaseConnections();
    await add.response;
    await add.release();

    expect((await agent.post('/tours').send(NEW_TOUR)).status).toBe(201);
  });

  it('finishes a request in progress before it exits on SIGTERM', async () => {
    const api = await startApiProcess();
    const add = await startBlockedAdd(api.createAgent(await createOwner()));

    api.child.kill('SIGTERM');
    await api.waitForLog('Stopping');
    await add.release();

    expect((await add.response).status).toBe(201);
    expect((await api.exit).exitCode).toBe(0);
  });

  it('leaves one tour when an add is retried after its reply was lost', async () => {
    const agent = (await startApiProcess()).createAgent(await createOwner());
    const add = await startBlockedAdd(agent);
    add.request.abort();
    await add.release();

    const retry = await agent.post('/tours').send(NEW_TOUR);

    expect(retry.body.existingTour.title).toBe('Smith loft');
    expect(await countRows('select from tours')).toBe(1);
  });

  it('has no /dev route', async () => {
    const agent = (await startApiProcess()).createAgent(await createOwner());

    expect((await agent.post('/dev/id-tokens').send({ email: 'a@b.example' })).status).toBe(404);
  });
});

describe('starting', () => {
  it('migrates once when three processes start together', async () => {
    const databaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));

    await Promise.all([1, 2, 3].map(() => startApiProcess({ DATABASE_URL: databaseUrl })));

    const client = new pg.Client(databaseUrl);
    await client.connect();
    const { rowCount } = await client.query('select from drizzle.__drizzle_migrations');
    await client.end();
    expect(rowCount).toBe(readdirSync('migrations').filter((name) => name.endsWith('.sql')).length);
  });

  it('prints one line that names DATABASE_URL when the database cannot be reached', async () => {
    const url = new URL('/panokeep_no_such_database', context.config.DATABASE_URL);

    const { exitCode, stderr } = await spawnProcess('src/main.ts', { DATABASE_URL: url.href }).exit;

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Cannot connect to PostgreSQL .* DATABASE_URL .*\n$/);
  });
});
