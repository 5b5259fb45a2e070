import { NODATA, NOTFOUND, BADNAME, Resolver } from 'node:dns/promises';
import { FetchError, getSystemErrorCode } from './fetch-error.ts';

/** Resolves to at least one IP address, or rejects with a FetchError. */
export type ResolveHostname = (hostname: string) => Promise<string[]>;

const UNKNOWN_HOSTNAME_CODES = new Set<string>([NOTFOUND, NODATA, BADNAME]);

/**
 * Queries DNS directly. `dns.lookup` would let one slow domain occupy the thread pool, and on some
 * systems reports an unreachable resolver as an unknown hostname.
 */
export function createHostnameResolver(dnsServers?: string[]): ResolveHostname {
  // Gives up before the request deadline, so that a silent resolver is not the tour's timeout.
  const resolver = new Resolver({ timeout: 1500, tries: 2 });
  if (dnsServers) resolver.setServers(dnsServers);

  return async (hostname) => {
    const results = await Promise.allSettled([
      resolver.resolve4(hostname),
      resolver.resolve6(hostname),
    ]);
    const addresses = results.flatMap((result) =>
      result.status === 'fulfilled' ? result.value : [],
    );
    if (addresses.length > 0) return addresses;

    const isUnknownHostname = results.every(
      (result) =>
        result.status === 'fulfilled' ||
        UNKNOWN_HOSTNAME_CODES.has(getSystemErrorCode(result.reason)),
    );
    throw new FetchError(isUnknownHostname ? 'hostname_not_found' : 'network_unavailable');
  };
}
