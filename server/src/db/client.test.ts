import { expect, it, onTestFinished } from 'vitest';
import { context } from '../../test/context.ts';
import { createLogger } from '../lib/logger.ts';
import { createDatabase, createPool } from './client.ts';

it('frees the pool slot of a connection on which begin fails', async () => {
  const pool = createPool(context.config.DATABASE_URL, createLogger('silent'));
  onTestFinished(() => pool.end());
  pool.once('acquire', (connection) => connection.end());

  await expect(createDatabase(pool).transaction(async () => {})).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(0);
});
