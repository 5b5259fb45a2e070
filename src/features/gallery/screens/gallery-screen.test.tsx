import { act, screen, waitFor, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import ReorderableList from 'react-native-reorderable-list';

import { buildMe, buildStudio } from '../../../../test/api/account-factory';
import { createFakeServer } from '../../../../test/api/fake-server';
import { buildGallery } from '../../../../test/api/gallery-handlers';
import { buildTour } from '../../../../test/api/tour-factory';
import { setAirplaneMode } from '../../../../test/network';
import { fillField, press, renderApp } from '../../../../test/render-app';

function buildShownTours(...titles) {
  return titles.map((title, galleryOrder) => buildTour({ title, galleryOrder, inGallery: true }));
}

function openGallery(state = {}, server = createFakeServer(state)) {
  return renderApp({ server, route: ['Tabs', { screen: 'Gallery' }] });
}

function getShownTitles() {
  return screen
    .queryAllByTestId('shown-tour')
    .map((row) =>
      within(row).getByLabelText(/^Hide/).props.accessibilityLabel.replace('Hide ', ''),
    );
}

describe('the settings', () => {
  it('publish the gallery', async () => {
    const { server } = await openGallery();

    await press('Published', 'switch');

    expect(await screen.findByRole('button', { name: 'Share gallery' })).toBeOnTheScreen();
    expect(server.state.gallery.galleryPublished).toBe(true);
  });

  it('tell a member that only the owner publishes', async () => {
    await openGallery({ me: buildMe({ role: 'member' }), studio: buildStudio({ plan: 'studio' }) });

    expect(await screen.findByText(/Only the owner can change this/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Published' })).toBeDisabled();
  });

  it('save a headline', async () => {
    const { server } = await openGallery();

    await press(/^Headline/);
    await fillField('Headline text', 'Step inside');
    await press('Save');

    await waitFor(() => expect(server.state.gallery.galleryHeadline).toBe('Step inside'));
  });

  it('save a swatch as the accent', async () => {
    const { server } = await openGallery();

    await press('Violet', 'radio');

    await waitFor(() => expect(server.state.gallery.accentHex).toBe('#7c3aed'));
  });

  it('keep a typed colour when its save fails', async () => {
    const { server } = await openGallery();
    server.fail('patch', '/gallery');

    await press('Your own colour', 'radio');
    await fillField('Hex colour', '#0f766e');
    await press('Save');

    expect(await screen.findByText('Server error.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hex colour')).toHaveDisplayValue('#0f766e');
  });

  it('are disabled offline', async () => {
    await openGallery();
    await screen.findByRole('switch', { name: 'Published' });

    await act(async () => setAirplaneMode(true));

    await waitFor(() => expect(screen.getByRole('switch', { name: 'Published' })).toBeDisabled());
  });

  it('load on Retry after a failure', async () => {
    const server = createFakeServer();
    const restoreRoute = server.fail('get', '/gallery');
    await openGallery({}, server);
    await screen.findByText('Server error.');

    restoreRoute();
    await press('Retry');

    expect(await screen.findByText('No tours shown yet')).toBeOnTheScreen();
  });
});

describe('the address', () => {
  it('goes to the share sheet', async () => {
    const { services, server } = await openGallery({
      gallery: buildGallery({ galleryPublished: true }),
    });

    await press('Share gallery');

    expect(services.shareText.mock.calls[0][0].message).toBe(server.state.studio.galleryUrl);
  });

  it('is copied', async () => {
    const setStringAsync = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    const { server } = await openGallery();

    await press('Copy address');

    expect(setStringAsync).toHaveBeenCalledWith(server.state.studio.galleryUrl);
  });

  it('is shown as a QR code', async () => {
    await openGallery();

    await press('Show QR code');

    expect(await screen.findByLabelText("QR code of the gallery's address")).toBeOnTheScreen();
  });
});

describe('the shown tours', () => {
  it('leave out hidden and archived tours', async () => {
    const archivedTour = buildTour({ title: 'Cabin', inGallery: true, isArchived: true });
    await openGallery({ tours: [...buildShownTours('Loft'), buildTour(), archivedTour] });

    await waitFor(() => expect(getShownTitles()).toEqual(['Loft']));
  });

  it('take a new order from the move menu', async () => {
    await openGallery({ tours: buildShownTours('Loft', 'Villa', 'Cabin') });

    await press('Move Cabin');
    await press('Move to top');

    await waitFor(() => expect(getShownTitles()).toEqual(['Cabin', 'Loft', 'Villa']));
  });

  it('save the order that a drag gives', async () => {
    const [loft, villa] = buildShownTours('Loft', 'Villa');
    const { server } = await openGallery({ tours: [loft, villa] });
    await screen.findByLabelText('Move Villa');

    const { onReorder } = screen.UNSAFE_getByType(ReorderableList).props;
    await act(async () => onReorder({ from: 0, to: 1 }));

    await waitFor(() =>
      expect(server.getRequests('put', '/gallery/order')[0].body.tourIds).toEqual([
        villa.id,
        loft.id,
      ]),
    );
  });

  it('get a hidden tour back when the save fails', async () => {
    const { server } = await openGallery({ tours: buildShownTours('Loft', 'Villa') });
    server.fail('post', '/tours/bulk-update');

    await press('Hide Loft');

    await screen.findByText('Server error.');
    await waitFor(() => expect(getShownTitles()).toEqual(['Loft', 'Villa']));
  });

  it('get a hidden tour back at its index on Undo', async () => {
    const tours = buildShownTours('Loft', 'Villa');
    const { server } = await openGallery({ tours });

    await press('Hide Loft');
    await screen.findByText('1 tour hidden');
    await press('Undo');

    await waitFor(() => expect(server.getRequests('put', '/gallery/order')).toHaveLength(1));
    expect(getShownTitles()).toEqual(['Loft', 'Villa']);
  });

  it('lose only the editable offline tours on Hide', async () => {
    const offlineFields = { inGallery: true, health: 'offline' };
    const { server } = await openGallery({
      tours: [buildTour(offlineFields), buildTour({ ...offlineFields, isReadOnly: true })],
    });

    await press('Hide');

    await waitFor(() =>
      expect(server.state.tours.map((tour) => tour.inGallery)).toEqual([false, true]),
    );
  });

  it('warn about one that is offline', async () => {
    await openGallery({
      tours: [buildTour({ title: 'Loft', inGallery: true, health: 'offline' })],
    });

    expect(await screen.findByText(/^Loft is offline/)).toBeOnTheScreen();
  });

  it('render only the first rows of 400', async () => {
    const titles = Array.from({ length: 400 }, (_, index) => `Tour ${index}`);
    await openGallery({ tours: buildShownTours(...titles) });

    await screen.findByText('400 of 400 tours shown');

    expect(getShownTitles().length).toBeLessThan(50);
  });
});

describe('choosing tours', () => {
  const buildHiddenTours = () => [
    buildTour({ title: 'Café Müller' }),
    buildTour({ title: 'Loft' }),
  ];

  it('adds a pressed tour', async () => {
    await openGallery({ tours: buildHiddenTours() });

    await press('Choose tours');
    await press('Loft', 'checkbox');
    await press('Done');

    await waitFor(() => expect(getShownTitles()).toEqual(['Loft']));
  });

  it('applies Show all to the search results only', async () => {
    const { server } = await openGallery({ tours: buildHiddenTours() });

    await press('Choose tours');
    await fillField('Search your tours', 'cafe');
    await press('Show all');
    await press('Show tours');

    await waitFor(() =>
      expect(server.state.tours.map((tour) => tour.inGallery)).toEqual([true, false]),
    );
  });
});
