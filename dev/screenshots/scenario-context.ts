import { randomUUID } from 'node:crypto';

import { create } from 'axios';
import type { Request } from 'playwright-core';

import { createDevApi } from '../dev-api';
import { ACTION_TIMEOUT_MS, type Phone } from './phone';
import type { ScenarioContext } from './scenario';

const ANIMATION_MS = 400;

type ContextOptions = {
  phone: Phone;
  serverUrl: string;
  saveScreenshots(name: string): Promise<void>;
};

export function createScenarioContext({
  phone: { page, startApp },
  serverUrl,
  saveScreenshots,
}: ContextOptions): ScenarioContext {
  const http = create({ baseURL: serverUrl });
  let hasStalledRequests = false;
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function isLoading() {
    if (pendingRequests.size > 0) return true;
    return !hasStalledRequests && (await page.locator('[aria-label^="Loading"]').count()) > 0;
  }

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
    open: (path = '/') => startApp(path),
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
      hasStalledRequests = true;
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
      while ((await isLoading()) && Date.now() < deadline);
      await page.waitForTimeout(ANIMATION_MS);
      await saveScreenshots(name);
    },
  };
  return context;
}
