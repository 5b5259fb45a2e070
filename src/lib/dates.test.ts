import fc from 'fast-check';

import {
  addMonths,
  formatDateTime,
  formatShortDate,
  getDaysBetween,
  getMonthsBetween,
  getToday,
  toCalendarDate,
  toLocalDate,
} from './dates';

const SEED = 20_270_110;

afterEach(() => jest.useRealTimers());

it.each([
  ['the same day', '2027-01-10', '2027-01-10', 0],
  ['a past day', '2027-01-10', '2027-01-07', -3],
  ['the start of daylight saving', '2027-03-13', '2027-03-15', 2],
  ['a leap day', '2028-02-28', '2028-03-01', 2],
])('counts calendar days across %s', (_name, from, to, expected) => {
  expect(getDaysBetween(from, to)).toBe(expected);
});

it('counts one day for each step of the local calendar', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
      const date = toCalendarDate(new Date(2027, 0, 10 + dayCount));

      expect(getDaysBetween('2027-01-10', date)).toBe(dayCount);
    }),
    { seed: SEED },
  );
});

it('converts a calendar date to the same local day', () => {
  expect(toLocalDate('2027-03-01')).toEqual(new Date(2027, 2, 1));
});

it.each([0, 23])('takes today from the local clock at hour %i', (hour) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, hour, 30) });

  expect(getToday()).toBe('2027-01-10');
});

it('clamps added months to the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('counts month boundaries across a year', () => {
  expect(getMonthsBetween('2026-12-31', '2027-02-01')).toBe(2);
});

it.each([
  ['2027-01-15', 'Jan 15'],
  ['2028-01-15', 'Jan 15, 2028'],
])('formats %s as "%s" in 2027', (date, expected) => {
  expect(formatShortDate(date, '2027-01-10')).toBe(expected);
});

it.each([
  [10, 'Today, 7:12 AM'],
  [9, 'Yesterday, 7:12 AM'],
  [8, 'Jan 8, 7:12 AM'],
])('formats an instant on January %i as "%s"', (day, expected) => {
  expect(formatDateTime(new Date(2027, 0, day, 7, 12).toISOString(), '2027-01-10')).toBe(expected);
});
