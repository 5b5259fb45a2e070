import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';

import { buildStudio } from '../../../test/api/account-factory';
import { buildAlert } from '../../../test/api/alert-factory';
import { createFakeServer } from '../../../test/api/fake-server';
import { buildTour } from '../../../test/api/tour-factory';
import { createFakePushGateway } from '../../../test/fake-push-gateway';
import { setAirplaneMode } from '../../../test/network';
import {
  getCurrentRoute,
  navigate,
  press,
  renderApp,
  waitForCachedText,
} from '../../../test/render-app';

const FREE_STUDIO = buildStudio({ plan: 'free' });
const NOTICE = 'Notifications are off. Badges in the app still work.';
const tour = buildTour({ title: 'Smith loft' });

function renderAlerts(state) {
  return renderApp({ server: createFakeServer(state), route: ['Alerts'] });
}

async function renderWithGateway(gatewayOptions, state = {}) {
  const pushGateway = createFakePushGateway(gatewayOptions);
  const server = createFakeServer({ tours: [tour], ...state });
  await renderApp({ server, services: { pushGateway } });
  await screen.findByRole('button', { name: /^Alerts/ });
  return { pushGateway, server };
}

describe('the Alerts screen', () => {
  it('opens from the bell, which shows the unread count', async () => {
    const alerts = [buildAlert(), buildAlert(), buildAlert({ isRead: true })];
    await renderApp({ server: createFakeServer({ alerts }) });

    await press('Alerts, 2 unread');

    expect(await screen.findByText('2 unread')).toBeOnTheScreen();
  });

  it("opens an alert's tour and marks the alert read", async () => {
    const { server } = await renderAlerts({
      tours: [tour],
      alerts: [buildAlert({ tourId: tour.id })],
    });

    await press(/^Unread, Renewal due/);

    expect(getCurrentRoute()).toMatchObject({ name: 'TourDetail', params: { tourId: tour.id } });
    await waitFor(() => expect(server.state.alerts[0].isRead).toBe(true));
  });

  it('marks every alert read', async () => {
    await renderAlerts({ alerts: [buildAlert(), buildAlert()] });

    await press('Mark all read');

    expect(await screen.findByText('All read')).toBeOnTheScreen();
  });

  it('says that an offline tour is back online', async () => {
    await renderAlerts({ alerts: [buildAlert({ kind: 'offline', resolution: 'back_online' })] });

    expect(await screen.findByText('Back online')).toBeOnTheScreen();
  });

  it('requests the next page at the end of the list', async () => {
    const { server } = await renderAlerts({
      alerts: Array.from({ length: 51 }, () => buildAlert()),
    });
    await screen.findByText('51 unread');

    await act(async () => fireEvent(screen.UNSAFE_getAllByType(FlashList).at(-1), 'endReached'));

    expect(server.getRequests('get', '/alerts').at(-1).query).toEqual({ cursor: '50' });
  });

  it('leads to the lead times when there are no alerts', async () => {
    await renderAlerts({ alerts: [] });

    await press('Choose lead times');

    expect(getCurrentRoute().name).toBe('LeadTimes');
  });

  it('shows a failed load as an error that can be retried', async () => {
    const server = createFakeServer({ alerts: [buildAlert()] });
    const restoreRoute = server.fail('get', '/alerts');
    await renderApp({ server, route: ['Alerts'] });
    await screen.findByText('Server error.');

    restoreRoute();
    await press('Retry');

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  });

  it('shows the saved alerts after an offline cold start, without Mark all read', async () => {
    const { restart } = await renderAlerts({ alerts: [buildAlert()] });
    await waitForCachedText('Renewal due');

    await setAirplaneMode(true);
    await restart();
    await navigate('Alerts');

    expect(await screen.findByText('Showing saved alerts.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
  });

  it('leads to Plans on Free', async () => {
    await renderAlerts({ studio: FREE_STUDIO });

    await press('See plans');

    expect(getCurrentRoute().name).toBe('Plans');
  });

  it('keeps earlier alerts after a downgrade', async () => {
    await renderAlerts({ studio: FREE_STUDIO, alerts: [buildAlert()] });

    expect(await screen.findByText('Renewal due')).toBeOnTheScreen();
    expect(screen.getByText('New alerts come with Pro and Studio.')).toBeOnTheScreen();
  });
});

describe('push registration', () => {
  it('asks for permission on a paid plan and sends the token', async () => {
    const { server } = await renderWithGateway({ permission: 'undetermined' });

    await waitFor(() => expect(server.state.pushToken).toBe('test-device'));
  });

  it('does not ask for permission on Free', async () => {
    const state = { studio: FREE_STUDIO };
    const { pushGateway } = await renderWithGateway({ permission: 'undetermined' }, state);

    await navigate('Alerts');
    await screen.findByText('Alerts come with Pro and Studio.');

    expect(pushGateway.register).not.toHaveBeenCalled();
  });

  it("removes the server's token when permission is denied", async () => {
    const { server } = await renderWithGateway({ permission: 'denied' }, { pushToken: 'earlier' });

    await waitFor(() => expect(server.state.pushToken).toBeNull());
  });

  it('tries a failed registration again on reconnect', async () => {
    const server = createFakeServer();
    const restoreRoute = server.fail('put', '/me/push-token');
    await renderApp({ server });
    await waitFor(() => expect(server.getRequests('put', '/me/push-token')).toHaveLength(1));

    restoreRoute();
    await setAirplaneMode(true);
    await setAirplaneMode(false);

    await waitFor(() => expect(server.state.pushToken).toBe('test-device'));
  });

  it('shows the notice in Settings after the prompt is refused', async () => {
    await renderWithGateway({ permission: 'undetermined', promptAnswer: 'denied' });

    await navigate('Tabs', { screen: 'Settings' });

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });

  it('sends the token once notifications are turned on from the notice', async () => {
    const { server } = await renderWithGateway({ permission: 'denied' });
    await navigate('Tabs', { screen: 'Settings' });

    await press('Turn on');

    await waitFor(() => expect(server.state.pushToken).toBe('test-device'));
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

describe('a push', () => {
  const TOUR_ROUTE = { name: 'TourDetail', params: { tourId: tour.id } };

  it('updates the unread count when it arrives', async () => {
    const { pushGateway, server } = await renderWithGateway();
    server.state.alerts = [buildAlert()];

    await act(async () => pushGateway.simulateReceive({ tourId: tour.id }));

    expect(await screen.findByRole('button', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
  });

  it('opens its tour when it is tapped', async () => {
    const { pushGateway } = await renderWithGateway();

    await act(async () => pushGateway.simulateTap({ tourId: tour.id }));

    expect(getCurrentRoute()).toMatchObject(TOUR_ROUTE);
  });

  it('opens its tour when the tap starts the app', async () => {
    const pushGateway = createFakePushGateway({ launchPush: { tourId: tour.id } });

    await renderApp({ server: createFakeServer({ tours: [tour] }), services: { pushGateway } });

    await screen.findByRole('button', { name: 'Back' });
    expect(getCurrentRoute()).toMatchObject(TOUR_ROUTE);
  });

  it('opens Alerts when it is a summary', async () => {
    const { pushGateway } = await renderWithGateway();

    await act(async () => pushGateway.simulateTap({ tourId: null }));

    expect(getCurrentRoute().name).toBe('Alerts');
  });
});
