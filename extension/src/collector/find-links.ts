import { LinkifyIt } from 'linkify-it';
import { isPlatformHostname, type PageLink } from '../links';
import { compactTitles, findTitleCandidates, toTitle } from './find-titles';

const MAX_URL_LENGTH = 2048;
const NON_CONTENT_SELECTOR = 'script, style, noscript, template';
const MEDIA_SELECTOR = 'img, source, video, audio, link, meta';
const TRUNCATION_MARK = /…|\.\.\./;

const linkify = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false });

export interface FoundLink extends PageLink {
  element: Element;
}

interface ScanResult {
  links: FoundLink[];
  shadowRoots: ShadowRoot[];
}

/** Finds the links in `root` and its descendants, including those in open shadow roots. */
export function findLinks(root: Node, platformDomains: string[]): ScanResult {
  const links: FoundLink[] = [];
  const shadowRoots: ShadowRoot[] = [];

  function addLink(address: string, element: Element, lineTitle: string | null = null) {
    const url = parseLinkUrl(address, platformDomains);
    if (!url) return;
    const titleCandidates = compactTitles([lineTitle, ...findTitleCandidates(element)]);
    links.push({ text: url.href, hostname: url.hostname, titleCandidates, element });
  }

  function visitText(text: string, element: Element) {
    for (const { address, lineTitle } of findTextLinks(text)) addLink(address, element, lineTitle);
  }

  function visitElement(element: Element) {
    for (const address of getAttributeAddresses(element)) addLink(address, element);
    if (isTextField(element)) visitText(element.value, element);
    const embedLink = getEmbedScriptLink(element, platformDomains);
    if (embedLink) links.push(embedLink);
    if (element.shadowRoot) {
      shadowRoots.push(element.shadowRoot);
      visitTree(element.shadowRoot);
    }
  }

  function visitTree(treeRoot: Node) {
    const walker = document.createTreeWalker(
      treeRoot,
      NodeFilter.SHOW_ELEMENT | NodeFilter.SHOW_TEXT,
    );
    for (let node: Node | null = treeRoot; node; node = walker.nextNode()) {
      if (node instanceof Element) visitElement(node);
      else if (
        node instanceof Text &&
        node.parentElement?.matches(NON_CONTENT_SELECTOR) === false
      ) {
        visitText(getTextRun(node), node.parentElement);
      }
    }
  }

  visitTree(root);
  return { links, shadowRoots };
}

/** Returns null for a URL that cannot be a tour's. */
export function parseLinkUrl(address: string, platformDomains: string[]): URL | null {
  const url = URL.parse(address.trim(), document.baseURI);
  if (!url || url.username || url.password || url.href.length > MAX_URL_LENGTH) return null;
  // Old embed codes use http, and every known platform also serves https.
  if (url.protocol === 'http:' && isPlatformHostname(url.hostname, platformDomains)) {
    url.protocol = 'https:';
  }
  return url.protocol === 'https:' ? url : null;
}

function getAttributeAddresses(element: Element): string[] {
  if (element.matches(MEDIA_SELECTOR)) return [];
  const isFrame = element.matches('iframe, embed');
  return Array.from(element.attributes)
    .filter(({ name, value }) => {
      if (name === 'href') return element.matches('a, area') && value !== '' && value[0] !== '#';
      if (name === 'src') return isFrame && value !== '';
      // Lazy frames, copy buttons and embed scripts hold their URL in a data attribute.
      return name.startsWith('data-') && /^(?:https?:)?\/\/\S+$/.test(value);
    })
    .map((attribute) => attribute.value);
}

/** A platform's embed script can name its tour by an id in a data attribute, without a URL. */
function getEmbedScriptLink(element: Element, platformDomains: string[]): FoundLink | null {
  if (!(element instanceof HTMLScriptElement) || Object.keys(element.dataset).length === 0) {
    return null;
  }
  const url = URL.parse(element.src);
  if (!url || !isPlatformHostname(url.hostname, platformDomains)) return null;
  const text = element.outerHTML.replace(element.innerHTML, '');
  if (text.length > MAX_URL_LENGTH) return null;
  return { text, hostname: url.hostname, titleCandidates: findTitleCandidates(element), element };
}

function isTextField(element: Element): element is HTMLInputElement | HTMLTextAreaElement {
  if (element instanceof HTMLInputElement) return ['text', 'url'].includes(element.type);
  return element instanceof HTMLTextAreaElement;
}

/** Frameworks and mail clients split one URL over adjacent text nodes, comments and <wbr> tags. */
function getTextRun(textNode: Text): string {
  const isInRun = (node: Node | null): node is Node =>
    node instanceof CharacterData || node?.nodeName === 'WBR';
  let firstNode: Node = textNode;
  while (isInRun(firstNode.previousSibling)) firstNode = firstNode.previousSibling;
  let text = '';
  for (let node: Node | null = firstNode; isInRun(node); node = node.nextSibling) {
    if (node instanceof Text) text += node.data;
  }
  return text;
}

function findTextLinks(text: string): { address: string; lineTitle: string | null }[] {
  if (!text.includes('/')) return [];
  return text.split('\n').flatMap((line) => {
    const matches = linkify.match(line) ?? [];
    // In embed code, the rest of the line is markup and not a title.
    const isMarkup = /<\w+\s/.test(line);
    return matches.flatMap((match, index) => {
      // A URL that the page shortened for display would point to another tour.
      if (TRUNCATION_MARK.test(line.slice(match.index, match.lastIndex + 3))) return [];
      const textBefore = line.slice(matches[index - 1]?.lastIndex ?? 0, match.index);
      const textAfter = line.slice(match.lastIndex, matches[index + 1]?.index);
      return {
        address: match.schema === '' ? `https://${match.raw}` : match.raw,
        lineTitle: isMarkup ? null : (toTitle(textBefore) ?? toTitle(textAfter)),
      };
    });
  });
}
