import { screen, waitFor, within } from '@testing-library/react-native';

import { getDateInDays } from '../api/tour-factory';
import { fillField, press } from '../render-app';
import { getRowTitles } from '../tour-list';
import { setUpServer } from './harness';

const server = setUpServer();

function createTour(owner, title, fields) {
  return owner.post('/tours', { url: `https://tours.example/${title}`, title, ...fields });
}

it('4. Expiring tour ranks above an ok tour', async () => {
  const owner = await server.createOwner();
  await createTour(owner, 'Alder', { termEndDate: getDateInDays(90) });
  await createTour(owner, 'Birch', { termEndDate: getDateInDays(5) });

  await server.renderApp({ user: owner });

  await waitFor(() => expect(getRowTitles()).toEqual(['Birch', 'Alder']));
  const row = within(screen.getByRole('button', { name: /^Birch/ }));
  expect(row.getByText('Expiring')).toBeOnTheScreen();
  expect(row.getByText('To invoice')).toBeOnTheScreen();
});

it('saves a bulk price with a decimal comma, and keeps the other fields', async () => {
  const owner = await server.createOwner();
  await createTour(owner, 'Alder', { termMonths: 6 });
  await createTour(owner, 'Birch', { termMonths: 12 });
  await server.renderApp({ user: owner });
  await press('Select tours');
  await press('Select all');
  await press('Edit');

  await fillField('Renewal price', '86,4');
  await press('Apply to 2 tours');

  await screen.findByText('2 tours updated');
  expect((await owner.get('/tours')).items).toMatchObject([
    { renewalPrice: '86.40', termMonths: 6 },
    { renewalPrice: '86.40', termMonths: 12 },
  ]);
});
