import { createHash } from 'node:crypto';
import { renderTemplate } from '../../lib/templates.ts';
import { getThumbnailUrl } from '../thumbnails/thumbnail-url.ts';
import { getAccentTextHex } from './accent.ts';
import { STYLESHEET } from './assets.ts';
import type { PublicGallery } from './public-gallery.ts';

const DEFAULT_ACCENT_HEX = '#274b46';
const graphemeSegmenter = new Intl.Segmenter();

function getInitials(name: string): string {
  const words = name.split(' ').filter((word) => /^[\p{L}\p{N}]/u.test(word));
  return words
    .slice(0, 2)
    .map((word) => graphemeSegmenter.segment(word).containing(0)?.segment)
    .join('')
    .toUpperCase();
}

function describeTourCount(tourCount: number): string {
  if (tourCount === 0) return 'Virtual tours';
  return `${tourCount.toLocaleString('en')} virtual ${tourCount === 1 ? 'tour' : 'tours'}`;
}

/** The policy admits this page's one inline stylesheet, our images and fonts, and nothing else. */
function renderPage(templateName: string, accentHex: string, data: object) {
  const accentStyle = `:root { --accent: ${accentHex}; --on-accent: ${getAccentTextHex(accentHex)}; }`;
  const stylesheet = `${STYLESHEET}${accentStyle}`;
  const stylesheetHash = createHash('sha256').update(stylesheet).digest('base64');
  return {
    html: renderTemplate(`gallery/${templateName}`, { ...data, accentHex, stylesheet }),
    contentSecurityPolicy: [
      "default-src 'none'",
      `style-src 'sha256-${stylesheetHash}'`,
      "img-src 'self'",
      "font-src 'self'",
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
  };
}

export function renderNotFoundPage() {
  return renderPage('not-found', DEFAULT_ACCENT_HEX, { title: 'Gallery not found' });
}

export function renderGalleryPage(gallery: PublicGallery) {
  const { studioName, headline, tours } = gallery;
  const coverThumbnailId = tours.find((tour) => tour.thumbnailId)?.thumbnailId;
  return renderPage('page', gallery.accentHex, {
    ...gallery,
    title: headline ? `${studioName} — ${headline}` : studioName,
    initials: getInitials(studioName),
    tourCountText: describeTourCount(gallery.tourCount),
    coverUrl: coverThumbnailId && getThumbnailUrl(new URL(gallery.url).origin, coverThumbnailId),
    tours: tours.map(({ thumbnailId, ...tour }) => ({
      ...tour,
      thumbnailPath: thumbnailId && getThumbnailUrl('', thumbnailId),
    })),
  });
}
