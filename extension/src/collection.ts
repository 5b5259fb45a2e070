import type { PageLink } from './links';

/** The server's limit for one import. */
const MAX_LINK_COUNT = 10_000;
/** Keeps a list of very long links within the 10 MB of session storage. */
const MAX_CHARACTER_COUNT = 4_000_000;
/** Text that this many tours share, such as a button's label in any language, is not a title. */
const SHARED_TEXT_TOUR_COUNT = 3;

export interface CollectedLink extends PageLink {
  /** The server's key, equal for all links to one tour. Null: not a tour. Missing: not asked yet. */
  urlKey?: string | null;
}

export interface CollectedTour {
  urlKey: string;
  url: string;
  title?: string;
}

function getCharacterCount({ text, titleCandidates }: PageLink): number {
  // The key can be as long as the link.
  return 2 * text.length + titleCandidates.join('').length;
}

function sumCharacterCounts(links: PageLink[]): number {
  return links.reduce((total, link) => total + getCharacterCount(link), 0);
}

export function isCollectionFull(links: CollectedLink[]): boolean {
  return links.length >= MAX_LINK_COUNT || sumCharacterCounts(links) >= MAX_CHARACTER_COUNT;
}

/** Appends unseen links until the collection is full, and fills in the titles of known ones. */
export function mergeLinks(links: CollectedLink[], pageLinks: PageLink[]): CollectedLink[] {
  const linksByText = new Map(links.map((link) => [link.text, link]));
  let characterCount = sumCharacterCounts(links);
  for (const pageLink of pageLinks) {
    const link = linksByText.get(pageLink.text);
    if (link?.titleCandidates.length === 0) {
      linksByText.set(link.text, { ...link, ...pageLink });
    } else if (!link && linksByText.size < MAX_LINK_COUNT && characterCount < MAX_CHARACTER_COUNT) {
      linksByText.set(pageLink.text, pageLink);
      characterCount += getCharacterCount(pageLink);
    }
  }
  return [...linksByText.values()];
}

/** Returns one entry per tour, in the order found, with its first link and its best title. */
export function listTours(links: CollectedLink[]): CollectedTour[] {
  const toursByKey = new Map<string, { url: string; titleCandidates: Set<string> }>();
  for (const { urlKey, text, titleCandidates } of links) {
    if (!urlKey) continue;
    const tour = toursByKey.get(urlKey) ?? { url: text, titleCandidates: new Set<string>() };
    titleCandidates.forEach((title) => tour.titleCandidates.add(title));
    toursByKey.set(urlKey, tour);
  }

  const tourCountsByText = new Map<string, number>();
  for (const { titleCandidates } of toursByKey.values()) {
    for (const text of titleCandidates) {
      tourCountsByText.set(text, (tourCountsByText.get(text) ?? 0) + 1);
    }
  }

  return [...toursByKey].map(([urlKey, { url, titleCandidates }]) => ({
    urlKey,
    url,
    title: [...titleCandidates].find(
      (text) => (tourCountsByText.get(text) ?? 0) < SHARED_TEXT_TOUR_COUNT,
    ),
  }));
}
