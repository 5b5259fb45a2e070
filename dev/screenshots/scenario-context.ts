import { randomUUID } from 'node:crypto';

import { create } from 'axios';
import type { Browser, Page, Request } from 'playwright-core';

import { createDevApi } from '../dev-api';
import type { ScenarioContext } from './scenario';

const ACTION_TIMEOUT_MS = 20_000;
const BUNDLE_TIMEOUT_MS = 300_000;
const ANIMATION_MS = 500;

export const PHONES = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  430: { height: 932, insets: { top: 59, bottom: 34 } },
};

export type PhoneWidth = keyof typeof PHONES;

export async function openPhonePage(browser: Browser, width: PhoneWidth, serverUrl: string) {
  const { height, insets } = PHONES[width];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.addInitScript((url) => localStorage.setItem('dev-server-url', url), serverUrl);
  // Fast Refresh would reload the page in the middle of a scenario when a file is saved.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  return page;
}

type ContextOptions = {
  page: Page;
  previewUrl: string;
  serverUrl: string;
  saveScreenshot(name: string): Promise<void>;
};

export function createScenarioContext({
  page,
  previewUrl,
  serverUrl,
  saveScreenshot,
}: ContextOptions): ScenarioContext {
  const http = create({ baseURL: serverUrl });
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  const context: ScenarioContext = {
    page,
    http,
    async createHttpClient(email) {
      const idToken = await createDevApi(serverUrl).createIdToken(email);
      const { data: tokens } = await http.post('/auth/google', { idToken });
      return create({
        baseURL: serverUrl,
        headers: { Authorization: `Bearer ${tokens.accessToken}` },
      });
    },
    async createOwner(plan = 'pro') {
      const slug = `north-${randomUUID().slice(0, 6)}`;
      const email = `maya@${slug}.example`;
      const ownerHttp = await context.createHttpClient(email);
      await ownerHttp.post('/studios', { name: 'North Lens', slug, timeZone: 'America/New_York' });
      if (plan !== 'free') {
        await ownerHttp.post('/billing/verify', (await http.post('/dev/receipts', { plan })).data);
      }
      return { email, http: ownerHttp };
    },
    async open(path = '/') {
      await page.goto(previewUrl + path, { timeout: BUNDLE_TIMEOUT_MS });
      await page.getByRole('button').first().waitFor();
    },
    async signIn(email, path) {
      await context.open(path);
      await context.press('Continue with Google');
      await context.fill('E-mail address', email);
      await context.press('Sign in');
      await page.getByText('No host logins.').waitFor({ state: 'detached' });
    },
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),
    fill: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    async scroll(distance) {
      await page.mouse.move(160, 320);
      await page.mouse.wheel(0, distance);
    },
    async stallRequests(path) {
      await page.route(serverUrl + path, (route) => void pendingRequests.delete(route.request()));
    },
    async failRequests(path, status = 500, detail = 'Something went wrong on our side.') {
      await page.route(serverUrl + path, (route) =>
        route.fulfill({ status, json: { status, code: 'failed', detail } }),
      );
    },
    goOffline: () => page.context().setOffline(true),
    async capture(name) {
      const deadline = Date.now() + ACTION_TIMEOUT_MS;
      do await page.waitForTimeout(ANIMATION_MS);
      while (pendingRequests.size > 0 && Date.now() < deadline);
      await page.waitForTimeout(ANIMATION_MS);
      await saveScreenshot(name);
    },
  };
  return context;
}
