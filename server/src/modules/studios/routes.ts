import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { newStudioSchema, slugSchema, studioChangesSchema, studioSchema } from './schemas.ts';
import { checkSlug, createStudio, getStudio, updateStudio } from './service.ts';

export const studioRoutes = [
  defineRoute({
    method: 'get',
    path: '/slugs/{slug}',
    summary: 'Check that a slug is available; 409 when it is taken',
    access: 'user',
    params: z.object({ slug: slugSchema }),
    response: z.object({ slug: z.string(), galleryUrl: z.string() }),
    handle: ({ dependencies, caller, params }) => checkSlug(dependencies, caller, params.slug),
  }),
  defineRoute({
    method: 'post',
    path: '/studios',
    summary: 'Create a studio, owned by the caller',
    access: 'user',
    body: newStudioSchema,
    status: 201,
    response: studioSchema,
    handle: ({ dependencies, caller, body }) => createStudio(dependencies, caller.userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/studio',
    summary: "Get the caller's studio, with its plan and limits",
    access: 'member',
    response: studioSchema,
    handle: ({ dependencies, caller }) => getStudio(dependencies, caller),
  }),
  defineRoute({
    method: 'patch',
    path: '/studio',
    summary: 'Change the time zone and lead times or, as the owner, the name and slug',
    access: 'member',
    body: studioChangesSchema,
    response: studioSchema,
    handle: ({ dependencies, caller, body }) => updateStudio(dependencies, caller, body),
  }),
];
