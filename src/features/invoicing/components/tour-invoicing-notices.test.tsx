import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/api/fake-server';
import { buildTour, buildUnsettledRenewal, getDateInDays } from '../../../../test/api/tour-factory';
import { press, renderApp } from '../../../../test/render-app';

function renderDetail(overrides) {
  const server = createFakeServer({ tours: [buildTour({ id: 'loft', ...overrides })] });
  return renderApp({ server, route: ['TourDetail', { tourId: 'loft' }] });
}

it('moves an unbilled renewal to Awaiting payment', async () => {
  await renderDetail({ unsettledRenewals: [buildUnsettledRenewal()] });

  await press('Mark invoiced');

  expect(await screen.findByText('Awaiting payment')).toBeOnTheScreen();
  expect(screen.getByText('$120.00 for Dec 1, 2026 to Dec 1, 2027')).toBeOnTheScreen();
});

it('keeps a stale status for the coming renewal', async () => {
  const { server } = await renderDetail({
    termEndDate: getDateInDays(5),
    invoiceStatus: 'paid',
    invoiceTerm: 'current',
  });

  await press('For this renewal');

  expect(server.getRequests('put', '/invoice-statuses')[0].body.tours).toEqual([
    { id: 'loft', invoiceStatus: 'paid', invoiceTerm: 'next', termEndDate: getDateInDays(5) },
  ]);
});

it('disables the actions of a read-only tour', async () => {
  await renderDetail({ isReadOnly: true, unsettledRenewals: [buildUnsettledRenewal()] });

  expect(await screen.findByRole('button', { name: 'Mark paid' })).toBeDisabled();
});
