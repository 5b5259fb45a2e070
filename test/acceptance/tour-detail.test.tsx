import { screen } from '@testing-library/react-native';

import { press } from '../render-app';
import { setUpServer } from './harness';

const server = setUpServer();

it('5. Mark renewed', async () => {
  const owner = await server.createOwner();
  const { id } = await owner.post('/tours', {
    url: 'https://tours.example/smith-loft',
    title: 'Smith loft',
    termEndDate: '2025-03-01',
    termMonths: 12,
  });
  await server.renderApp({ user: owner });

  await press(/^Smith loft/);
  await press('Mark renewed');
  await press('Confirm renewal');

  expect(await screen.findByText('Mar 1, 2025 to Mar 1, 2026')).toBeOnTheScreen();
  expect(await owner.get(`/tours/${id}`)).toMatchObject({
    termEndDate: '2026-03-01',
    invoiceStatus: 'to_invoice',
  });
  expect((await owner.get(`/tours/${id}/renewals`)).items).toMatchObject([
    { previousEnd: '2025-03-01', newEnd: '2026-03-01' },
  ]);
});
