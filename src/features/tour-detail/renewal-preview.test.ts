import { getRenewedEndDate } from './renewal-preview';

it('clamps the day to a shorter month', () => {
  expect(getRenewedEndDate({ termEndDate: '2027-01-31', termAnchorDay: 31 }, 1)).toBe('2027-02-28');
});

it('returns to the anchor day after a shorter month', () => {
  expect(getRenewedEndDate({ termEndDate: '2027-02-28', termAnchorDay: 31 }, 1)).toBe('2027-03-31');
});

it.each([0, 1.5, NaN])('returns null when termMonths is %s', (termMonths) => {
  expect(
    getRenewedEndDate({ termEndDate: '2027-01-31', termAnchorDay: 31 }, termMonths),
  ).toBeNull();
});
