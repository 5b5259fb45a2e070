import { createTemporaryDatabase, dropDatabase } from '../dev/databases.ts';
import { createPool } from '../src/db/client.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createLogger } from '../src/lib/logger.ts';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  const pool = createPool(templateUrl, createLogger('silent'));
  await migrateDatabase(pool);
  await pool.end();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
