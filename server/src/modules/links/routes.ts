import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { idSchema, storableTextSchema } from '../../http/schemas.ts';
import { MINUTE_MS } from '../../lib/clock.ts';
import { loadStudioContext } from '../studios/studio-context.ts';
import { hostSchema } from '../tours/schemas.ts';
import { describeLink, previewLink } from './service.ts';

const linkTextSchema = z.object({
  text: storableTextSchema.describe('A link, an embed snippet, or a sentence with one link in it'),
});

const linkFields = {
  url: z.string(),
  host: hostSchema,
  hostName: z.string(),
  urlKey: z.string().describe('Equal for all links to the same tour'),
  existingTour: z.object({ id: idSchema, title: z.string(), isArchived: z.boolean() }).nullable(),
};

const linkPreviewSchema = z
  .object({
    ...linkFields,
    title: z.string().nullable(),
    thumbnailId: idSchema.nullable().describe('Send it with the tour to keep the thumbnail'),
    thumbnailUrl: z.string().nullable(),
  })
  .meta({ id: 'LinkPreview' });

export const linkRoutes = [
  defineRoute({
    method: 'post',
    path: '/links/parse',
    summary: 'Parse a tour link, without requesting it',
    access: 'member',
    body: linkTextSchema,
    response: z.object(linkFields).meta({ id: 'ParsedLink' }),
    handle: async ({ dependencies, caller, body }) =>
      describeLink(await loadStudioContext(dependencies, caller), body.text),
  }),
  defineRoute({
    method: 'post',
    path: '/links/preview',
    summary: "Parse a tour link and read the page's title and thumbnail; each is null on failure",
    access: 'member',
    rateLimit: { limit: 120, windowMs: 10 * MINUTE_MS },
    body: linkTextSchema,
    response: linkPreviewSchema,
    handle: async ({ dependencies, caller, body }) =>
      previewLink(await loadStudioContext(dependencies, caller), body.text),
  }),
];
