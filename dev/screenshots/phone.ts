import type { Browser } from 'playwright-core';

export const ACTION_TIMEOUT_MS = 20_000;
const BUNDLE_TIMEOUT_MS = 600_000;
const LAYOUT_MS = 400;

const SCREENS = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  430: { height: 932, insets: { top: 59, bottom: 34 } },
};

type PhoneWidth = keyof typeof SCREENS;
export type Phone = Awaited<ReturnType<typeof openPhone>>;

type PhoneOptions = { previewUrl: string; serverUrl: string; width: PhoneWidth };

/** Opens the browser page that every scenario of a run uses in turn. */
export async function openPhone(browser: Browser, { previewUrl, serverUrl, width }: PhoneOptions) {
  const page = await browser.newPage({ deviceScaleFactor: 2, reducedMotion: 'reduce' });
  const devTools = await page.context().newCDPSession(page);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Fast Refresh would reload the page in the middle of a scenario when a file is saved.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await page.addInitScript((url) => localStorage.setItem('dev-server-url', url), serverUrl);

  async function setWidth(newWidth: PhoneWidth) {
    if (page.viewportSize()?.width === newWidth) return;
    const { height, insets } = SCREENS[newWidth];
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width: newWidth, height });
    await page.waitForTimeout(LAYOUT_MS);
  }

  /** Starts the app at `path`, signed out and with empty storage. */
  async function startApp(path: string) {
    if (!page.url().startsWith(previewUrl)) {
      await page.goto(previewUrl, { timeout: BUNDLE_TIMEOUT_MS });
      await page.getByRole('button').first().waitFor();
    }
    const previousButton = await page.getByRole('button').first().elementHandle();
    await page.evaluate((url) => {
      localStorage.clear();
      sessionStorage.clear();
      history.pushState(null, '', url);
      dispatchEvent(new Event('dev-restart'));
    }, path);
    await previousButton?.waitForElementState('hidden');
    await page.getByRole('button', { name: 'Continue with Google' }).waitFor();
  }

  /** Undoes what a scenario did to the network and the permissions. */
  async function resetPage() {
    await page.context().clearPermissions();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().setOffline(false);
  }

  await setWidth(width);
  return { page, setWidth, startApp, resetPage };
}
