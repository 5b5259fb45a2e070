import { isIP, type LookupFunction } from 'node:net';
import { createSecureContext } from 'node:tls';
import { Agent, buildConnector } from 'undici';
import { FetchError } from './fetch-error.ts';
import { isPublicAddress } from './public-address.ts';
import { createHostnameResolver, type ResolveHostname } from './resolve-hostname.ts';

const MAX_HEADER_BYTES = 256 * 1024;
const KEEP_ALIVE_TIMEOUT_MS = 10_000;
/** The default of 250 ms abandons a distant IPv4 address before it can answer. */
const ADDRESS_ATTEMPT_TIMEOUT_MS = 2500;

export interface AgentOptions {
  /** Defaults to `isPublicAddress`. */
  isAddressAllowed?: (address: string, port: number) => boolean;
  resolveHostname?: ResolveHostname;
  /** PEM certificates that replace Node's root store. */
  trustedCertificates?: string[];
}

/** Creates a keep-alive agent that validates each address when its socket connects. */
export function createAgent(connectTimeoutMs: number, options: AgentOptions): Agent {
  const {
    isAddressAllowed = isPublicAddress,
    resolveHostname = createHostnameResolver(),
    trustedCertificates,
  } = options;
  const secureContext = createSecureContext({ ca: trustedCertificates });

  const connect: buildConnector.connector = (target, callback) => {
    const port = Number(target.port) || (target.protocol === 'https:' ? 443 : 80);

    // An IP literal never reaches `lookup`.
    if (isIP(target.hostname) && !isAddressAllowed(target.hostname, port)) {
      callback(new FetchError('blocked_address'), null);
      return;
    }

    const lookup: LookupFunction = (hostname, _options, onResolved) => {
      resolveHostname(hostname).then(
        (addresses) => {
          const allowedAddresses = addresses
            .filter((address) => isAddressAllowed(address, port))
            .map((address) => ({ address, family: isIP(address) }));
          const error = allowedAddresses.length > 0 ? null : new FetchError('blocked_address');
          onResolved(error, allowedAddresses);
        },
        (error: FetchError) => onResolved(error, []),
      );
    };

    buildConnector({
      lookup,
      secureContext,
      timeout: connectTimeoutMs,
      autoSelectFamily: true,
      autoSelectFamilyAttemptTimeout: ADDRESS_ATTEMPT_TIMEOUT_MS,
    })(target, callback);
  };

  return new Agent({
    connect,
    maxHeaderSize: MAX_HEADER_BYTES,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    keepAliveMaxTimeout: KEEP_ALIVE_TIMEOUT_MS,
  });
}
