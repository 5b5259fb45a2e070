import { buildTour, buildUnsettledRenewal } from '../../../test/api/tour-factory';
import { getTourPills } from './pills';

const EXPIRING = { termEndDate: '2027-01-15' };
const NOT_DUE = { termEndDate: '2027-06-01' };

function getLabels(overrides, hasPaidFeatures = true) {
  const pills = getTourPills(buildTour(overrides), { today: '2027-01-10', hasPaidFeatures });
  return pills.map((pill) => pill.label);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

it.each([
  [['Expiring', 'To invoice'], EXPIRING],
  [['Expired', 'Invoiced'], { termEndDate: '2027-01-07', invoiceStatus: 'invoiced' }],
  [['Expiring', 'Paid last term?'], { ...EXPIRING, invoiceStatus: 'paid', invoiceTerm: 'current' }],
  [['Offline', 'Paid'], { ...NOT_DUE, health: 'offline', invoiceStatus: 'paid' }],
  [['Not invoiced'], NOT_DUE],
  [['To invoice later'], { ...NOT_DUE, invoiceStatus: 'to_invoice' }],
  [['Needs term date'], {}],
  [['Check link', 'Not invoiced'], { ...NOT_DUE, isSoft404: true }],
  [['Archived'], { ...EXPIRING, isArchived: true, health: 'offline' }],
])('shows %j', (expected, overrides) => {
  expect(getLabels(overrides)).toEqual(expected);
});

it('shows "To invoice" while a renewal is unbilled', () => {
  const unsettledRenewals = [buildUnsettledRenewal()];

  expect(getLabels({ ...NOT_DUE, invoiceStatus: 'to_invoice', unsettledRenewals })).toEqual([
    'To invoice',
  ]);
});

it.each([
  ['2027-01-09T12:00:00Z', true],
  ['2027-01-09T12:00:01Z', false],
])('inconclusive since %s shows "Couldn\'t check": %s', (inconclusiveSince, expected) => {
  expect(getLabels({ inconclusiveSince }).includes("Couldn't check")).toBe(expected);
});

it('shows no expiry, invoice or health pill on the Free plan', () => {
  expect(getLabels({ ...EXPIRING, health: 'offline', invoiceStatus: 'paid' }, false)).toEqual([]);
});

it('shows "Needs term date" and "Read-only" on the Free plan', () => {
  expect(getLabels({ isReadOnly: true }, false)).toEqual(['Needs term date', 'Read-only']);
});
