import { DEMO_EMAILS } from '../demo-emails';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async pro({ page, signIn, capture, press, fill, goOffline }) {
    await signIn(DEMO_EMAILS.pro, '/clients');
    await capture('list');
    await page.getByLabel('Search clients').fill('zzz');
    await capture('no-results');
    await page.getByLabel('Search clients').fill('');
    await press(/^Oakline Realty, 5 tours/);
    await capture('detail');
    await press('Delete client');
    await press('Reassign and delete');
    await capture('reassign');
    await press('Cancel');
    await press('Edit client');
    await fill('E-mail', 'accounts');
    await press('Save client');
    await capture('form-error');
    await goOffline();
    await capture('form-no-connection');
  },

  async empty({ createOwner, signIn, capture, press, fill }) {
    await signIn((await createOwner('pro')).email, '/clients');
    await capture('empty');
    await press('Add client');
    await capture('form');
    await fill(
      'Name',
      'The Harbour, Marina and Waterfront Residential Property Owners Association',
    );
    await press('Save client');
    await press(/^The Harbour/);
    await capture('detail-without-tours');
  },

  async free({ signIn, capture }) {
    await signIn(DEMO_EMAILS.free, '/clients');
    await capture('free');
  },

  async downgraded({ signIn, capture, press }) {
    await signIn(DEMO_EMAILS.downgraded, '/clients');
    await capture('downgraded');
    await press(/^Lindenhof GmbH, 14 tours/);
    await capture('downgraded-detail');
  },

  async loading({ stallRequests, signIn, capture }) {
    await stallRequests('/clients');
    await signIn(DEMO_EMAILS.pro, '/clients');
    await capture('loading');
  },

  async error({ failRequests, signIn, capture }) {
    await failRequests('/clients');
    await signIn(DEMO_EMAILS.pro, '/clients');
    await capture('error');
  },
};
