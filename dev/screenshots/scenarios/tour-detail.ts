import type { Tour } from '@/features/tours/types';

import { DEMO_EMAILS } from '../demo-emails';
import type { ScenarioContext, Scenarios } from '../scenario';

async function openDemoTour(
  context: ScenarioContext,
  email: string,
  isMatch: (tour: Tour) => boolean,
) {
  const http = await context.createHttpClient(email);
  const tour = (await http.get<{ items: Tour[] }>('/tours')).data.items.find(isMatch);
  if (!tour) throw new Error(`The studio of ${email} has no tour that matches`);
  await context.signIn(email, `/tours/${tour.id}`);
}

export const scenarios: Scenarios = {
  async expiring(context) {
    const { press, scroll, capture } = context;
    await openDemoTour(context, DEMO_EMAILS.pro, (tour) => tour.title === 'Smith loft');
    await capture('expiring');
    await press('Mark renewed');
    await capture('renew-sheet');
    await press('Confirm renewal');
    await capture('renewed');
    await scroll(2000);
    await capture('bottom');
    await press('More actions');
    await capture('menu');
    await press('Not renewing');
    await capture('archive-sheet');
    await press('Cancel');
    await press('Delete tour');
    await capture('delete-sheet');
  },

  async 'long-title'({ createOwner, signIn, press, goOffline, capture }) {
    const { email, http } = await createOwner();
    const { data: tour } = await http.post('/tours', {
      url: 'https://offline.example/penthouse',
      title:
        'The Grand Meridian Hotel and Conference Centre, presidential suite with roof terrace and private spa, 42nd floor west',
      termEndDate: '2026-12-01',
      renewalPrice: '1250000',
      currency: 'JPY',
      notes: 'Ask the concierge for the key.',
    });
    await signIn(email, `/tours/${tour.id}`);
    await capture('long-title');
    await press('Mark renewed');
    await capture('renew-without-term');
    await press('Dismiss');
    await goOffline();
    await capture('offline');
  },

  async archived(context) {
    await openDemoTour(context, DEMO_EMAILS.pro, (tour) => tour.isArchived);
    await context.capture('archived');
  },

  async undated(context) {
    await openDemoTour(context, DEMO_EMAILS.pro, (tour) => tour.termEndDate === null);
    await context.capture('undated');
  },

  async free(context) {
    await openDemoTour(context, DEMO_EMAILS.free, (tour) => tour.termEndDate !== null);
    await context.capture('free');
  },

  async 'read-only'(context) {
    await openDemoTour(context, DEMO_EMAILS.downgraded, (tour) => tour.isReadOnly);
    await context.capture('read-only');
  },

  async deleted({ signIn, capture }) {
    await signIn(DEMO_EMAILS.pro, '/tours/deleted');
    await capture('deleted');
  },

  async loading({ signIn, stallRequests, capture }) {
    await stallRequests('/tours*');
    await signIn(DEMO_EMAILS.pro, '/tours/any');
    await capture('loading');
  },
};
