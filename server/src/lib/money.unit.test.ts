import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parsePrice } from './money.ts';

describe('parsePrice', () => {
  it.each([
    ['120', 'USD', '120.00'],
    ['86,40', 'EUR', '86.40'],
    [' .5 ', 'USD', '0.50'],
    ['007.', 'USD', '7.00'],
    ['0', 'USD', '0.00'],
    ['12000', 'JPY', '12000'],
    ['120.00', 'JPY', '120'],
    ['1.25', 'KWD', '1.250'],
  ])('reads %j in %s as %s', (text, currency, price) => {
    expect(parsePrice(text, currency)).toEqual({ isValid: true, price });
  });

  it.each([
    ['1,200', 'USD'],
    ['12.000', 'JPY'],
    ['86.40', 'JPY'],
    ['1.2345', 'KWD'],
    ['1,200.00', 'USD'],
    ['-5', 'USD'],
    ['1e3', 'USD'],
    ['.', 'USD'],
    ['1000000000', 'USD'],
  ])('rejects %j in %s', (text, currency) => {
    expect(parsePrice(text, currency).isValid).toBe(false);
  });

  it('returns its own output unchanged', () => {
    const amountArbitrary = fc.nat({ max: 999_999_999 }).map(String);
    fc.assert(
      fc.property(amountArbitrary, fc.constantFrom('JPY', 'USD', 'KWD'), (amount, currency) => {
        const { price } = parsePrice(amount, currency);
        expect(parsePrice(price, currency)).toEqual({ isValid: true, price });
      }),
      { seed: 20270110 },
    );
  });
});
