import { screen, waitFor } from '@testing-library/react-native';

import { press } from '../render-app';
import { setUpServer } from './harness';

const HOUR_MS = 3_600_000;
/** Longer than the worker's one-minute schedule. */
const WORKER_WAIT_OPTIONS = { timeout: 70_000, interval: 250 };

const server = setUpServer();

it('6. Offline detection', async () => {
  const owner = await server.createOwner();
  await owner.put('/me/push-token', { token: 'offline-device' });
  await owner.post('/tours', { url: 'https://offline.example/cafe', title: 'Juniper Café' });

  await server.runJob('health-checks');
  await server.runJob('health-checks');

  expect(await server.getPushes('offline-device')).toMatchObject([
    { body: "Tour 'Juniper Café' is offline — the page was not found." },
  ]);
  await server.renderApp({ user: owner });
  await press(/^Juniper Café.*Offline/);
  expect(await screen.findByText(/Visitors may not be able to open/)).toBeOnTheScreen();
  expect((await screen.findAllByText('The page was not found'))[0]).toBeOnTheScreen();
});

it('takes a switched link offline as the clock advances, with no manual job run', async () => {
  const owner = await server.createOwner();
  const { id, url } = await owner.post('/tours', { url: 'tours.example/loft', title: 'Loft' });
  const waitForTour = (fields) =>
    waitFor(
      async () => expect(await owner.get(`/tours/${id}`)).toMatchObject(fields),
      WORKER_WAIT_OPTIONS,
    );
  await waitForTour({ health: 'online' });

  await server.http.put('/dev/links', { url, behavior: 'not_found' });
  await server.setClock(new Date(Date.now() + 7 * HOUR_MS).toISOString());
  await waitForTour({ health: 'online', consecutiveFailures: 1 });
  await server.setClock(new Date(Date.now() + 14 * HOUR_MS).toISOString());
  await waitForTour({ health: 'offline' });

  expect((await owner.get('/alerts')).items).toMatchObject([{ kind: 'offline', tourId: id }]);
}, 240_000);
