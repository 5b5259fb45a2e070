import { expect, it } from 'vitest';
import { createMetadataParser } from './page-metadata.ts';

function parseMetadata(...chunks) {
  const parser = createMetadataParser(new URL('https://tours.example/loft/'));
  for (const chunk of chunks) parser.write(Buffer.from(chunk));
  return parser.getMetadata();
}

it('prefers the Open Graph title to the title element', () => {
  const html = '<title>Viewer</title><meta property="og:title" content="Smith loft">';

  expect(parseMetadata(html).title).toBe('Smith loft');
});

it('decodes entities and collapses whitespace in the title', () => {
  expect(parseMetadata('<title>\n Caf&eacute; &amp;\0\tbar </title>').title).toBe('Café & bar');
});

it('decodes a character that is split across chunks', () => {
  const bytes = Buffer.from('<title>é</title>');

  expect(parseMetadata(bytes.subarray(0, 8), bytes.subarray(8)).title).toBe('é');
});

it('returns no title for a page that is not UTF-8', () => {
  expect(parseMetadata(Buffer.from('<title>Café</title>', 'latin1')).title).toBeNull();
});

it('ignores the document after the head', () => {
  expect(parseMetadata('<head></head><svg><title>Play icon</title></svg>').title).toBeNull();
});

it('resolves a relative image against the page URL', () => {
  expect(parseMetadata('<meta name="twitter:image" content="a.jpg?w=1&amp;h=2">').imageUrl).toBe(
    'https://tours.example/loft/a.jpg?w=1&h=2',
  );
});

it('ignores an image that is not an HTTP URL', () => {
  const html = '<meta property="og:image" content="data:image/png;base64,AAAA">';

  expect(parseMetadata(html).imageUrl).toBeNull();
});
