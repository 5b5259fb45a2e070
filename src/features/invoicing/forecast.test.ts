import { buildTour } from '../../../test/api/tour-factory';
import { getForecasts } from './forecast';

const buildForecasts = (tours) =>
  getForecasts(
    tours.map((tour) => buildTour({ renewalPrice: '100.00', termMonths: 12, ...tour })),
    '2027-01-10',
  );

const getRenewalMonths = (tour) =>
  buildForecasts([tour])
    .flatMap(({ months }) => months)
    .flatMap(({ date, renewals }) => renewals.map(() => date.slice(0, 7)));

it.each([
  ['a 12-month term once', { termEndDate: '2027-01-15' }, ['2027-01']],
  ['a 6-month term twice', { termEndDate: '2027-03-31', termMonths: 6 }, ['2027-03', '2027-09']],
  [
    'a tour without a term length once',
    { termEndDate: '2027-12-31', termMonths: null },
    ['2027-12'],
  ],
  ['an expired tour now and on its date', { termEndDate: '2024-11-20' }, ['2027-01', '2027-11']],
  ['no term that ends after 12 months', { termEndDate: '2028-01-01' }, []],
  ['no archived tour', { termEndDate: '2027-01-15', isArchived: true }, []],
  ['no undated tour', {}, []],
])('counts %s', (_name, tour, expected) => {
  expect(getRenewalMonths(tour)).toEqual(expected);
});

it('gives each currency its own forecast, the most renewals first', () => {
  const forecasts = buildForecasts([
    { termEndDate: '2027-02-01', currency: 'EUR' },
    { termEndDate: '2027-01-31', termMonths: 1, renewalPrice: '9.99' },
  ]);

  expect(forecasts.map(({ total }) => total)).toEqual([
    { amount: '119.88', currency: 'USD' },
    { amount: '100.00', currency: 'EUR' },
  ]);
});

it('counts a tour without a price once, however often it renews', () => {
  const [result] = buildForecasts([
    { termEndDate: '2027-02-01', termMonths: 3, renewalPrice: null },
  ]);

  expect(result).toMatchObject({ renewalCount: 4, unpricedTourCount: 1 });
});
