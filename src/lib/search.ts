type SearchField = string | null;

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Characters that Unicode normalization does not decompose. iOS types ’ for an apostrophe.
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
};
const REPLACEABLE_CHARACTERS = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

/** Removes case and accents from `text`. */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // String.normalize is a native call on Hermes, and ranking runs this once for each tour.
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACEABLE_CHARACTERS, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

export function createSearchText(fields: SearchField[]): string {
  return normalizeText(fields.join('\n'));
}

/** Returns a predicate over `createSearchText` results: every word of `query` must occur. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return (searchText) => words.every((word) => searchText.includes(word));
}

export function filterBySearch<Item>(
  items: Item[],
  query: string,
  getFields: (item: Item) => SearchField[],
): Item[] {
  if (query.trim() === '') return items;
  const isMatch = createSearchMatcher(query);
  return items.filter((item) => isMatch(createSearchText(getFields(item))));
}
