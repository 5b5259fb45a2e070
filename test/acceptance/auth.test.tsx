import { screen, waitFor } from '@testing-library/react-native';

import { setAirplaneMode } from '../network';
import { fillField, press, waitForCachedText } from '../render-app';
import { setUpServer } from './harness';

const server = setUpServer();

it('1. New account starts empty', async () => {
  const googleSignIn = { requestIdToken: () => server.createIdToken('nora@test.example') };
  await server.renderApp({ services: { googleSignIn } });

  await press('Continue with Google');
  await fillField('Studio name', 'Nora’s Tours');
  await fillField('Gallery address', 'north-lens');
  await screen.findByText('north-lens is available');
  await press('Create studio');

  expect(await screen.findByText('No tours yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add tour' })).toBeEnabled();
  const owner = await server.createUser('nora@test.example');
  expect(await owner.get('/studio')).toMatchObject({ name: 'Nora’s Tours', slug: 'north-lens' });
});

it('10. Offline device', async () => {
  const owner = await server.createOwner({ plan: 'free' });
  await owner.post('/tours', { url: 'https://tours.example/loft', title: 'Smith loft' });
  const app = await server.renderApp({ user: owner });
  await waitForCachedText('Smith loft');

  setAirplaneMode(true);
  await app.restart();

  expect(await screen.findByText('Smith loft')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'New tour' })).toBeDisabled());
});
