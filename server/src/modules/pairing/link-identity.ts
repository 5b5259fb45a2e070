import { isTourPage, parseTourLink } from '../links/parse-tour-link.ts';

export function identifyLink(text: string): { urlKey: string | null; isTourPage: boolean } {
  const parsed = parseTourLink(text);
  if (!parsed.isValid) return { urlKey: null, isTourPage: false };
  return { urlKey: parsed.link.urlKey, isTourPage: isTourPage(parsed.link.url) };
}
