import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Express } from 'express';
import type pg from 'pg';
import { ConfigurationError, exitWithError } from './config.ts';
import type { Dependencies } from './dependencies.ts';
import { startWorker } from './worker.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;
// Longer than a proxy's usual 60 s, so that it never reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const IDLE_CONNECTION_POLL_MS = 100;

async function startHttpServer(app: Express, port: number): Promise<Server> {
  const server = app.listen(port);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening').catch((error: Error) => {
    throw new ConfigurationError(`Cannot listen on PORT ${port} (${error.message}).`);
  });
  return server;
}

async function stopHttpServer(server: Server): Promise<void> {
  server.close();
  // A keep-alive connection stays open after its last reply unless it is closed here.
  setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS).unref();
  await once(server, 'close');
}

/** Starts the parts that PROCESS_ROLE names. SIGTERM and SIGINT finish work in progress, then exit. */
export async function startServer(dependencies: Dependencies, pool: pg.Pool, app: Express) {
  const { config, logger } = dependencies;
  const server = config.PROCESS_ROLE === 'worker' ? null : await startHttpServer(app, config.PORT);
  const worker = config.PROCESS_ROLE === 'api' ? null : await startWorker(dependencies, pool);
  worker?.promise.catch(exitWithError);

  async function stopServer() {
    logger.info('Stopping');
    setTimeout(() => exitWithError('Shutdown timed out.'), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([server && stopHttpServer(server), worker?.stop()]);
    await pool.end();
    process.exit(0);
  }
  new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve))
    .then(stopServer)
    .catch(exitWithError);

  logger.info({ role: config.PROCESS_ROLE, address: server?.address() }, 'Started');
}
