import type { Fetcher } from '../../outbound/fetcher.ts';
import { resizeImage, type ThumbnailImages } from '../thumbnails/resize-image.ts';
import { MAX_TITLE_LENGTH } from '../tours/schemas.ts';
import { getOwnTitle, getPagePath, isFallbackPath } from './page-content.ts';

export interface Preview {
  title: string | null;
  images: ThumbnailImages | null;
  /** False when a request failed, so that a later attempt may find more. */
  isComplete: boolean;
}

const FAILED_PREVIEW: Preview = { title: null, images: null, isComplete: false };

/** Takes nothing from an error page, a challenge, a sign-in page or the root of the site. */
export async function fetchPreview(fetcher: Fetcher, url: string): Promise<Preview> {
  const page = await fetcher.fetchPage(url);
  if (page.kind === 'error' || page.status !== 200 || page.isChallenge || !page.metadata) {
    return FAILED_PREVIEW;
  }
  if (isFallbackPath(getPagePath(page.finalUrl), getPagePath(url))) return FAILED_PREVIEW;

  const ownTitle = getOwnTitle(page);
  const title = ownTitle && truncateTitle(ownTitle);
  if (!page.metadata.imageUrl) return { title, images: null, isComplete: true };

  const image = await fetcher.fetchImage(page.metadata.imageUrl);
  return { title, images: image && (await resizeImage(image)), isComplete: image !== null };
}

function truncateTitle(title: string): string {
  const truncatedTitle = title.slice(0, MAX_TITLE_LENGTH);
  // The cut can split a surrogate pair, which PostgreSQL cannot store.
  return (truncatedTitle.isWellFormed() ? truncatedTitle : truncatedTitle.slice(0, -1)).trimEnd();
}
