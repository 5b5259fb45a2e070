import { buildTour } from '../../../test/api/tour-factory';
import { rankTours } from './attention';
import { getFilterChips, searchTours } from './filters';

const buildRankedTours = (tours, hasPaidFeatures = true) =>
  rankTours(tours.map(buildTour), { today: '2027-01-10', hasPaidFeatures });

const getCounts = (chips) => Object.fromEntries(chips.map(({ label, count }) => [label, count]));

it('counts each chip, with expired tours under Expiring', () => {
  const tours = buildRankedTours([
    { termEndDate: '2027-01-01', invoiceStatus: 'paid' },
    { termEndDate: '2027-01-15' },
    { health: 'offline' },
    { termEndDate: '2027-01-15', isArchived: true },
  ]);

  expect(getCounts(getFilterChips(tours, tours, true))).toEqual({
    All: 3,
    Expiring: 2,
    Offline: 1,
    'To invoice': 1,
    'Needs term date': 1,
    Archived: 1,
  });
});

it('omits the Needs term date and Archived chips when no such tour exists', () => {
  const tours = buildRankedTours([{ termEndDate: '2027-06-01' }]);

  expect(getFilterChips(tours, tours, true).map((chip) => chip.label)).toEqual([
    'All',
    'Expiring',
    'Offline',
    'To invoice',
  ]);
});

it('keeps a chip that the search empties', () => {
  expect(getCounts(getFilterChips(buildRankedTours([{}]), [], true))['Needs term date']).toBe(0);
});

it('gives paid chips no count on the Free plan', () => {
  const tours = buildRankedTours([{ termEndDate: '2027-01-15' }], false);

  expect(getCounts(getFilterChips(tours, tours, false))).toEqual({
    All: 1,
    Expiring: null,
    Offline: null,
    'To invoice': null,
  });
});

it('searches the title and the client name together', () => {
  const tours = buildRankedTours([
    { id: 'match', title: 'Smith loft', clientName: 'Oakline Realty' },
    { id: 'other', title: 'Smith loft', clientName: 'Crestview Homes' },
  ]);

  expect(searchTours(tours, 'oak loft').map(({ tour }) => tour.id)).toEqual(['match']);
});
