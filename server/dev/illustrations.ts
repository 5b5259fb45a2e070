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
type IllustrationName = (typeof ILLUSTRATION_NAMES)[number];

/** Renders an illustration as a JPEG, the form in which a tour host would serve it. */
export function renderIllustration(name: IllustrationName): Promise<Buffer> {
  const path = fileURLToPath(new URL(`illustrations/${name}.svg`, import.meta.url));
  return sharp(path).resize({ width: 1200 }).jpeg({ quality: 92 }).toBuffer();
}

const KEYWORDS: [IllustrationName, RegExp][] = [
  ['loft', /loft/i],
  ['cafe', /caf[eé]|bistro|bakery|restaurant|roast|taproom|brasserie/i],
  ['office', /office|floor|cowork|meridian|boardroom|clinic/i],
  ['gallery', /gallery|exhibit|museum|hall|show(?!.home)/i],
  ['cabin', /cabin|lodge|chalet|ridge|cottage/i],
  ['bedroom', /bedroom|suite|hotel|room|apartment/i],
  ['villa', /villa|view|house/i],
  ['kitchen', /kitchen|street/i],
];
const HOME_ILLUSTRATIONS: IllustrationName[] = ['kitchen', 'bedroom', 'villa'];

/** Selects the illustration that suits a title or URL. Equal input gives an equal result. */
export function selectIllustration(text: string): IllustrationName {
  const match = KEYWORDS.find(([, pattern]) => pattern.test(text));
  return match?.[0] ?? HOME_ILLUSTRATIONS[text.length % HOME_ILLUSTRATIONS.length] ?? 'loft';
}
