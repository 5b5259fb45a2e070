import { screen, waitFor } from '@testing-library/react-native';

import { createFakePushGateway } from '../fake-push-gateway';
import { getCurrentRoute, press } from '../render-app';
import { setUpServer } from './harness';

const server = setUpServer();

it('7. Reminder without duplicates', async () => {
  await server.setClock('2030-03-01T06:00:00Z');
  const owner = await server.createOwner();
  const pushGateway = createFakePushGateway({ token: 'phone' });
  const { services } = await server.renderApp({ user: owner, services: { pushGateway } });
  const put = jest.spyOn(services.api, 'put');
  await waitFor(() => expect(put).toHaveBeenCalledWith('/me/push-token', expect.anything()));
  await put.mock.results[0].value;
  const client = await owner.post('/clients', { name: 'Oakline Realty' });
  const tour = await owner.post('/tours', {
    url: 'https://tours.example/smith-loft',
    title: 'Smith loft',
    clientId: client.id,
    termEndDate: '2030-03-08',
  });

  await server.runJob('reminders');
  await server.runJob('reminders');

  const body = "Tour 'Smith loft' ends in 7 days — invoice Oakline Realty.";
  expect(await server.getPushes('phone')).toEqual([{ token: 'phone', title: 'Renewal due', body }]);
  await press(/^Alerts/);
  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  await press(/ends in 7 days — invoice Oakline Realty/);
  expect(getCurrentRoute()).toMatchObject({ name: 'TourDetail', params: { tourId: tour.id } });
});
