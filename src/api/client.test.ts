import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { buildTokens } from '../../test/api/account-factory';
import { createFakeServer, createProblem } from '../../test/api/fake-server';
import { createApiClient } from './client';
import { ApiError, NetworkError } from './errors';

const BASE_URL = 'https://panokeep.example';
const UNAUTHENTICATED = createProblem(401, 'Sign in again.');

async function createSignedInClient(adapter, tokens = buildTokens()) {
  const api = createApiClient({ baseUrl: BASE_URL, adapter });
  await api.sessionStore.save(tokens);
  return api;
}

/** Returns a client whose access token the server answers with 401. */
async function createClientWithRejectedToken() {
  const server = createFakeServer();
  const tokens = buildTokens();
  server.on('get', '/me', ({ headers }) => {
    if (headers.Authorization === `Bearer ${tokens.accessToken}`) throw UNAUTHENTICATED;
    return server.state.me;
  });
  return { server, tokens, api: await createSignedInClient(server.adapter, tokens) };
}

function createFailingAdapter(response) {
  return (config) => Promise.reject(new AxiosError('Failed', undefined, config, null, response));
}

describe('requests', () => {
  it('sends the access token as a bearer token', async () => {
    const server = createFakeServer();
    const tokens = buildTokens();
    const api = await createSignedInClient(server.adapter, tokens);

    await api.get('/me');

    expect(server.getRequests('get', '/me')[0].headers.Authorization).toBe(
      `Bearer ${tokens.accessToken}`,
    );
  });

  it('escapes path parameters', async () => {
    const server = createFakeServer();
    const api = await createSignedInClient(server.adapter);

    await api.get('/slugs/{slug}', { path: { slug: '../me?a' } });

    expect(server.getRequests('get', '/slugs/{slug}')[0].params.slug).toBe('..%2Fme%3Fa');
  });

  it('times out after 15 seconds by default', async () => {
    const adapter = jest.fn(createFakeServer().adapter);

    await (await createSignedInClient(adapter)).get('/me');

    expect(adapter.mock.calls[0][0].timeout).toBe(15_000);
  });

  it('returns the previous body when a conditional request is answered with 304', async () => {
    const api = await createSignedInClient(async ({ headers }) =>
      headers.get('If-None-Match') === '"v1"'
        ? { status: 304, headers: {}, data: '' }
        : { status: 200, headers: { etag: '"v1"' }, data: { items: [] } },
    );
    const firstBody = await api.get('/tours', { isConditional: true });

    expect(await api.get('/tours', { isConditional: true })).toBe(firstBody);
  });

  it('forgets ETags on sign-out', async () => {
    const adapter = jest.fn(async () => ({ status: 200, headers: { etag: '"v1"' }, data: {} }));
    const api = await createSignedInClient(adapter);
    await api.get('/tours', { isConditional: true });
    await api.sessionStore.clear();

    await api.get('/tours', { isConditional: true });

    expect(adapter.mock.calls[1][0].headers.get('If-None-Match')).toBeUndefined();
  });
});

describe('errors', () => {
  it('throws ApiError with the extension members of the problem', async () => {
    const data = {
      status: 409,
      code: 'duplicate',
      detail: 'Already added.',
      existingTour: { id: '1' },
    };
    const api = await createSignedInClient(createFailingAdapter({ status: 409, data }));

    await expect(api.get('/me')).rejects.toMatchObject({
      status: 409,
      message: 'Already added.',
      problem: data,
    });
  });

  it('replaces a body that is not problem details with a general message', async () => {
    const api = await createSignedInClient(createFailingAdapter({ status: 500, data: '<html>' }));

    await expect(api.get('/me')).rejects.toThrow('Something went wrong. Please try again.');
  });

  it.each([
    ['no response', undefined],
    ['a gateway error page', { status: 502, data: '<html>' }],
  ])('throws NetworkError and goes offline after %s', async (_name, response) => {
    const api = await createSignedInClient(createFailingAdapter(response));

    await expect(api.get('/me')).rejects.toBeInstanceOf(NetworkError);
    expect(onlineManager.isOnline()).toBe(false);
  });

  it('stays online when a request is cancelled', async () => {
    const api = await createSignedInClient(createFakeServer().adapter);
    const controller = new AbortController();
    controller.abort();

    await expect(api.get('/me', { signal: controller.signal })).rejects.toMatchObject({
      code: 'ERR_CANCELED',
    });
    expect(onlineManager.isOnline()).toBe(true);
  });
});

