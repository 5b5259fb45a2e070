import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.ts';
import { studios } from '../../db/schema/studios.ts';
import { BULK_BODY_BYTES, defineRoute } from '../../http/route.ts';
import { createListSchema, idParamsSchema } from '../../http/schemas.ts';
import { MINUTE_MS } from '../../lib/clock.ts';
import { PLATFORM_DOMAINS } from '../links/platforms.ts';
import { revokeExtensionToken } from './extension-tokens.ts';
import { identifyLink } from './link-identity.ts';
import { listPairedBrowsers, revokePairedBrowser } from './paired-browsers.ts';
import { createPairingCode, redeemPairingCode } from './pairing-codes.ts';
import {
  extensionSettingsSchema,
  extensionTokenSchema,
  identifyRequestSchema,
  linkIdentitySchema,
  pairedBrowserSchema,
  pairingCodeSchema,
  pairRequestSchema,
} from './schemas.ts';

export const pairingRoutes = [
  defineRoute({
    method: 'post',
    path: '/pairing-codes',
    summary: 'Create a single-use code for the browser extension, replacing the previous one',
    access: 'member',
    status: 201,
    response: pairingCodeSchema,
    handle: ({ dependencies, caller }) => createPairingCode(dependencies, caller),
  }),
  defineRoute({
    method: 'get',
    path: '/paired-browsers',
    summary: "List the caller's paired browsers, or for the owner all of the studio's",
    access: 'member',
    response: createListSchema(pairedBrowserSchema),
    handle: async ({ dependencies, caller }) => ({
      items: await listPairedBrowsers(dependencies, caller),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/paired-browsers/{id}',
    summary: "Revoke a paired browser's token",
    access: 'member',
    params: idParamsSchema,
    handle: ({ dependencies, caller, params }) =>
      revokePairedBrowser(dependencies, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/extension/pair',
    summary: 'Exchange a pairing code for a token that can only import',
    access: 'public',
    status: 201,
    rateLimit: { limit: 10, windowMs: 10 * MINUTE_MS },
    body: pairRequestSchema,
    response: extensionTokenSchema,
    handle: ({ dependencies, body }) => redeemPairingCode(dependencies, body),
  }),
  defineRoute({
    method: 'post',
    path: '/extension/disconnect',
    summary: 'Revoke an extension token',
    access: 'public',
    body: extensionTokenSchema,
    handle: ({ dependencies, body }) => revokeExtensionToken(dependencies, body.token),
  }),
  defineRoute({
    method: 'get',
    path: '/extension/settings',
    summary: "Get the studio's name and the domains of the known tour hosts",
    access: 'importer',
    response: extensionSettingsSchema,
    async handle({ dependencies, caller }) {
      const rows = await dependencies.db
        .select({ name: studios.name })
        .from(studios)
        .where(eq(studios.id, caller.studioId));
      return { studioName: getOnlyRow(rows).name, platformDomains: PLATFORM_DOMAINS };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/extension/identify-links',
    summary: 'Tell which links are tours and which are the same tour, without any fetch',
    access: 'importer',
    maxBodyBytes: BULK_BODY_BYTES,
    body: identifyRequestSchema,
    response: createListSchema(linkIdentitySchema),
    handle: ({ body }) => ({ items: body.links.map(identifyLink) }),
  }),
];
