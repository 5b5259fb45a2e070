import { screen } from '@testing-library/react-native';

import { createDevApi } from '../../dev/dev-api';
import { createFakeBilling } from '../../dev/fake-billing';
import { fillField, getCurrentRoute, press } from '../render-app';
import { setUpServer } from './harness';

const server = setUpServer();

function addTour(owner, tourNumber) {
  return owner.post('/tours', {
    url: `https://tours.example/${tourNumber}`,
    title: `Tour ${tourNumber}`,
  });
}

async function createFreeOwner(tourCount) {
  const owner = await server.createOwner({ plan: 'free' });
  for (let tourNumber = 1; tourNumber <= tourCount; tourNumber++) await addTour(owner, tourNumber);
  return owner;
}

it('2. Tour limit on the free plan', async () => {
  const owner = await createFreeOwner(10);
  await server.renderApp({ user: owner });

  await press('New tour');

  expect(await screen.findByRole('button', { name: 'Continue with Pro' })).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Plans');
  expect((await owner.get('/tours')).items).toHaveLength(10);
});

it('2. Tour limit on the free plan, reached while the form is open', async () => {
  const owner = await createFreeOwner(9);
  await server.renderApp({ user: owner });
  await press('New tour');
  await fillField('Tour link', 'https://tours.example/11');
  await fillField('Title', 'Tour 11');
  await addTour(owner, 10);

  await press('Save tour');

  expect(await screen.findByText('10 of 10 tours in use')).toBeOnTheScreen();
  expect(getCurrentRoute()).toMatchObject({
    name: 'Plans',
    params: { reason: expect.stringContaining('10') },
  });
  expect((await owner.get('/tours')).items).toHaveLength(10);
});

it('11. Restore purchases', async () => {
  const owner = await createFreeOwner(0);
  const billing = createFakeBilling(createDevApi(server.url));
  await server.renderApp({ user: owner, services: { billing } });
  await press('Clients', 'tab');
  await screen.findByRole('button', { name: 'See plans' });

  await press('Settings', 'tab');
  await press('Restore purchases');

  expect(await screen.findByText('Pro plan')).toBeOnTheScreen();
  expect((await owner.get('/studio')).plan).toBe('pro');
  await press('Clients', 'tab');
  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
});
