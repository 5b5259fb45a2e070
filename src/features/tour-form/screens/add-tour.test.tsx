import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addMonths, getToday } from '@/lib/dates';

import { buildStudio } from '../../../../test/api/account-factory';
import { buildClient } from '../../../../test/api/client-factory';
import { createFakeServer, createProblem } from '../../../../test/api/fake-server';
import { setAirplaneMode } from '../../../../test/network';
import { fillField, getCurrentRoute, press } from '../../../../test/render-app';
import { fillRequiredFields, renderForm, saveTour, TOUR_URL } from '../../../../test/tour-form';

describe('saving', () => {
  it('sends every field', async () => {
    const client = buildClient({ name: 'Oakline Realty' });
    const server = await renderForm(createFakeServer({ clients: [client] }));

    await fillRequiredFields();
    await press('Client');
    await press('Oakline Realty', 'radio');
    fireEvent(screen.getByTestId('Host picker'), 'valueChange', 'iguide');
    await press('In 1 year');
    await fillField('Term length', '6');
    await fillField('Renewal price', '86,40');
    fireEvent(screen.getByTestId('Currency picker'), 'valueChange', 'EUR');
    await press('Paid', 'radio');
    await press('Show in gallery', 'switch');
    await fillField('Notes', 'Key at the desk');

    expect(await saveTour(server)).toEqual({
      url: TOUR_URL,
      title: 'Smith loft',
      clientId: client.id,
      host: 'iguide',
      termEndDate: addMonths(getToday(), 12),
      termMonths: 6,
      renewalPrice: '86,40',
      currency: 'EUR',
      invoiceStatus: 'paid',
      inGallery: true,
      notes: 'Key at the desk',
    });
  });

  it('returns to the list, which shows the new tour', async () => {
    const server = await renderForm();
    await fillRequiredFields();

    await saveTour(server);

    expect(await screen.findByRole('button', { name: /^Smith loft/ })).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Attention');
  });

  it('asks for the link and title when they are empty', async () => {
    await renderForm();

    await press('Save tour');

    expect(await screen.findByText('Paste the link to the tour.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });

  it("shows the server's field error and keeps what was typed", async () => {
    const server = await renderForm();
    const errors = [{ field: 'renewalPrice', message: 'This price is too large.' }];
    server.fail('post', '/tours', createProblem(400, 'Invalid.', { errors }));
    await fillRequiredFields();
    await fillField('Renewal price', '9999999999');

    await press('Save tour');

    expect(await screen.findByText('This price is too large.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Renewal price')).toHaveDisplayValue('9999999999');
  });

  it('opens Plans at the tour limit', async () => {
    const server = await renderForm();
    server.fail('post', '/tours', createProblem(402, 'You have used all 250 Pro tours.'));
    await fillRequiredFields();

    await press('Save tour');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Plans'));
  });

  it('disables saving while offline', async () => {
    await renderForm();
    await screen.findByText('Start with the link');

    setAirplaneMode(true);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Save tour' })).toBeDisabled());
  });
});

describe('defaults', () => {
  const DEFAULTS = { termMonths: 6, renewalPrice: '90.00', currency: 'EUR' };

  it('starts with the last used term length, price and currency', async () => {
    const server = createFakeServer();
    server.on('get', '/tour-defaults', () => DEFAULTS);
    await renderForm(server);
    await screen.findByDisplayValue('90.00');
    await fillRequiredFields();

    expect(await saveTour(server)).toMatchObject({ ...DEFAULTS, inGallery: false });
  });

  it('keeps a price that was typed before the defaults arrived', async () => {
    const server = createFakeServer();
    let sendDefaults;
    server.on('get', '/tour-defaults', () => new Promise((resolve) => (sendDefaults = resolve)));
    await renderForm(server);
    await fillField('Renewal price', '45');

    sendDefaults(DEFAULTS);

    expect(await screen.findByDisplayValue('6')).toBeOnTheScreen();
    expect(screen.getByLabelText('Renewal price')).toHaveDisplayValue('45');
  });

  it('fills an empty term length from a quick term', async () => {
    await renderForm();

    await press('In 6 months');

    expect(screen.getByLabelText('Term length')).toHaveDisplayValue('6');
  });
});

describe('client', () => {
  it('creates a client from the search text and selects it', async () => {
    const server = await renderForm();
    await fillRequiredFields();

    await press('Client');
    await fillField('Search or add a client', 'Juniper Group');
    await press('Add “Juniper Group”');
    await screen.findByText('Juniper Group');

    expect((await saveTour(server)).clientId).toBe(server.state.clients[0].id);
  });

  it('starts with the client that the form was opened for', async () => {
    const client = buildClient();
    const server = await renderForm(createFakeServer({ clients: [client] }), {
      clientId: client.id,
    });
    await fillRequiredFields();

    expect((await saveTour(server)).clientId).toBe(client.id);
  });

  it('opens Plans on the Free plan', async () => {
    await renderForm(createFakeServer({ studio: buildStudio({ plan: 'free' }) }));

    await press('Client');

    expect(getCurrentRoute().name).toBe('Plans');
  });
});

describe('leaving', () => {
  it('closes an unchanged form at once', async () => {
    await renderForm();

    await press('Close');

    expect(getCurrentRoute().name).toBe('Attention');
  });

  it('keeps a changed form when the user keeps editing', async () => {
    await renderForm();
    await fillField('Title', 'Smith loft');

    await press('Close');
    await press('Keep editing');

    expect(getCurrentRoute().name).toBe('TourForm');
  });

  it('closes a changed form after the user discards it', async () => {
    await renderForm();
    await fillField('Title', 'Smith loft');

    await press('Close');
    await press('Discard changes');

    expect(getCurrentRoute().name).toBe('Attention');
  });
});
