import type { PageResponse } from '../../outbound/fetcher.ts';
import { findPlatform } from './platforms.ts';

const TITLE_SUFFIX = /^(.+)\s[|–—·•-]\s(.+)$/;
const MATTERPORT_SHARE_TITLE = /^Explore (.+) in 3D$/;
const GENERIC_TITLE =
  /^(?:(?:error )?404|(?:404\W+)?(?:(?:page|tour|model|space) )?(?:not found|unavailable|not available)|error|oops|loading|untitled|(?:3d |virtual )?tour|sign in|log ?in)\W*$/i;
const SIGN_IN_SEGMENT = /\/(?:log[-_]?in|sign[-_]?in|sso|auth|oauth2?|authorize)(?:[/.]|$)/i;
const SIGN_IN_SUBDOMAIN = /^(?:login|signin|sso|authn?|accounts)\./;
/** The root, with or without a language prefix such as /en-us. */
const ROOT_PATH = /^(?:\/[a-z]{2}(?:-[a-z]{2})?)?\/?$/i;

/** Returns the page's own title without the site's name, or null for a title that any page has. */
export function getOwnTitle(page: PageResponse): string | null {
  const pageTitle = page.metadata?.title;
  if (!pageTitle) return null;

  const { hostname } = new URL(page.finalUrl);
  const platform = findPlatform(hostname);
  const siteName = (platform?.name ?? hostname.replace(/^www\./, '')).toLowerCase();
  const isSiteName = (text: string) =>
    [siteName, `${siteName} 3d showcase`].includes(text.toLowerCase());

  const [, prefix = '', suffix = ''] = TITLE_SUFFIX.exec(pageTitle) ?? [];
  const title = isSiteName(suffix) ? prefix : pageTitle;
  if (isSiteName(title) || GENERIC_TITLE.test(title)) return null;
  return platform?.host === 'matterport' ? title.replace(MATTERPORT_SHARE_TITLE, '$1') : title;
}

/** Returns the hostname and path: the part of `url` that stays the same between visits. */
export function getPagePath(url: string): string {
  const { hostname, pathname } = new URL(url);
  return hostname.replace(/^www\./, '') + pathname;
}

/**
 * Returns true when `path` is a sign-in page or the root of a site, and `expectedPath` is not.
 * The root of an unrelated site does not count: a short link may lead to a tour's own domain.
 */
export function isFallbackPath(path: string, expectedPath: string): boolean {
  const actual = new URL(`https://${path}`);
  const expected = new URL(`https://${expectedPath}`);
  if (isSignInPage(actual)) return !isSignInPage(expected);
  return (
    ROOT_PATH.test(actual.pathname) &&
    !ROOT_PATH.test(expected.pathname) &&
    isSiteOf(expected.hostname, actual.hostname)
  );
}

function isSignInPage(url: URL): boolean {
  return SIGN_IN_SUBDOMAIN.test(url.hostname) || SIGN_IN_SEGMENT.test(url.pathname);
}

function isSiteOf(tourHostname: string, siteHostname: string): boolean {
  return (
    `.${tourHostname}`.endsWith(`.${siteHostname}`) || findPlatform(siteHostname) !== undefined
  );
}
