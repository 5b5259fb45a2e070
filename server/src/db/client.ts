import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { ConfigurationError } from '../config.ts';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // TCP keep-alive frees a connection whose server vanished without closing it.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits 'error' on the client, and on the pool too while the client is idle.
  // Without both listeners it would end the process.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  const db: Database = drizzle({ client, casing: 'snake_case' });
  if (client instanceof pg.Pool) {
    // Drizzle never releases a pooled connection on which `begin` fails, so the pool would be exhausted.
    db.transaction = async (run, config) => {
      const connection = await client.connect();
      return createDatabase(connection)
        .transaction(run, config)
        .finally(() => connection.release());
    };
  }
  return db;
}

export async function acquireConnection(pool: pg.Pool): Promise<pg.PoolClient> {
  try {
    return await pool.connect();
  } catch (error) {
    // When every address of a hostname refuses, Node throws an AggregateError with no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`,
    );
  }
}
