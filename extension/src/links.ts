export interface PageLink {
  /** A URL, or the tag of an embed script that holds no tour URL. The server parses both. */
  text: string;
  hostname: string;
  /** Text near the link that may be its title, most likely first. */
  titleCandidates: string[];
}

/** Decides which links may leave the page. */
export interface HostFilter {
  /** From the server. Each domain also matches its subdomains. */
  platformDomains: string[];
  /** Hostnames outside `platformDomains` that the user picked. */
  pickedHostnames: string[];
}

export function isPlatformHostname(hostname: string, platformDomains: string[]): boolean {
  return platformDomains.some((domain) => hostname === domain || hostname.endsWith(`.${domain}`));
}

export function matchesHostFilter(hostname: string, filter: HostFilter): boolean {
  return (
    filter.pickedHostnames.includes(hostname) ||
    isPlatformHostname(hostname, filter.platformDomains)
  );
}
