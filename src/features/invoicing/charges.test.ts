import fc from 'fast-check';

import { rankTours } from '@/features/tours/attention';

import { buildTour, buildUnsettledRenewal } from '../../../test/api/tour-factory';
import { PROPERTY_OPTIONS, toursArbitrary } from '../../../test/tour-arbitraries';
import { collectCharges, groupByClient } from './charges';

const EXPIRING = { termEndDate: '2027-01-15' };
const NOT_DUE = { termEndDate: '2027-12-01' };
const UNBILLED = { unsettledRenewals: [buildUnsettledRenewal()] };
const UNPAID = { unsettledRenewals: [buildUnsettledRenewal({ invoiceStatus: 'invoiced' })] };
const INVOICED_CURRENT = { invoiceStatus: 'invoiced', invoiceTerm: 'current' };

const buildCharges = (tours) =>
  collectCharges(rankTours(tours.map(buildTour), { today: '2027-01-10', hasPaidFeatures: true }));

const getStages = (tour) =>
  Object.entries(buildCharges([tour])).flatMap(([stage, charges]) => charges.map(() => stage));

it.each([
  ['due and not invoiced', EXPIRING, ['toInvoice']],
  ['due and invoiced', { ...EXPIRING, invoiceStatus: 'invoiced' }, ['unpaidInvoices']],
  ['due and paid', { ...EXPIRING, invoiceStatus: 'paid' }, ['paidNotRenewed']],
  ['due with a status from the last term', { ...EXPIRING, ...INVOICED_CURRENT }, ['staleStatuses']],
  ['not due', { ...NOT_DUE, invoiceStatus: 'to_invoice' }, []],
  ['invoiced for its first term', { ...NOT_DUE, ...INVOICED_CURRENT }, ['unpaidInvoices']],
  ['renewed without an invoice', { ...NOT_DUE, ...UNBILLED }, ['unbilledRenewals']],
  [
    'invoiced after its renewal',
    { ...NOT_DUE, ...INVOICED_CURRENT, ...UNPAID },
    ['unpaidInvoices'],
  ],
  ['due with last term unpaid', { ...EXPIRING, ...UNPAID }, ['toInvoice', 'unpaidInvoices']],
  ['archived while due', { ...EXPIRING, isArchived: true }, []],
  ['archived with a renewal unpaid', { ...UNPAID, isArchived: true }, ['unpaidInvoices']],
])('stages a tour that is %s', (_name, tour, expected) => {
  expect(getStages(tour)).toEqual(expected);
});

it('prices a past renewal as recorded, not at the current price', () => {
  const { unbilledRenewals } = buildCharges([
    { ...UNBILLED, renewalPrice: '900', currency: 'JPY' },
  ]);

  expect(unbilledRenewals[0].price).toEqual({ amount: '120.00', currency: 'USD' });
});

it('lists every unsettled renewal exactly once', () => {
  fc.assert(
    fc.property(toursArbitrary, (tours) => {
      const charges = Object.values(buildCharges(tours)).flat();
      const listedIds = charges.flatMap((charge) => charge.renewal?.id ?? []);
      const expectedIds = tours.flatMap((tour) => tour.unsettledRenewals.map(({ id }) => id));

      expect(listedIds.sort()).toEqual(expectedIds.sort());
    }),
    PROPERTY_OPTIONS,
  );
});

it('totals each client per currency, and puts tours without a client last', () => {
  const oakline = { ...EXPIRING, clientId: 'oakline', clientName: 'Oakline Realty' };
  const { toInvoice } = buildCharges([
    { termEndDate: '2027-01-01' },
    { ...oakline, renewalPrice: '120.00' },
    { ...oakline, renewalPrice: '86.40' },
    { ...oakline, renewalPrice: '90.00', currency: 'EUR' },
  ]);

  expect(groupByClient(toInvoice)).toMatchObject([
    {
      clientName: 'Oakline Realty',
      totals: [
        { amount: '206.40', currency: 'USD' },
        { amount: '90.00', currency: 'EUR' },
      ],
    },
    { clientName: null, totals: [] },
  ]);
});
