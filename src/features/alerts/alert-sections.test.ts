import { buildAlert } from '../../../test/api/alert-factory';
import { createAlertListItems, formatAlertTime } from './alert-sections';

const TODAY = '2027-01-10';

function buildAlertAt(localTime) {
  return buildAlert({ createdAt: new Date(localTime).toISOString() });
}

it("groups alerts by the device's day", () => {
  const [today, yesterday, sixDaysAgo, weekAgo] = [
    '2027-01-10T00:00',
    '2027-01-09T23:59',
    '2027-01-04T00:00',
    '2027-01-03T23:59',
  ].map(buildAlertAt);

  expect(createAlertListItems([today, yesterday, sixDaysAgo, weekAgo], TODAY)).toEqual([
    'Today',
    today,
    'This week',
    yesterday,
    sixDaysAgo,
    'Earlier',
    weekAgo,
  ]);
});

it.each([
  ['2027-01-10T07:12', '7:12 AM'],
  ['2027-01-08T09:00', 'Fri'],
  ['2027-01-01T09:00', 'Jan 1'],
])('formats %s as "%s"', (localTime, expectedText) => {
  expect(formatAlertTime(buildAlertAt(localTime), TODAY)).toBe(expectedText);
});
