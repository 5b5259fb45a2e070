import { DEMO_EMAILS } from '../demo-emails';
import type { Scenarios } from '../scenario';

const FORM_PATH = '/tour-form';

export const scenarios: Scenarios = {
  async add({ page, signIn, press, fill, scroll, capture }) {
    await signIn(DEMO_EMAILS.pro, FORM_PATH);
    await capture('add-empty');
    await press('Save tour');
    await capture('add-errors');
    await fill('Tour link', 'https://tours.example/warehouse-loft');
    await press('Client');
    await capture('client-picker');
    await page.getByRole('searchbox', { name: 'Search or add a client' }).fill('Oak');
    await capture('client-search');
    await press('Oakline Realty', 'radio');
    await press('In 1 year');
    await capture('add-filled');
    await press('Term ends');
    await capture('date-picker');
    await press('Dismiss');
    await scroll(600);
    await capture('add-bottom');
    await press('Close');
    await capture('discard');
  },

  async duplicate({ createOwner, signIn, press, fill, capture }) {
    const { email, http } = await createOwner();
    const url = 'https://tours.example/smith-loft';
    await http.post('/tours', { url, title: 'Smith loft' });
    await signIn(email, FORM_PATH);
    await fill('Tour link', url);
    await fill('Title', 'Loft');
    await press('Save tour');
    await capture('duplicate');
  },

  async free({ createOwner, signIn, page, goOffline, capture }) {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await signIn((await createOwner('free')).email);
    await page.evaluate(() => navigator.clipboard.writeText('https://tours.example/smith-loft'));
    await page.getByRole('button', { name: 'New tour' }).click();
    await capture('free-clipboard');
    await goOffline();
    await capture('offline');
  },

  async edit({ createOwner, signIn, fill, press, capture }) {
    const { email, http } = await createOwner();
    const titles = ['Pine Ridge cabin', 'Northside Gallery', '220 Birch Avenue'];
    const responses = await Promise.all(
      titles.map((title) =>
        http.post('/tours', { url: `https://tours.example/${encodeURIComponent(title)}`, title }),
      ),
    );
    await signIn(email, `${FORM_PATH}?tourId=${responses[0]?.data.id}`);
    await capture('edit-undated');
    await fill('Renewal price', '1,200');
    await press('Save and next');
    await capture('edit-price-error');
  },
};
