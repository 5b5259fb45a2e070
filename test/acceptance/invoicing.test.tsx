import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getToday } from '@/lib/dates';

import { navigate, press } from '../render-app';
import { setUpServer } from './harness';

const CLIENT_NAME = 'Oakline Realty';
const TEST_TIMEOUT_MS = 180_000;

jest.mock('@/lib/dates', () => ({ ...jest.requireActual('@/lib/dates'), getToday: jest.fn() }));
jest.setTimeout(TEST_TIMEOUT_MS);

const server = setUpServer();
let owner;
let tour;

/** Sets the device's date, and the server's clock to noon of that date. */
async function setDate(date) {
  getToday.mockReturnValue(date);
  await server.setClock(`${date}T12:00:00Z`);
}

/** Adds a $120 tour with a 12-month term that ends on 2030-03-01. */
async function createTourOn(date, fields, studioChanges) {
  await setDate(date);
  owner = await server.createOwner();
  if (studioChanges) await owner.patch('/studio', studioChanges);
  const client = await owner.post('/clients', { name: CLIENT_NAME });
  tour = await owner.post('/tours', {
    url: 'https://tours.example/smith-loft',
    title: 'Smith loft',
    clientId: client.id,
    termEndDate: '2030-03-01',
    termMonths: 12,
    renewalPrice: '120',
    currency: 'USD',
    ...fields,
  });
  await openToInvoice();
}

async function openToInvoice() {
  await server.renderApp({ user: owner });
  await press(/^To invoice \d/);
}

async function reopenAppOn(date) {
  screen.unmount();
  await setDate(date);
  await owner.post('/billing/verify', await server.http.post('/dev/receipts', { plan: 'pro' }));
  await openToInvoice();
}

/** Waits until the To invoice view shows exactly these stages, each with the client's total. */
async function expectCharges(expected) {
  await waitFor(() => {
    const cards = screen.queryAllByTestId(new RegExp(` ${CLIENT_NAME}$`));
    const totals = cards.map((card) => [
      card.props.testID.split(' ')[0],
      within(card).getAllByText(/^\$/)[0].props.children,
    ]);
    expect(Object.fromEntries(totals)).toEqual(expected);
  });
}

const pressAction = (label) => press(`${label}: ${CLIENT_NAME}`);

async function renewFromMenu() {
  await press(`More actions for ${CLIENT_NAME}`);
  await press('Mark renewed');
  await press('Renew 1 tour');
}

async function getRenewals() {
  const { items } = await owner.get(`/tours/${tour.id}/renewals`);
  return items.map(({ newEnd, invoiceStatus }) => `${newEnd} ${invoiceStatus}`);
}

async function invoicePayAndRenew() {
  await expectCharges({ toInvoice: '$120' });
  await pressAction('Mark invoiced');
  await expectCharges({ unpaidInvoices: '$120' });
  await pressAction('Mark paid');
  await expectCharges({ paidNotRenewed: '$120' });
  await pressAction('Mark renewed');
  await press('Renew 1 tour');
  await expectCharges({});
}

async function renewInvoiceAndPay() {
  await expectCharges({ toInvoice: '$120' });
  await renewFromMenu();
  await expectCharges({ unbilledRenewals: '$120' });
  await pressAction('Mark invoiced');
  await expectCharges({ unpaidInvoices: '$120' });
  await pressAction('Mark paid');
  await expectCharges({});
}

describe('one tour through two years', () => {
  it.each([
    ['invoice, paid, renew', invoicePayAndRenew],
    ['renew, invoice, paid', renewInvoiceAndPay],
  ])('%s', async (_order, settleTerm) => {
    await createTourOn('2030-02-10');
    await settleTerm();

    await reopenAppOn('2031-02-10');
    await settleTerm();

    expect(await getRenewals()).toEqual(['2032-03-01 paid', '2031-03-01 paid']);
  });

  it('marked paid when it was added', async () => {
    await createTourOn('2029-03-01', { invoiceStatus: 'paid' });
    await expectCharges({});

    await reopenAppOn('2030-02-10');
    await expectCharges({ staleStatuses: '$120' });
    await pressAction('Needs an invoice');
    await invoicePayAndRenew();

    await reopenAppOn('2031-02-10');
    await invoicePayAndRenew();

    expect(await getRenewals()).toEqual(['2032-03-01 paid', '2031-03-01 paid']);
  });

  it('declined in the second year, with the first still unpaid', async () => {
    await createTourOn('2030-02-10');
    await pressAction('Mark invoiced');
    await pressAction('Mark renewed');
    await press('Renew 1 tour');
    await screen.findByText('Renewed until Mar 1, 2031');
    await expectCharges({ unpaidInvoices: '$120' });

    await reopenAppOn('2031-02-10');
    await expectCharges({ toInvoice: '$120', unpaidInvoices: '$120' });
    await press('Select tours');
    await press('Select all');
    await press('Archive');
    await press('Archive 1 tour');
    await screen.findByText('1 tour archived');
    await expectCharges({ unpaidInvoices: '$120' });
    await pressAction('Mark paid');
    await expectCharges({});

    expect(await getRenewals()).toEqual(['2031-03-01 paid']);
  });
});

it('counts an invoice once when it is set on the tour after the renewal', async () => {
  await createTourOn('2030-02-10');
  await renewFromMenu();
  await expectCharges({ unbilledRenewals: '$120' });

  await navigate('TourDetail', { tourId: tour.id });
  await press('Invoiced', 'radio');
  await screen.findByText('Marked invoiced');
  await press('Back');

  await expectCharges({ unpaidInvoices: '$120' });
  await pressAction('Mark paid');
  await expectCharges({});
});

it('reopens the renewal when Paid is corrected to To invoice on the tour', async () => {
  await createTourOn('2030-02-10');
  await renewFromMenu();
  await expectCharges({ unbilledRenewals: '$120' });
  await navigate('TourDetail', { tourId: tour.id });

  await press('Paid', 'radio');
  await screen.findByText('Marked paid');
  await press('To invoice', 'radio');
  await screen.findByText('Marked to invoice');

  expect(await getRenewals()).toEqual(['2031-03-01 to_invoice']);
});

it('bills each month of a 1-month term once, with a 90-day lead time', async () => {
  await createTourOn('2030-02-20', { termMonths: 1 }, { reminderLeadDays: [90, 7] });
  await invoicePayAndRenew();

  await reopenAppOn('2030-03-20');
  await renewInvoiceAndPay();

  expect(await getRenewals()).toEqual(['2030-05-01 paid', '2030-04-01 paid']);
});

it('restores the end date and the invoice when a renewal is undone', async () => {
  await createTourOn('2030-02-10', { invoiceStatus: 'paid' });
  await pressAction('Mark renewed');
  await press('Renew 1 tour');
  await expectCharges({});

  fireEvent.press(await screen.findByText('Undo'));

  await expectCharges({ paidNotRenewed: '$120' });
  expect(await getRenewals()).toEqual([]);
});
