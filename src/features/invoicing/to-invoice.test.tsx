import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { buildClient } from '../../../test/api/client-factory';
import { createFakeServer } from '../../../test/api/fake-server';
import { buildTour, buildUnsettledRenewal, getDateInDays } from '../../../test/api/tour-factory';
import { setAirplaneMode } from '../../../test/network';
import { getCurrentRoute, press, renderApp } from '../../../test/render-app';
import { findChargeCard } from '../../../test/tour-list';

const CLIENT_NAME = 'Oakline Realty';
const DUE_TOUR = {
  clientId: 'oakline',
  clientName: CLIENT_NAME,
  termEndDate: getDateInDays(5),
  termMonths: 12,
  nextTermEndDate: getDateInDays(370),
  renewalPrice: '120.00',
};

async function renderToInvoice(tours, client = { email: 'accounts@oakline.example' }) {
  const server = createFakeServer({
    tours: tours.map((tour) => buildTour({ ...DUE_TOUR, ...tour })),
    clients: [buildClient({ id: 'oakline', ...client })],
  });
  const app = await renderApp({ server });
  await press(/^To invoice \d/);
  return app;
}

async function refetchOnReconnect() {
  await act(async () => setAirplaneMode(true));
  await act(async () => setAirplaneMode(false));
}

const getStatusChanges = (server) => server.getRequests('put', '/invoice-statuses')[0].body;

beforeEach(() => openURL.mockReset().mockResolvedValue(true));

it('totals a client per currency', async () => {
  await renderToInvoice([
    {},
    { renewalPrice: '86.40' },
    { renewalPrice: '45.00', currency: 'EUR' },
    { renewalPrice: '45.00', currency: 'EUR' },
  ]);

  const card = await findChargeCard('toInvoice', CLIENT_NAME);
  expect(card.getByText('$206.40')).toBeOnTheScreen();
  expect(card.getByText('€90')).toBeOnTheScreen();
});

describe('E-mail client', () => {
  it('takes a client from due to invoiced in three taps', async () => {
    await renderToInvoice([{}]);

    await press(`E-mail client: ${CLIENT_NAME}`);
    await press('Yes, mark invoiced');

    expect(await screen.findByTestId(`unpaidInvoices ${CLIENT_NAME}`)).toBeOnTheScreen();
    expect(openURL).toHaveBeenCalledWith(
      expect.stringMatching(/^mailto:accounts@oakline\.example\?subject=Hosting%20renewal/),
    );
  });

  it('changes nothing when the user has not sent it', async () => {
    const { server } = await renderToInvoice([{}]);

    await press(`E-mail client: ${CLIENT_NAME}`);
    await press('Not yet');

    expect(server.getRequests('put', '/invoice-statuses')).toEqual([]);
  });

  it('does not mark a tour that came due after the notice was written', async () => {
    const { server } = await renderToInvoice([{ id: 'loft' }]);
    await press(`E-mail client: ${CLIENT_NAME}`);
    await screen.findByText(`Sent to ${CLIENT_NAME}?`);
    server.state.tours.push(buildTour({ ...DUE_TOUR, title: 'Harbour villa' }));
    await refetchOnReconnect();
    await screen.findByText('Harbour villa', { includeHiddenElements: true });

    await press('Yes, mark invoiced');

    expect(getStatusChanges(server).tours).toMatchObject([{ id: 'loft' }]);
  });

  it('opens the share sheet when the client has no address', async () => {
    const { services } = await renderToInvoice([{}], { email: null });

    await press(`E-mail client: ${CLIENT_NAME}`);

    await screen.findByText(`Sent to ${CLIENT_NAME}?`);
    expect(services.shareText).toHaveBeenCalledWith({
      title: 'Hosting renewal for Smith loft',
      message: expect.stringContaining('Total: $120.00'),
    });
  });

  it('opens the share sheet when the phone has no mail app', async () => {
    openURL.mockRejectedValue(new Error('No handler for mailto'));
    const { services } = await renderToInvoice([{}]);

    await press(`E-mail client: ${CLIENT_NAME}`);

    await screen.findByText(`Sent to ${CLIENT_NAME}?`);
    expect(services.shareText).toHaveBeenCalledTimes(1);
  });
});

