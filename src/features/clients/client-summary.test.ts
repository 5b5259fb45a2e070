import { buildClient } from '../../../test/api/client-factory';
import { buildTour } from '../../../test/api/tour-factory';
import { getYearlyTotals, summarizeClient, summarizeClients } from './client-summary';

it('takes the earliest end date of the active tours as the next expiry', () => {
  const tours = [
    buildTour({ termEndDate: '2027-06-01' }),
    buildTour({ termEndDate: '2027-03-01' }),
    buildTour({ termEndDate: '2026-01-01', isArchived: true }),
    buildTour({ termEndDate: null }),
  ];

  expect(summarizeClient(buildClient(), tours)).toMatchObject({
    tourCount: 3,
    nextExpiry: '2027-03-01',
  });
});

it('sorts clients by next expiry, with undated clients last', () => {
  const clients = ['Undated', 'Later', 'Sooner'].map((name) => buildClient({ name }));
  const tours = [
    buildTour({ clientId: clients[1].id, termEndDate: '2027-06-01' }),
    buildTour({ clientId: clients[2].id, termEndDate: '2027-03-01' }),
  ];

  const names = summarizeClients(clients, tours).map(({ client }) => client.name);

  expect(names).toEqual(['Sooner', 'Later', 'Undated']);
});

it('counts a 6-month term twice in the yearly total', () => {
  const tours = [
    buildTour({ renewalPrice: '50.00', termMonths: 6, currency: 'USD' }),
    buildTour({ renewalPrice: '120.00', termMonths: 12, currency: 'USD' }),
  ];

  expect(getYearlyTotals(tours)).toEqual([{ amount: '220.00', currency: 'USD' }]);
});
