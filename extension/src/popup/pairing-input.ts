const CODE_GROUP_LENGTH = 4;
const LOCAL_HOSTNAME =
  /^(?:localhost|\[::1\]|(?:(?:127|10)\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/** Formats typed or pasted text as "K7QM-4XW2". */
export function formatPairingCode(text: string): string {
  const characters = text.toUpperCase().replace(/[^A-Z\d]/g, '');
  const firstGroup = characters.slice(0, CODE_GROUP_LENGTH);
  const secondGroup = characters.slice(CODE_GROUP_LENGTH, 2 * CODE_GROUP_LENGTH);
  return secondGroup ? `${firstGroup}-${secondGroup}` : firstGroup;
}

export function isCompletePairingCode(code: string): boolean {
  return code.length === 2 * CODE_GROUP_LENGTH + 1;
}

/** Returns null unless `text` is an https address, or an http one on the user's own network. */
export function parseServerUrl(text: string): string | null {
  const address = text.trim();
  const url = /\s/.test(address)
    ? null
    : URL.parse(address.includes('://') ? address : `https://${address}`);
  if (!url || url.username || url.password) return null;
  const isAllowed =
    url.protocol === 'https:' || (url.protocol === 'http:' && LOCAL_HOSTNAME.test(url.hostname));
  return isAllowed ? `${url.origin}${url.pathname.replace(/\/+$/, '')}` : null;
}
