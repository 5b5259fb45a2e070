import fc from 'fast-check';

import { buildTour, buildUnsettledRenewal } from './api/tour-factory';

export const PROPERTY_OPTIONS = { seed: 20_270_110 };

const termEndDateArbitrary = fc
  .integer({ min: -60, max: 120 })
  .map((day) => new Date(Date.UTC(2027, 0, day)).toISOString().slice(0, 10));

const renewalArbitrary = fc
  .constantFrom('to_invoice', 'invoiced')
  .map((invoiceStatus) => buildUnsettledRenewal({ invoiceStatus }));

/** Tours in every state, with term end dates around 2027-01-10. */
export const toursArbitrary = fc.array(
  fc
    .record({
      title: fc.constantFrom('Alder', 'alder', 'Élan', 'Birch', 'Zinc'),
      termEndDate: fc.option(termEndDateArbitrary),
      health: fc.constantFrom('unknown', 'online', 'offline'),
      invoiceStatus: fc.constantFrom('none', 'to_invoice', 'invoiced', 'paid'),
      invoiceTerm: fc.constantFrom('current', 'next'),
      isArchived: fc.boolean(),
      unsettledRenewals: fc.array(renewalArbitrary, { maxLength: 2 }),
    })
    .map((overrides) => buildTour(overrides)),
  { maxLength: 30 },
);
