import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { escapeFormula, unescapeFormula } from './formula-escaping.ts';

describe('formula escaping', () => {
  it.each(['=1+1', '+1 555', '-2', '@SUM(A1)', "'=1"])('prefixes an apostrophe to %s', (text) => {
    expect(escapeFormula(text)).toBe(`'${text}`);
  });

  it('leaves the apostrophe of ordinary text', () => {
    expect(unescapeFormula("'s-Hertogenbosch")).toBe("'s-Hertogenbosch");
  });

  it('is reversible for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."'=+-@a ") });

    fc.assert(
      fc.property(texts, (text) => unescapeFormula(escapeFormula(text)) === text),
      { seed: 1 },
    );
  });
});
