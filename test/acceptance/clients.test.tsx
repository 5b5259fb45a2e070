import { fireEvent, screen } from '@testing-library/react-native';

import { press } from '../render-app';
import { setUpServer } from './harness';

const server = setUpServer();

async function openClientWithTwoTours() {
  const owner = await server.createOwner();
  const client = await owner.post('/clients', { name: 'Oakline Realty' });
  const otherClient = await owner.post('/clients', { name: 'Crestview Homes' });
  for (const title of ['Loft', 'Villa']) {
    await owner.post('/tours', {
      url: `https://tours.example/${title}`,
      title,
      clientId: client.id,
    });
  }
  await server.renderApp({ user: owner, route: ['ClientDetail', { clientId: client.id }] });
  return { owner, otherClient };
}

it('8. Client deletion guard', async () => {
  const { owner } = await openClientWithTwoTours();

  await press('Delete client');
  await press('Reassign and delete');

  expect(screen.getByText(/can't be deleted with 2 tours assigned/)).toBeOnTheScreen();
  expect(screen.getByText('Choose who takes over the tours.')).toBeOnTheScreen();
  expect((await owner.get('/clients')).items).toHaveLength(2);
});

it('reassigns the tours and deletes the client in one step', async () => {
  const { owner, otherClient } = await openClientWithTwoTours();

  await press('Delete client');
  fireEvent(await screen.findByTestId('Move tours to picker'), 'valueChange', otherClient.id);
  await press('Reassign and delete');

  await screen.findByText('Oakline Realty deleted');
  const { items } = await owner.get('/tours');
  expect(items.map((tour) => tour.clientName)).toEqual(['Crestview Homes', 'Crestview Homes']);
});
