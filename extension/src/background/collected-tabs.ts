import { browser } from 'wxt/browser';
import { matchesHostFilter } from '../links';
import { sendMessage } from '../messaging';
import { hostFilterItem, importStateItem, selectionItem, tabIdsItem } from '../storage';
import { addLinks, updateLinks } from './link-store';

async function setTabCollected(tabId: number, isCollected: boolean): Promise<void> {
  await navigator.locks.request('tab-ids', async () => {
    const otherTabIds = (await tabIdsItem.getValue()).filter((id) => id !== tabId);
    await tabIdsItem.setValue(isCollected ? [...otherTabIds, tabId] : otherTabIds);
  });
}

/** Returns false for a closed tab, a browser page, or a site that `activeTab` does not cover. */
async function injectCollector(tabId: number): Promise<boolean> {
  try {
    await browser.scripting.executeScript({ target: { tabId }, files: ['/collector.js'] });
    return true;
  } catch {
    return false;
  }
}

/** Stores the tab's links and keeps watching it. Returns false when the browser refuses that. */
export async function collectTab(tabId: number): Promise<boolean> {
  const isInjected = await injectCollector(tabId);
  await setTabCollected(tabId, isInjected);
  if (isInjected) {
    await addLinks(await sendMessage('startCollector', await hostFilterItem.getValue(), tabId));
  }
  return isInjected;
}

/** A page load ends the collector, but `activeTab` lasts while the tab stays on the same origin. */
export async function resumeTab(tabId: number): Promise<boolean> {
  return (await tabIdsItem.getValue()).includes(tabId) && collectTab(tabId);
}

export async function setPlatformDomains(platformDomains: string[]): Promise<void> {
  await hostFilterItem.setValue({ ...(await hostFilterItem.getValue()), platformDomains });
}

export async function setPickedHostnames(pickedHostnames: string[]): Promise<void> {
  const filter = { ...(await hostFilterItem.getValue()), pickedHostnames };
  await hostFilterItem.setValue(filter);
  await updateLinks((links) => links.filter((link) => matchesHostFilter(link.hostname, filter)));
  await Promise.all((await tabIdsItem.getValue()).map(collectTab));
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
