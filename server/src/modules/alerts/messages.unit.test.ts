import { expect, it } from 'vitest';
import { createAlertMessage, createSummaryMessage, describeOutageCause } from './messages.ts';

const REMINDER = { tourTitle: 'Smith loft', clientName: 'Oakline Inc.', daysLeft: 7 };

it('adds no second full stop after a client name that ends in one', () => {
  expect(createAlertMessage(REMINDER).body).toBe(
    "Tour 'Smith loft' ends in 7 days — invoice Oakline Inc.",
  );
});

it('names both tours in a summary of two', () => {
  expect(createSummaryMessage([REMINDER, { ...REMINDER, tourTitle: 'Villa' }])).toEqual({
    title: '2 tours are due for renewal',
    body: "'Smith loft' and 'Villa'.",
  });
});

it.each([
  ['http_error', 410, 'the page was removed'],
  ['http_error', 503, 'the host had a server error'],
  ['http_error', 418, 'the host refused the request'],
  ['timeout', null, 'the host did not answer'],
  ['connection_failed', null, 'the host could not be reached'],
])('describes %s with status %s', (error, httpStatus, expectedCause) => {
  expect(describeOutageCause({ error, httpStatus })).toBe(expectedCause);
});
