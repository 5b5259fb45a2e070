import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import { buildMe, buildStudio, buildTokens } from '../test/api/account-factory';
import { createFakeServer, createProblem } from '../test/api/fake-server';
import { buildTour } from '../test/api/tour-factory';
import { setAirplaneMode } from '../test/network';
import {
  fillField,
  getCurrentRoute,
  press,
  renderApp,
  waitForCachedText,
} from '../test/render-app';
import { App } from './app';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const findSignInButton = () => screen.findByRole('button', { name: 'Continue with Google' });

async function renderAppWithCachedTour() {
  const app = await renderApp({
    server: createFakeServer({ tours: [buildTour({ title: 'Smith loft' })] }),
  });
  await waitForCachedText('Smith loft');
  return app;
}

describe('without a connection', () => {
  it('recovers by itself when the connection returns', async () => {
    const { server, restart } = await renderAppWithCachedTour();
    setAirplaneMode(true);
    await restart();
    await screen.findByText("You're offline");
    server.state.tours = [buildTour({ title: 'Harbor villa' })];

    setAirplaneMode(false);

    expect(await screen.findByText('Harbor villa')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New tour' })).toBeEnabled();
  });

  it('recovers by itself when the server answers again', async () => {
    const { server, restart } = await renderAppWithCachedTour();
    server.isReachable = false;
    await restart();
    await screen.findByText("You're offline");

    server.isReachable = true;

    await waitFor(() => expect(screen.queryByText("You're offline")).not.toBeOnTheScreen());
  });

  it('keeps the cached list through a second offline cold start', async () => {
    const { restart } = await renderAppWithCachedTour();
    setAirplaneMode(true);
    await restart();
    await screen.findByText("You're offline");

    await restart();

    expect(await screen.findByText('Smith loft')).toBeOnTheScreen();
  });

  it('shows the cause when nothing is cached', async () => {
    setAirplaneMode(true);

    await renderApp();

    expect(await screen.findByText(/Panokeep can’t be reached/)).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('shows the cached list when the refresh ends in a 500', async () => {
    const { server, services, restart } = await renderAppWithCachedTour();
    await services.api.sessionStore.save(buildTokens({ lifetimeSeconds: 0 }));
    server.fail('post', '/auth/refresh');

    await restart();

    await waitFor(() => expect(server.getRequests('post', '/auth/refresh')).not.toEqual([]));
    expect(await screen.findByText('Smith loft')).toBeOnTheScreen();
  });

  it('returns to Sign in and clears storage when the refresh is rejected', async () => {
    const { server, restart } = await renderAppWithCachedTour();
    server.fail('get', '/me', createProblem(401, 'Sign in again.'));
    server.fail('post', '/auth/refresh', createProblem(401, 'Sign in again.'));

    await restart();

    await findSignInButton();
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it("never shows one account's cache to another", async () => {
    const { services, restart } = await renderAppWithCachedTour();
    setAirplaneMode(true);
    await services.api.sessionStore.save(buildTokens({ userId: 'user-2' }));

    await restart();

    expect(await screen.findByText('Couldn’t open your studio')).toBeOnTheScreen();
  });

  it('starts normally when the cache is corrupt', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await AsyncStorage.setItem('query-cache:00', '{"timestamp":');

    await renderApp();

    expect(await screen.findByText('No tours yet')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  function renderStudioSetup() {
    const server = createFakeServer({ me: buildMe({ role: null, studioId: null }) });
    return renderApp({ server });
  }

  it("ends this device's session on the server, which holds its push token", async () => {
    const { server, services } = await renderStudioSetup();
    const { refreshToken } = await services.api.sessionStore.load();

    await press('Use another account');

    await findSignInButton();
    expect(server.getRequests('post', '/auth/sign-out')[0].body).toEqual({ refreshToken });
  });

  it('clears the tokens and the cache, also without a connection', async () => {
    await renderStudioSetup();
    await waitForCachedText('maya@northlens.example');
    setAirplaneMode(true);

    await press('Use another account');

    await findSignInButton();
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });
});

describe('refusals', () => {
  async function submitClientForm(problem) {
    const server = createFakeServer();
    server.fail('post', '/clients', problem);
    await renderApp({ server, route: ['ClientForm'] });
    await fillField('Name', 'Oakline Realty');
    await press('Save client');
  }

  it('opens Plans with the reason of a 402', async () => {
    await submitClientForm(createProblem(402, 'Client records need Pro.'));

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'Plans',
        params: { reason: 'Client records need Pro.' },
      }),
    );
  });

  it('shows the message of a 403', async () => {
    await submitClientForm(createProblem(403, 'Only the owner can do this.'));

    expect(await screen.findByText('Only the owner can do this.')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('opens the tour form from the plus button', async () => {
    await renderApp();

    await press('New tour');

    expect(getCurrentRoute().name).toBe('TourForm');
  });

  it('opens Plans from the plus button at the tour limit', async () => {
    await renderApp({
      server: createFakeServer({ studio: buildStudio({ plan: 'free', tourCount: 10 }) }),
    });

    await press('New tour');

    expect(getCurrentRoute().name).toBe('Plans');
  });

  it('opens the tour of a link that launched the app, after sign-in', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('panokeep://tours/tour-1');
    const server = createFakeServer({ tours: [buildTour({ id: 'tour-1' })] });
    await renderApp({ server, isSignedIn: false });

    await press('Continue with Google');

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'TourDetail', params: { tourId: 'tour-1' } }),
    );
  });

  it('ignores a reason in a link to Plans', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('panokeep://plans?reason=Call+us');

    await renderApp();

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Plans'));
    expect(getCurrentRoute().params?.reason).toBeUndefined();
  });
});

describe('render errors', () => {
  it('hides the splash screen when the first render fails', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    SplashScreen.hide.mockClear();

    render(<App services={{}} />);

    await screen.findByText('Something went wrong');
    consoleError.mockRestore();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('shows an error screen whose Retry reloads the data', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const server = createFakeServer({ studio: buildStudio({ name: { isRenderable: false } }) });
    await renderApp({ server });
    await screen.findByText('Something went wrong');
    consoleError.mockRestore();
    server.state.studio = buildStudio();

    await press('Retry');

    expect(await screen.findByText('North Lens')).toBeOnTheScreen();
  });
});
