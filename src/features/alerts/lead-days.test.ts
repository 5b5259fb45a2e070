import { parseLeadDays, summarizeLeadDays } from './lead-days';

it.each([
  [[], 'Off'],
  [[0], 'Last day'],
  [[1], '1 day'],
  [[30, 7], '30 and 7 days'],
  [[60, 30, 7], '60, 30 and 7 days'],
])('summarises %j as "%s"', (leadDays, expectedSummary) => {
  expect(summarizeLeadDays(leadDays)).toBe(expectedSummary);
});

it.each([
  ['0', 0],
  [' 365 ', 365],
  ['366', null],
  ['-1', null],
  ['1.5', null],
  ['1e2', null],
])('parses "%s" as %s', (text, expectedLeadDays) => {
  expect(parseLeadDays(text)).toBe(expectedLeadDays);
});
