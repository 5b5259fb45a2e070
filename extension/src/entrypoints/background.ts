import { browser } from 'wxt/browser';
import { defineBackground } from 'wxt/utils/define-background';
import {
  clearCollection,
  collectTab,
  resumeTab,
  setPickedHostnames,
  setPlatformDomains,
} from '../background/collected-tabs';
import { dismissSeenSummary, importTours } from '../background/import-tours';
import { addLinks, identifyLinks } from '../background/link-store';
import { onMessage } from '../messaging';

const BADGE_COLOR = '#274b46';

/** Links that fail here stay stored. The popup retries them and shows the cause. */
function identifyLinksInBackground() {
  identifyLinks().catch((error: unknown) => console.warn('Identifying links failed', error));
}

export default defineBackground(() => {
  void browser.action.setBadgeBackgroundColor({ color: BADGE_COLOR });

  onMessage('collectTab', async ({ data: { tabId, platformDomains } }) => {
    await dismissSeenSummary();
    await setPlatformDomains(platformDomains);
    const isCollected = await collectTab(tabId);
    await identifyLinks();
    return isCollected;
  });
  onMessage('addLinks', async ({ data }) => {
    await addLinks(data);
    identifyLinksInBackground();
  });
  onMessage('setPickedHostnames', async ({ data }) => {
    await setPickedHostnames(data);
    await identifyLinks();
  });
  onMessage('importTours', ({ data }) => importTours(data));
  onMessage('clearCollection', clearCollection);

  // 'loading' counts too: a page full of embeds can take long to reach 'complete'.
  browser.tabs.onUpdated.addListener(async (tabId, { status }) => {
    if (status && (await resumeTab(tabId))) identifyLinksInBackground();
  });
});
