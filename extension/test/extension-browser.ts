import path from 'node:path';
import { chromium } from 'playwright-core';
import { vi } from 'vitest';
import { findChromium } from '../../dev/find-chromium';

const BUILD_DIRECTORY = path.resolve(import.meta.dirname, '../.output/chrome-mv3');
const POPUP_SIZE = { width: 400, height: 600 };
const POPUP_TIMEOUT_MS = 30_000;

/** Starts Chromium with the production build installed and one open tab. */
export async function launchExtensionBrowser() {
  const context = await chromium.launchPersistentContext('', {
    executablePath: findChromium(),
    deviceScaleFactor: 2,
    ignoreDefaultArgs: ['--disable-extensions'],
    args: [
      `--load-extension=${BUILD_DIRECTORY}`,
      '--enable-unsafe-extension-debugging',
      '--disable-background-networking',
      '--disable-component-update',
      // The fixture pages embed real hosts' addresses, so only loopback names may resolve.
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  });
  const [page] = context.pages();
  const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'));
  const extensionId = new URL(worker.url()).hostname;
  const devTools = await context.browser().newBrowserCDPSession();

  /** Clicks the toolbar icon, which grants `activeTab`. The popup that it opens is closed again. */
  async function grantActiveTab() {
    const { targetInfos } = await devTools.send('Target.getTargets', { filter: [{ type: 'tab' }] });
    const { targetId } = targetInfos.find((target) => target.url === page.url());
    await devTools.send('Extensions.triggerAction', { id: extensionId, targetId });
    const toolbarPopup = await vi.waitUntil(async () => {
      const { targetInfos: targets } = await devTools.send('Target.getTargets');
      return targets.find((target) => target.url.endsWith('/popup.html') && !target.attached);
    }, POPUP_TIMEOUT_MS);
    await devTools.send('Target.closeTarget', { targetId: toolbarPopup.targetId });
  }

  /** Playwright cannot drive the toolbar's popup, so the same page opens in a background tab. */
  async function openPopupTab() {
    const [popup] = await Promise.all([
      context.waitForEvent('page'),
      worker.evaluate(() => chrome.tabs.create({ url: 'popup.html', active: false })),
    ]);
    await popup.setViewportSize(POPUP_SIZE);
    return popup;
  }

  async function openPopup() {
    await grantActiveTab();
    return openPopupTab();
  }

  async function pairWithServer(serverUrl, code) {
    const popup = await openPopup();
    await submitPairingForm(popup, serverUrl, code);
    await popup.getByText(/^Connected to/).waitFor();
    await popup.close();
  }

  return {
    context,
    page,
    openPopup,
    openPopupTab,
    pairWithServer,
    getBadgeText: () => worker.evaluate(() => chrome.action.getBadgeText({})),
  };
}

export async function submitPairingForm(popup, serverUrl, code) {
  await popup.getByLabel('Pairing code').fill(code);
  await popup.getByLabel('Server address').fill(serverUrl);
  await pressButton(popup, 'Connect');
}

export function pressButton(popup, name) {
  return popup.getByRole('button', { name, exact: true }).click();
}

export function getHeading(popup) {
  return popup.getByRole('heading', { level: 1 }).innerText();
}

/** Saves the popup's current state when SCREENSHOT_DIRECTORY is set. */
export async function saveScreenshot(popup, name) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) return;
  await popup.mouse.move(0, 0);
  await popup.screenshot({ path: path.join(directory, `${name}.png`), animations: 'disabled' });
}
