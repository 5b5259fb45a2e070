import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { createAuthority, createServerCertificate } from '../../test/certificates.ts';
import {
  createLoopbackFetcher,
  fetchPageFrom,
  PAGE,
  respondWith,
  rootAuthority,
  startHttpsServer,
} from '../../test/loopback-server.ts';

describe('connections', () => {
  it('reports an expired certificate', async () => {
    const certificate = await createServerCertificate({ issuer: rootAuthority, isExpired: true });

    const result = await fetchPageFrom(respondWith(200), { certificate });

    expect(result.errorCode).toBe('certificate_expired');
  });

  it('reports a self-signed certificate', async () => {
    const certificate = await createServerCertificate({});

    const result = await fetchPageFrom(respondWith(200), { certificate });

    expect(result.errorCode).toBe('certificate_invalid');
  });

  it('reports a certificate for another hostname', async () => {
    const { port } = await startHttpsServer(respondWith(200));

    const result = await createLoopbackFetcher(port).fetchPage(`https://other.test:${port}`);

    expect(result.errorCode).toBe('certificate_invalid');
  });

  it('reports a missing intermediate certificate', async () => {
    const issuer = await createAuthority('Test intermediate', rootAuthority);
    const certificate = await createServerCertificate({ issuer });

    const result = await fetchPageFrom(respondWith(200), { certificate });

    expect(result.errorCode).toBe('certificate_incomplete');
  });

  it('reports a server that closes every connection', async () => {
    const result = await fetchPageFrom((request) => request.socket.destroy());

    expect(result.errorCode).toBe('connection_failed');
  });

  it('repeats a request once when the server closes its connection', async () => {
    let requestCount = 0;

    const result = await fetchPageFrom((request, response) => {
      requestCount += 1;
      if (requestCount === 1) request.socket.destroy();
      else response.end(PAGE);
    });

    expect(result.status).toBe(200);
  });

  it('does not blame the host for a request that close() ends', async () => {
    const site = await startHttpsServer(() => undefined);
    const fetcher = createLoopbackFetcher(site.port);
    const pendingResult = fetcher.fetchPage(site.url);
    await once(site.server, 'request');

    await fetcher.close();

    expect((await pendingResult).errorCode).toBe('network_unavailable');
  });
});

it('holds back the second request to a hostname, and not the first to another', async () => {
  const paths = [];
  const site = await startHttpsServer((request, response) => {
    paths.push(request.url);
    response.end();
  });
  const fetcher = createLoopbackFetcher(site.port, { requestsPerSecondPerHost: 0.01 });
  await fetcher.fetchPage(`${site.url}/first`);

  void fetcher.fetchPage(`${site.url}/second`);
  await fetcher.fetchPage(`https://other.tours.test:${site.port}/other`);

  expect(paths).toEqual(['/first', '/other']);
});

describe('address filter', () => {
  it.each(['www.tours.test', '127.0.0.1', '2130706433', '[::ffff:127.0.0.1]'])(
    'does not connect to a loopback server at %s by default',
    async (hostname) => {
      const site = await startHttpsServer(respondWith(200));
      const fetcher = createLoopbackFetcher(site.port, { isAddressAllowed: undefined });

      const result = await fetcher.fetchPage(`https://${hostname}:${site.port}`);

      expect([result.errorCode, site.getConnectionCount()]).toEqual(['blocked_address', 0]);
    },
  );

  it.each(['https://other.tours.test', 'https://127.0.0.1', 'http://127.0.0.1'])(
    'does not follow a redirect to a disallowed server at %s',
    async (origin) => {
      const disallowedSite = await startHttpsServer(respondWith(200));
      const location = `${origin}:${disallowedSite.port}`;

      const result = await fetchPageFrom(respondWith(302, { location }));

      expect(result.errorCode).toBe('blocked_address');
      expect(disallowedSite.getConnectionCount()).toBe(0);
    },
  );

  it('applies to images', async () => {
    const site = await startHttpsServer(respondWith(200));
    const fetcher = createLoopbackFetcher(site.port, { isAddressAllowed: undefined });

    expect([await fetcher.fetchImage(site.url), site.getConnectionCount()]).toEqual([null, 0]);
  });
});
