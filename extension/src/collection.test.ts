import { describe, expect, it } from 'vitest';
import { isCollectionFull, listTours, mergeLinks } from './collection';

function createLink(text, urlKey, titleCandidates = []) {
  return { text, hostname: 'tours.example', titleCandidates, urlKey };
}

describe('mergeLinks', () => {
  it('keeps a known link once, with its key', () => {
    const links = [createLink('a', 'key', ['Loft'])];

    expect(mergeLinks(links, [createLink('a', undefined, ['Other'])])).toEqual(links);
  });

  it('fills in a title that was missing', () => {
    const pageLink = { text: 'a', hostname: 'tours.example', titleCandidates: ['Loft'] };

    expect(mergeLinks([createLink('a', 'key')], [pageLink])).toEqual([
      createLink('a', 'key', ['Loft']),
    ]);
  });

  it('stops at 10,000 links', () => {
    const pageLinks = Array.from({ length: 10_001 }, (_, index) => createLink(`link-${index}`));

    expect(mergeLinks([], pageLinks)).toHaveLength(10_000);
  });

  it('is full sooner when the links are very long', () => {
    const pageLinks = Array.from({ length: 2000 }, (_, index) =>
      createLink(String(index).padEnd(2000, 'x')),
    );

    const links = mergeLinks([], pageLinks);

    expect(links).toHaveLength(1000);
    expect(isCollectionFull(links)).toBe(true);
  });
});

describe('listTours', () => {
  it('joins the links of one tour', () => {
    const links = [createLink('thumbnail', 'key'), createLink('share', 'key', ['Loft'])];

    expect(listTours(links)).toEqual([{ urlKey: 'key', url: 'thumbnail', title: 'Loft' }]);
  });

  it('leaves out links that are not tours or not yet identified', () => {
    expect(listTours([createLink('terms', null), createLink('pending', undefined)])).toEqual([]);
  });

  it('skips a label that many tours share', () => {
    const links = ['Loft', 'Café', 'Villa'].map((title) =>
      createLink(title, title, ['Ansehen', title]),
    );

    expect(listTours(links).map((tour) => tour.title)).toEqual(['Loft', 'Café', 'Villa']);
  });

  it('lets two tours of one property have the same title', () => {
    const links = [createLink('a', 'a', ['12 Alder St']), createLink('b', 'b', ['12 Alder St'])];

    expect(listTours(links).map((tour) => tour.title)).toEqual(['12 Alder St', '12 Alder St']);
  });
});
