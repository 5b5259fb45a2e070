import dayjs from 'dayjs';

import { DEMO_EMAILS } from '../demo-emails';
import type { ScenarioContext, Scenarios } from '../scenario';

const LONG_TITLE =
  'The Residences at Harbour Point, penthouse 21B with roof terrace, guest wing and private marina berth';

async function addTourEndingInAWeek(http: ScenarioContext['http'], title: string, name: string) {
  const url = `https://tours.example/${encodeURIComponent(title)}`;
  // The owner's studio is in New York, where the date can differ from the local one.
  const today = new Date().toLocaleDateString('sv-SE', { timeZone: 'America/New_York' });
  const termEndDate = dayjs(today).add(7, 'day').format('YYYY-MM-DD');
  const { data: client } = await http.post('/clients', { name });
  const tour = { url, title, termEndDate, termMonths: 12, clientId: client.id };
  return (await http.post('/tours', tour)).data;
}

export const scenarios: Scenarios = {
  async list({ signIn, press, goOffline, capture }) {
    await signIn(DEMO_EMAILS.pro);
    await capture('badge');
    await press(/^Alerts/);
    await capture('list');
    await goOffline();
    await capture('list-offline');
  },

  async push({ createOwner, signIn, http, page, press, capture }) {
    const owner = await createOwner();
    await signIn(owner.email, '/alerts');
    await capture('empty');
    const tour = await addTourEndingInAWeek(owner.http, 'Smith loft', 'Oakline Realty');
    await addTourEndingInAWeek(owner.http, LONG_TITLE, 'Crestview Homes');
    await owner.http.post('/tours', { url: 'https://offline.example/cafe', title: 'Juniper Café' });
    await http.post('/dev/jobs/reminders');
    await page.getByText('Open', { exact: true }).first().waitFor();
    await capture('push-toast');

    await http.post('/dev/jobs/health-checks');
    await http.post('/dev/jobs/health-checks');
    await owner.http.post(`/tours/${tour.id}/renewals`, { previousEnd: tour.termEndDate });
    await page.getByText('Open', { exact: true }).last().waitFor({ state: 'detached' });
    await press('Mark all read');
    await capture('all-read');
  },

  async email({ createOwner, http, page, capture }) {
    const owner = await createOwner();
    await addTourEndingInAWeek(owner.http, 'Smith loft', 'Oakline Realty');
    await addTourEndingInAWeek(owner.http, LONG_TITLE, 'Crestview Homes');
    await http.post('/dev/jobs/reminders');
    await page.goto(`${http.defaults.baseURL}/dev/mail/latest`);
    await capture('email-message');
  },

  async settings({ createOwner, signIn, http, press, fill, scroll, capture }) {
    await http.put('/dev/push-permission', { permission: 'denied' });
    await signIn((await createOwner()).email, '/settings');
    await capture('permission-denied');
    await press('Turn on');

    await press('E-mail alerts');
    await capture('email-on');
    await press('Back');

    await press('Calendar feed');
    await capture('calendar-off');
    await press('Create private link');
    await capture('calendar-on');
    await press('Turn off feed');
    await capture('calendar-turn-off');
    await press('Cancel');
    await press('Back');

    await press('Lead times');
    await capture('lead-times');
    for (const label of ['60 days before', '14 days before', '1 day before']) {
      await press(label, 'checkbox');
    }
    await fill('Another number of days', '45');
    await press('Add');
    await scroll(600);
    await capture('lead-times-full');
  },

  async locked({ signIn, press, capture }) {
    await signIn(DEMO_EMAILS.free, '/alerts');
    await capture('locked-alerts');
    await press('Back');
    await press('Settings', 'tab');
    for (const label of ['Lead times', 'E-mail alerts', 'Calendar feed']) {
      await press(label);
      await capture(`locked-${label.toLowerCase().replace(' ', '-')}`);
      await press('Back');
    }
  },

  async 'load-states'({ stallRequests, failRequests, signIn, page, http, press, capture }) {
    await stallRequests('/alerts*');
    await failRequests('/me/calendar-feed');
    await page.route(`${http.defaults.baseURL}/me/email-alerts`, (route) =>
      route.fulfill({ json: { isAvailable: false, isEnabled: false } }),
    );
    await signIn(DEMO_EMAILS.pro, '/alerts');
    await capture('loading');
    await press('Back');
    await press('Settings', 'tab');
    await press('E-mail alerts');
    await capture('email-unavailable');
    await press('Use the calendar feed');
    await capture('calendar-error');
  },
};
