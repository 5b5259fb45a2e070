import { expect, it } from 'vitest';
import { createFetchFailure, createPage } from '../../../test/page-results.ts';
import { classifyPage } from './classify-page.ts';

const MATTERPORT_URL = 'https://my.matterport.com/show/?m=k3Vd8Qp2Lxa';

it.each([
  [200, 'ok'],
  [399, 'ok'],
  [400, 'failed'],
  [403, 'failed'],
  [404, 'failed'],
  [429, 'inconclusive'],
  [500, 'failed'],
])('classifies the status %i as %s', (status, expectedResult) => {
  expect(classifyPage(createPage({ status })).result).toBe(expectedResult);
});

it.each([200, 403, 503])('classifies a challenge with the status %i as inconclusive', (status) => {
  expect(classifyPage(createPage({ status, isChallenge: true }))).toEqual({
    result: 'inconclusive',
    httpStatus: status,
    error: 'bot_challenge',
  });
});

it.each([
  [403, 'inconclusive'],
  [404, 'failed'],
])('classifies a %i from Matterport as %s', (status, expectedResult) => {
  expect(classifyPage(createPage({ status, finalUrl: MATTERPORT_URL })).result).toBe(
    expectedResult,
  );
});

it.each([
  ['timeout', 'failed'],
  ['hostname_not_found', 'failed'],
  ['connection_failed', 'failed'],
  ['blocked_address', 'failed'],
  ['redirect_loop', 'failed'],
  ['invalid_redirect', 'failed'],
  ['certificate_expired', 'failed'],
  ['certificate_invalid', 'failed'],
  ['certificate_incomplete', 'inconclusive'],
  ['invalid_response', 'inconclusive'],
  ['network_unavailable', 'inconclusive'],
])('classifies the error %s as %s', (errorCode, expectedResult) => {
  expect(classifyPage(createFetchFailure(errorCode)).result).toBe(expectedResult);
});
