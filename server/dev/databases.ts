import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { acquireConnection } from '../src/db/client.ts';
import { getDefaultDatabaseUrl } from './config.ts';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function queryServer(databaseUrl: string, text: string, values: string[] = []) {
  const pool = new pg.Pool({ connectionString: replaceDatabaseName(databaseUrl, 'postgres') });
  const client = await acquireConnection(pool);
  try {
    return await client.query(text, values);
  } finally {
    client.release();
    await pool.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { rowCount } = await queryServer(
    databaseUrl,
    'select from pg_database where datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (!rowCount)
    await queryServer(databaseUrl, `create database ${quoteDatabaseName(databaseUrl)}`);
}

/** Creates a uniquely named database on DATABASE_URL's server, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const serverUrl = process.env.DATABASE_URL ?? getDefaultDatabaseUrl();
  const name = `panokeep_test_${randomBytes(6).toString('hex')}`;
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template1';
  await queryServer(serverUrl, `create database ${name} template ${template}`);
  return replaceDatabaseName(serverUrl, name);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryServer(databaseUrl, `drop database ${quoteDatabaseName(databaseUrl)} with (force)`);
}
