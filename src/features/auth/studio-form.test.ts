import { slugSchema, suggestSlug } from './studio-form';

describe('suggestSlug', () => {
  it.each([
    ['North Lens', 'north-lens'],
    ['  Café Nord & Co. ', 'cafe-nord-co'],
    ['Nora’s 360°', 'noras-360'],
    ['The Pacific Northwest Virtual Tour Company', 'the-pacific-northwest-virtual'],
    ['全景', ''],
  ])('turns "%s" into "%s"', (name, expectedSlug) => {
    expect(suggestSlug(name)).toBe(expectedSlug);
  });
});

describe('slugSchema', () => {
  it.each(['abc', 'north-lens-360', 'a'.repeat(30)])('accepts "%s"', (slug) => {
    expect(slugSchema.safeParse(slug).success).toBe(true);
  });

  it.each(['ab', 'a'.repeat(31), 'North', 'north lens', 'café'])('rejects "%s"', (slug) => {
    expect(slugSchema.safeParse(slug).success).toBe(false);
  });
});
