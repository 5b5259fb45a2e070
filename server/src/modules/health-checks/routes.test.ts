import { describe, expect, it } from 'vitest';
import { context, START_TIME } from '../../../test/context.ts';
import {
  createMember,
  createOwner,
  createTour,
  fetchTour,
  setStudioColumns,
} from '../../../test/factories.ts';
import { fetchChecks, runCheckRounds } from '../../../test/health-checks.ts';

const ROUTES = [
  ['get', 'health-checks'],
  ['post', 'health-checks'],
  ['post', 'accept-page'],
];

async function createSoft404Tour(owner) {
  const tour = await createTour(owner);
  await runCheckRounds(1);
  context.fetcher.setBehavior(tour.url, 'soft_404');
  await runCheckRounds(2);
  return tour;
}

describe.each(ROUTES)('%s /tours/{id}/%s', (method, path) => {
  it('is open to a member', async () => {
    const owner = await createOwner({ plan: 'studio' });
    const tour = await createTour(owner);
    const member = await createMember(owner);

    expect((await member[method](`/tours/${tour.id}/${path}`)).status).toBe(200);
  });

  it('returns 404 to an outsider', async () => {
    const tour = await createTour(await createOwner());
    const outsider = await createOwner();

    expect((await outsider[method](`/tours/${tour.id}/${path}`)).status).toBe(404);
  });

  it('returns 402 on the Free plan', async () => {
    const owner = await createOwner();
    const tour = await createTour(owner);
    await setStudioColumns(owner, { plan: 'free' });

    expect((await owner[method](`/tours/${tour.id}/${path}`)).status).toBe(402);
  });
});

describe('GET /tours/{id}/health-checks', () => {
  it('lists the checks newest first, with their causes', async () => {
    const owner = await createOwner();
    const tour = await createTour(owner);
    for (const behavior of ['live', 'not_found', 'challenge']) {
      context.fetcher.setBehavior(tour.url, behavior);
      await runCheckRounds(1);
    }

    expect(await fetchChecks(owner, tour)).toMatchObject([
      { result: 'inconclusive', ok: false, httpStatus: 403, error: 'bot_challenge' },
      { result: 'failed', ok: false, httpStatus: 404, error: 'http_error' },
      { result: 'ok', ok: true, httpStatus: 200, error: null, checkedAt: START_TIME },
    ]);
  });
});

describe('POST /tours/{id}/health-checks', () => {
  it('returns an offline tour online when its link works again', async () => {
    const owner = await createOwner();
    const tour = await createTour(owner, { url: 'https://offline.example/loft' });
    await runCheckRounds(2);
    context.fetcher.setBehavior(tour.url, 'live');

    const { body } = await owner.post(`/tours/${tour.id}/health-checks`);

    expect(body).toMatchObject({ result: 'ok', tour: { health: 'online' } });
  });

  it('returns 409 for an archived tour', async () => {
    const owner = await createOwner();
    const tour = await createTour(owner, { isArchived: true });

    expect((await owner.post(`/tours/${tour.id}/health-checks`)).status).toBe(409);
  });

  it('returns 429 for the 11th check in a minute', async () => {
    const owner = await createOwner();
    const path = `/tours/${(await createTour(owner)).id}/health-checks`;
    for (let count = 0; count < 10; count += 1) await owner.post(path).expect(200);

    expect((await owner.post(path)).status).toBe(429);
  });
});

describe('soft 404', () => {
  it('flags the tour and keeps it online', async () => {
    const owner = await createOwner();

    const tour = await createSoft404Tour(owner);

    expect(await fetchTour(owner, tour)).toMatchObject({ health: 'online', isSoft404: true });
  });

  it('is cleared by POST /tours/{id}/accept-page', async () => {
    const owner = await createOwner();
    const tour = await createSoft404Tour(owner);

    const { body } = await owner.post(`/tours/${tour.id}/accept-page`);

    expect(body.isSoft404).toBe(false);
  });

  it('is not raised again by an accepted page', async () => {
    const owner = await createOwner();
    const tour = await createSoft404Tour(owner);
    await owner.post(`/tours/${tour.id}/accept-page`).expect(200);

    await runCheckRounds(2);

    expect((await fetchTour(owner, tour)).isSoft404).toBe(false);
  });
});
