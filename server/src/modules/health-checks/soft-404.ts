import type { PageSignature } from '../../db/schema/monitoring.ts';
import type { TourRow } from '../../db/schema/tours.ts';
import type { PageResponse } from '../../outbound/fetcher.ts';
import { getOwnTitle, getPagePath, isFallbackPath } from '../links/page-content.ts';

export type Soft404State = Pick<TourRow, 'isSoft404' | 'acceptedPage' | 'suspectPage'>;

/** Applies the page of a successful check. Two suspect pages in a row are a soft 404. */
export function getNextSoft404State(
  state: Soft404State,
  tourUrl: string,
  response: PageResponse,
): Soft404State {
  const { isSoft404, acceptedPage, suspectPage } = state;
  const page = getPageSignature(response);
  const isFallback = isFallbackPath(page.path, acceptedPage?.path ?? getPagePath(tourUrl));

  // A head that could not be read says nothing about the title and the image.
  if (!isFallback && response.metadata === null) return { isSoft404, acceptedPage, suspectPage };

  if (isFallback || (acceptedPage && hasLostContent(page, acceptedPage))) {
    return { isSoft404: suspectPage !== null, acceptedPage, suspectPage: page };
  }
  return {
    isSoft404: false,
    // Keeps what is missing now, so that losing the title first and the image later is noticed.
    acceptedPage: {
      path: page.path,
      title: page.title ?? acceptedPage?.title ?? null,
      imagePath: page.imagePath ?? acceptedPage?.imagePath ?? null,
    },
    suspectPage: null,
  };
}

function getPageSignature(response: PageResponse): PageSignature {
  const imageUrl = response.metadata?.imageUrl;
  return {
    path: getPagePath(response.finalUrl),
    title: getOwnTitle(response),
    imagePath: imageUrl ? getPagePath(imageUrl) : null,
  };
}

/**
 * An error page replaces both the title and the image, and lacks at least one of them. A page with
 * a new title and a new image is a tour that was edited.
 */
function hasLostContent(page: PageSignature, acceptedPage: PageSignature): boolean {
  const hadBoth = acceptedPage.title !== null && acceptedPage.imagePath !== null;
  const hasBoth = page.title !== null && page.imagePath !== null;
  const keptEither = page.title === acceptedPage.title || page.imagePath === acceptedPage.imagePath;
  return hadBoth && !hasBoth && !keptEither;
}
