import { expect, it } from 'vitest';
import { createFakeFetcher } from '../../../dev/fake-fetcher.ts';
import { getPushBodies, registerDevice, runDelivery } from '../../../test/alerts.ts';
import { context } from '../../../test/context.ts';
import { createOwner, createTour, fetchTour, insertTours } from '../../../test/factories.ts';
import { runCheckRounds } from '../../../test/health-checks.ts';
import { createDatabase } from '../../db/client.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { healthChecks } from '../../db/schema/health-checks.ts';
import { checkTour } from './check-tour.ts';
import { runHealthChecks } from './run-checks.ts';
import { storeChecks } from './store-checks.ts';

const DEAD_URL = 'https://offline.example/loft';

async function createOwnerWithDevice() {
  return registerDevice(await createOwner());
}

async function deliverPushes() {
  await runDelivery();
  return getPushBodies();
}

/** Dependencies that share nothing with `context` but the database's contents. */
function createSecondWorker() {
  return { ...context, db: createDatabase(context.pool), fetcher: createFakeFetcher() };
}

it('sends no alert after one failure', async () => {
  await createTour(await createOwnerWithDevice(), { url: DEAD_URL });

  await runCheckRounds(1);

  expect(await deliverPushes()).toEqual([]);
});

it('sends one alert for an outage, however long it lasts', async () => {
  await createTour(await createOwnerWithDevice(), { url: DEAD_URL, title: 'Smith loft' });

  await runCheckRounds(5);

  expect(await deliverPushes()).toEqual(["Tour 'Smith loft' is offline — the page was not found."]);
});

it('does not repeat the alert after a restart', async () => {
  await createTour(await createOwnerWithDevice(), { url: DEAD_URL });
  await runCheckRounds(2);
  await runDelivery();

  await runHealthChecks(createSecondWorker());

  expect(await deliverPushes()).toHaveLength(1);
});

it('sends one alert when two workers store failures of one tour at once', async () => {
  const tour = await createTour(await createOwnerWithDevice(), { url: DEAD_URL });
  await runCheckRounds(1);
  const firstCheck = await checkTour(context, tour);
  context.clock.advance(1000);
  const secondCheck = await checkTour(context, tour);

  await Promise.all([
    storeChecks(context.db, [firstCheck]),
    storeChecks(createSecondWorker().db, [secondCheck]),
  ]);

  expect(await deliverPushes()).toHaveLength(1);
});

it('alerts again for a second outage', async () => {
  const tour = await createTour(await createOwnerWithDevice());

  for (const behavior of ['not_found', 'live', 'not_found']) {
    context.fetcher.setBehavior(tour.url, behavior);
    await runCheckRounds(2);
    await runDelivery();
  }

  expect(await deliverPushes()).toHaveLength(2);
});

it('sends one summary when 200 tours fail together across two workers', async () => {
  const tours = await insertTours(await createOwnerWithDevice(), 200);
  for (const tour of tours) context.fetcher.setBehavior(tour.url, 'server_error');
  await runCheckRounds(1);

  await Promise.all([runHealthChecks(context), runHealthChecks(context)]);

  await runDelivery();
  expect(context.pushSender.pushes).toMatchObject([{ title: '200 tours are offline' }]);
});

it.each(['network_down', 'challenge', 'rate_limited', 'soft_404'])(
  'keeps the tour online and sends nothing on %s',
  async (behavior) => {
    const owner = await createOwnerWithDevice();
    const tour = await createTour(owner);
    await runCheckRounds(1);
    context.fetcher.setBehavior(tour.url, behavior);

    await runCheckRounds(4);

    expect(await fetchTour(owner, tour)).toMatchObject({
      health: 'online',
      consecutiveFailures: 0,
    });
    expect(await context.db.$count(alerts)).toBe(0);
  },
);

it('stores neither the check nor the health when the alert cannot be stored', async () => {
  const owner = await createOwnerWithDevice();
  const tour = await createTour(owner, { url: DEAD_URL });
  await runCheckRounds(1);
  await context.pool.query('alter table alerts add constraint reject_all check (false)');

  const error = await runHealthChecks(context).catch((reason) => reason);

  await context.pool.query('alter table alerts drop constraint reject_all');
  expect(error.cause.constraint).toBe('reject_all');
  expect((await fetchTour(owner, tour)).health).toBe('unknown');
  expect(await context.db.$count(healthChecks)).toBe(1);
});
