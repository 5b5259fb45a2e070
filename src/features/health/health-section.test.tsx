import { screen, waitFor } from '@testing-library/react-native';

import { buildStudio } from '../../../test/api/account-factory';
import { createFakeServer, createProblem } from '../../../test/api/fake-server';
import { buildHealthCheck } from '../../../test/api/health-handlers';
import { buildTour } from '../../../test/api/tour-factory';
import { setAirplaneMode } from '../../../test/network';
import { getCurrentRoute, press, renderApp } from '../../../test/render-app';

const CHECKS_PATH = '/tours/{id}/health-checks';
const CHECKED_AT = '2026-01-01T12:00:00.000Z';
const PASSED = {};
const NOT_FOUND = { result: 'failed', ok: false, httpStatus: 404, error: 'http_error' };
const CHALLENGED = { result: 'inconclusive', ok: false, httpStatus: 403, error: 'bot_challenge' };

function createServer({ tour: tourFields = {}, checks = [PASSED], plan = 'pro' } = {}) {
  const tour = buildTour({ lastCheckedAt: CHECKED_AT, ...tourFields });
  const healthChecks = checks.map((check) => buildHealthCheck(tour.id, check));
  return createFakeServer({ studio: buildStudio({ plan }), tours: [tour], healthChecks });
}

async function renderTourDetail(server) {
  await renderApp({ server, route: ['TourDetail', { tourId: server.state.tours[0].id }] });
  await screen.findByText('Health');
}

describe('history', () => {
  it('summarizes the last 10 checks', async () => {
    await renderTourDetail(createServer({ checks: [...Array(9).fill(PASSED), NOT_FOUND] }));

    expect(await screen.findByText('9 of the last 10 checks passed')).toBeOnTheScreen();
  });

  it('lists every check with its cause on request', async () => {
    await renderTourDetail(createServer({ checks: [...Array(9).fill(PASSED), NOT_FOUND] }));

    await press('Show all 10 checks');

    expect(screen.getAllByText('Responded normally')).toHaveLength(9);
    expect(screen.getByText('The page was not found')).toBeOnTheScreen();
  });

  it('shows an inconclusive check as "Couldn’t check" and not as an outage', async () => {
    const tour = { inconclusiveSince: CHECKED_AT };

    await renderTourDetail(createServer({ tour, checks: [CHALLENGED] }));

    expect(await screen.findByText('The host blocks automatic checks')).toBeOnTheScreen();
    expect(screen.getByText(/doesn’t mean that the tour is down/)).toBeOnTheScreen();
  });

  it('warns after the first failure', async () => {
    await renderTourDetail(createServer({ tour: { consecutiveFailures: 1 }, checks: [NOT_FOUND] }));

    expect(await screen.findByText('Last check failed')).toBeOnTheScreen();
  });

  it('shows the first check of a new tour when it arrives', async () => {
    const server = createServer({ tour: { health: 'unknown', lastCheckedAt: null }, checks: [] });
    const [tour] = server.state.tours;
    await renderTourDetail(server);
    await screen.findByText('Waiting for the first check');

    Object.assign(tour, { health: 'online', lastCheckedAt: CHECKED_AT });
    server.state.healthChecks.push(buildHealthCheck(tour.id));

    expect(await screen.findByText('Online', {}, { timeout: 15_000 })).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const server = createServer();
    const restore = server.fail('get', CHECKS_PATH, createProblem(500, 'Server error.'));
    await renderTourDetail(server);
    await screen.findByText('Couldn’t load the recent checks');
    restore();

    await press('Retry');

    expect(await screen.findByText('Responded normally')).toBeOnTheScreen();
  });
});

describe('Check now', () => {
  it('shows the new check and the new health', async () => {
    const tour = { health: 'offline', consecutiveFailures: 2 };
    await renderTourDetail(createServer({ tour, checks: [NOT_FOUND, NOT_FOUND] }));

    await press('Check now');

    expect(await screen.findByText('1 of the last 3 checks passed')).toBeOnTheScreen();
    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  it('shows the reason when it is rate-limited', async () => {
    const server = createServer();
    server.fail('post', CHECKS_PATH, createProblem(429, 'Too many attempts.'));
    await renderTourDetail(server);

    await press('Check now');

    expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
  });

  it('is disabled without a connection', async () => {
    await renderTourDetail(createServer());

    await setAirplaneMode(true);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Check now' })).toBeDisabled());
  });
});

it('clears "Check link" on Looks fine', async () => {
  await renderTourDetail(createServer({ tour: { isSoft404: true } }));

  await press('Looks fine');

  expect(await screen.findByText('Online')).toBeOnTheScreen();
  expect(screen.queryByText('Check link')).not.toBeOnTheScreen();
});

it('leads to Plans on the Free plan, without requesting checks', async () => {
  const server = createServer({ plan: 'free' });
  await renderTourDetail(server);

  await press('See plans');

  expect(getCurrentRoute().name).toBe('Plans');
  expect(server.getRequests('get', CHECKS_PATH)).toEqual([]);
});

it('offers no check for an archived tour', async () => {
  await renderTourDetail(createServer({ tour: { isArchived: true } }));

  expect(screen.getByText('Archived tours are not checked.')).toBeOnTheScreen();
  expect(screen.queryByText('Check now')).not.toBeOnTheScreen();
});
