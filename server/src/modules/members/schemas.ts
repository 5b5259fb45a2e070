import { z } from 'zod';
import { roleEnum } from '../../db/schema/users.ts';
import { emailSchema, idSchema, instantSchema } from '../../http/schemas.ts';

export const memberSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: z.enum(roleEnum.enumValues).nullable(),
  })
  .meta({ id: 'Member' });

export const newInviteSchema = z.object({ email: emailSchema.toLowerCase() });

export const inviteSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    isEmailSent: z.boolean(),
    shareText: z.string().describe('The invitation, for the owner to pass on'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Invite' });

export const receivedInviteSchema = z
  .object({
    id: idSchema,
    studioName: z.string(),
    ownerName: z.string(),
    refusalReason: z.string().nullable().describe('Why the caller cannot join; null when they can'),
  })
  .meta({ id: 'ReceivedInvite' });

export type InviteResponse = z.infer<typeof inviteSchema>;
export type ReceivedInvite = z.infer<typeof receivedInviteSchema>;
