import { getCountdownFraction } from './countdown';

it.each([
  { daysLeft: -3, termMonths: 12, expected: 1 },
  { daysLeft: 0, termMonths: 12, expected: 0 },
  { daysLeft: 15, termMonths: 12, expected: 0.5 },
  { daysLeft: 73, termMonths: 12, expected: 0.2 },
  { daysLeft: 73, termMonths: null, expected: 0.2 },
  { daysLeft: 400, termMonths: 6, expected: 1 },
])('fills $expected with $daysLeft days left of $termMonths months', (testCase) => {
  const { daysLeft, termMonths, expected } = testCase;

  expect(getCountdownFraction(daysLeft, termMonths)).toBeCloseTo(expected);
});
