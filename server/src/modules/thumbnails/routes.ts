import { z } from 'zod';
import { NotFoundError } from '../../http/errors.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { findThumbnailImage } from './service.ts';

export const thumbnailRoutes = [
  defineRoute({
    method: 'get',
    path: '/thumbnails/{id}',
    summary: 'Get a thumbnail: 960 x 640, or 240 x 240 when small',
    access: 'public',
    params: idParamsSchema,
    query: z.object({ size: z.enum(['large', 'small']).default('large') }),
    contentType: 'image/webp',
    async handle({ dependencies, params, query, response }) {
      const image = await findThumbnailImage(dependencies.db, params.id, query.size);
      if (!image) throw new NotFoundError('thumbnail');
      response.set('Cache-Control', 'public, max-age=31536000, immutable');
      return image;
    },
  }),
];
