import { expect, it } from 'vitest';
import { getBrowserName } from './browser-name';

it.each([
  ['Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Chrome/140.0.0.0', 'Chrome on Mac'],
  ['Mozilla/5.0 (Windows NT 10.0; Win64; x64) Chrome/140.0.0.0 Edg/140.0.0.0', 'Edge on Windows'],
  ['Mozilla/5.0 Chrome/140.0.0.0', 'Chrome'],
])('names the user agent %s "%s"', (userAgent, expected) => {
  expect(getBrowserName(userAgent)).toBe(expected);
});
