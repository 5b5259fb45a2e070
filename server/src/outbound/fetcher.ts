import { createAgent, type AgentOptions } from './create-agent.ts';
import { getFetchErrorCode, type FetchErrorCode } from './fetch-error.ts';
import { followRedirects, type Transport } from './follow-redirects.ts';
import { createHostRateLimiter } from './host-rate-limiter.ts';
import type { PageMetadata } from './page-metadata.ts';
import { getRetryAfterSeconds, isChallenge, readImage, readPageMetadata } from './read-response.ts';

const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_REQUESTS_PER_SECOND_PER_HOST = 5;

export interface PageResponse {
  kind: 'response';
  status: number;
  /** The URL after all redirects. */
  finalUrl: string;
  isChallenge: boolean;
  retryAfterSeconds: number | null;
  /** Null when the head of the page could not be read. */
  metadata: PageMetadata | null;
}

export type PageResult = PageResponse | { kind: 'error'; errorCode: FetchErrorCode };

/** The server's only way to request a URL that a user supplied. No method rejects. */
export interface Fetcher {
  requestsPerSecondPerHost: number;
  fetchPage(url: string): Promise<PageResult>;
  /** Resolves to null unless the response is a complete 200 within the size limit. */
  fetchImage(url: string): Promise<Buffer | null>;
  /** Closes all connections and ends the requests in progress. */
  close(): Promise<void>;
}

export interface FetcherOptions extends AgentOptions {
  requestsPerSecondPerHost?: number;
  timeoutMs?: number;
}

export function createFetcher(options: FetcherOptions = {}): Fetcher {
  const {
    requestsPerSecondPerHost = DEFAULT_REQUESTS_PER_SECOND_PER_HOST,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  } = options;
  const transport: Transport = {
    agent: createAgent(timeoutMs, options),
    waitForHost: createHostRateLimiter(requestsPerSecondPerHost),
    timeoutMs,
  };

  return {
    requestsPerSecondPerHost,
    fetchPage: (url) =>
      followRedirects<PageResult>(transport, {
        url,
        accept: 'text/html,*/*;q=0.8',
        readResponse: async (response, finalUrl) => ({
          kind: 'response',
          status: response.statusCode,
          finalUrl: finalUrl.href,
          isChallenge: isChallenge(response),
          retryAfterSeconds: getRetryAfterSeconds(response),
          metadata: await readPageMetadata(response, finalUrl),
        }),
      }).catch((error: unknown) => ({ kind: 'error', errorCode: getFetchErrorCode(error) })),
    fetchImage: (url) =>
      followRedirects(transport, {
        url,
        accept: 'image/jpeg,image/png,image/webp,*/*;q=0.8',
        readResponse: async (response) =>
          response.statusCode === 200 ? readImage(response) : null,
      }).catch(() => null),
    close: () => transport.agent.destroy(),
  };
}
