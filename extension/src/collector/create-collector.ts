import { isPlatformHostname, matchesHostFilter, type HostFilter, type PageLink } from '../links';
import type { PageStatus, UnknownHost } from '../messaging';
import { parseLinkUrl, type FoundLink } from './find-links';
import { compactTitles, toTitle } from './find-titles';
import { observeLinks } from './observe-links';
import { findScrollContainer, scrollToEnd } from './scroll-page';

/** Remembers every link of the page, and passes on only those that the host filter allows. */
export function createCollector(onLinks: (links: PageLink[]) => void) {
  const linksByText = new Map<string, FoundLink>();
  let filter: HostFilter = { platformDomains: [], pickedHostnames: [] };
  let stopObserving: (() => void) | null = null;
  let scrollController: AbortController | null = null;

  /** Returns the links that are new, or that have a title for the first time. */
  function rememberLinks(links: FoundLink[]): FoundLink[] {
    return links.filter((link) => {
      const knownLink = linksByText.get(link.text);
      if (
        knownLink &&
        (knownLink.titleCandidates.length > 0 || link.titleCandidates.length === 0)
      ) {
        knownLink.element = link.element;
        return false;
      }
      linksByText.set(link.text, link);
      return true;
    });
  }

  function getAllowedLinks(links: Iterable<FoundLink>): FoundLink[] {
    return [...links].filter((link) => matchesHostFilter(link.hostname, filter));
  }

  function start(hostFilter: HostFilter): PageLink[] {
    filter = hostFilter;
    stopObserving?.();
    let isInitialScan = true;
    stopObserving = observeLinks(filter.platformDomains, (links) => {
      const newLinks = getAllowedLinks(rememberLinks(links));
      if (!isInitialScan && newLinks.length > 0) onLinks(newLinks.map(toPageLink));
    });
    isInitialScan = false;
    return [
      ...getAllowedLinks(linksByText.values()).map(toPageLink),
      ...getOwnPageLinks(filter.platformDomains),
    ];
  }

  function stop() {
    stopObserving?.();
    scrollController?.abort();
    linksByText.clear();
  }

  async function setScrolling(isScrolling: boolean) {
    scrollController?.abort();
    if (!isScrolling) return;
    const controller = new AbortController();
    scrollController = controller;
    // The first and last links can be in the page's header or footer; the middle one is in the list.
    const visibleLinks = getAllowedLinks(linksByText.values()).filter(
      (link) => link.element.isConnected,
    );
    const middleLink = visibleLinks[Math.floor(visibleLinks.length / 2)];
    await scrollToEnd(findScrollContainer(middleLink?.element), controller.signal);
    controller.abort();
  }

  function getStatus(): PageStatus {
    const hosts = new Map<string, UnknownHost>();
    for (const { hostname, text } of linksByText.values()) {
      if (isPlatformHostname(hostname, filter.platformDomains)) continue;
      const host = hosts.get(hostname) ?? { hostname, linkCount: 0, exampleUrl: text };
      hosts.set(hostname, { ...host, linkCount: host.linkCount + 1 });
    }
    return {
      isScrolling: scrollController?.signal.aborted === false,
      unknownHosts: [...hosts.values()].sort((a, b) => b.linkCount - a.linkCount),
    };
  }

  return { start, stop, setScrolling, getStatus };
}

function toPageLink({ text, hostname, titleCandidates }: FoundLink): PageLink {
  return { text, hostname, titleCandidates };
}

/** The open page can itself be a tour. */
function getOwnPageLinks(platformDomains: string[]): PageLink[] {
  const url = parseLinkUrl(location.href, platformDomains);
  if (!url || !isPlatformHostname(url.hostname, platformDomains)) return [];
  const titleCandidates = compactTitles([toTitle(document.title)]);
  return [{ text: url.href, hostname: url.hostname, titleCandidates }];
}
