import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createFakeServer, createProblem } from '../../../test/api/fake-server';
import { press, renderApp } from '../../../test/render-app';

describe('Sign in', () => {
  it('exchanges the Google ID token for a session and opens Attention', async () => {
    const { server } = await renderApp({ isSignedIn: false });

    await press('Continue with Google');

    expect(await screen.findByRole('tab', { name: 'Attention' })).toBeSelected();
    expect(server.getRequests('post', '/auth/google')[0].body).toEqual({ idToken: 'id-token' });
  });

  it('sends nothing when the account chooser is dismissed', async () => {
    const googleSignIn = { requestIdToken: async () => null };
    const { server } = await renderApp({ isSignedIn: false, services: { googleSignIn } });

    await press('Continue with Google');

    expect(
      await screen.findByRole('button', { name: 'Continue with Google', disabled: false }),
    ).toBeOnTheScreen();
    expect(server.getRequests('post', '/auth/google')).toEqual([]);
  });

  it('shows the reason and stores no session when the server refuses the token', async () => {
    const server = createFakeServer();
    server.fail('post', '/auth/google', createProblem(401, 'Verify your e-mail address first.'));
    await renderApp({ server, isSignedIn: false });

    await press('Continue with Google');

    expect(await screen.findByText('Verify your e-mail address first.')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('session')).toBeNull();
  });

  it('stays signed in after a restart', async () => {
    const app = await renderApp({ isSignedIn: false });
    await press('Continue with Google');
    await screen.findByRole('tab', { name: 'Attention' });

    await app.restart();

    expect(await screen.findByRole('tab', { name: 'Attention' })).toBeOnTheScreen();
  });
});
