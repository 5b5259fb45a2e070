import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

export const ILLUSTRATION_NAMES = [
  'bedroom',
  'cabin',
  'cafe',
  'gallery',
  'kitchen',
  'loft',
  'office',
  'villa',
] as const;
export type IllustrationName = (typeof ILLUSTRATION_NAMES)[number];

/** Renders an illustration as a JPEG, the form in which a tour host would serve it. */
export function renderIllustration(name: IllustrationName): Promise<Buffer> {
  const path = fileURLToPath(new URL(`illustrations/${name}.svg`, import.meta.url));
  return sharp(path).resize({ width: 1200 }).jpeg({ quality: 92 }).toBuffer();
}
