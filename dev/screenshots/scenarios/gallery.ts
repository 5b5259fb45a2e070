import { DEMO_EMAILS } from '../demo-emails';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async published({ page, signIn, capture, press, fill, scroll, goOffline }) {
    await signIn(DEMO_EMAILS.pro, '/gallery');
    await capture('published');
    await press('Show QR code');
    await capture('qr-code');
    await press('Done');
    await press(/^Headline/);
    await capture('headline');
    await press('Dismiss');
    await press('Your own colour', 'radio');
    await fill('Hex colour', 'teal');
    await press('Save');
    await capture('colour-error');
    await press('Dismiss');
    await press('Move Northside Gallery');
    await capture('move-menu');
    await press('Dismiss');
    await press('Choose tours');
    await capture('choose-tours');
    await page.getByLabel('Search your tours').fill('zzz');
    await capture('no-results');
    await page.getByLabel('Search your tours').fill('juniper caf');
    await press('Juniper Café', 'checkbox');
    await press('Done');
    await scroll(-2000);
    await capture('offline-tour');
    await press('Hide Juniper Café');
    await scroll(-2000);
    await capture('after-hiding');
    await goOffline();
    await capture('no-connection');
  },

  async 'public-page'({ page, createHttpClient, capture }) {
    const http = await createHttpClient(DEMO_EMAILS.pro);
    await page.goto((await http.get('/studio')).data.galleryUrl);
    await capture('public-page');
  },

  async empty({ createOwner, signIn, capture, press }) {
    await signIn((await createOwner('free')).email, '/gallery');
    await press('Gold', 'radio');
    await capture('empty');
  },

  async member({ signIn, capture }) {
    await signIn(DEMO_EMAILS.teamMember, '/gallery');
    await capture('member');
  },

  async loading({ stallRequests, signIn, capture }) {
    await stallRequests('/gallery');
    await signIn(DEMO_EMAILS.pro, '/gallery');
    await capture('loading');
  },

  async error({ failRequests, signIn, capture }) {
    await failRequests('/gallery');
    await signIn(DEMO_EMAILS.pro, '/gallery');
    await capture('error');
  },
};
