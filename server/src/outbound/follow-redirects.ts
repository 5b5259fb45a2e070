import { CookieJar } from 'tough-cookie';
import type { Agent, Dispatcher } from 'undici';
import { FetchError, getSystemErrorCode } from './fetch-error.ts';
import type { WaitForHost } from './host-rate-limiter.ts';
import { getHeader, isChallenge } from './read-response.ts';

const MAX_REDIRECT_COUNT = 10;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const REDIRECT_BODY_TIMEOUT_MS = 500;
const CLOSED_SOCKET_CODES = new Set(['UND_ERR_SOCKET', 'ECONNRESET', 'EPIPE']);
const USER_AGENT = 'Panokeep/1.0 (link monitor for virtual tours)';

export interface Transport {
  agent: Agent;
  waitForHost: WaitForHost;
  /** Spans all hops and the body, but not the time spent in `waitForHost`. */
  timeoutMs: number;
}

interface OutboundRequest<Result> {
  url: string;
  accept: string;
  readResponse(response: Dispatcher.ResponseData, finalUrl: URL): Promise<Result>;
}

/** Sends a GET, follows its redirects with a cookie jar of its own, and reads the last response. */
export async function followRedirects<Result>(
  transport: Transport,
  request: OutboundRequest<Result>,
): Promise<Result> {
  let url = new URL(request.url);
  let remainingMs = transport.timeoutMs;
  let cookieJar: CookieJar | undefined;

  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    await transport.waitForHost(url.hostname);
    const startTime = performance.now();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(new FetchError('timeout')), remainingMs);
    let response: Dispatcher.ResponseData | undefined;
    try {
      const cookie = cookieJar?.getCookieStringSync(url.href) || undefined;
      const headers = { accept: request.accept, cookie };
      response = await sendRequest(transport.agent, url, headers, controller.signal);

      const location = getRedirectLocation(response);
      if (location === undefined) return await request.readResponse(response, url);

      cookieJar ??= new CookieJar(undefined, { looseMode: true });
      for (const setCookie of [response.headers['set-cookie'] ?? []].flat()) {
        cookieJar.setCookieSync(setCookie, url.href, { ignoreError: true });
      }
      url = resolveRedirectUrl(location, url);
      await discardRedirectBody(response);
    } finally {
      clearTimeout(timer);
      if (response && !response.body.destroyed) response.body.on('error', ignoreError).destroy();
    }
    remainingMs -= performance.now() - startTime;
  }
  throw new FetchError('redirect_loop');
}

function sendRequest(
  agent: Agent,
  url: URL,
  headers: Record<string, string | undefined>,
  signal: AbortSignal,
): Promise<Dispatcher.ResponseData> {
  const sendOnce = () =>
    agent.request({
      origin: url.origin,
      path: url.pathname + url.search,
      method: 'GET',
      headers: { ...headers, 'accept-encoding': 'gzip', 'user-agent': USER_AGENT },
      signal,
    });

  return new Promise((resolve, reject) => {
    // undici does not reject on `signal` until the socket has connected.
    signal.addEventListener('abort', () => reject(new FetchError('timeout')));
    sendOnce()
      .catch((error: unknown) => {
        // A host may close an idle connection just as it is reused, which is not the tour's fault.
        if (CLOSED_SOCKET_CODES.has(getSystemErrorCode(error))) return sendOnce();
        throw error;
      })
      .then(resolve, reject);
  });
}

function getRedirectLocation(response: Dispatcher.ResponseData): string | undefined {
  const isRedirect = REDIRECT_STATUSES.has(response.statusCode) && !isChallenge(response);
  return isRedirect ? getHeader(response, 'location') : undefined;
}

function resolveRedirectUrl(location: string, baseUrl: URL): URL {
  // undici decodes headers as Latin-1, and browsers read Location as UTF-8.
  const url = URL.parse(Buffer.from(location, 'latin1').toString(), baseUrl.href);
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:') {
    throw new FetchError('invalid_redirect');
  }
  return url;
}

/** Frees the connection for the next hop, without letting a slow body use up the deadline. */
async function discardRedirectBody(response: Dispatcher.ResponseData): Promise<void> {
  const signal = AbortSignal.timeout(REDIRECT_BODY_TIMEOUT_MS);
  await response.body.dump({ limit: 128 * 1024, signal }).catch(ignoreError);
}

function ignoreError(): void {
  // The status and headers are already known, so an error in the body changes nothing.
}
