import { browser } from 'wxt/browser';
import { matchesHostFilter } from '../links';
import { sendMessage } from '../messaging';
import { hostFilterItem, importStateItem, selectionItem, tabIdsItem } from '../storage';
import { addLinks, updateLinks } from './link-store';

/** Stores the tab's links and watches it for more. Returns false when the browser refuses that. */
async function runCollector(tabId: number): Promise<boolean> {
  const filter = await hostFilterItem.getValue();
  // This fails for a closed or navigating tab, a browser page, or a site outside `activeTab`.
  const links = await browser.scripting
    .executeScript({ target: { tabId }, files: ['/collector.js'] })
    .then(() => sendMessage('startCollector', filter, tabId))
    .catch(() => null);
  if (links) await addLinks(links);
  return links !== null;
}

export async function collectTab(tabId: number): Promise<boolean> {
  await tabIdsItem.setValue([...new Set([...(await tabIdsItem.getValue()), tabId])]);
  return runCollector(tabId);
}

/** A page load ends the collector, but `activeTab` lasts while the tab stays on the same origin. */
export async function resumeTab(tabId: number): Promise<boolean> {
  return (await tabIdsItem.getValue()).includes(tabId) && runCollector(tabId);
}

export async function setPlatformDomains(platformDomains: string[]): Promise<void> {
  await hostFilterItem.setValue({ ...(await hostFilterItem.getValue()), platformDomains });
}

export async function setPickedHostnames(pickedHostnames: string[]): Promise<void> {
  const filter = { ...(await hostFilterItem.getValue()), pickedHostnames };
  await hostFilterItem.setValue(filter);
  await updateLinks((links) => links.filter((link) => matchesHostFilter(link.hostname, filter)));
  await Promise.all((await tabIdsItem.getValue()).map(runCollector));
}

export async function clearCollection(): Promise<void> {
  const tabIds = await tabIdsItem.getValue();
  await Promise.all(
    [tabIdsItem, hostFilterItem, selectionItem, importStateItem].map((item) => item.removeValue()),
  );
  // A tab that has closed or navigated has no collector to answer.
  await Promise.allSettled(tabIds.map((tabId) => sendMessage('stopCollector', undefined, tabId)));
  await updateLinks(() => []);
}
