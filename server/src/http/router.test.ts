import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { context } from '../../test/context.ts';
import { createAgent, createOwner } from '../../test/factories.ts';
import { createApp } from '../app.ts';
import { MINUTE_MS } from '../lib/clock.ts';
import { defineRoute } from './route.ts';

describe('errors', () => {
  it('are problem details', async () => {
    const response = await createAgent().get('/tours');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toEqual({
      title: 'Unauthorized',
      status: 401,
      code: 'unauthenticated',
      detail: 'Sign in to continue.',
    });
  });

  it('are 400 for malformed JSON', async () => {
    const owner = await createOwner();

    expect((await owner.post('/tours').type('json').send('{"url":')).status).toBe(400);
  });

  it('are 413 for a body over 100 KB', async () => {
    const owner = await createOwner();

    expect((await owner.post('/tours').send({ notes: 'a'.repeat(100_000) })).status).toBe(413);
  });

  it('are 404 for a malformed id', async () => {
    expect((await (await createOwner()).get('/tours/1')).status).toBe(404);
  });
});

describe('a rate limit of one request', () => {
  function createLimitedApp(trustedProxyCount, access = 'public') {
    const route = defineRoute({
      method: 'get',
      path: '/limited',
      summary: 'A rate-limited route',
      access,
      rateLimit: { limit: 1, windowMs: MINUTE_MS },
      handle: () => undefined,
    });
    const config = { ...context.config, TRUSTED_PROXY_COUNT: trustedProxyCount };
    return createApp({ ...context, config }, [route]);
  }

  async function getStatuses(app, header, values) {
    const statuses = [];
    for (const value of values) {
      statuses.push((await supertest(app).get('/limited').set(header, value)).status);
    }
    return statuses;
  }

  it('counts each client behind a configured proxy separately', async () => {
    const clients = ['203.0.113.1', '203.0.113.2', '203.0.113.1'];

    expect(await getStatuses(createLimitedApp(1), 'X-Forwarded-For', clients)).toEqual([
      204, 204, 429,
    ]);
  });

  it('ignores the addresses that a client puts before the one that the proxy adds', async () => {
    const chains = ['198.51.100.1, 203.0.113.1', '198.51.100.2, 203.0.113.1'];

    expect(await getStatuses(createLimitedApp(1), 'X-Forwarded-For', chains)).toEqual([204, 429]);
  });

  it('ignores X-Forwarded-For when no proxy is configured', async () => {
    const clients = ['203.0.113.1', '203.0.113.2'];

    expect(await getStatuses(createLimitedApp(0), 'X-Forwarded-For', clients)).toEqual([204, 429]);
  });

  it('counts each signed-in user separately', async () => {
    const [first, second] = [await createOwner(), await createOwner()];
    const headers = [first, second, first].map((user) => `Bearer ${user.accessToken}`);

    const statuses = await getStatuses(createLimitedApp(0, 'member'), 'Authorization', headers);

    expect(statuses).toEqual([204, 204, 429]);
  });
});
