import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getAccentTextHex, getContrastRatio } from './accent.ts';

it('computes the contrast of #767676 on white as 4.54', () => {
  expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

it('gives every accent a text colour with a contrast of at least 4.5', () => {
  const hexArbitrary = fc
    .nat({ max: 0xffffff })
    .map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(hexArbitrary, (hex) => {
      expect(getContrastRatio(hex, getAccentTextHex(hex))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 20270110, numRuns: 5000 },
  );
});
