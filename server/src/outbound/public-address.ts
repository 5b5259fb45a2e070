import ipaddr from 'ipaddr.js';

const GLOBAL_UNICAST_IPV6 = ipaddr.parseCIDR('2000::/3');

/** Returns true when the IP `address` is routable on the public internet. */
export function isPublicAddress(address: string): boolean {
  if (!ipaddr.isValid(address)) return false;
  const parsedAddress = ipaddr.parse(address);
  if (parsedAddress.range() !== 'unicast') return false;
  // ipaddr.js classifies IPv4-compatible addresses such as ::7f00:1 as unicast.
  return parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_UNICAST_IPV6);
}
