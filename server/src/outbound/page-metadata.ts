import { Parser } from 'htmlparser2';

export interface PageMetadata {
  title: string | null;
  imageUrl: string | null;
}

interface MetadataParser {
  /** Ignores input once the document's head has ended. */
  write: (chunk: Uint8Array) => void;
  isHeadComplete(): boolean;
  getMetadata(): PageMetadata;
}

const MAX_TITLE_LENGTH = 1000;
const MAX_IMAGE_URL_LENGTH = 4096;
const TITLE_PROPERTIES = ['og:title', 'twitter:title'];
const IMAGE_PROPERTIES = ['og:image:secure_url', 'og:image', 'og:image:url', 'twitter:image'];

/** Creates a streaming parser for the title and image of the HTML page at `pageUrl`. */
export function createMetadataParser(pageUrl: URL): MetadataParser {
  const decoder = new TextDecoder();
  const properties = new Map<string, string>();
  let documentTitle = '';
  let isInTitle = false;
  let isHeadComplete = false;

  const endHead = () => {
    isHeadComplete = true;
    parser.pause();
  };
  const parser: Parser = new Parser({
    onopentag(tagName, attributes) {
      if (tagName === 'body') endHead();
      isInTitle = tagName === 'title' && documentTitle === '';
      const name = (attributes.property ?? attributes.name)?.toLowerCase();
      const content = attributes.content?.trim();
      if (tagName === 'meta' && name && content && !properties.has(name)) {
        properties.set(name, content);
      }
    },
    ontext(text) {
      if (isInTitle) documentTitle += text;
    },
    onclosetag(tagName) {
      isInTitle = false;
      if (tagName === 'head') endHead();
    },
  });

  const findProperty = (names: string[]) => names.map((name) => properties.get(name)).find(Boolean);

  return {
    write(chunk) {
      if (!isHeadComplete) parser.write(decoder.decode(chunk, { stream: true }));
    },
    isHeadComplete: () => isHeadComplete,
    getMetadata: () => ({
      title: normalizeTitle(findProperty(TITLE_PROPERTIES) ?? documentTitle),
      imageUrl: resolveImageUrl(findProperty(IMAGE_PROPERTIES), pageUrl),
    }),
  };
}

function normalizeTitle(text: string): string | null {
  // U+FFFD marks a page that is not UTF-8. No title is better than a garbled one.
  if (text.length > MAX_TITLE_LENGTH || text.includes('\ufffd')) return null;
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim() || null;
}

function resolveImageUrl(reference: string | undefined, pageUrl: URL): string | null {
  if (!reference || reference.length > MAX_IMAGE_URL_LENGTH) return null;
  const url = URL.parse(reference, pageUrl.href);
  return url?.protocol === 'https:' || url?.protocol === 'http:' ? url.href : null;
}
