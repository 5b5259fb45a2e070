import { randomUUID } from 'node:crypto';

import { create, getAdapter } from 'axios';

import { startTemporaryServer } from '../../dev/temporary-server';
import { launchApp } from '../render-app';

const SERVER_START_TIMEOUT_MS = 150_000;

function createHttpClient(baseURL) {
  const http = create({ baseURL, adapter: 'http', proxy: false });
  http.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      throw new Error(
        `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`,
      );
    },
  );
  return http;
}

/** Runs the real server, with its own database, for the tests of the calling file. */
export function setUpServer({ hasDemo = false } = {}) {
  let temporaryServer;
  // Cleared when the clock moves, which expires access tokens.
  const tokensByEmail = new Map();

  const server = {
    /** Makes requests without a session, as to the `/dev` routes. Resolves to the response body. */
    http: null,
    url: null,
    databaseUrl: null,

    async createIdToken(email) {
      return (await server.http.post('/dev/id-tokens', { email })).idToken;
    },

    async signIn(email) {
      return server.http.post('/auth/google', { idToken: await server.createIdToken(email) });
    },

    /** Returns an HTTP client that is signed in, with the user's `email`. */
    async createUser(email = `${randomUUID()}@test.example`) {
      const user = Object.assign(createHttpClient(server.url), { email });
      user.interceptors.request.use(async (config) => {
        if (!tokensByEmail.has(email)) tokensByEmail.set(email, server.signIn(email));
        config.headers.Authorization = `Bearer ${(await tokensByEmail.get(email)).accessToken}`;
        return config;
      });
      return user;
    },

    async createOwner({ plan = 'pro', ...studio } = {}) {
      const owner = await server.createUser();
      const slug = `studio-${randomUUID().slice(0, 8)}`;
      await owner.post('/studios', { name: 'North Lens', slug, timeZone: 'UTC', ...studio });
      if (plan !== 'free') {
        await owner.post('/billing/verify', await server.http.post('/dev/receipts', { plan }));
      }
      return owner;
    },

    setClock(now) {
      tokensByEmail.clear();
      return server.http.put('/dev/clock', { now });
    },

    runJob: (name) => server.http.post(`/dev/jobs/${name}`),

    async getPushes(token) {
      const { items } = await server.http.get('/dev/pushes');
      return items.filter((push) => push.token === token);
    },

    /** Renders the whole app, signed in as `user` or, without one, on Sign in. */
    async renderApp({ user, ...options } = {}) {
      const connection = {
        baseUrl: server.url,
        adapter: (config) => getAdapter('http')({ ...config, proxy: false }),
      };
      return launchApp({
        connection,
        tokens: user && (await server.signIn(user.email)),
        ...options,
      });
    },
  };

  beforeAll(async () => {
    temporaryServer = await startTemporaryServer({ hasDemo });
    server.url = temporaryServer.url;
    server.databaseUrl = temporaryServer.databaseUrl;
    server.http = createHttpClient(server.url);
  }, SERVER_START_TIMEOUT_MS);
  afterEach(() => server.setClock(null));
  afterAll(() => temporaryServer?.stop());

  return server;
}
