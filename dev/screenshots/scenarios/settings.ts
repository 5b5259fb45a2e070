import { DEMO_EMAILS } from '../demo-emails';
import type { Scenarios } from '../scenario';

const PATH = '/settings';

export const scenarios: Scenarios = {
  async pro({ signIn, press, scroll, capture }) {
    await signIn(DEMO_EMAILS.pro, PATH);
    await capture('top');
    await scroll(2000);
    await capture('bottom');
    await press('Privacy');
    await capture('privacy');
  },

  async studio({ signIn, press, fill, page, capture }) {
    await signIn(DEMO_EMAILS.pro, '/studio-settings');
    await fill('Gallery address', 'lumen-spaces');
    await page.getByText('lumen-spaces is available').waitFor();
    await capture('new-address');
    await press('Time zone');
    await capture('time-zones');
  },

  async free({ createOwner, signIn, goOffline, capture }) {
    const { email } = await createOwner('free');
    const inviter = await createOwner('studio');
    await inviter.http.post('/invites', { email });
    await signIn(email, PATH);
    await capture('invited');
    await goOffline();
    await capture('offline');
  },

  async downgraded({ signIn, capture }) {
    await signIn(DEMO_EMAILS.downgraded, PATH);
    await capture('downgraded');
  },

  async member({ signIn, press, capture }) {
    await signIn(DEMO_EMAILS.teamMember, PATH);
    await capture('member');
    await press('Name and address');
    await capture('member-studio');
    await press('Back');
    await press('Delete account');
    await capture('member-deletion');
  },

  async deletion({ signIn, press, capture }) {
    await signIn(DEMO_EMAILS.teamOwner, '/delete-account');
    await capture('owner-deletion');
    await press('Delete my account');
    await capture('confirmation');
  },
};
