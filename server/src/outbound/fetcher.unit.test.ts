import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import {
  createLoopbackFetcher,
  fetchPageFrom,
  PAGE,
  respondWith,
  startHttpsServer,
} from '../../test/loopback-server.ts';
import { MAX_IMAGE_BYTES } from './read-response.ts';

async function fetchImageFrom(listener) {
  const { url, port } = await startHttpsServer(listener);
  return createLoopbackFetcher(port).fetchImage(url);
}

function redirectUntil(lastIndex, delayMs = 0) {
  return (request, response) => {
    const index = Number(request.url.slice(1));
    const status = index < lastIndex ? 302 : 200;
    setTimeout(() => response.writeHead(status, { location: `/${index + 1}` }).end(), delayMs);
  };
}

function sendEndlessBody(_request, response) {
  response.write(PAGE);
  new Readable({
    read() {
      this.push(Buffer.alloc(65_536, 'x'));
    },
  }).pipe(response);
}

describe('responses', () => {
  it('returns the status, title and image of a live page', async () => {
    expect(await fetchPageFrom(respondWith(200))).toMatchObject({
      status: 200,
      isChallenge: false,
      metadata: { title: 'Smith loft', imageUrl: expect.stringMatching(/\.test:\d+\/a\.jpg$/) },
    });
  });

  it.each([404, 500])('returns the status %i', async (status) => {
    expect(await fetchPageFrom(respondWith(status))).toMatchObject({ status });
  });

  it('identifies as Panokeep and not as a browser', async () => {
    const result = await fetchPageFrom((request, response) =>
      response.end(`<title>${request.headers['user-agent']}</title>`),
    );

    expect(result.metadata.title).toBe('Panokeep/1.0 (link monitor for virtual tours)');
  });

  it('accepts a 20 KB header', async () => {
    const result = await fetchPageFrom(respondWith(200, { 'x-policy': 'a'.repeat(20_480) }));

    expect(result.status).toBe(200);
  });

  it('returns Retry-After given in seconds', async () => {
    const result = await fetchPageFrom(respondWith(429, { 'retry-after': '120' }));

    expect(result).toMatchObject({ status: 429, retryAfterSeconds: 120 });
  });

  it('returns Retry-After given as a date', async () => {
    const date = new Date(Date.now() + 3_600_000).toUTCString();

    const result = await fetchPageFrom(respondWith(429, { 'retry-after': date }));

    expect(Math.round(result.retryAfterSeconds / 600)).toBe(6);
  });

  it.each([{ 'cf-mitigated': 'challenge' }, { 'x-px-blocked': '1' }])(
    'detects the challenge header %o',
    async (headers) => {
      expect((await fetchPageFrom(respondWith(403, headers))).isChallenge).toBe(true);
    },
  );

  it('reports a response that the HTTP parser rejects', async () => {
    const result = await fetchPageFrom((request) =>
      request.socket.end('HTTP/1.1 200 OK\r\nBad Header: 1\r\n\r\n'),
    );

    expect(result.errorCode).toBe('invalid_response');
  });
});

describe('bodies', () => {
  it('decodes gzip', async () => {
    const result = await fetchPageFrom(
      respondWith(200, { 'content-encoding': 'gzip' }, gzipSync(PAGE)),
    );

    expect(result.metadata.title).toBe('Smith loft');
  });

  it('keeps the status when the gzip body is corrupt', async () => {
    const result = await fetchPageFrom(respondWith(200, { 'content-encoding': 'gzip' }));

    expect(result).toMatchObject({ status: 200, metadata: null });
  });

  it('stops reading an endless body', async () => {
    const result = await fetchPageFrom(sendEndlessBody);

    expect(result).toMatchObject({ status: 200, metadata: { title: 'Smith loft' } });
  });

  it('applies the size limit after decompression', async () => {
    const body = gzipSync(`<!--${' '.repeat(2_000_000)}-->${PAGE}`);

    const result = await fetchPageFrom(respondWith(200, { 'content-encoding': 'gzip' }, body));

    expect(result).toMatchObject({ status: 200, metadata: null });
  });

  it('keeps the status when the body stalls', async () => {
    const result = await fetchPageFrom((_request, response) => response.write('<html>'), {
      timeoutMs: 1500,
    });

    expect(result).toMatchObject({ status: 200, metadata: null });
  });

  it('reuses the connection after a large body', async () => {
    const site = await startHttpsServer(respondWith(200, {}, PAGE + 'x'.repeat(500_000)));
    const fetcher = createLoopbackFetcher(site.port);

    await fetcher.fetchPage(site.url);
    await new Promise(setImmediate);
    await fetcher.fetchPage(site.url);

    expect(site.getConnectionCount()).toBe(1);
  });
});

