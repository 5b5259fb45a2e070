import { screen } from '@testing-library/react-native';

import { fillField, getCurrentRoute, press } from '../render-app';
import { setUpServer } from './harness';

const server = setUpServer();

it('3. Duplicate URL', async () => {
  const url = 'https://tours.example/smith-loft';
  const owner = await server.createOwner();
  const tour = await owner.post('/tours', { url, title: 'Smith loft' });
  await server.renderApp({ user: owner });

  await press('New tour');
  await fillField('Tour link', url);
  await fillField('Title', 'Copy');
  await press('Save tour');

  expect(await screen.findByText(/already in your list as 'Smith loft'/)).toBeOnTheScreen();
  expect((await owner.get('/tours')).items).toHaveLength(1);
  await press('Open Smith loft');
  expect(getCurrentRoute()).toMatchObject({ name: 'TourDetail', params: { tourId: tour.id } });
});

it('adds a tour from an embed snippet, with the title and thumbnail of its page', async () => {
  const owner = await server.createOwner();
  await server.renderApp({ user: owner });

  await press('New tour');
  await fillField('Tour link', '<iframe src="https://tours.example/smith-loft"></iframe>');
  await screen.findByDisplayValue('Smith loft');
  await fillField('Renewal price', '86,4');
  await press('Save tour');

  expect(await screen.findByRole('button', { name: /^Smith loft/ })).toBeOnTheScreen();
  expect((await owner.get('/tours')).items).toMatchObject([
    {
      url: 'https://tours.example/smith-loft',
      renewalPrice: '86.40',
      thumbnailUrl: expect.stringContaining('/thumbnails/'),
    },
  ]);
});
