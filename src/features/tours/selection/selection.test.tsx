import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../test/api/client-factory';
import { createFakeServer, createProblem } from '../../../../test/api/fake-server';
import { buildTour, buildUnsettledRenewal } from '../../../../test/api/tour-factory';
import { fillField, press, renderApp } from '../../../../test/render-app';
import { getRowTitles } from '../../../../test/tour-list';

const LOFT = { id: 'loft', title: 'Smith loft' };
const VILLA = { id: 'villa', title: 'Harbour villa' };

async function renderTours(tours) {
  const clients = [buildClient({ id: 'oakline' })];
  const { server } = await renderApp({
    server: createFakeServer({ tours: tours.map(buildTour), clients }),
  });
  return server;
}

async function selectAll() {
  await press('Select tours');
  await press('Select all');
}

const getBulkUpdates = (server) =>
  server.getRequests('post', '/tours/bulk-update').map(({ body }) => body);

describe('selecting', () => {
  it('starts with a long press, and replaces the tab bar', async () => {
    await renderTours([LOFT, VILLA]);

    fireEvent(await screen.findByRole('button', { name: /^Smith loft/ }), 'longPress');

    expect(await screen.findByRole('checkbox', { name: /^Smith loft/ })).toBeChecked();
    expect(screen.queryByRole('tab', { name: 'Clients' })).toBeNull();
  });

  it('leaves out a selected tour that the search hides', async () => {
    await renderTours([LOFT, VILLA]);
    await selectAll();

    await fillField('Search title or client', 'villa');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });
});

describe('bulk edit', () => {
  it('sends only the filled fields, in one request', async () => {
    const server = await renderTours([LOFT, VILLA]);
    await selectAll();
    await press('Edit');

    await fillField('Term length', '6');
    fireEvent(screen.getByTestId('Gallery picker'), 'valueChange', 'show');
    await press('Apply to 2 tours');

    await screen.findByText('2 tours updated');
    expect(getBulkUpdates(server)).toEqual([
      { tourIds: ['villa', 'loft'], changes: { termMonths: 6, inGallery: true } },
    ]);
  });

  it('shows the new client on the rows', async () => {
    await renderTours([LOFT, VILLA]);
    await selectAll();
    await press('Edit');

    await press(/^Client/);
    await press(/Oakline Realty/, 'radio');
    await press('Apply to 2 tours');

    expect(await screen.findAllByText('Oakline Realty • Matterport')).toHaveLength(2);
  });

  it('asks for the currency of a price when the tours have several', async () => {
    await renderTours([LOFT, { ...VILLA, currency: 'JPY' }]);
    await selectAll();
    await press('Edit');

    await fillField('Renewal price', '120');
    await press('Apply to 2 tours');

    expect(await screen.findByText(/different currencies/)).toBeOnTheScreen();
  });

  it('shows a field error and keeps what was typed', async () => {
    const server = await renderTours([LOFT]);
    const errors = [{ field: 'changes.termMonths', message: 'Enter whole months, from 1 to 120.' }];
    server.fail('post', '/tours/bulk-update', createProblem(400, 'Check the fields.', { errors }));
    await selectAll();
    await press('Edit');

    await fillField('Term length', '500');
    await press('Apply to 1 tour');

    expect(await screen.findByText('Enter whole months, from 1 to 120.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Term length')).toHaveDisplayValue('500');
  });

  it('keeps the draft when the sheet is dismissed and opened again', async () => {
    await renderTours([LOFT]);
    await selectAll();
    await press('Edit');
    await fillField('Renewal price', '86,40');

    await press('Dismiss');
    await press('Edit');

    expect(await screen.findByLabelText('Renewal price')).toHaveDisplayValue('86,40');
  });

  it('skips read-only tours', async () => {
    const server = await renderTours([LOFT, { ...VILLA, isReadOnly: true }]);
    await selectAll();
    await press('Edit');

    await fillField('Term length', '6');
    await press('Apply to 1 tour');

    await screen.findByText('1 tour updated');
    expect(getBulkUpdates(server)[0].tourIds).toEqual(['loft']);
  });
});

describe('archive and delete', () => {
  it('undoes archiving', async () => {
    await renderTours([LOFT]);
    await selectAll();
    await press('Archive');
    await press('Archive 1 tour');
    await screen.findByText('No active tours');

    fireEvent.press(screen.getByText('Undo'));

    await waitFor(() => expect(getRowTitles()).toEqual(['Smith loft']));
  });

  it('returns to All after the last archived tour is restored', async () => {
    await renderTours([LOFT, { ...VILLA, isArchived: true }]);
    await press('Archived 1');
    await selectAll();

    await press('Restore');

    await waitFor(() => expect(getRowTitles()).toEqual(['Harbour villa', 'Smith loft']));
  });

  it.each([
    ['an unsettled renewal', { unsettledRenewals: [buildUnsettledRenewal()] }],
    ['an unpaid invoice for the next term', { invoiceStatus: 'invoiced', renewalPrice: '120.00' }],
  ])('warns about %s before deleting', async (_description, fields) => {
    await renderTours([{ ...LOFT, ...fields }]);
    await selectAll();

    await press('Delete');

    expect(await screen.findByText('1 renewal is not paid yet ($120)')).toBeOnTheScreen();
  });

  it('deletes only the selected tour', async () => {
    await renderTours([LOFT, VILLA]);
    await press('Select tours');
    await press(/^Smith loft/, 'checkbox');

    await press('Delete');
    await press('Delete 1 tour');

    await waitFor(() => expect(getRowTitles()).toEqual(['Harbour villa']));
  });
});
