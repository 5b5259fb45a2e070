import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { addMonths, getToday } from '@/lib/dates';

import { buildStudio } from '../../../../test/api/account-factory';
import { buildClient } from '../../../../test/api/client-factory';
import { createFakeServer, createProblem } from '../../../../test/api/fake-server';
import { buildLinkPreview } from '../../../../test/api/link-handlers';
import { buildTour } from '../../../../test/api/tour-factory';
import { setAirplaneMode } from '../../../../test/network';
import { fillField, getCurrentRoute, press, renderApp } from '../../../../test/render-app';

const TOUR_URL = 'https://tours.example/smith-loft';

beforeEach(() => copyToClipboard(''));

function copyToClipboard(text) {
  const isLink = text.startsWith('https://');
  Clipboard.getStringAsync.mockResolvedValue(text);
  Clipboard.getUrlAsync.mockResolvedValue(isLink ? text : null);
  Clipboard.hasUrlAsync.mockResolvedValue(isLink);
}

async function renderForm(server = createFakeServer(), params = undefined) {
  await renderApp({ server, route: ['TourForm', params] });
  return server;
}

async function fillRequiredFields() {
  await fillField('Tour link', TOUR_URL);
  await fillField('Title', 'Smith loft');
}

async function saveTour(server) {
  await press('Save tour');
  await screen.findByText('Tour added');
  return server.getRequests('post', '/tours')[0].body;
}

function createServerWithPreview(preview) {
  const server = createFakeServer();
  server.on('post', '/links/preview', ({ body }) => buildLinkPreview(body.text, preview));
  return server;
}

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

describe('link', () => {
  it('fills in the title and keeps the thumbnail of the page', async () => {
    const preview = { title: 'Smith loft', thumbnailId: 'thumbnail-1' };
    const server = await renderForm(createServerWithPreview(preview));

    await fillField('Tour link', TOUR_URL);
    await screen.findByText('Found on Matterport');

    expect(await saveTour(server)).toMatchObject(preview);
  });

  it('never replaces a typed title', async () => {
    await renderForm(createServerWithPreview({ title: 'Untitled model' }));

    await fillRequiredFields();
    await screen.findByText('Found on Matterport');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Smith loft');
  });

  it('does not send the thumbnail of a link that was replaced', async () => {
    const server = await renderForm(createServerWithPreview({ title: 'Loft', thumbnailId: 'id' }));
    await fillField('Tour link', TOUR_URL);
    await screen.findByText('Found on Matterport');
    server.fail('post', '/links/preview');

    await fillField('Tour link', 'https://tours.example/villa');

    expect((await saveTour(server)).thumbnailId).toBeUndefined();
  });

  it('saves when the preview fails', async () => {
    const server = await renderForm();
    server.fail('post', '/links/preview');

    await fillRequiredFields();
    await screen.findByText('No preview. You can still save it.');

    expect(await saveTour(server)).toMatchObject({ url: TOUR_URL });
  });

  it('shows the detected host', async () => {
    await renderForm();

    await fillField('Tour link', TOUR_URL);

    await waitFor(() =>
      expect(screen.getByTestId('Host picker')).toHaveAccessibilityValue({ text: 'Matterport' }),
    );
  });

  it('shows why a link is refused before saving', async () => {
    const server = await renderForm();
    const errors = [{ field: 'text', message: 'The link must start with https.' }];
    server.fail('post', '/links/parse', createProblem(400, 'Invalid.', { errors }));

    await fillField('Tour link', 'http://tours.example/loft');

    expect(await screen.findByText('The link must start with https.')).toBeOnTheScreen();
  });

  it('opens the existing tour from a duplicate link', async () => {
    const tour = buildTour({ url: TOUR_URL, title: 'Smith loft' });
    await renderForm(createFakeServer({ tours: [tour] }));

    await fillField('Tour link', TOUR_URL);
    await press('Open Smith loft');

    expect(getCurrentRoute()).toMatchObject({ name: 'TourDetail', params: { tourId: tour.id } });
  });

  it('offers a copied link', async () => {
    copyToClipboard(TOUR_URL);
    await renderForm();

    await press('Paste the copied link');

    expect(await screen.findByDisplayValue(TOUR_URL)).toBeOnTheScreen();
  });

  it('does not offer copied text that is not a link', async () => {
    copyToClipboard('Call Dana');

    await renderForm();
    await screen.findByText('USD');

    expect(screen.queryByText('You copied a link')).not.toBeOnTheScreen();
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