describe('token refresh', () => {
  it('shares one refresh between concurrent 401s, then repeats each request', async () => {
    const { api, server } = await createClientWithRejectedToken();

    const users = await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

    expect(users.map((user) => user.id)).toEqual(['user-1', 'user-1', 'user-1']);
    expect(server.getRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  it('stores the rotated refresh token for the next launch', async () => {
    const { api, server } = await createClientWithRejectedToken();
    server.on('post', '/auth/refresh', () => ({ ...buildTokens(), refreshToken: 'rotated' }));

    await api.get('/me');

    const nextSession = await createApiClient({ baseUrl: BASE_URL }).sessionStore.load();
    expect(nextSession.refreshToken).toBe('rotated');
  });

  it('refreshes an expired access token before sending the request', async () => {
    const server = createFakeServer();
    const api = await createSignedInClient(server.adapter, buildTokens({ lifetimeSeconds: 0 }));

    await api.get('/me');

    expect(server.getRequests('post', '/auth/refresh')).toHaveLength(1);
    expect(server.getRequests('get', '/me')).toHaveLength(1);
  });

  it('repeats a request only once', async () => {
    const { api, server } = await createClientWithRejectedToken();
    server.fail('get', '/me', UNAUTHENTICATED);

    await expect(api.get('/me')).rejects.toBeInstanceOf(ApiError);
    expect(server.getRequests('get', '/me')).toHaveLength(2);
  });

  it('ends the session when the refresh is rejected', async () => {
    const { api, server } = await createClientWithRejectedToken();
    server.fail('post', '/auth/refresh', UNAUTHENTICATED);

    await expect(api.get('/me')).rejects.toBeInstanceOf(ApiError);
    expect(await api.sessionStore.load()).toBeNull();
  });

  it.each([
    ['a timeout', new AxiosError('Timeout', AxiosError.ECONNABORTED)],
    ['a 500', createProblem(500, 'Server error.')],
    ['a 429', createProblem(429, 'Too many requests.')],
  ])('keeps the session when the refresh ends in %s', async (_name, error) => {
    const { api, server, tokens } = await createClientWithRejectedToken();
    server.fail('post', '/auth/refresh', error);

    await expect(api.get('/me')).rejects.toThrow();
    expect(await api.sessionStore.load()).toMatchObject(tokens);
  });

  it('stays signed out when a refresh answers after sign-out', async () => {
    const { api, server } = await createClientWithRejectedToken();
    server.on('post', '/auth/refresh', () => api.sessionStore.clear().then(buildTokens));

    await expect(api.get('/me')).rejects.toBeInstanceOf(ApiError);
    expect(await api.sessionStore.load()).toBeNull();
  });

  it('repeats a refresh at once when its reply is lost', async () => {
    const { api, server } = await createClientWithRejectedToken();
    const timeout = new AxiosError('Timeout', AxiosError.ECONNABORTED);
    const handleRefresh = jest.fn(() => buildTokens()).mockRejectedValueOnce(timeout);
    server.on('post', '/auth/refresh', handleRefresh);

    expect(await api.get('/me')).toEqual(server.state.me);
  });

  it('does not send a request as the account that signed in during its refresh', async () => {
    const server = createFakeServer();
    const api = await createSignedInClient(server.adapter, buildTokens({ lifetimeSeconds: 0 }));
    server.on('post', '/auth/refresh', () =>
      api.sessionStore.save(buildTokens({ userId: 'user-2' })).then(() => buildTokens()),
    );

    await expect(api.get('/me')).rejects.toBeInstanceOf(ApiError);
    expect(server.getRequests('get', '/me')).toEqual([]);
  });

  it('sends a public request without refreshing an expired access token', async () => {
    const server = createFakeServer();
    const api = await createSignedInClient(server.adapter, buildTokens({ lifetimeSeconds: 0 }));

    await api.post('/auth/sign-out', { body: { refreshToken: 'token' }, isPublic: true });

    expect(server.getRequests('post', '/auth/refresh')).toEqual([]);
  });
});

describe('session storage', () => {
  it('starts signed out when the stored session is corrupt', async () => {
    await AsyncStorage.setItem('session', '{"accessToken":');

    expect(await createApiClient({ baseUrl: BASE_URL }).sessionStore.load()).toBeNull();
  });

  it('drops the cache to store the tokens when the store is full', async () => {
    await AsyncStorage.setItem('query-cache:00', '{}');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    await createSignedInClient(createFakeServer().adapter);

    expect(await AsyncStorage.getAllKeys()).toEqual(['session']);
  });
});
