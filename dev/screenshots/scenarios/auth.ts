import { DEMO_EMAILS } from '../demo-emails';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async 'sign-in'({ open, press, capture }) {
    await open();
    await capture('sign-in');
    await press('Continue with Google');
    await capture('account-chooser');
  },

  async 'studio-setup'({ signIn, press, fill, capture }) {
    await signIn('nora@northlens.example');
    await capture('setup-empty');
    await press('Create studio');
    await capture('setup-errors');
    await fill('Studio name', 'North Lens');
    await capture('setup-available');
    await fill('Studio name', 'Lumen Tours');
    await capture('setup-taken');
  },

  async invite({ signIn, press, capture }) {
    await signIn(DEMO_EMAILS.invited);
    await capture('join');
    await press('Create my own studio instead');
    await capture('setup-invited');
  },

  async 'load-error'({ failRequests, signIn, capture }) {
    await failRequests('/me');
    await signIn('nora@northlens.example');
    await capture('load-error');
  },

  async offline({ createOwner, signIn, goOffline, capture }) {
    await signIn((await createOwner('free')).email);
    await capture('first-launch');
    await goOffline();
    await capture('offline');
  },
};
