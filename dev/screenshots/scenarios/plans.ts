import type { Page } from 'playwright-core';

import { DEMO_EMAILS } from '../demo-emails';
import type { Scenarios } from '../scenario';

const PATH = '/plans';

/** Applies to this page only, where `PUT /dev/store` would affect every scenario. */
function setPurchaseOutcome(page: Page, purchaseOutcome: string) {
  return page.route('**/dev/store', (route) => route.fulfill({ json: { purchaseOutcome } }));
}

export const scenarios: Scenarios = {
  async free({ signIn, page, press, capture }) {
    await setPurchaseOutcome(page, 'cancelled');
    await signIn(DEMO_EMAILS.free);
    await press('New tour');
    await capture('tour-limit');
    await press('Continue with Pro');
    await capture('cancelled');
  },

  async purchase({ createOwner, signIn, press, capture }) {
    await signIn((await createOwner('free')).email, '/settings');
    await press(/^Free plan/);
    await press('Continue with Pro');
    await capture('purchased');
    await press(/^Pro plan/);
    await press('Free', 'radio');
    await capture('pro');
  },

  async team({ signIn, press, capture }) {
    await signIn(DEMO_EMAILS.teamOwner, PATH);
    await press('Pro', 'radio');
    await capture('lower-plan');
  },

  async member({ signIn, capture }) {
    await signIn(DEMO_EMAILS.teamMember, PATH);
    await capture('member');
  },

  async downgraded({ signIn, page, goOffline, capture }) {
    await setPurchaseOutcome(page, 'unavailable');
    await signIn(DEMO_EMAILS.downgraded, PATH);
    await capture('no-store');
    await goOffline();
    await capture('offline');
  },

  async loading({ signIn, stallRequests, capture }) {
    await stallRequests('/plans');
    await signIn(DEMO_EMAILS.free, PATH);
    await capture('loading');
  },

  async error({ signIn, failRequests, capture }) {
    await failRequests('/plans');
    await signIn(DEMO_EMAILS.free, PATH);
    await capture('error');
  },
};
