// The real worker and fetcher, restricted to the test's loopback HTTPS server.
import { createFakeDependencies } from '../../dev/fake-dependencies.ts';
import { createApp } from '../../src/app.ts';
import { environmentSchema, parseEnvironment } from '../../src/config.ts';
import { createDatabase, createPool } from '../../src/db/client.ts';
import { createLogger } from '../../src/lib/logger.ts';
import { createPushSender } from '../../src/modules/alerts/push-sender.ts';
import { createFetcher } from '../../src/outbound/fetcher.ts';
import { startServer } from '../../src/server.ts';

const { TEST_NOW, TEST_PAGE_PORT, TEST_ROOT_CERTIFICATE } = process.env;
const config = parseEnvironment(environmentSchema, { ...process.env, PROCESS_ROLE: 'worker' });
const logger = createLogger('info');
const pool = createPool(config.DATABASE_URL, logger);
const db = createDatabase(pool);

const dependencies = createFakeDependencies({ config, db, logger });
dependencies.clock.set(TEST_NOW);
dependencies.pushSender = createPushSender(db, dependencies.clock);
dependencies.fetcher = createFetcher({
  requestsPerSecondPerHost: Infinity,
  trustedCertificates: [TEST_ROOT_CERTIFICATE],
  resolveHostname: () => Promise.resolve(['127.0.0.1']),
  isAddressAllowed: (_address, port) => port === Number(TEST_PAGE_PORT),
});
await startServer(dependencies, pool, createApp(dependencies));
