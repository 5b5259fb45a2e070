import QRCode from 'qrcode';
import { z } from 'zod';
import { BULK_BODY_BYTES, defineRoute } from '../../http/route.ts';
import { createBulkSchema, idSchema } from '../../http/schemas.ts';
import { changeStudio, loadStudioContext } from '../studios/studio-context.ts';
import { galleryChangesSchema, gallerySchema } from './schemas.ts';
import { getGallery, reorderGallery, updateGallery } from './service.ts';

export const galleryRoutes = [
  defineRoute({
    method: 'get',
    path: '/gallery',
    summary: "Get the gallery's settings",
    access: 'member',
    response: gallerySchema,
    handle: async ({ dependencies, caller }) =>
      getGallery(await loadStudioContext(dependencies, caller)),
  }),
  defineRoute({
    method: 'patch',
    path: '/gallery',
    summary: 'Change the headline and accent or, as the owner, the publication',
    access: 'member',
    body: galleryChangesSchema,
    response: gallerySchema,
    handle: ({ dependencies, caller, body }) =>
      changeStudio(dependencies, caller, (context) => updateGallery(context, body)),
  }),
  defineRoute({
    method: 'put',
    path: '/gallery/order',
    summary: "Set the order of the gallery's tours",
    access: 'member',
    maxBodyBytes: BULK_BODY_BYTES,
    body: z.object({ tourIds: createBulkSchema(idSchema) }),
    handle: ({ dependencies, caller, body }) =>
      changeStudio(dependencies, caller, (context) => reorderGallery(context, body.tourIds)),
  }),
  defineRoute({
    method: 'get',
    path: '/gallery/qr-code',
    summary: "Get a QR code of the gallery's address",
    access: 'member',
    response: z.object({ svg: z.string() }),
    async handle({ dependencies, caller }) {
      const { galleryUrl } = getGallery(await loadStudioContext(dependencies, caller));
      return { svg: await QRCode.toString(galleryUrl, { type: 'svg' }) };
    },
  }),
];
