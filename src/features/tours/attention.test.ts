import fc from 'fast-check';

import { buildTour } from '../../../test/api/tour-factory';
import { PROPERTY_OPTIONS, toursArbitrary } from '../../../test/tour-arbitraries';
import { getAttention, getExpiryState, rankTours } from './attention';

const PRO = { today: '2027-01-10', hasPaidFeatures: true };
const FREE = { today: '2027-01-10', hasPaidFeatures: false };

const rankTitles = (tours, context = PRO) =>
  rankTours(tours.map(buildTour), context).map(({ tour }) => tour.title);

it.each([
  [null, 'no_date'],
  [-1, 'expired'],
  [0, 'expiring'],
  [30, 'expiring'],
  [31, 'ok'],
])('gives %s days left the expiry state %s', (daysLeft, expected) => {
  expect(getExpiryState(daysLeft)).toBe(expected);
});

describe('rankTours', () => {
  it('orders the six ranks', () => {
    const titles = rankTitles([
      { title: 'Ok', termEndDate: '2027-06-01' },
      { title: 'Undated' },
      { title: 'Expiring, paid', termEndDate: '2027-01-11', invoiceStatus: 'paid' },
      { title: 'Expiring', termEndDate: '2027-02-01' },
      { title: 'Expired', termEndDate: '2027-01-09', invoiceStatus: 'paid' },
      { title: 'Offline', termEndDate: '2028-01-01', health: 'offline' },
    ]);

    expect(titles).toEqual(['Offline', 'Expired', 'Expiring', 'Expiring, paid', 'Undated', 'Ok']);
  });

  it('sorts a rank by date, with undated tours last', () => {
    const titles = rankTitles([
      { title: 'A', health: 'offline' },
      { title: 'B', health: 'offline', termEndDate: '2027-09-01' },
      { title: 'C', health: 'offline', termEndDate: '2027-03-01' },
    ]);

    expect(titles).toEqual(['C', 'B', 'A']);
  });

  it('sorts ties by title, ignoring case and accents', () => {
    const titles = rankTitles([{ title: 'Zinc' }, { title: 'Élan' }, { title: 'alder' }]);

    expect(titles).toEqual(['alder', 'Élan', 'Zinc']);
  });

  it('sorts by date alone on the Free plan', () => {
    const tours = [
      { title: 'Undated' },
      { title: 'Offline', termEndDate: '2028-01-01', health: 'offline' },
      { title: 'June', termEndDate: '2027-06-01' },
    ];

    expect(rankTitles(tours, FREE)).toEqual(['June', 'Offline', 'Undated']);
  });

  it('gives the same order for any input order', () => {
    fc.assert(
      fc.property(toursArbitrary, (tours) => {
        expect(rankTours(tours.toReversed(), PRO)).toEqual(rankTours(tours, PRO));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never lists a later rank or date before an earlier one', () => {
    fc.assert(
      fc.property(toursArbitrary, (tours) => {
        const sortKeys = rankTours(tours, PRO).map(
          ({ tour, attention }) => `${attention.rank} ${tour.termEndDate ?? '9999'}`,
        );

        expect(sortKeys).toEqual(sortKeys.toSorted());
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getAttention', () => {
  it.each([
    ['2027-02-09', 'none', true],
    ['2027-01-09', 'to_invoice', true],
    ['2027-02-09', 'invoiced', false],
    ['2027-01-09', 'paid', false],
    ['2027-02-10', 'to_invoice', false],
    [null, 'to_invoice', false],
  ])('ending %s with status %s has isToInvoice %s', (termEndDate, invoiceStatus, expected) => {
    expect(getAttention(buildTour({ termEndDate, invoiceStatus }), PRO).isToInvoice).toBe(expected);
  });

  it.each([
    ['2027-01-15', 'current', true],
    ['2027-01-15', 'next', false],
    ['2027-06-01', 'current', false],
  ])('paid, ending %s, for the %s term is stale: %s', (termEndDate, invoiceTerm, expected) => {
    const tour = buildTour({ termEndDate, invoiceTerm, invoiceStatus: 'paid' });

    expect(getAttention(tour, PRO).isInvoiceStatusStale).toBe(expected);
  });

  it.each([
    ['on the Free plan', false, FREE],
    ['for an archived tour', true, PRO],
  ])('sets no expiry, invoice or health flag %s', (_name, isArchived, context) => {
    const tour = buildTour({ termEndDate: '2027-01-15', health: 'offline', isArchived });

    expect(getAttention(tour, context)).toMatchObject({
      isDue: false,
      isToInvoice: false,
      isOffline: false,
    });
  });
});
