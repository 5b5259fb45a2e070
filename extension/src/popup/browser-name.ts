// Every Chromium browser also says "Chrome", so the others come first.
const BROWSER_NAMES = { 'Edg/': 'Edge', 'OPR/': 'Opera', 'Vivaldi/': 'Vivaldi' };
const SYSTEM_NAMES = { Windows: 'Windows', Macintosh: 'Mac', CrOS: 'ChromeOS', Linux: 'Linux' };

function findName(userAgent: string, namesByToken: Record<string, string>): string | undefined {
  return Object.entries(namesByToken).find(([token]) => userAgent.includes(token))?.[1];
}

/** Returns the name by which the app lists this browser, such as "Chrome on Mac". */
export function getBrowserName(userAgent: string): string {
  const browserName = findName(userAgent, BROWSER_NAMES) ?? 'Chrome';
  const systemName = findName(userAgent, SYSTEM_NAMES);
  return systemName ? `${browserName} on ${systemName}` : browserName;
}
