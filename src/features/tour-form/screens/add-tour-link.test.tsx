import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createFakeServer, createProblem } from '../../../../test/api/fake-server';
import { buildLinkPreview } from '../../../../test/api/link-handlers';
import { buildTour } from '../../../../test/api/tour-factory';
import { fillField, getCurrentRoute, press } from '../../../../test/render-app';
import { fillRequiredFields, renderForm, saveTour, TOUR_URL } from '../../../../test/tour-form';

beforeEach(() => copyToClipboard(''));

function copyToClipboard(text) {
  const isLink = text.startsWith('https://');
  Clipboard.getStringAsync.mockResolvedValue(text);
  Clipboard.getUrlAsync.mockResolvedValue(isLink ? text : null);
  Clipboard.hasUrlAsync.mockResolvedValue(isLink);
}

function createServerWithPreview(preview) {
  const server = createFakeServer();
  server.on('post', '/links/preview', ({ body }) => buildLinkPreview(body.text, preview));
  return server;
}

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
});

describe('clipboard', () => {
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
