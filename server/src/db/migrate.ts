import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { acquireConnection, createDatabase } from './client.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await acquireConnection(pool);
  try {
    // Drizzle takes no lock of its own, and several processes may start at once.
    await client.query(`select pg_advisory_lock(hashtext('panokeep migrations'))`);
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
