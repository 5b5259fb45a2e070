import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { FAVICON_SVG, FONT_SUBSETS, fontBySubset } from './assets.ts';
import { findPublicGallery } from './public-gallery.ts';
import { renderGalleryPage, renderNotFoundPage } from './render-page.ts';

const ASSET_CACHE_CONTROL = 'public, max-age=2592000';

export const publicGalleryRoutes = [
  defineRoute({
    method: 'get',
    path: '/g/{slug}',
    summary: 'Get a published gallery as a web page; anything else is the same 404 page',
    access: 'public',
    params: z.object({ slug: z.string().toLowerCase() }),
    query: z.object({
      page: z.coerce.number().int().min(1).default(1).catch(1).meta({ type: 'integer' }),
    }),
    contentType: 'text/html',
    async handle({ dependencies, params, query, response }) {
      const gallery = await findPublicGallery(dependencies, params.slug, query.page);
      const page = gallery ? renderGalleryPage(gallery) : renderNotFoundPage();
      response.status(gallery ? 200 : 404).set({
        // Revalidated on every visit, so that unpublishing takes effect at once.
        'Cache-Control': 'no-cache',
        'Content-Security-Policy': page.contentSecurityPolicy,
      });
      return page.html;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/assets/onest/{subset}',
    summary: "Get a subset of the gallery's font",
    access: 'public',
    params: z.object({ subset: z.enum(FONT_SUBSETS) }),
    contentType: 'font/woff2',
    handle({ params, response }) {
      response.set('Cache-Control', ASSET_CACHE_CONTROL);
      return fontBySubset.get(params.subset);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/assets/favicon.svg',
    summary: "Get the gallery's icon",
    access: 'public',
    contentType: 'image/svg+xml',
    handle({ response }) {
      response.set('Cache-Control', ASSET_CACHE_CONTROL);
      return FAVICON_SVG;
    },
  }),
];
