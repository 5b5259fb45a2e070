import { expect, it, vi } from 'vitest';
import { enqueueTask } from '../../src/jobs/task.ts';
import { CHECK_TASK_NAME } from '../../src/modules/health-checks/enqueue-monitoring.ts';
import { LEASE_MS } from '../../src/modules/links/process-due-tours.ts';
import { context } from '../context.ts';
import { createOwner, insertTours } from '../factories.ts';
import { rootAuthority, startHttpsServer } from '../loopback-server.ts';
import { countRows, cutDatabaseConnections, spawnProcess, WAIT_OPTIONS } from './processes.ts';

/** A tour host that answers 404, or while isHolding is set, keeps its responses for later. */
async function startDeadHost() {
  const host = { isHolding: false, heldResponses: [], requestCount: 0 };
  const server = await startHttpsServer((_request, response) => {
    host.requestCount += 1;
    response.statusCode = 404;
    if (host.isHolding) host.heldResponses.push(response);
    else response.end();
  });
  return Object.assign(host, server);
}

/** Each tour is due, and one more failed check takes it offline. */
async function insertFailingTours(host, tourCount) {
  const columns = { url: `${host.url}/tour`, consecutiveFailures: 1, nextPreviewAt: null };
  await insertTours(await createOwner(), tourCount, columns);
}

async function startWorker(host) {
  const worker = spawnProcess('test/faults/worker-process.ts', {
    TEST_NOW: context.clock.now().toISOString(),
    TEST_PAGE_PORT: String(host.port),
    TEST_ROOT_CERTIFICATE: rootAuthority.cert,
  });
  await worker.waitForLog('Started');
  return worker;
}

async function startWorkerMidBatch(host) {
  host.isHolding = true;
  const worker = await startWorker(host);
  await enqueueTask(context.db, CHECK_TASK_NAME);
  await vi.waitUntil(() => host.heldResponses.length > 0, WAIT_OPTIONS);
  return worker;
}

/** Keeps requesting the check task, as the cron schedule does, until no tour is left online. */
function runChecksUntilAllOffline() {
  return vi.waitUntil(async () => {
    await enqueueTask(context.db, CHECK_TASK_NAME);
    return (await countRows(`select from tours where health <> 'offline'`)) === 0;
  }, WAIT_OPTIONS);
}

async function countChecksAndAlerts() {
  return [await countRows('select from health_checks'), await countRows('select from alerts')];
}

it('loses no check or alert when a worker is killed in the middle of a batch', async () => {
  const host = await startDeadHost();
  await insertFailingTours(host, 40);
  const worker = await startWorkerMidBatch(host);

  worker.child.kill('SIGKILL');
  await worker.exit;
  host.isHolding = false;
  context.clock.advance(2 * LEASE_MS);
  await startWorker(host);
  await runChecksUntilAllOffline();

  expect(await countChecksAndAlerts()).toEqual([40, 40]);
});

it('checks each tour once and alerts once with three workers', async () => {
  const host = await startDeadHost();
  await Promise.all([startWorker(host), startWorker(host), startWorker(host)]);

  await insertFailingTours(host, 200);
  await runChecksUntilAllOffline();

  expect([host.requestCount, ...(await countChecksAndAlerts())]).toEqual([200, 200, 200]);
});

it('stores the checks in progress before it exits on SIGTERM', async () => {
  const host = await startDeadHost();
  await insertFailingTours(host, 1);
  const worker = await startWorkerMidBatch(host);

  worker.child.kill('SIGTERM');
  await worker.waitForLog('Stopping');
  host.heldResponses[0].end();

  expect((await worker.exit).exitCode).toBe(0);
  expect(await countChecksAndAlerts()).toEqual([1, 1]);
});

it('goes on working after its database connections are cut', async () => {
  const host = await startDeadHost();
  await startWorker(host);

  await cutDatabaseConnections();
  await insertFailingTours(host, 3);
  await runChecksUntilAllOffline();

  expect(await countChecksAndAlerts()).toEqual([3, 3]);
});
