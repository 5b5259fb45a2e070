import type { Tour } from '@/features/tours/types';

import { DEMO_EMAILS } from '../demo-emails';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async 'to-invoice'({ signIn, press, scroll, capture }) {
    await signIn(DEMO_EMAILS.pro);
    await press(/^To invoice \d/);
    await capture('to-invoice');
    for (const pageNumber of [2, 3]) {
      await scroll(680);
      await capture(`to-invoice-${pageNumber}`);
    }
    await scroll(-3000);
    await press('More actions for Oakline Realty');
    await capture('menu');
    await press('Mark renewed');
    await capture('renew-sheet');
    await press('Cancel');
    await press('E-mail client: Oakline Realty');
    await capture('mark-invoiced-sheet');
  },

  async notices({ createHttpClient, signIn, capture }) {
    const http = await createHttpClient(DEMO_EMAILS.pro);
    const { items } = (await http.get<{ items: Tour[] }>('/tours')).data;
    const tour = items.find(({ unsettledRenewals }) =>
      unsettledRenewals.some((renewal) => renewal.invoiceStatus === 'to_invoice'),
    );
    if (!tour) throw new Error('The demo has no tour with an unbilled renewal');
    await signIn(DEMO_EMAILS.pro, `/tours/${tour.id}`);
    await capture('unbilled-renewal');
  },

  async forecast({ page, signIn, capture }) {
    await signIn(DEMO_EMAILS.pro, '/forecast');
    await capture('forecast');
    await page
      .getByRole('tab', { name: /renewal/ })
      .nth(6)
      .click();
    await capture('forecast-month');
  },

  async 'forecast-empty'({ createOwner, signIn, capture }) {
    await signIn((await createOwner()).email, '/forecast');
    await capture('forecast-empty');
  },

  async 'forecast-locked'({ signIn, capture }) {
    await signIn(DEMO_EMAILS.free, '/forecast');
    await capture('forecast-locked');
  },
};
