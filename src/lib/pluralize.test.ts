import { formatCount } from './pluralize';

it.each([
  [0, '0 tours'],
  [1, '1 tour'],
  [1200, '1,200 tours'],
])('formats %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'tour')).toBe(expected);
});

it('uses an irregular plural', () => {
  expect(formatCount(2, 'tour has', 'tours have')).toBe('2 tours have');
});
