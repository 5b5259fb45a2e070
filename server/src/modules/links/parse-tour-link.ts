import { extractUrls } from './extract-urls.ts';
import { findPlatform, findPlatformByHost, type TourHost } from './platforms.ts';

export type { TourHost };

const MAX_URL_LENGTH = 2048;
/** An embed snippet is longer than the URL in it. */
export const MAX_LINK_TEXT_LENGTH = 10_000;

const TRACKING_PARAMETER =
  /^(?:utm_\w+|fbclid|gclid|gbraid|wbraid|dclid|msclkid|ttclid|igshid|igsh|mc_cid|mc_eid|_ga|_gl|_hsenc|_hsmi)(?:=|$)/i;

const MESSAGES = {
  empty: 'Paste the link to the tour.',
  notUrl: 'That doesn’t look like a link. Paste the tour’s web address or embed code.',
  notHttps: 'The link must start with https://.',
  hasCredentials: 'Remove the user name and password from the link.',
  tooLong: 'That link is too long. The limit is 2,048 characters.',
  multipleUrls: 'That holds more than one link. Paste one tour at a time.',
};

export interface TourLink {
  url: string;
  host: TourHost;
  /** Equal for all links to the same tour. */
  urlKey: string;
}

type ParsedTourLink = { isValid: true; link: TourLink } | { isValid: false; message: string };

/** Parses a link, an embed snippet or a sentence with one link in it. Makes no request. */
export function parseTourLink(text: string): ParsedTourLink {
  if (text.length > MAX_LINK_TEXT_LENGTH) return { isValid: false, message: MESSAGES.tooLong };
  if (text.trim() === '') return { isValid: false, message: MESSAGES.empty };

  const results = extractUrls(text).map(parseUrl);
  const distinctResults = new Set(
    results.map((result) => (result.isValid ? result.link.urlKey : result.message)),
  );
  if (distinctResults.size > 1) return { isValid: false, message: MESSAGES.multipleUrls };
  return results[0] ?? { isValid: false, message: MESSAGES.notUrl };
}

/** Returns the display name of a tour's host: the platform's name, or else the domain. */
export function getHostName(url: string, host: TourHost): string {
  const selectedPlatform = host === 'other' ? undefined : findPlatformByHost(host);
  if (selectedPlatform) return selectedPlatform.name;

  const { hostname } = new URL(url);
  const detectedPlatform = findPlatform(hostname);
  return detectedPlatform?.host === 'other'
    ? detectedPlatform.name
    : hostname.replace(/^www\./, '');
}

/** Tells a known platform's tour from its other pages. `url` comes from `parseTourLink`. */
export function isTourPage(url: string): boolean {
  const parsedUrl = new URL(url);
  return Boolean(findPlatform(parsedUrl.hostname)?.getTourId(parsedUrl));
}

function parseUrl(candidate: string): ParsedTourLink {
  const givenUrl = URL.parse(candidate);
  if (!givenUrl) return { isValid: false, message: MESSAGES.notUrl };
  if (givenUrl.protocol !== 'https:') return { isValid: false, message: MESSAGES.notHttps };
  if (givenUrl.username || givenUrl.password) {
    return { isValid: false, message: MESSAGES.hasCredentials };
  }
  if (givenUrl.href.length > MAX_URL_LENGTH) return { isValid: false, message: MESSAGES.tooLong };

  const platform = findPlatform(givenUrl.hostname);
  const url = platform?.getPublicUrl?.(givenUrl) ?? givenUrl;
  const tourId = platform?.getTourId(url);
  const urlKey = platform && tourId ? `${platform.name.toLowerCase()}:${tourId}` : getUrlKey(url);
  return { isValid: true, link: { url: url.href, host: platform?.host ?? 'other', urlKey } };
}

function getUrlKey(url: URL): string {
  // URLSearchParams would re-encode the parameters that remain.
  const query = url.search
    .slice(1)
    .split('&')
    .filter((parameter) => parameter !== '' && !TRACKING_PARAMETER.test(parameter))
    .join('&');
  const path = url.pathname.replace(/\/$/, '');
  return `${url.host}${path}${query && `?${query}`}${url.hash.replace(/\/$/, '')}`;
}
