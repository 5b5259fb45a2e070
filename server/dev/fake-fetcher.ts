import type { Fetcher, PageResponse, PageResult } from '../src/outbound/fetcher.ts';
import { ILLUSTRATION_NAMES, renderIllustration, selectIllustration } from './illustrations.ts';

export const URL_BEHAVIORS = [
  'live',
  'not_found',
  'server_error',
  'timeout',
  'challenge',
  'rate_limited',
  'soft_404',
  'network_down',
] as const;
export type UrlBehavior = (typeof URL_BEHAVIORS)[number];

export interface FakeFetcher extends Fetcher {
  /** Overrides the answer for `url`, on any hostname. Null restores the default. */
  setBehavior(url: string, behavior: UrlBehavior | null): void;
}

const IMAGE_ORIGIN = 'https://images.example';
const BEHAVIORS_BY_HOSTNAME = new Map<string, UrlBehavior>([
  ['offline.example', 'not_found'],
  ['challenge.example', 'challenge'],
  ['removed.example', 'soft_404'],
]);

/**
 * Answers for `.example` hostnames without a connection. Other URLs go to `fallback`, or are
 * inconclusive when there is none.
 */
export function createFakeFetcher(fallback?: Fetcher): FakeFetcher {
  const behaviorsByUrl = new Map<string, UrlBehavior>();

  function findBehavior(url: string): UrlBehavior | undefined {
    const { hostname } = new URL(url);
    const defaultBehavior = hostname.endsWith('.example') ? 'live' : undefined;
    return behaviorsByUrl.get(url) ?? BEHAVIORS_BY_HOSTNAME.get(hostname) ?? defaultBehavior;
  }

  return {
    requestsPerSecondPerHost: fallback?.requestsPerSecondPerHost ?? Infinity,
    async fetchPage(url) {
      const behavior = findBehavior(url);
      if (!behavior && fallback) return fallback.fetchPage(url);
      return createPageResult(url, behavior ?? 'network_down');
    },
    async fetchImage(url) {
      const name = ILLUSTRATION_NAMES.find((candidate) => url === getImageUrl(candidate));
      if (name) return renderIllustration(name);
      return fallback && !findBehavior(url) ? fallback.fetchImage(url) : null;
    },
    async close() {
      await fallback?.close();
    },
    setBehavior(url, behavior) {
      if (behavior) behaviorsByUrl.set(url, behavior);
      else behaviorsByUrl.delete(url);
    },
  };
}

export function createPageResult(url: string, behavior: UrlBehavior): PageResult {
  const response: PageResponse = {
    kind: 'response',
    status: 200,
    finalUrl: url,
    isChallenge: false,
    retryAfterSeconds: null,
    metadata: { title: null, imageUrl: null },
  };
  switch (behavior) {
    case 'live':
      return {
        ...response,
        metadata: { title: getPageTitle(url), imageUrl: getImageUrl(selectIllustration(url)) },
      };
    case 'not_found':
      return { ...response, status: 404 };
    case 'server_error':
      return { ...response, status: 503 };
    case 'challenge':
      return { ...response, status: 403, isChallenge: true };
    case 'rate_limited':
      return { ...response, status: 429, retryAfterSeconds: 3600 };
    case 'soft_404':
      return { ...response, finalUrl: new URL('/', url).href };
    case 'timeout':
      return { kind: 'error', errorCode: 'timeout' };
    case 'network_down':
      return { kind: 'error', errorCode: 'network_unavailable' };
  }
}

/** Derives the title from the last path segment: `/smith-loft` gives "Smith loft". */
function getPageTitle(url: string): string {
  const lastSegment = new URL(url).pathname.split('/').filter(Boolean).at(-1) ?? 'sample tour';
  const words = lastSegment.replace(/[-_]+/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function getImageUrl(illustrationName: string): string {
  return `${IMAGE_ORIGIN}/${illustrationName}.jpg`;
}
