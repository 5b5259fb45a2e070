const MAX_TITLE_LENGTH = 120;
const MAX_CANDIDATE_COUNT = 4;
const MAX_ANCESTOR_DEPTH = 8;
const MAX_SIBLING_DISTANCE = 3;
const TEXT_COUNT_PER_ELEMENT = 2;

const HEADING_SELECTOR = 'h1, h2, h3, h4, h5, h6, [role="heading"], figcaption';
const ROW_SELECTOR = 'tr, [role="row"]';
const CELL_SELECTOR = 'td, [role="cell"], [role="gridcell"]';
const RECORD_SELECTOR = `${ROW_SELECTOR}, li, article, figure, [role="listitem"]`;
const NON_TITLE_SELECTOR =
  'script, style, textarea, select, time, svg, iframe, [aria-hidden="true"]';

const URL_TEXT = /(?:https?:\/\/|www\.|\b[\w.-]+\.[a-z]{2,}\/)\S*/gi;
const EDGE_SEPARATORS = /^[\s:|,•·–—→›»*)-]+|[\s:|,•·–—→›»*(-]+$/g;
/** A label made only of these words names an action or a medium, not a tour. */
const GENERIC_LABEL =
  /^(?:(?:view|open|see|watch|take|start|launch|explore|play|preview|share|copy|edit|embed|click|here|link|url|the|this|in|now|more|details|virtual|3d|360°?|tour|walkthrough|showcase|player|thumbnail|image|(?:un)?branded|mls)\b\W*)+$/i;

/** Returns `text` as a title, or null when it is empty, a URL or a generic label. */
export function toTitle(text: string | null | undefined): string | null {
  const title = (text ?? '')
    .slice(0, MAX_TITLE_LENGTH * 10)
    .replace(URL_TEXT, '')
    .replace(/\s+/g, ' ')
    .replace(EDGE_SEPARATORS, '');
  if (!/\p{L}/u.test(title) || GENERIC_LABEL.test(title)) return null;
  return Array.from(title).slice(0, MAX_TITLE_LENGTH).join('');
}

/** Returns possible titles for the link that `element` holds, most likely first. */
export function findTitleCandidates(element: Element): string[] {
  const ownTitles = element.localName === 'a' ? findOwnTitles(element) : [];
  return compactTitles([
    ...ownTitles,
    toTitle(element.localName === 'iframe' ? element.getAttribute('title') : null),
    ...findSurroundingTitles(element),
    toTitle(element.getAttribute('aria-label') ?? element.getAttribute('title')),
    toTitle(element.querySelector('img')?.alt),
  ]);
}

export function compactTitles(titles: (string | null)[]): string[] {
  return [...new Set(titles.filter((title) => title !== null))].slice(0, MAX_CANDIDATE_COUNT);
}

function findOwnTitles(element: Element): string[] {
  const heading = toTitle(element.querySelector(HEADING_SELECTOR)?.textContent);
  return heading ? [heading] : findLeadingTexts(element);
}

/** Climbs from `element` to the card or row that holds it, and never into the list beyond. */
function findSurroundingTitles(element: Element): string[] {
  let scope = element;
  const tagPath: string[] = [];
  while (tagPath.length < MAX_ANCESTOR_DEPTH) {
    const isListItem = scope.matches(RECORD_SELECTOR) || isRepeated(scope, tagPath);
    if (isListItem || hasHeading(scope)) {
      const titles = findOwnTitles(scope);
      if (titles.length > 0) return titles;
    }
    const precedingHeading = findPrecedingHeading(scope);
    if (precedingHeading) return [precedingHeading];
    // This record has no title. Other untitled list items are entries of a menu inside a record.
    if (scope.matches(ROW_SELECTOR) || (isListItem && getNeighbors(scope).some(hasHeading))) break;

    const parent = getParentElement(scope);
    if (!parent || parent.localName === 'body') break;
    tagPath.unshift(scope.localName);
    scope = parent;
  }
  return [];
}

function hasHeading(element: Element): boolean {
  return element.querySelector(HEADING_SELECTOR) !== null;
}

function getNeighbors(element: Element): Element[] {
  return [element.previousElementSibling, element.nextElementSibling].filter(
    (sibling): sibling is Element => sibling?.localName === element.localName,
  );
}

/** Tells whether a neighbour of `scope` has the same path of tags down to its link. */
function isRepeated(scope: Element, tagPath: string[]): boolean {
  // The cells of one row look alike, but belong to the same record.
  if (tagPath.length === 0 || scope.matches(CELL_SELECTOR)) return false;
  return getNeighbors(scope).some((neighbor) => hasTagPath(neighbor, tagPath));
}

function hasTagPath(element: Element, [tagName, ...remainingPath]: string[]): boolean {
  if (tagName === undefined) return true;
  return Array.from(element.children).some(
    (child) => child.localName === tagName && hasTagPath(child, remainingPath),
  );
}

function findPrecedingHeading(element: Element): string | null {
  let sibling = element.previousElementSibling;
  for (let distance = 0; sibling && distance < MAX_SIBLING_DISTANCE; distance += 1) {
    if (sibling.matches(HEADING_SELECTOR)) return toTitle(sibling.textContent);
    sibling = sibling.previousElementSibling;
  }
  return null;
}

function findLeadingTexts(element: Element): string[] {
  const texts: string[] = [];
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  while (texts.length < TEXT_COUNT_PER_ELEMENT && walker.nextNode()) {
    const { textContent, parentElement } = walker.currentNode;
    if (!parentElement || !textContent?.trim() || parentElement.closest(NON_TITLE_SELECTOR))
      continue;
    // A framework can split one label into several text nodes.
    const label = parentElement.childElementCount === 0 ? parentElement.textContent : textContent;
    const title = toTitle(label);
    if (title && !texts.includes(title)) texts.push(title);
  }
  return texts;
}

export function getParentElement(element: Element): Element | null {
  const parent = element.parentNode;
  return parent instanceof ShadowRoot ? parent.host : element.parentElement;
}
