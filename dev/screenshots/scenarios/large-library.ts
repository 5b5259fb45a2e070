import dayjs from 'dayjs';

import type { Tour } from '@/features/tours/types';

import type { ScenarioContext, Scenarios } from '../scenario';

const TOUR_COUNT = 1000;
const CLIENT_COUNT = 60;
const GALLERY_TOUR_COUNT = 40;
const STUDIO_NAME = 'Northern Lights Architectural and Interior Panoramas Limited';
const HEADLINE = 'Hotels, residences and workplaces that you can walk through from anywhere at all';
const TITLE =
  'Grand Meridian Hotel and Conference Centre, presidential suite with roof terrace, guest wing and a private spa, west';
const PRICES = [
  ['12450.50', 'USD'],
  ['8999.90', 'EUR'],
  ['1250000', 'JPY'],
  ['45000000', 'IDR'],
];
const INVOICE_STATUSES = ['', '', '', 'Invoiced', 'Paid'];
const FIELDS = [
  'url',
  'title',
  'clientName',
  'clientEmail',
  'termEndDate',
  'termMonths',
  'invoiceStatus',
  'inGallery',
  'renewalPrice',
  'currency',
];

function createRow(index: number): string {
  const clientNumber = (index % CLIENT_COUNT) + 1;
  return [
    `https://tours.example/view/${index}`,
    `"${String(index).padStart(3, '0')} ${TITLE}"`,
    `Harbour and Waterfront Residential Property Owners Association ${clientNumber}`,
    `accounts.payable.${clientNumber}@harbour-and-waterfront-owners.example`,
    dayjs()
      .add((index % 397) - 32, 'day')
      .format('YYYY-MM-DD'),
    12,
    INVOICE_STATUSES[index % INVOICE_STATUSES.length],
    index < GALLERY_TOUR_COUNT ? 'yes' : 'no',
    PRICES[Math.floor(index / 7) % PRICES.length],
  ].join();
}

async function createLargeStudio({ createOwner }: ScenarioContext) {
  const owner = await createOwner('studio');
  const rows = Array.from({ length: TOUR_COUNT }, (_, index) => createRow(index));
  await owner.http.post('/imports/spreadsheet', {
    contentBase64: Buffer.from([FIELDS.join(), ...rows].join('\n')).toString('base64'),
    options: { fields: FIELDS, decimalSeparator: 'point' },
  });
  await owner.http.patch('/studio', { name: STUDIO_NAME });
  await owner.http.patch('/gallery', { galleryPublished: true, galleryHeadline: HEADLINE });
  return owner;
}

export const scenarios: Scenarios = {
  async screens(context) {
    const { page, http, signIn, press, scroll, capture } = context;
    const owner = await createLargeStudio(context);
    await http.post('/dev/jobs/reminders');

    await signIn(owner.email);
    await capture('attention');
    await press(/^To invoice \d/);
    await capture('to-invoice');
    await press(/^Alerts/);
    await capture('alerts');
    await press('Back');
    await press('Clients', 'tab');
    await capture('clients');
    await page.getByRole('button', { name: /Association 1, / }).click();
    await capture('client-detail');
    await press('Back');
    await press('Gallery', 'tab');
    await capture('gallery');
    await scroll(500);
    await capture('gallery-scrolled');
    await press('Settings', 'tab');
    await capture('settings');

    await signIn(owner.email, '/forecast');
    await capture('forecast');

    const { items } = (await owner.http.get<{ items: Tour[] }>('/tours')).data;
    await signIn(owner.email, `/tours/${items.find((tour) => tour.currency === 'IDR')?.id}`);
    await capture('tour-detail');

    await page.goto((await owner.http.get('/studio')).data.galleryUrl);
    await capture('public-gallery');
  },
};
