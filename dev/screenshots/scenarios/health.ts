import type { Tour } from '@/features/tours/types';

import { DEMO_EMAILS } from '../demo-emails';
import type { ScenarioContext, Scenarios } from '../scenario';

async function scrollToHealth({ page }: ScenarioContext) {
  await page
    .getByRole('heading', { name: 'Health' })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

async function openDemoTour(
  context: ScenarioContext,
  isMatch: (tour: Tour) => boolean,
  email: string = DEMO_EMAILS.pro,
) {
  const http = await context.createHttpClient(email);
  const tour = (await http.get<{ items: Tour[] }>('/tours')).data.items.find(isMatch);
  if (!tour) throw new Error(`The studio of ${email} has no tour that matches`);
  await context.signIn(email, `/tours/${tour.id}`);
  await scrollToHealth(context);
}

export const scenarios: Scenarios = {
  async online(context) {
    await openDemoTour(context, (tour) => tour.title === 'Smith loft');
    await context.capture('online');
    await context.press('Show all 10 checks');
    await context.capture('all-checks');
  },

  async offline(context) {
    await openDemoTour(context, (tour) => tour.health === 'offline');
    await context.capture('offline');
  },

  async 'check-link'(context) {
    await openDemoTour(context, (tour) => tour.isSoft404);
    await context.capture('check-link');
  },

  async inconclusive(context) {
    await openDemoTour(context, (tour) => tour.inconclusiveSince !== null);
    await context.capture('inconclusive');
  },

  async locked(context) {
    await openDemoTour(context, () => true, DEMO_EMAILS.free);
    await context.capture('locked');
  },

  async error(context) {
    await context.failRequests('/tours/*/health-checks');
    await openDemoTour(context, (tour) => tour.title === 'Smith loft');
    await context.capture('error');
  },

  async 'check-now'(context) {
    const { email, http } = await context.createOwner();
    const url = 'https://tours.example/harbour-villa';
    const { data: tour } = await http.post<Tour>('/tours', { url, title: 'Harbour villa' });
    await context.signIn(email, `/tours/${tour.id}`);
    await scrollToHealth(context);
    await context.capture('first-check');
    await context.http.put('/dev/links', { url, behavior: 'timeout' });
    await context.press('Check now');
    await context.capture('failed-once');
  },
};
