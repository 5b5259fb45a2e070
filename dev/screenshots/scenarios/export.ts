import { DEMO_EMAILS } from '../demo-emails';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async export({ page, signIn, press, stallRequests, goOffline, capture }) {
    await signIn(DEMO_EMAILS.pro, '/export');
    await page.getByRole('button', { name: 'Share tours' }).waitFor();
    await capture('export');
    await stallRequests('/exports/tours');
    await press('Share tours');
    await capture('sharing');
    await goOffline();
    await capture('offline');
  },

  async empty({ createOwner, signIn, capture }) {
    await signIn((await createOwner('free')).email, '/export');
    await capture('empty');
  },

  async error({ failRequests, stallRequests, signIn, press, capture }) {
    await failRequests('/exports');
    await signIn(DEMO_EMAILS.pro, '/export');
    await capture('error');
    await stallRequests('/exports');
    await press('Retry');
    await capture('loading');
  },
};
