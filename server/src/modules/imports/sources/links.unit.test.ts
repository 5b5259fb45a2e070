import { describe, expect, it } from 'vitest';
import { readLinks, readPastedText } from './links.ts';

describe('readPastedText', () => {
  it.each([
    ['lines', 'https://tours.example/a\r\n\r\ntours.example/b\n'],
    ['spaces', 'https://tours.example/a https://tours.example/b'],
    ['commas', 'https://tours.example/a,https://tours.example/b'],
    ['a numbered list', '1. Loft: https://tours.example/a\n2. Cafe (https://tours.example/b).'],
    [
      'embed snippets',
      '<iframe\n width="853"\n src="https://tours.example/a"></iframe>\n<iframe src="https://tours.example/b"></iframe>',
    ],
  ])('finds the links in %s', (_, text) => {
    expect(readPastedText(text).map(({ link }) => link?.url)).toEqual([
      'https://tours.example/a',
      'https://tours.example/b',
    ]);
  });

  it('reports a line without a link by its text', () => {
    expect(readPastedText('Smith loft')).toMatchObject([
      { link: null, values: { title: 'Smith loft' }, errors: [expect.stringContaining('link')] },
    ]);
  });

  it('refuses more than 10,000 links', () => {
    expect(() => readPastedText('tours.example/a\n'.repeat(10_001))).toThrow('10,000');
  });
});

describe('readLinks', () => {
  it('shortens a long title and says so', () => {
    const [row] = readLinks([{ url: 'tours.example/a', title: 'x'.repeat(121) }]);

    expect(row).toMatchObject({
      values: { title: `${'x'.repeat(119)}…` },
      warnings: ['The title is shortened to 120 characters.'],
    });
  });

  it('removes characters that cannot be stored from a title', () => {
    const [row] = readLinks([{ url: 'tours.example/a', title: 'Lo\0ft\ud800' }]);

    expect(row.values.title).toBe('Loft');
  });
});
