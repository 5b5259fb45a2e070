import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildPairedBrowser } from '../../../../test/api/extension-handlers';
import { createFakeServer, createProblem } from '../../../../test/api/fake-server';
import { setAirplaneMode } from '../../../../test/network';
import { press, renderApp } from '../../../../test/render-app';

jest.mock('expo-clipboard');

const POLL_TIMEOUT = { timeout: 20_000 };

function renderScreen(server = createFakeServer()) {
  return renderApp({ server, route: ['Extension'] });
}

function createPairedServer(overrides) {
  return createFakeServer({ pairedBrowsers: [buildPairedBrowser(overrides)] });
}

it('says that no browser is connected yet', async () => {
  await renderScreen();

  expect(await screen.findByText('None yet. Get a code to connect one.')).toBeOnTheScreen();
});

it('shows a code with its countdown', async () => {
  await renderScreen();

  await press('Get a code');

  expect(await screen.findByText('K7QM-4XW2')).toBeOnTheScreen();
  expect(screen.getByText(/expires in (10:00|9:\d\d)/)).toBeOnTheScreen();
});

it('copies the code', async () => {
  await renderScreen();
  await press('Get a code');

  await press('Copy pairing code K7QM-4XW2');

  expect(setStringAsync).toHaveBeenCalledWith('K7QM-4XW2');
});

it('replaces an expired code with an offer of a new one', async () => {
  const { server } = await renderScreen();
  server.on('post', '/pairing-codes', () => ({ code: 'K7QM-4XW2', expiresInSeconds: 1 }));

  await press('Get a code');

  expect(await screen.findByText('That code has expired', {}, POLL_TIMEOUT)).toBeOnTheScreen();
  expect(screen.queryByText('K7QM-4XW2')).not.toBeOnTheScreen();
});

it('confirms by itself when the code has been used', async () => {
  const { server } = await renderScreen(createPairedServer());
  await press('Get a code');
  await screen.findByText('K7QM-4XW2');

  server.state.pairedBrowsers.unshift(buildPairedBrowser({ id: 'new', name: 'Edge on Windows' }));

  expect(
    await screen.findByText('Edge on Windows is connected', {}, POLL_TIMEOUT),
  ).toBeOnTheScreen();
});

it('says why a code could not be issued', async () => {
  const { server } = await renderScreen();
  server.fail('post', '/pairing-codes', createProblem(500, 'Something went wrong on our side.'));

  await press('Get a code');

  expect(await screen.findByText('Something went wrong on our side.')).toBeOnTheScreen();
});

it('names the teammate who connected a browser', async () => {
  await renderScreen(createPairedServer({ userId: 'teammate', userName: 'Sam Okafor' }));

  expect(await screen.findByText('Connected by Sam Okafor')).toBeOnTheScreen();
});

it('disconnects a browser after a confirmation', async () => {
  const { server } = await renderScreen(createPairedServer());

  await press('Disconnect Chrome on Mac');
  await press('Disconnect');

  expect(await screen.findByText('None yet. Get a code to connect one.')).toBeOnTheScreen();
  expect(server.state.pairedBrowsers).toEqual([]);
});

it('removes a browser that has already disconnected itself', async () => {
  const { server } = await renderScreen(createPairedServer());
  server.fail('delete', '/paired-browsers/{id}', createProblem(404, 'Not found.'));

  await press('Disconnect Chrome on Mac');
  await press('Disconnect');

  expect(await screen.findByText('None yet. Get a code to connect one.')).toBeOnTheScreen();
});

it('keeps the browser and says why when disconnecting fails', async () => {
  const { server } = await renderScreen(createPairedServer());
  server.fail('delete', '/paired-browsers/{id}', createProblem(500, 'Server error.'));

  await press('Disconnect Chrome on Mac');
  await press('Disconnect');

  expect(await screen.findByText('Server error.')).toBeOnTheScreen();
  expect(server.state.pairedBrowsers).toHaveLength(1);
});

it('loads the list again on Retry', async () => {
  const server = createPairedServer();
  const restoreRoute = server.fail('get', '/paired-browsers');
  await renderScreen(server);
  await screen.findByText('Server error.');
  restoreRoute();

  await press('Retry');

  expect(await screen.findByText('Chrome on Mac')).toBeOnTheScreen();
});

it('disables pairing and disconnecting while offline', async () => {
  await renderScreen(createPairedServer());
  await screen.findByText('Chrome on Mac');

  setAirplaneMode(true);

  expect(screen.getByRole('button', { name: 'Get a code' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Disconnect Chrome on Mac' })).toBeDisabled();
});