describe('redirects', () => {
  it('follows a chain of 10', async () => {
    const result = await fetchPageFrom(redirectUntil(10));

    expect(result).toMatchObject({ status: 200, finalUrl: expect.stringMatching(/\/10$/) });
  });

  it('fails a chain of 11', async () => {
    expect((await fetchPageFrom(redirectUntil(11))).errorCode).toBe('redirect_loop');
  });

  it('fails a loop', async () => {
    const result = await fetchPageFrom(respondWith(302, { location: '/0' }));

    expect(result.errorCode).toBe('redirect_loop');
  });

  it('fails a redirect to another scheme', async () => {
    const result = await fetchPageFrom(respondWith(302, { location: 'tourapp://open' }));

    expect(result.errorCode).toBe('invalid_redirect');
  });

  it('sends a cookie on the next hop but not in the next check', async () => {
    const cookies = [];
    const site = await startHttpsServer((request, response) => {
      cookies.push(request.headers.cookie);
      const headers = { location: '/', 'set-cookie': 'session=1; Secure' };
      response.writeHead(request.headers.cookie ? 200 : 302, headers).end();
    });
    const fetcher = createLoopbackFetcher(site.port);

    await fetcher.fetchPage(site.url);
    await fetcher.fetchPage(site.url);

    expect(cookies).toEqual([undefined, 'session=1', undefined, 'session=1']);
  });

  it('does not send a cookie to another hostname', async () => {
    const result = await fetchPageFrom((request, response) => {
      const location = `https://other.tours.test:${request.socket.localPort}/1`;
      const status = request.url === '/0' ? 302 : 200;
      response.writeHead(status, { location, 'set-cookie': 'session=1' });
      response.end(`<title>${request.headers.cookie ?? 'no cookie'}</title>`);
    });

    expect(result.metadata.title).toBe('no cookie');
  });

  it('follows a redirect whose body stalls', async () => {
    const result = await fetchPageFrom((request, response) => {
      if (request.url === '/0') response.writeHead(302, { location: '/1' }).write('Moved');
      else response.end(PAGE);
    });

    expect(result.status).toBe(200);
  });
});

describe('deadline', () => {
  it('fails a server that never answers', async () => {
    const result = await fetchPageFrom(() => undefined, { timeoutMs: 200 });

    expect(result.errorCode).toBe('timeout');
  });

  it('spans all hops', async () => {
    const result = await fetchPageFrom(redirectUntil(5, 100), { timeoutMs: 350 });

    expect(result.errorCode).toBe('timeout');
  });

  it('excludes the wait for the rate limit', async () => {
    const result = await fetchPageFrom(redirectUntil(1), {
      timeoutMs: 1500,
      requestsPerSecondPerHost: 0.5,
    });

    expect(result.status).toBe(200);
  });
});

describe('fetchImage', () => {
  it('returns the body', async () => {
    expect(await fetchImageFrom(respondWith(200, {}, 'pixels'))).toEqual(Buffer.from('pixels'));
  });

  it('returns null for an error status', async () => {
    expect(await fetchImageFrom(respondWith(404))).toBeNull();
  });

  it('returns null for a declared size above the limit', async () => {
    const headers = { 'content-length': MAX_IMAGE_BYTES + 1 };

    const image = await fetchImageFrom((_request, response) =>
      response.writeHead(200, headers).write('x'),
    );

    expect(image).toBeNull();
  });

  it('returns null for an endless body', async () => {
    expect(await fetchImageFrom(sendEndlessBody)).toBeNull();
  });
});
