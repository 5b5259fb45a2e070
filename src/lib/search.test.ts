import { filterBySearch } from './search';

const searchNames = (names, query) => filterBySearch(names, query, (name) => [name, null]);

it.each([
  ['Juniper Café', 'CAFE'],
  ['Juniper Cafe', 'café'],
  ['Königstraße 5', 'konigstrasse'],
  ['Łódź loft', 'lodz'],
  ["O'Brien house", 'o’brien'],
  ['48 Harbour View', ' view  48 '],
  ['東京タワー', '東京'],
])('finds "%s" by "%s"', (name, query) => {
  expect(searchNames([name, 'Other'], query)).toEqual([name]);
});

it('requires every word of the query', () => {
  expect(searchNames(['Smith loft'], 'smith villa')).toEqual([]);
});

it('treats pattern characters as text', () => {
  expect(searchNames(['Smith loft'], '.*')).toEqual([]);
});

it('does not match a null field', () => {
  expect(searchNames(['Smith loft'], 'null')).toEqual([]);
});
