import { Parser } from 'htmlparser2';

const EMBED_TAG = /<(?:iframe|script|embed|a)\s/i;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const ESCAPED_AMPERSAND = /&(?:amp;|#0*38;)+/gi;
/** Whitespace, double quotes, angle brackets, CJK punctuation and a Markdown link's `](`. */
const WORD_SEPARATOR = /[\s\p{Cc}<>"“”„«»\u3001-\u3011，！？（）]+|\]\(/u;
const SCHEME = /https?:\/\/|(?<![a-z])(?:[a-z]+:\/\/|(?:javascript|data|file|blob):(?=.))/i;
const BARE_DOMAIN = /^(?:\/\/)?(?:[\p{L}\d-]+\.)+\p{L}[\p{L}\d-]+(?::\d+)?(?:[/?#]|$)/u;
const LEADING_PUNCTUATION = /^[([{'‘*]+/;
const TRAILING_PUNCTUATION = ".,;:!?'’*…";
const BRACKET_PAIRS = [
  ['(', ')'],
  ['[', ']'],
  ['{', '}'],
] as const;

/** Returns the URL candidates in a link, an embed snippet or a sentence. None is validated. */
export function extractUrls(text: string): string[] {
  const visibleText = text.replace(INVISIBLE_CHARACTERS, '');
  const urls = EMBED_TAG.test(visibleText)
    ? extractUrlsFromHtml(visibleText)
    : extractUrlsFromText(visibleText);
  return urls.map((url) => addMissingScheme(url.replace(ESCAPED_AMPERSAND, '&')));
}

function extractUrlsFromHtml(html: string): string[] {
  const embedUrls: string[] = [];
  const anchorUrls: string[] = [];
  new Parser({
    onopentag(tagName, attributes) {
      const embedUrl = getEmbedUrl(tagName, attributes);
      if (embedUrl) embedUrls.push(embedUrl.trim());
      if (tagName === 'a' && attributes.href) anchorUrls.push(attributes.href.trim());
    },
  }).end(html);
  // An anchor beside an embed is a credit, such as "Powered by".
  const urls = embedUrls.length > 0 ? embedUrls : anchorUrls;
  return urls.filter((url) => url.search(SCHEME) === 0 || BARE_DOMAIN.test(url));
}

function getEmbedUrl(tagName: string, attributes: Record<string, string>): string | undefined {
  if (tagName === 'iframe' || tagName === 'embed') return attributes['data-src'] ?? attributes.src;
  if (tagName !== 'script') return undefined;
  const cloudPanoId = attributes['data-short'];
  if (cloudPanoId && attributes.src?.includes('cloudpano.com/')) {
    return `https://app.cloudpano.com/tours/${cloudPanoId}`;
  }
  return attributes['data-kuula'];
}

function extractUrlsFromText(text: string): string[] {
  const words = text
    .split(WORD_SEPARATOR)
    .map((word) => trimTrailingPunctuation(word.replace(LEADING_PUNCTUATION, '')))
    .filter(Boolean);
  const urlsWithScheme = words
    .filter((word) => SCHEME.test(word) && !BARE_DOMAIN.test(word))
    .map((word) => trimTrailingPunctuation(word.slice(word.search(SCHEME))));
  // In a sentence, a dotted word without a path ("St.Mary") is more often a name than a link.
  const bareUrls = words.filter(
    (word) => BARE_DOMAIN.test(word) && (words.length === 1 || /^www\.|\//i.test(word)),
  );
  return [...urlsWithScheme, ...bareUrls];
}

/** Removes sentence punctuation, and closing brackets that `word` does not open. */
function trimTrailingPunctuation(word: string): string {
  const unmatchedBrackets = BRACKET_PAIRS.filter(([opening]) => !word.includes(opening)).map(
    ([, closing]) => closing,
  );
  const trimmedCharacters = new Set([...TRAILING_PUNCTUATION, ...unmatchedBrackets]);
  let end = word.length;
  while (trimmedCharacters.has(word.charAt(end - 1))) end -= 1;
  return word.slice(0, end);
}

function addMissingScheme(url: string): string {
  return BARE_DOMAIN.test(url) ? `https://${url.replace(/^\/\//, '')}` : url;
}
