import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { buildStudio } from '../../../../test/api/account-factory';
import { createFakeServer, createProblem } from '../../../../test/api/fake-server';
import { buildTour, buildUnsettledRenewal, getDateInDays } from '../../../../test/api/tour-factory';
import { setAirplaneMode } from '../../../../test/network';
import {
  fillField,
  getCurrentRoute,
  navigate,
  press,
  renderApp,
} from '../../../../test/render-app';

const TERM = { termEndDate: '2025-03-01', termMonths: 12, nextTermEndDate: '2026-03-01' };

async function renderDetail(overrides, state) {
  const tour = buildTour(overrides);
  const server = createFakeServer({ tours: [tour], ...state });
  const app = await renderApp({ server, route: ['TourDetail', { tourId: tour.id }] });
  await screen.findByRole('button', { name: 'Open tour' });
  return { ...app, tour };
}

async function renewTour() {
  await press('Mark renewed');
  await press('Confirm renewal');
  await screen.findByText('Mar 1, 2025 to Mar 1, 2026');
}

describe('content', () => {
  it('shows the term, price, link and notes', async () => {
    const url = 'https://tours.example/loft';
    await renderDetail({ ...TERM, url, renewalPrice: '120.00', notes: 'Key at the desk' });

    for (const text of ['Mar 1, 2025', '12 months', '$120.00', url, 'Key at the desk']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('counts down the days left', async () => {
    await renderDetail({ termEndDate: getDateInDays(5) });

    expect(screen.getByLabelText('5 days left')).toBeOnTheScreen();
  });

  it('shows no countdown on the Free plan', async () => {
    await renderDetail(
      { termEndDate: getDateInDays(5) },
      { studio: buildStudio({ plan: 'free' }) },
    );

    expect(screen.queryByLabelText('5 days left')).not.toBeOnTheScreen();
  });

  it('says so when the tour no longer exists', async () => {
    await renderApp({ route: ['TourDetail', { tourId: 'deleted' }] });

    expect(await screen.findByText('This tour is gone')).toBeOnTheScreen();
  });

  it('shows a tour that was added after the list was fetched', async () => {
    const { server } = await renderApp();
    await screen.findByText('No tours yet');
    const tour = buildTour();
    server.state.tours = [tour];

    await navigate('TourDetail', { tourId: tour.id });

    expect(await screen.findByRole('button', { name: 'Open tour' })).toBeOnTheScreen();
  });

  it('loads the tour on Retry after a failure', async () => {
    const tour = buildTour();
    const server = createFakeServer({ tours: [tour] });
    const restoreRoute = server.fail('get', '/tours');
    await renderApp({ server, route: ['TourDetail', { tourId: tour.id }] });
    await screen.findByText("Couldn't load this tour");

    restoreRoute();
    await press('Retry');

    expect(await screen.findByRole('button', { name: 'Open tour' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('opens the link', async () => {
    await renderDetail({ url: 'https://tours.example/loft' });

    await press('Open tour');

    expect(openURL).toHaveBeenCalledWith('https://tours.example/loft');
  });

  it('shares the link', async () => {
    const { services } = await renderDetail({ url: 'https://tours.example/loft' });

    await press('Share tour');

    expect(services.shareText).toHaveBeenCalledWith({
      title: 'Smith loft',
      message: 'https://tours.example/loft',
    });
  });

  it('sets the invoice status', async () => {
    const { tour } = await renderDetail(TERM);

    await press('Invoiced', 'radio');

    await screen.findByText('Marked invoiced');
    expect(tour.invoiceStatus).toBe('invoiced');
  });

  it('leads to the form when the tour has no term date', async () => {
    const { tour } = await renderDetail();

    await press('Set term date');

    expect(getCurrentRoute()).toMatchObject({ name: 'TourForm', params: { tourId: tour.id } });
  });

  it('disables edits while offline', async () => {
    await renderDetail(TERM);

    setAirplaneMode(true);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Edit tour' })).toBeDisabled());
    expect(screen.getByRole('button', { name: 'Mark renewed' })).toBeDisabled();
  });

  it('allows only deletion of a read-only tour', async () => {
    await renderDetail({ ...TERM, isReadOnly: true });

    for (const name of ['Edit tour', 'Mark renewed', 'Not renewing']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
    expect(screen.getByRole('button', { name: 'Delete tour' })).toBeEnabled();
  });
});

describe('renewal', () => {
  it('shows the new date, and that the host does not change, before confirming', async () => {
    await renderDetail(TERM);

    await press('Mark renewed');

    expect(await screen.findByText('Mar 1, 2026')).toBeOnTheScreen();
    expect(screen.getByText(/Nothing changes at Matterport/)).toBeOnTheScreen();
  });

  it('sends the end date that the user saw and the preset status', async () => {
    const { server } = await renderDetail({ ...TERM, renewalInvoiceStatus: 'paid' });

    await renewTour();

    expect(server.getRequests('post', '/tours/{id}/renewals')[0].body).toEqual({
      previousEnd: '2025-03-01',
      invoiceStatus: 'paid',
    });
  });

  it('asks for a missing term length', async () => {
    const { tour } = await renderDetail({ termEndDate: '2025-03-01' });
    await press('Mark renewed');
    expect(await screen.findByRole('button', { name: 'Confirm renewal' })).toBeDisabled();

    await fillField('Term length', '6');
    await press('Confirm renewal');

    await waitFor(() => expect(tour.termEndDate).toBe('2025-09-01'));
  });

  it("keeps the end date that the user saw when a teammate's renewal arrives", async () => {
    const { server, tour } = await renderDetail(TERM);
    await press('Mark renewed');

    Object.assign(tour, { termEndDate: '2026-03-01', notes: 'Renewed by Sam' });
    setAirplaneMode(true);
    setAirplaneMode(false);
    await screen.findByText('Renewed by Sam');
    await press('Confirm renewal');

    const [request] = server.getRequests('post', '/tours/{id}/renewals');
    expect(request.body.previousEnd).toBe('2025-03-01');
  });

  it('shows a conflict in the sheet', async () => {
    const { server } = await renderDetail(TERM);
    server.fail('post', '/tours/{id}/renewals', createProblem(409, 'Already renewed.'));

    await press('Mark renewed');
    await press('Confirm renewal');

    expect(await screen.findByText('Already renewed.')).toBeOnTheScreen();
  });

  it('shows the current end date after a conflict', async () => {
    const { server, tour } = await renderDetail(TERM);
    server.fail('post', '/tours/{id}/renewals', createProblem(409, 'Already renewed.'));
    await press('Mark renewed');
    tour.termEndDate = '2025-06-01';

    await press('Confirm renewal');

    expect(await screen.findByText('Jun 1, 2025')).toBeOnTheScreen();
  });

  it("changes a settled renewal's invoice status from the history", async () => {
    const { server } = await renderDetail({ ...TERM, renewalInvoiceStatus: 'paid' });
    await renewTour();

    await press(/Mar 1, 2025 to Mar 1, 2026/);
    await press('No charge', 'radio');

    await screen.findByText('Marked no charge');
    expect(server.state.renewals[0].invoiceStatus).toBe('none');
  });

  it('undoes the latest renewal from the history', async () => {
    const { tour } = await renderDetail(TERM);
    await renewTour();

    await press('Undo the latest renewal');
    await press('Undo renewal');

    expect(await screen.findByText('Not renewed yet.')).toBeOnTheScreen();
    expect(tour.termEndDate).toBe('2025-03-01');
  });
});

describe('archive', () => {
  it('reminds the user to free the slot at the host', async () => {
    await renderDetail();

    await press('Not renewing');

    expect(await screen.findByText(/free its slot at Matterport/)).toBeOnTheScreen();
  });

  it('archives after confirmation', async () => {
    const { tour } = await renderDetail();

    await press('Not renewing');
    await press('Archive tour');

    await screen.findByText('Tour archived');
    expect(tour.isArchived).toBe(true);
  });

  it('restores an archived tour', async () => {
    const { tour } = await renderDetail({ isArchived: true });

    await press('Restore');

    await screen.findByText('Tour restored');
    expect(tour.isArchived).toBe(false);
  });
});

describe('deletion', () => {
  it('deletes after confirmation and returns to the list', async () => {
    const { server } = await renderDetail();

    await press('Delete tour');
    await press('Delete for good');

    expect(await screen.findByText('No tours yet')).toBeOnTheScreen();
    expect(server.state.tours).toEqual([]);
  });

  it('warns about an unsettled renewal', async () => {
    await renderDetail({ unsettledRenewals: [buildUnsettledRenewal({ price: '120.00' })] });

    await press('Delete tour');

    expect(await screen.findByText(/not paid yet \(\$120\)/)).toBeOnTheScreen();
  });

  it('reports a failed deletion and keeps the tour listed', async () => {
    const { server } = await renderDetail();
    server.fail('delete', '/tours/{id}');

    await press('Delete tour');
    await press('Delete for good');

    expect(await screen.findByText('Server error.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Smith loft/ })).toBeOnTheScreen();
  });
});
