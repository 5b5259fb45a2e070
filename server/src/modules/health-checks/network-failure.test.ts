import { beforeEach, expect, it, vi } from 'vitest';
import { context } from '../../../test/context.ts';
import { createOwner, createTour, fetchTour, setTourColumns } from '../../../test/factories.ts';
import { fetchChecks, runCheckRounds } from '../../../test/health-checks.ts';
import { alerts } from '../../db/schema/alerts.ts';

let owner;
let tour;
let otherHostTour;

beforeEach(async () => {
  owner = await createOwner();
  tour = await createTour(owner, { url: 'https://tours.example/loft' });
  otherHostTour = await createTour(owner, { url: 'https://other.example/villa' });
  await runCheckRounds(1);
});

function timeOutAllRequests() {
  vi.spyOn(context.fetcher, 'fetchPage').mockResolvedValue({ kind: 'error', errorCode: 'timeout' });
}

it('creates no alert while every request times out', async () => {
  timeOutAllRequests();

  await runCheckRounds(4);

  expect(await context.db.$count(alerts)).toBe(0);
});

it('records a timeout as inconclusive when another host times out too', async () => {
  timeOutAllRequests();

  await runCheckRounds(1);

  const [latestCheck] = await fetchChecks(owner, tour);
  expect(latestCheck).toMatchObject({ result: 'inconclusive', error: 'network_unavailable' });
});

it('takes a tour offline when it times out while another host answers', async () => {
  context.fetcher.setBehavior(tour.url, 'timeout');

  await runCheckRounds(2);

  expect((await fetchTour(owner, tour)).health).toBe('offline');
});

it.each([{ isArchived: true }, { consecutiveFailures: 1 }, { url: 'https://tours.example/villa' }])(
  'counts a timeout as a failure when the only other tour has %o',
  async (columns) => {
    await setTourColumns(otherHostTour, columns);
    timeOutAllRequests();

    await runCheckRounds(1);

    expect((await fetchTour(owner, tour)).consecutiveFailures).toBe(1);
  },
);
