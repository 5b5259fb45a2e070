import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';
import { createFetcher, type FetcherOptions } from '../src/outbound/fetcher.ts';
import { createAuthority, createServerCertificate, type KeyPair } from './certificates.ts';

export const rootAuthority = await createAuthority('Test root');
const validCertificate = await createServerCertificate({ issuer: rootAuthority });

/** Starts an HTTPS server on 127.0.0.1 that stops when the current test ends. */
export async function startHttpsServer(
  listener: RequestListener,
  certificate: KeyPair = validCertificate,
) {
  const server = createServer(certificate, listener).listen(0, '127.0.0.1');
  let connectionCount = 0;
  server.on('connection', () => (connectionCount += 1));
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });

  const { port } = server.address() as AddressInfo;
  return {
    server,
    port,
    url: `https://www.tours.test:${port}`,
    getConnectionCount: () => connectionCount,
  };
}

/** Creates the real fetcher with every hostname resolved to 127.0.0.1 and only `port` allowed. */
export function createLoopbackFetcher(port: number, options: FetcherOptions = {}) {
  const fetcher = createFetcher({
    requestsPerSecondPerHost: Infinity,
    trustedCertificates: [rootAuthority.cert],
    resolveHostname: () => Promise.resolve(['127.0.0.1']),
    isAddressAllowed: (address, targetPort) => address === '127.0.0.1' && targetPort === port,
    ...options,
  });
  onTestFinished(() => fetcher.close());
  return fetcher;
}

export const PAGE =
  '<head><title>Smith loft</title><meta property="og:image" content="/a.jpg"></head>';

export function respondWith(status, headers = {}, body = PAGE) {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

/** Starts a server with `listener` and requests its path /0 with the real fetcher. */
export async function fetchPageFrom(listener, { certificate, ...options } = {}) {
  const { url, port } = await startHttpsServer(listener, certificate);
  return createLoopbackFetcher(port, options).fetchPage(`${url}/0`);
}
