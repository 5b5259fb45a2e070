import { DEMO_EMAILS } from '../demo-emails';
import type { Scenarios } from '../scenario';

const PATH = '/members';

export const scenarios: Scenarios = {
  async owner({ signIn, press, fill, page, capture }) {
    await signIn(DEMO_EMAILS.teamOwner, PATH);
    await capture('list');
    await press('Remove Sam Okafor');
    await capture('remove');
    await press('Cancel');
    await press(`Options for ${DEMO_EMAILS.invited}`);
    await capture('invite-menu');
    await page.keyboard.press('Escape');
    await press('Invite someone');
    await fill('E-mail address', DEMO_EMAILS.invited);
    await press('Send invitation');
    await capture('already-invited');
  },

  async member({ signIn, capture }) {
    await signIn(DEMO_EMAILS.teamMember, PATH);
    await capture('member');
  },

  async locked({ signIn, capture }) {
    await signIn(DEMO_EMAILS.pro, PATH);
    await capture('locked');
  },

  async alone({ createOwner, signIn, capture }) {
    await signIn((await createOwner('studio')).email, PATH);
    await capture('alone');
  },

  async downgraded({ createOwner, createHttpClient, http, signIn, press, capture }) {
    const owner = await createOwner('studio');
    const email = owner.email.replace('maya', 'alexandria.featherstonehaugh-cholmondeley');
    const { data: invite } = await owner.http.post('/invites', { email });
    await (await createHttpClient(email)).post(`/me/invites/${invite.id}/accept`);
    await owner.http.post(
      '/billing/verify',
      (await http.post('/dev/receipts', { plan: 'pro' })).data,
    );
    await signIn(email, '/settings');
    await capture('downgraded-settings');
    await press('Members');
    await capture('downgraded');
  },

  async loading({ signIn, stallRequests, capture }) {
    await stallRequests('/members');
    await signIn(DEMO_EMAILS.teamOwner, PATH);
    await capture('loading');
  },

  async error({ signIn, failRequests, capture }) {
    await failRequests('/members');
    await signIn(DEMO_EMAILS.teamOwner, PATH);
    await capture('error');
  },
};
