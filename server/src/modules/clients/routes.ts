import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { createListSchema, idParamsSchema, idSchema } from '../../http/schemas.ts';
import { changeStudio, loadStudioContext } from '../studios/studio-context.ts';
import { clientChangesSchema, clientSchema, newClientSchema } from './schemas.ts';
import { createClient, deleteClient, getClient, listClients, updateClient } from './service.ts';

export const clientRoutes = [
  defineRoute({
    method: 'get',
    path: '/clients',
    summary: 'List clients by name',
    access: 'member',
    response: createListSchema(clientSchema),
    handle: async ({ dependencies, caller }) => ({
      items: await listClients(await loadStudioContext(dependencies, caller)),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/clients',
    summary: 'Create a client',
    access: 'member',
    body: newClientSchema,
    status: 201,
    response: clientSchema,
    handle: ({ dependencies, caller, body }) =>
      changeStudio(dependencies, caller, (context) => createClient(context, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/clients/{id}',
    summary: 'Get a client',
    access: 'member',
    params: idParamsSchema,
    response: clientSchema,
    handle: async ({ dependencies, caller, params }) =>
      getClient(await loadStudioContext(dependencies, caller), params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/clients/{id}',
    summary: 'Change a client',
    access: 'member',
    params: idParamsSchema,
    body: clientChangesSchema,
    response: clientSchema,
    handle: ({ dependencies, caller, params, body }) =>
      changeStudio(dependencies, caller, (context) => updateClient(context, params.id, body)),
  }),
  defineRoute({
    method: 'delete',
    path: '/clients/{id}',
    summary: 'Delete a client; 409 when it has tours and reassignTo is not given',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ reassignTo: z.union([idSchema, z.literal('none')]).optional() }),
    handle: ({ dependencies, caller, params, query }) =>
      changeStudio(dependencies, caller, (context) =>
        deleteClient(context, params.id, query.reassignTo),
      ),
  }),
];
