import { fork } from 'node:child_process';
import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { insertRemindedTours, registerDevice, runDelivery } from '../../../test/alerts.ts';
import { context } from '../../../test/context.ts';
import { createMember, createOwner } from '../../../test/factories.ts';
import { DELIVERY_LEASE_MS } from './recipient-leases.ts';

const WORKER_URL = new URL('../../../test/alerts-worker.ts', import.meta.url);

/** Returns the sorted tokens of deviceCount devices, each with one pending push. */
async function createPendingPushes(deviceCount) {
  const owner = await createOwner({ plan: 'studio' });
  const tokens = Array.from({ length: deviceCount }, (_, index) => `device-${index}`);
  for (const token of tokens) await registerDevice(await createMember(owner), token);
  await insertRemindedTours(owner, 1);
  return tokens.sort();
}

async function forkWorker() {
  const workerArguments = [context.config.DATABASE_URL, context.clock.now().toISOString()];
  const worker = fork(WORKER_URL, workerArguments, { execArgv: ['--import', 'tsx'] });
  onTestFinished(() => worker.kill('SIGKILL'));
  await once(worker, 'message');
  return worker;
}

async function killWorkerDuringSend() {
  const worker = await forkWorker();
  worker.send({});
  await once(worker, 'message');
  worker.kill('SIGKILL');
  await once(worker, 'exit');
}

it('sends no duplicate when three worker processes deliver at once', async () => {
  const expectedTokens = await createPendingPushes(60);
  const workers = await Promise.all([forkWorker(), forkWorker(), forkWorker()]);
  const sentTokens = [];

  for (const worker of workers) {
    worker.on('message', ({ token }) => {
      sentTokens.push(token);
      worker.send({ acceptedToken: token });
    });
    worker.send({});
  }
  await Promise.all(workers.map((worker) => once(worker, 'exit')));

  expect(sentTokens.sort()).toEqual(expectedTokens);
});

it("leaves a killed worker's recipients alone until their lease ends", async () => {
  await createPendingPushes(3);
  await killWorkerDuringSend();

  await runDelivery();

  expect(context.pushSender.pushes).toEqual([]);
});

it('loses no alert when a worker is killed in the middle of a batch', async () => {
  const expectedTokens = await createPendingPushes(15);
  await killWorkerDuringSend();

  context.clock.advance(DELIVERY_LEASE_MS);
  await runDelivery();

  expect(context.pushSender.pushes.map((push) => push.token).sort()).toEqual(expectedTokens);
});
