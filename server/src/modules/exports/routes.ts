import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { loadStudioContext } from '../studios/studio-context.ts';
import { exportCountsSchema, exportFileSchema, exportKindSchema } from './schemas.ts';
import { countExportRows, createExport } from './service.ts';

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/exports',
    summary: 'Count the rows of each export',
    access: 'member',
    response: exportCountsSchema,
    handle: async ({ dependencies, caller }) =>
      countExportRows(await loadStudioContext(dependencies, caller)),
  }),
  defineRoute({
    method: 'get',
    path: '/exports/{kind}',
    summary: "Export the studio's tours, clients or renewals as CSV",
    access: 'member',
    params: z.object({ kind: exportKindSchema }),
    // In JSON, since HTTP clients strip the byte-order mark from a text body.
    response: exportFileSchema,
    handle: async ({ dependencies, caller, params }) =>
      createExport(await loadStudioContext(dependencies, caller), params.kind),
  }),
];
