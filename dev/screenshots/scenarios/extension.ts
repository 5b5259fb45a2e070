import type { AxiosInstance } from 'axios';

import { DEMO_EMAILS } from '../demo-emails';
import type { Scenarios } from '../scenario';

const PATH = '/extension';

async function pairBrowser(http: AxiosInstance, browserName: string) {
  const { code } = (await http.post('/pairing-codes')).data;
  await http.post('/extension/pair', { code, browserName });
}

export const scenarios: Scenarios = {
  async pairing({ createOwner, signIn, page, http, press, capture }) {
    await signIn((await createOwner('free')).email, PATH);
    await capture('start');
    await press('Get a code');
    const code = await page.getByText(/^\w{4}-\w{4}$/).innerText();
    await capture('code');
    await http.post('/extension/pair', { code, browserName: 'Chrome on Mac' });
    await page.getByText('Chrome on Mac is connected').waitFor();
    await capture('connected');
    await press('Disconnect Chrome on Mac');
    await capture('disconnect');
  },

  async expired({ createOwner, signIn, page, press, capture }) {
    await signIn((await createOwner('free')).email, PATH);
    await press('Get a code');
    await page.getByRole('timer').waitFor();
    await page.clock.setFixedTime(Date.now() + 11 * 60_000);
    await page.getByText('That code has expired').waitFor();
    await capture('expired');
    await page.clock.setSystemTime(Date.now());
  },

  async team({ createHttpClient, signIn, page, goOffline, scroll, capture }) {
    await pairBrowser(await createHttpClient(DEMO_EMAILS.teamMember), 'Edge on Windows');
    await pairBrowser(await createHttpClient(DEMO_EMAILS.teamOwner), 'Chrome on Mac');
    await signIn(DEMO_EMAILS.teamOwner, PATH);
    await page.getByText('Edge on Windows').first().waitFor();
    await scroll(600);
    await capture('team');
    await goOffline();
    await scroll(-600);
    await capture('offline');
  },

  async loading({ createOwner, signIn, page, stallRequests, scroll, capture }) {
    await stallRequests('/paired-browsers');
    await signIn((await createOwner('free')).email, PATH);
    await page.getByText('Connected browsers').waitFor();
    await scroll(600);
    await capture('loading');
  },

  async error({ createOwner, signIn, page, failRequests, scroll, capture }) {
    await failRequests('/paired-browsers');
    await signIn((await createOwner('free')).email, PATH);
    await page.getByText('Connected browsers').waitFor();
    await scroll(600);
    await capture('error');
  },
};
