import { act, screen, waitFor } from '@testing-library/react-native';

import { buildStudio } from '../../../../test/api/account-factory';
import { createFakeServer, createProblem } from '../../../../test/api/fake-server';
import { setAirplaneMode } from '../../../../test/network';
import { press, renderApp } from '../../../../test/render-app';

const openExport = (server = createFakeServer()) => renderApp({ server, route: ['Export'] });

it('hands the file to the share sheet on Free', async () => {
  const { services } = await openExport(
    createFakeServer({ studio: buildStudio({ plan: 'free' }) }),
  );

  await press('Share clients');

  await waitFor(() =>
    expect(services.files.sharedFiles).toEqual([{ fileName: 'clients.csv', content: 'Title\r\n' }]),
  );
});

it('disables an export that has no rows', async () => {
  await openExport();

  expect(await screen.findByRole('button', { name: 'Share renewals' })).toBeDisabled();
});

it('says so when there is nothing to export', async () => {
  await openExport(createFakeServer({ exportCounts: { tours: 0, clients: 0, renewals: 0 } }));

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

it('shows a failed download', async () => {
  const { server } = await openExport();
  server.fail('get', '/exports/{kind}', createProblem(500, 'Failed.'));

  await press('Share tours');

  expect(await screen.findByText('Failed.')).toBeOnTheScreen();
});

it('loads on Retry after a failure', async () => {
  const server = createFakeServer();
  const restore = server.fail('get', '/exports', createProblem(500, 'Failed.'));
  await openExport(server);
  await screen.findByText('Failed.');
  restore();

  await press('Retry');

  expect(await screen.findByText('48 rows')).toBeOnTheScreen();
});

it('is disabled offline', async () => {
  await openExport();
  await screen.findByText('48 rows');

  await act(async () => setAirplaneMode(true));

  expect(screen.getByRole('button', { name: 'Share tours' })).toBeDisabled();
});
