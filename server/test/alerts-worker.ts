// A worker process for the delivery fault tests. It reports each push to its parent process, and
// the send succeeds when the parent replies.
import { once } from 'node:events';
import { createDatabase, createPool } from '../src/db/client.ts';
import { createLogger } from '../src/lib/logger.ts';
import { deliverAlerts } from '../src/modules/alerts/deliver-alerts.ts';

const [databaseUrl, now] = process.argv.slice(2);
const logger = createLogger('error');
const pool = createPool(databaseUrl, logger);

const resolveByToken = new Map();

function send(token) {
  process.send({ token });
  return new Promise((resolve) => resolveByToken.set(token, resolve));
}

process.on('message', ({ acceptedToken }) => resolveByToken.get(acceptedToken)?.());
process.send({ isReady: true });
await once(process, 'message');

const clock = { now: () => new Date(now) };
await deliverAlerts({ db: createDatabase(pool), clock, logger, pushSender: { send } }, 'push');
await pool.end();
process.disconnect();
