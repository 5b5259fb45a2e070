export const FETCH_ERROR_CODES = [
  'timeout',
  'hostname_not_found',
  'connection_failed',
  'blocked_address',
  'redirect_loop',
  'invalid_redirect',
  'certificate_expired',
  'certificate_invalid',
  'certificate_incomplete',
  'invalid_response',
  'network_unavailable',
] as const;
export type FetchErrorCode = (typeof FETCH_ERROR_CODES)[number];

export class FetchError extends Error {
  constructor(readonly code: FetchErrorCode) {
    super(`Outbound request failed with code ${code}`);
  }
}

/** Errors of the server or its network, which say nothing about the remote host. */
const LOCAL_ERROR_CODES = new Set([
  'ENETUNREACH',
  'ENETDOWN',
  'EHOSTUNREACH',
  'EADDRNOTAVAIL',
  'EAFNOSUPPORT',
  'EMFILE',
  'ENFILE',
  'ENOBUFS',
  'UND_ERR_CLOSED',
  'UND_ERR_DESTROYED',
]);

/** Browsers download or cache a missing intermediate certificate; Node does not. */
const INCOMPLETE_CHAIN_CODES = new Set([
  'UNABLE_TO_VERIFY_LEAF_SIGNATURE',
  'UNABLE_TO_GET_ISSUER_CERT',
  'UNABLE_TO_GET_ISSUER_CERT_LOCALLY',
]);

/** Responses that browsers accept and Node rejects. */
const REJECTED_RESPONSE_CODES = new Set([
  'UND_ERR_HEADERS_OVERFLOW',
  'ERR_SSL_UNSAFE_LEGACY_RENEGOTIATION_DISABLED',
]);

export function getFetchErrorCode(error: unknown): FetchErrorCode {
  if (error instanceof FetchError) return error.code;
  if (error instanceof AggregateError) {
    // One error per address. A host that answered on IPv4 outweighs a missing IPv6 route.
    const codes = error.errors.map(getFetchErrorCode);
    return codes.find((code) => code !== 'network_unavailable') ?? 'network_unavailable';
  }
  if (error instanceof Error && error.name === 'HTTPParserError') return 'invalid_response';

  const code = getSystemErrorCode(error);
  if (LOCAL_ERROR_CODES.has(code)) return 'network_unavailable';
  if (INCOMPLETE_CHAIN_CODES.has(code)) return 'certificate_incomplete';
  if (REJECTED_RESPONSE_CODES.has(code)) return 'invalid_response';
  if (code === 'CERT_HAS_EXPIRED') return 'certificate_expired';
  if (/CERT|^ERR_(?:SSL|TLS)_/.test(code)) return 'certificate_invalid';
  if (code === 'UND_ERR_CONNECT_TIMEOUT' || code === 'ETIMEDOUT') return 'timeout';
  return 'connection_failed';
}

export function getSystemErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
