import { browser } from 'wxt/browser';
import { listTours, mergeLinks, type CollectedLink } from '../collection';
import { isPlatformHostname, matchesHostFilter, type PageLink } from '../links';
import { hostFilterItem, linksItem } from '../storage';
import { loadApi } from '../stored-api';

/** The server's limit for one request. */
const IDENTIFY_BATCH_SIZE = 500;
const MAX_BADGE_COUNT = 9999;

let pendingPageLinks: PageLink[] = [];

/** Serialises writes, since several tabs report at once, and keeps the toolbar badge current. */
export async function updateLinks(update: (links: CollectedLink[]) => CollectedLink[]) {
  await navigator.locks.request('links', async () => {
    const storedLinks = await linksItem.getValue();
    const links = update(storedLinks);
    await linksItem.setValue(links);
    const tourCount = Math.min(listTours(links).length, MAX_BADGE_COUNT);
    await browser.action.setBadgeText({ text: tourCount === 0 ? '' : String(tourCount) });
  });
}

/** Stores `pageLinks`. Those that arrive during a write share the next one. */
export async function addLinks(pageLinks: PageLink[]): Promise<void> {
  pendingPageLinks = pendingPageLinks.concat(pageLinks);
  await navigator.locks.request('add-links', async () => {
    const filter = await hostFilterItem.getValue();
    const allowedLinks = pendingPageLinks.filter((link) =>
      matchesHostFilter(link.hostname, filter),
    );
    pendingPageLinks = [];
    if (allowedLinks.length > 0) await updateLinks((links) => mergeLinks(links, allowedLinks));
  });
}

/** Asks the server which stored links are tours. After a failure they stay for the next call. */
export async function identifyLinks(): Promise<void> {
  await navigator.locks.request('identify-links', async () => {
    const pendingLinks = (await linksItem.getValue()).filter((link) => link.urlKey === undefined);
    if (pendingLinks.length === 0) return;
    const keysByText = await fetchUrlKeys(pendingLinks);
    await updateLinks((links) =>
      links.map((link) =>
        keysByText.has(link.text) ? { ...link, urlKey: keysByText.get(link.text) } : link,
      ),
    );
  });
}

async function fetchUrlKeys(links: PageLink[]): Promise<Map<string, string | null>> {
  const api = await loadApi();
  const { platformDomains } = await hostFilterItem.getValue();
  const keysByText = new Map<string, string | null>();
  for (let offset = 0; offset < links.length; offset += IDENTIFY_BATCH_SIZE) {
    const batch = links.slice(offset, offset + IDENTIFY_BATCH_SIZE);
    const { items } = await api.identifyLinks(batch.map((link) => link.text));
    batch.forEach(({ text, hostname }, index) => {
      const identity = items[index];
      // The server knows no link forms for a host that the user picked, so every link counts.
      const isTour = identity?.isTourPage || !isPlatformHostname(hostname, platformDomains);
      keysByText.set(text, isTour ? (identity?.urlKey ?? null) : null);
    });
  }
  return keysByText;
}
