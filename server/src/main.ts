import { createApp } from './app.ts';
import { environmentSchema, exitWithError, parseEnvironment } from './config.ts';
import { createDatabase, createPool } from './db/client.ts';
import { migrateDatabase } from './db/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import { systemClock } from './lib/clock.ts';
import { createLogger } from './lib/logger.ts';
import { createMailer } from './mail/mailer.ts';
import { createPushSender } from './modules/alerts/push-sender.ts';
import { createGoogleKeySet, createIdTokenVerifier } from './modules/auth/id-tokens.ts';
import { rejectReceipt } from './modules/billing/receipt-verifier.ts';
import { createFetcher } from './outbound/fetcher.ts';
import { startServer } from './server.ts';

async function main() {
  const config = parseEnvironment(environmentSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  await migrateDatabase(pool);

  const db = createDatabase(pool);
  const dependencies: Dependencies = {
    config,
    db,
    logger,
    clock: systemClock,
    verifyIdToken: createIdTokenVerifier(
      createGoogleKeySet(),
      config.GOOGLE_CLIENT_IDS,
      systemClock,
    ),
    verifyReceipt: rejectReceipt,
    fetcher: createFetcher({ requestsPerSecondPerHost: config.HOST_REQUESTS_PER_SECOND }),
    pushSender: createPushSender(db, systemClock),
    mailer: createMailer(config),
  };
  await startServer(dependencies, pool, createApp(dependencies));
}

main().catch(exitWithError);
