import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import { formatTextProperty } from './text-property.ts';

const SETTINGS = { seed: 5545 };

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'n', ' ', ',', ';', ':', '\\', '"', '\n', 'é', '家', '🏠'),
  size: 'large',
  maxLength: 200,
});

function renderEvent(summary) {
  return ['BEGIN:VEVENT', formatTextProperty('SUMMARY', summary), 'END:VEVENT'].join('\r\n');
}

function parseSummary(text) {
  return ICAL.Component.fromString(text).getFirstPropertyValue('summary');
}

it('gives a parser back any text unchanged', () => {
  const property = fc.property(textArbitrary, (text) => {
    expect(parseSummary(renderEvent(text))).toBe(text);
  });
  fc.assert(property, SETTINGS);
});

it('keeps every line within 75 bytes without splitting a character', () => {
  const property = fc.property(textArbitrary, (text) =>
    renderEvent(text)
      .split('\r\n')
      .every((line) => Buffer.byteLength(line) <= 75 && line.isWellFormed()),
  );
  fc.assert(property, SETTINGS);
});

it('keeps text that looks like content lines inside its property', () => {
  expect(parseSummary(renderEvent('Loft\r\nEND:VEVENT'))).toBe('Loft \nEND:VEVENT');
});
