import { z } from 'zod';
import { createLineSchema, idSchema, instantSchema } from '../../http/schemas.ts';

const MAX_IDENTIFIED_LINK_COUNT = 500;

export const pairingCodeSchema = z
  .object({
    code: z.string(),
    /** A duration and not an instant, so that the countdown ignores the phone's clock error. */
    expiresInSeconds: z.int(),
  })
  .meta({ id: 'PairingCode' });

export const pairedBrowserSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    userId: idSchema,
    userName: z.string(),
    createdAt: instantSchema,
    lastUsedAt: instantSchema,
  })
  .meta({ id: 'PairedBrowser' });

export const pairRequestSchema = z.object({
  code: z.string().max(32, 'A code has eight characters.'),
  browserName: createLineSchema(60).min(1, 'Name the browser.'),
});

export const extensionTokenSchema = z.object({ token: z.string().max(200) });

export const extensionSettingsSchema = z
  .object({ studioName: z.string(), platformDomains: z.array(z.string()) })
  .meta({ id: 'ExtensionSettings' });

export const identifyRequestSchema = z.object({
  links: z.array(z.string()).max(MAX_IDENTIFIED_LINK_COUNT, 'Send at most 500 links at a time.'),
});

export const linkIdentitySchema = z.object({
  /** Equal for all links to one tour. Null when the text holds no valid link. */
  urlKey: z.string().nullable(),
  isTourPage: z.boolean(),
});
