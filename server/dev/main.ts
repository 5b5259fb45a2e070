import { createApp } from '../src/app.ts';
import { exitWithError } from '../src/config.ts';
import { createDatabase, createPool } from '../src/db/client.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createLogger } from '../src/lib/logger.ts';
import { createFetcher } from '../src/outbound/fetcher.ts';
import { startServer } from '../src/server.ts';
import { createDevConfig } from './config.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { DEMO_ACCOUNTS } from './demo/accounts.ts';
import { seedDemoIfEmpty } from './demo/seed.ts';
import { createFakeDependencies } from './fake-dependencies.ts';
import { createDevRoutes } from './routes.ts';

async function main() {
  const config = createDevConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await createDatabaseIfMissing(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL, logger);
  await migrateDatabase(pool);

  const realFetcher =
    process.env.DEV_OFFLINE === '1'
      ? undefined
      : createFetcher({ requestsPerSecondPerHost: config.HOST_REQUESTS_PER_SECOND });
  const db = createDatabase(pool);
  const dependencies = createFakeDependencies({ config, db, logger, realFetcher });
  if (process.env.DEV_SEED !== '0') await seedDemoIfEmpty(dependencies);
  await startServer(dependencies, pool, createApp(dependencies, createDevRoutes(dependencies)));

  console.log(
    `Panokeep API: ${config.PUBLIC_BASE_URL}\nTest logins (any other e-mail is a new user):`,
  );
  for (const { email, description } of Object.values(DEMO_ACCOUNTS)) {
    console.log(`  ${email.padEnd(36)}${description}`);
  }
}

main().catch(exitWithError);