describe('actions for a whole client', () => {
  it('undoes Mark invoiced', async () => {
    await renderToInvoice([{}, {}]);
    await press(`Mark invoiced: ${CLIENT_NAME}`);
    await screen.findByText('Awaiting payment');

    fireEvent.press(screen.getByText('Undo'));

    expect(await screen.findByRole('button', { name: 'To invoice 2' })).toBeOnTheScreen();
  });

  it('keeps the tours flagged when saving fails', async () => {
    const { server } = await renderToInvoice([{}]);
    server.fail('put', '/invoice-statuses');

    await press(`Mark invoiced: ${CLIENT_NAME}`);

    expect(await screen.findByText('Server error.')).toBeOnTheScreen();
    expect(screen.getByTestId(`toInvoice ${CLIENT_NAME}`)).toBeOnTheScreen();
  });

  it('renews only the tours that have a term length', async () => {
    const { server } = await renderToInvoice([
      { id: 'loft', invoiceStatus: 'paid' },
      { invoiceStatus: 'paid', termMonths: null, nextTermEndDate: null },
    ]);

    await press(`Mark renewed: ${CLIENT_NAME}`);
    await screen.findByText('1 tour needs a term length first.');
    await press('Renew 1 tour');

    expect(server.getRequests('post', '/renewals')[0].body).toEqual({
      items: [{ tourId: 'loft', previousEnd: DUE_TOUR.termEndDate }],
    });
  });

  it('marks only the selected charges paid', async () => {
    const { server } = await renderToInvoice([
      { id: 'loft', invoiceStatus: 'invoiced' },
      { title: 'Harbour villa', invoiceStatus: 'invoiced' },
    ]);

    await press(`Only some paid: ${CLIENT_NAME}`);
    await press('Smith loft', 'checkbox');
    await press('Mark $120 paid');

    expect(getStatusChanges(server).tours).toMatchObject([{ id: 'loft', invoiceStatus: 'paid' }]);
  });

  it("leaves out the client's read-only tours", async () => {
    const { server } = await renderToInvoice([{ id: 'loft' }, { isReadOnly: true }]);

    await press(`Mark invoiced: ${CLIENT_NAME}`);

    expect(getStatusChanges(server).tours).toMatchObject([{ id: 'loft' }]);
  });

  it('disables them while offline', async () => {
    await renderToInvoice([{}]);

    setAirplaneMode(true);

    expect(screen.getByRole('button', { name: `Mark invoiced: ${CLIENT_NAME}` })).toBeDisabled();
  });
});

describe('missing details', () => {
  it('opens the form of a tour without a price', async () => {
    await renderToInvoice([{ id: 'loft', renewalPrice: null }]);

    await press('Add price for Smith loft');

    expect(getCurrentRoute()).toMatchObject({ name: 'TourForm', params: { tourId: 'loft' } });
  });

  it('opens bulk edit for the tours without a client', async () => {
    await renderToInvoice([{ clientId: null, clientName: null }, {}]);

    await press('Assign client: No client');

    expect(await screen.findByRole('heading', { name: 'Edit 1 tour' })).toBeOnTheScreen();
  });
});

describe('Worth a check', () => {
  it.each([
    ['Needs an invoice', 'toInvoice'],
    ['For this renewal', 'paidNotRenewed'],
  ])('answers a stale status with "%s"', async (answer, expectedStage) => {
    await renderToInvoice([{ invoiceStatus: 'paid', invoiceTerm: 'current' }]);

    await press(`${answer}: ${CLIENT_NAME}`);

    expect(await screen.findByTestId(`${expectedStage} ${CLIENT_NAME}`)).toBeOnTheScreen();
  });

  it('settles the unbilled renewal of an archived tour with No charge', async () => {
    await renderToInvoice([{ isArchived: true, unsettledRenewals: [buildUnsettledRenewal()] }]);

    await press(`More actions for ${CLIENT_NAME}`);
    await press('No charge');

    expect(await screen.findByText('Nothing to invoice')).toBeOnTheScreen();
  });
});
