import { parseTourLink, type TourLink } from '../../src/modules/links/parse-tour-link.ts';

/** A link under .example, which only the fake fetcher answers. */
export function createExampleLink(title: string, url?: string): TourLink {
  const words = title.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').split(/\W+/);
  const result = parseTourLink(url ?? `https://tours.example/${words.join('-')}`);
  if (!result.isValid)
    throw new Error(`The link for title "${title}" is invalid: ${result.message}`);
  return result.link;
}
