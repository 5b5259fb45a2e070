import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getDateInTimeZone,
  getDayOfMonth,
  isTimeZone,
} from './calendar-date.ts';

const SEED = { seed: 20270110 };
const dateArbitrary = fc
  .integer({ min: 0, max: 30_000 })
  .map((days) => addDays('1990-01-01', days));
const monthCountArbitrary = fc.integer({ min: 1, max: 120 });

describe('addMonths', () => {
  it('ends on the last day of a shorter month', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });

  it('returns to the anchor day after a shorter month', () => {
    expect(addMonths('2027-02-28', 1, 31)).toBe('2027-03-31');
  });

  it('gives the same date in two steps as in one', () => {
    fc.assert(
      fc.property(
        dateArbitrary,
        monthCountArbitrary,
        monthCountArbitrary,
        (date, first, second) => {
          const stepwiseDate = addMonths(addMonths(date, first), second, getDayOfMonth(date));
          expect(stepwiseDate).toBe(addMonths(date, first + second));
        },
      ),
      SEED,
    );
  });
});

describe('countDaysBetween', () => {
  it('is the inverse of addDays', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -5000, max: 5000 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
      SEED,
    );
  });
});

describe('getDateInTimeZone', () => {
  it.each([
    ['Pacific/Auckland', '2027-01-11'],
    ['UTC', '2027-01-10'],
    ['Pacific/Pago_Pago', '2027-01-10'],
  ])('gives the date of 12:00 UTC in %s', (timeZone, expectedDate) => {
    expect(getDateInTimeZone(new Date('2027-01-10T12:00Z'), timeZone)).toBe(expectedDate);
  });
});

describe('isTimeZone', () => {
  it.each(['Europe/Berlin', 'Asia/Kolkata', 'Asia/Calcutta', 'UTC'])('accepts %s', (timeZone) => {
    expect(isTimeZone(timeZone)).toBe(true);
  });

  it.each(['', 'Mars/Olympus', '+02:00'])('rejects %j', (timeZone) => {
    expect(isTimeZone(timeZone)).toBe(false);
  });
});
