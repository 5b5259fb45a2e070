import { describeCheck, summarizeChecks } from './labels';

describe('describeCheck', () => {
  it.each([
    [null, 200, 'Responded normally'],
    ['http_error', 404, 'The page was not found'],
    ['http_error', 418, 'The host refused the request'],
    ['http_error', 502, 'The host had a server error'],
    ['bot_challenge', 503, 'The host blocks automatic checks'],
    ['timeout', null, 'No answer within 15 seconds'],
  ])('describes the error %s with the status %s', (error, httpStatus, expectedText) => {
    expect(describeCheck({ error, httpStatus })).toBe(expectedText);
  });
});

describe('summarizeChecks', () => {
  it.each([
    [['ok'], 'First check passed'],
    [['failed'], 'First check failed'],
    [['ok', 'failed', 'ok'], '2 of the last 3 checks passed'],
    [['inconclusive', 'ok', 'ok'], '2 passed, 1 not checked'],
    [['inconclusive', 'failed'], '1 failed, 1 not checked'],
  ])('summarizes %j', (results, expectedText) => {
    expect(summarizeChecks(results.map((result) => ({ result })))).toBe(expectedText);
  });
});
