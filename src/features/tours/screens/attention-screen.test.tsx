import { screen, waitFor } from '@testing-library/react-native';

import { buildStudio } from '../../../../test/api/account-factory';
import { createFakeServer } from '../../../../test/api/fake-server';
import { buildTour, getDateInDays } from '../../../../test/api/tour-factory';
import { setAirplaneMode } from '../../../../test/network';
import { fillField, getCurrentRoute, press, renderApp } from '../../../../test/render-app';
import { getRowTitles } from '../../../../test/tour-list';

const SEARCH_LABEL = 'Search title or client';

async function renderTours(tours, studio = {}) {
  const server = createFakeServer({ tours: tours.map(buildTour), studio: buildStudio(studio) });
  await renderApp({ server });
  await screen.findByLabelText(SEARCH_LABEL);
  return server;
}

describe('loading', () => {
  it('shows a skeleton until the tours arrive', async () => {
    const server = createFakeServer();
    server.on('get', '/tours', () => new Promise(() => {}));

    await renderApp({ server });

    await screen.findByRole('heading', { name: 'Attention' });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('offers Import when there are no tours', async () => {
    await renderApp();

    await press('Import your existing library');

    expect(getCurrentRoute().name).toBe('Import');
  });

  it('shows a failed load as an error, and recovers on Retry', async () => {
    const server = createFakeServer({ tours: [buildTour()] });
    const restoreRoute = server.fail('get', '/tours');
    await renderApp({ server });
    await screen.findByText("Couldn't load your tours");

    restoreRoute();
    await press('Retry');

    expect(await screen.findByText('Smith loft')).toBeOnTheScreen();
  });

  it('loads every page', async () => {
    const server = createFakeServer();
    server.on('get', '/tours', ({ query }) =>
      query.cursor === 'second'
        ? { items: [buildTour({ title: 'B' })], nextCursor: null }
        : { items: [buildTour({ title: 'A' })], nextCursor: 'second' },
    );

    await renderApp({ server });

    await waitFor(() => expect(getRowTitles()).toEqual(['A', 'B']));
  });

  it('renders only the visible rows of 1,000 tours', async () => {
    await renderTours(Array.from({ length: 1000 }, (_, index) => ({ title: `Tour ${index}` })));

    await screen.findByText('Tour 0');
    expect(getRowTitles().length).toBeLessThan(50);
  });
});

describe('rows', () => {
  it('describes a tour to a screen reader', async () => {
    await renderTours([{ clientName: 'Oakline Realty', termEndDate: getDateInDays(-3) }]);

    const name = 'Smith loft, Oakline Realty, Matterport, Expired 3 days ago, Expired, To invoice';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('opens the tour', async () => {
    await renderTours([{ id: 'loft' }]);

    await press(/^Smith loft/);

    expect(getCurrentRoute()).toMatchObject({ name: 'TourDetail', params: { tourId: 'loft' } });
  });

  it('counts the urgent tours in the subtitle', async () => {
    await renderTours([{ health: 'offline' }, {}, { isArchived: true }]);

    expect(screen.getByText('1 of 2 tours needs you')).toBeOnTheScreen();
  });
});

describe('search and chips', () => {
  it('finds a tour by its client, ignoring accents', async () => {
    await renderTours([{ title: 'Terrace', clientName: 'Café Müller' }, {}]);

    await fillField(SEARCH_LABEL, 'muller');

    expect(getRowTitles()).toEqual(['Terrace']);
  });

  it('clears a search without results', async () => {
    await renderTours([{}]);
    await fillField(SEARCH_LABEL, 'villa');

    await press('Clear search');

    expect(getRowTitles()).toEqual(['Smith loft']);
  });

  it('lists "Check link" tours below the offline tours', async () => {
    await renderTours([{ title: 'A', isSoft404: true }, { title: 'B', health: 'offline' }, {}]);

    await press('Offline 1');

    expect(getRowTitles()).toEqual(['B', 'A']);
    expect(screen.getByRole('heading', { name: 'Check link' })).toBeOnTheScreen();
  });

  it('lists an archived tour only under Archived', async () => {
    await renderTours([{ title: 'Sold', isArchived: true }, {}]);
    expect(getRowTitles()).toEqual(['Smith loft']);

    await press('Archived 1');

    expect(getRowTitles()).toEqual(['Sold']);
  });
});

describe('plans', () => {
  it('shows the end date without flags on Free', async () => {
    await renderTours([{ termEndDate: '2020-03-01' }], { plan: 'free' });

    const name = 'Smith loft, Matterport, Term end Mar 1, 2020';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('says what a locked chip unlocks on Free', async () => {
    await renderTours([{}], { plan: 'free' });

    await press('To invoice');

    expect(screen.getByText('See whom to invoice')).toBeOnTheScreen();
  });

  it('explains read-only tours after a downgrade', async () => {
    await renderTours([{}, { isReadOnly: true }], { plan: 'free' });

    expect(screen.getByText('1 tour is read-only')).toBeOnTheScreen();
  });
});

it('keeps the list and hides selection while offline', async () => {
  await renderTours([{}]);

  setAirplaneMode(true);

  expect(await screen.findByText(/^List from .* Editing is paused\.$/)).toBeOnTheScreen();
  expect(getRowTitles()).toEqual(['Smith loft']);
  expect(screen.queryByRole('button', { name: 'Select tours' })).toBeNull();
});
