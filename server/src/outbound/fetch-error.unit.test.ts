import { expect, it } from 'vitest';
import { getFetchErrorCode } from './fetch-error.ts';

function createSystemError(code) {
  return Object.assign(new Error(code), { code });
}

it.each([
  ['ENETUNREACH', 'network_unavailable'],
  ['EHOSTUNREACH', 'network_unavailable'],
  ['EMFILE', 'network_unavailable'],
  ['ECONNREFUSED', 'connection_failed'],
  ['ECONNRESET', 'connection_failed'],
  ['ETIMEDOUT', 'timeout'],
  ['UND_ERR_HEADERS_OVERFLOW', 'invalid_response'],
  ['ERR_SSL_UNSAFE_LEGACY_RENEGOTIATION_DISABLED', 'invalid_response'],
])('maps %s to %s', (systemCode, expectedCode) => {
  expect(getFetchErrorCode(createSystemError(systemCode))).toBe(expectedCode);
});

it('reports a refused IPv4 connection rather than a missing IPv6 route', () => {
  const error = new AggregateError(['ENETUNREACH', 'ECONNREFUSED'].map(createSystemError));

  expect(getFetchErrorCode(error)).toBe('connection_failed');
});

it('reports the local network when no address has a route', () => {
  const error = new AggregateError(['ENETUNREACH', 'ENETUNREACH'].map(createSystemError));

  expect(getFetchErrorCode(error)).toBe('network_unavailable');
});
