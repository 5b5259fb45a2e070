import { screen, waitFor } from '@testing-library/react-native';

import { press } from '../render-app';
import { setUpServer } from './harness';

const server = setUpServer();

it('completes imported links from a spreadsheet with an ambiguous date', async () => {
  const owner = await server.createOwner();
  await owner.post('/imports/links', {
    links: [{ url: 'https://tours.example/loft', title: 'Smith loft' }],
  });
  const { services } = await server.renderApp({ user: owner, route: ['Import'] });
  services.files.setPickedFile(
    'Renewals.csv',
    'Property;Kunde;Link;Expires;Fee\nSmith loft;Oakline Realty;tours.example/loft;06/03/2030;86,40 €',
  );

  await press('Pick a spreadsheet');
  await press('Continue');
  await press('March 6, 2030', 'radio');
  await press('Preview');
  await press('Update 1 tour');
  await press('View tours');

  expect(await screen.findByText('Oakline Realty • tours.example')).toBeOnTheScreen();
  expect((await owner.get('/tours')).items).toMatchObject([
    { title: 'Smith loft', termEndDate: '2030-03-06', renewalPrice: '86.40', currency: 'EUR' },
  ]);
});

it('imports a shared tours export into another studio', async () => {
  const [owner, newOwner] = [await server.createOwner(), await server.createOwner()];
  const values = {
    title: '=1+1',
    termEndDate: '2030-03-06',
    renewalPrice: '90.00',
    isArchived: true,
  };
  await owner.post('/tours', { url: 'https://tours.example/loft', ...values });
  const { files } = (await server.renderApp({ user: owner, route: ['Export'] })).services;
  await press('Share tours');
  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  files.setPickedFile(files.sharedFiles[0].fileName, files.sharedFiles[0].content);
  screen.unmount();
  await server.renderApp({ user: newOwner, route: ['Import'], services: { files } });

  await press('Pick a spreadsheet');
  await press('Continue');
  await press('Import 1 tour');

  await screen.findByText('1 tour added');
  expect((await newOwner.get('/tours')).items).toMatchObject([values]);
});
