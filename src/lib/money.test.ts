import fc from 'fast-check';

import { formatMoney, formatShortMoney, scaleMoney, sumAmounts, sumByCurrency } from './money';

const SEED = 20_270_110;

const formatCents = (cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;

it.each([
  [['0.10', '0.20'], '0.30'],
  [['12000', '500'], '12500'],
  [['0.005', '0.045'], '0.050'],
  [[], '0'],
])('sums %j to %s', (amounts, expected) => {
  expect(sumAmounts(amounts)).toBe(expected);
});

it('sums exactly beyond the precision of a float', () => {
  fc.assert(
    fc.property(fc.array(fc.bigInt({ min: 0n, max: 10n ** 18n }), { minLength: 1 }), (cents) => {
      const expected = formatCents(cents.reduce((sum, value) => sum + value));

      expect(sumAmounts(cents.map(formatCents))).toBe(expected);
    }),
    { seed: SEED },
  );
});

it('totals each currency separately, the most frequent first', () => {
  const totals = sumByCurrency([
    { amount: '12000', currency: 'JPY' },
    { amount: '86.40', currency: 'USD' },
    { amount: '13.60', currency: 'USD' },
  ]);

  expect(totals).toEqual([
    { amount: '100.00', currency: 'USD' },
    { amount: '12000', currency: 'JPY' },
  ]);
});

it('rounds a scaled amount half up', () => {
  expect(scaleMoney({ amount: '0.05', currency: 'USD' }, 12, 24).amount).toBe('0.03');
});

it.each([
  ['1200.00', 'USD', '$1,200.00'],
  ['12000', 'JPY', '¥12,000'],
  ['1.250', 'KWD', 'KWD\u00a01.250'],
])('formats %s %s with the digits of the currency', (amount, currency, expected) => {
  expect(formatMoney({ amount, currency })).toBe(expected);
});

it.each([
  ['120.00', '$120'],
  ['86.40', '$86.40'],
])('shortens %s to %s', (amount, expected) => {
  expect(formatShortMoney({ amount, currency: 'USD' })).toBe(expected);
});
