import { createFieldError } from '../../http/errors.ts';
import type { StudioContext } from '../studios/studio-context.ts';
import { createThumbnail } from '../thumbnails/service.ts';
import { getThumbnailUrl } from '../thumbnails/thumbnail-url.ts';
import { findTourByLink } from '../tours/tour-links.ts';
import { fetchPreview } from './fetch-preview.ts';
import { getHostName, parseTourLink } from './parse-tour-link.ts';

export async function describeLink(context: StudioContext, text: string) {
  const result = parseTourLink(text);
  if (!result.isValid) throw createFieldError('text', result.message);
  const { link } = result;
  const existingTour = await findTourByLink(context, link);
  return { ...link, hostName: getHostName(link.url, link.host), existingTour };
}

export async function previewLink(context: StudioContext, text: string) {
  const link = await describeLink(context, text);
  const { title, images } = await fetchPreview(context.fetcher, link.url);
  const thumbnailId = images && (await createThumbnail(context, context.studio.id, images));
  const thumbnailUrl = thumbnailId && getThumbnailUrl(context.config.PUBLIC_BASE_URL, thumbnailId);
  return { ...link, title, thumbnailId, thumbnailUrl };
}
