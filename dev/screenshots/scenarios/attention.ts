import { DEMO_EMAILS } from '../demo-emails';
import type { Scenarios } from '../scenario';

const LONG_TITLE =
  'The Grand Meridian Hotel and Conference Centre, presidential suite with roof terrace and private spa, 42nd floor west';

export const scenarios: Scenarios = {
  async list({ page, signIn, press, scroll, goOffline, capture }) {
    await signIn(DEMO_EMAILS.pro);
    await capture('list');
    await scroll(900);
    await capture('scrolled');
    await scroll(-900);
    await press(/^Offline \d/);
    await capture('offline-chip');
    await press(/^Archived \d/);
    await capture('archived-chip');
    await page.getByRole('searchbox').fill('lighthouse');
    await capture('no-results');
    await press('Clear search');
    await press(/^All \d/);
    await goOffline();
    await capture('no-connection');
  },

  async selection({ page, signIn, press, fill, capture }) {
    await signIn(DEMO_EMAILS.pro);
    await press(/^Needs term date \d/);
    await press('Select tours');
    await press('Select all');
    await page.getByRole('checkbox').last().click();
    await capture('selection');
    await press('Archive');
    await capture('bulk-archive');
    await press('Cancel');
    await press('Delete');
    await capture('bulk-delete');
    await press('Cancel');
    await press('Edit');
    await capture('bulk-edit');
    await fill('Term length', '500');
    await press(/^Apply to/);
    await capture('bulk-edit-error');
  },

  async free({ signIn, press, capture }) {
    await signIn(DEMO_EMAILS.free);
    await capture('free');
    await press('To invoice');
    await capture('free-locked');
  },

  async downgraded({ signIn, scroll, capture }) {
    await signIn(DEMO_EMAILS.downgraded);
    await capture('downgraded');
    await scroll(2000);
    await capture('downgraded-end');
  },

  async empty({ createOwner, signIn, capture }) {
    await signIn((await createOwner()).email);
    await capture('empty');
  },

  async 'long-title'({ createOwner, signIn, press, capture }) {
    const { email, http } = await createOwner();
    const { data: client } = await http.post('/clients', {
      name: 'Grand Meridian Hospitality and Conference Holdings',
    });
    await http.post('/tours', {
      url: 'https://tours.example/penthouse',
      title: LONG_TITLE,
      clientId: client.id,
      termEndDate: '2026-12-01',
      renewalPrice: '12500000',
      currency: 'JPY',
    });
    await signIn(email);
    await capture('long-title');
    await press('To invoice 1');
    await capture('long-title-to-invoice');
  },

  async loading({ signIn, stallRequests, capture }) {
    await stallRequests('/tours*');
    await signIn(DEMO_EMAILS.pro);
    await capture('loading');
  },

  async error({ signIn, failRequests, capture }) {
    await failRequests('/tours*');
    await signIn(DEMO_EMAILS.pro);
    await capture('error');
  },
};
