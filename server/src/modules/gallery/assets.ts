import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { TEMPLATES_DIRECTORY } from '../../lib/templates.ts';

export const FONT_SUBSETS = ['vietnamese', 'cyrillic', 'latin-ext', 'latin'] as const;

function readFontPackageFile(filePath: string): Buffer {
  return readFileSync(
    createRequire(import.meta.url).resolve(`@fontsource-variable/onest/${filePath}`),
  );
}

function readGalleryFile(fileName: string): string {
  return readFileSync(path.join(TEMPLATES_DIRECTORY, 'gallery', fileName), 'utf8');
}

const unicodeRanges = JSON.parse(readFontPackageFile('unicode.json').toString()) as Record<
  string,
  string
>;

// `optional` never swaps the font after the first paint, so the text cannot shift.
const fontFaces = FONT_SUBSETS.map(
  (subset) => `@font-face {
  font-family: Onest;
  font-weight: 100 900;
  font-display: optional;
  src: url(/assets/onest/${subset}) format('woff2');
  unicode-range: ${unicodeRanges[subset]};
}`,
);

// Browsers normalise line ends before they hash an inline style, so a CRLF checkout must too.
export const STYLESHEET = [...fontFaces, readGalleryFile('styles.css')]
  .join('\n')
  .replaceAll('\r', '');

export const FAVICON_SVG = readGalleryFile('favicon.svg');

export const fontBySubset = new Map(
  FONT_SUBSETS.map((subset) => [
    subset,
    readFontPackageFile(`files/onest-${subset}-wght-normal.woff2`),
  ]),
);
