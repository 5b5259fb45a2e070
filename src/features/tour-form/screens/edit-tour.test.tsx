import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/api/fake-server';
import { buildTour } from '../../../../test/api/tour-factory';
import { setAirplaneMode } from '../../../../test/network';
import { fillField, getCurrentRoute, press, renderApp } from '../../../../test/render-app';

async function renderForm(tour, otherTours = []) {
  const server = createFakeServer({ tours: [tour, ...otherTours] });
  await renderApp({ server, route: ['TourForm', { tourId: tour.id }] });
  await screen.findByDisplayValue(tour.title);
  return server;
}

async function saveChanges(server) {
  await press('Save tour');
  await screen.findByText('Changes saved');
  return server.getRequests('patch', '/tours/{id}')[0].body;
}

it('sends only the changed fields', async () => {
  const server = await renderForm(buildTour({ invoiceStatus: 'paid', termMonths: 12 }));

  await fillField('Title', 'Smith penthouse');

  expect(await saveChanges(server)).toEqual({ title: 'Smith penthouse' });
});

it('sends null for an emptied field', async () => {
  const server = await renderForm(
    buildTour({ termEndDate: '2027-03-01', termMonths: 12, renewalPrice: '120.00' }),
  );

  await press('Term ends');
  await press('Clear date');
  await fillField('Term length', '');
  await fillField('Renewal price', '');

  expect(await saveChanges(server)).toEqual({
    termEndDate: null,
    termMonths: null,
    renewalPrice: null,
  });
});

it('sends the picked date', async () => {
  const server = await renderForm(buildTour({ termEndDate: '2027-03-01' }));

  await press('Term ends');
  await press('March 31, 2027');

  expect(await saveChanges(server)).toEqual({ termEndDate: '2027-03-31' });
});

it("does not revert a teammate's change that arrives while editing", async () => {
  const server = await renderForm(buildTour({ renewalPrice: '120.00' }));
  await fillField('Title', 'Smith penthouse');

  server.state.tours[0].renewalPrice = '150.00';
  setAirplaneMode(true);
  setAirplaneMode(false);
  await screen.findByDisplayValue('150.00');

  expect(await saveChanges(server)).toEqual({ title: 'Smith penthouse' });
});

it('moves to the next undated tour after Save and next', async () => {
  const server = await renderForm(buildTour({ title: 'Alder Street' }), [
    buildTour({ title: 'Birch Avenue' }),
  ]);

  await press('In 1 year');
  await press('Save and next');

  expect(await screen.findByDisplayValue('Birch Avenue')).toBeOnTheScreen();
  expect(server.state.tours[0].termEndDate).not.toBeNull();
});

it('does not offer Save and next on the last undated tour', async () => {
  await renderForm(buildTour(), [buildTour({ title: 'Villa', termEndDate: '2027-03-01' })]);

  expect(screen.queryByRole('button', { name: 'Save and next' })).not.toBeOnTheScreen();
});

it('stays open with the typed text when the save fails', async () => {
  const server = await renderForm(buildTour());
  server.fail('patch', '/tours/{id}');
  await fillField('Title', 'Smith penthouse');

  await press('Save tour');

  expect(await screen.findByText('Server error.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Smith penthouse');
  expect(getCurrentRoute().name).toBe('TourForm');
});

it('does not close another screen when a save ends after the form was left', async () => {
  const tour = buildTour();
  const server = createFakeServer({ tours: [tour] });
  let finishSave;
  server.on('patch', '/tours/{id}', () => new Promise((resolve) => (finishSave = resolve)));
  await renderApp({ server, route: ['TourDetail', { tourId: tour.id }] });
  await press('Edit tour');
  await press('Save tour');
  await press('Close');

  finishSave(tour);

  await screen.findByText('Changes saved');
  expect(getCurrentRoute().name).toBe('TourDetail');
});

it('disables a read-only tour', async () => {
  await renderForm(buildTour({ isReadOnly: true }));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save tour' })).toBeDisabled());
  expect(screen.getByLabelText('Title')).toBeDisabled();
});
