import { environmentSchema, exitWithError, parseEnvironment } from './config.ts';
import { acquireConnection, createDatabase, createPool } from './db/client.ts';
import { systemClock } from './lib/clock.ts';
import { createLogger } from './lib/logger.ts';
import { runSetPlanCommand } from './modules/billing/set-plan-command.ts';

async function main() {
  const config = parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), process.env);
  const pool = createPool(config.DATABASE_URL, createLogger('warn'));
  const connection = await acquireConnection(pool);
  const dependencies = { db: createDatabase(connection), clock: systemClock };
  console.log(await runSetPlanCommand(dependencies, process.argv.slice(2)));
  connection.release();
  await pool.end();
}

main().catch(exitWithError);
