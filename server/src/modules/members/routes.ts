import { defineRoute } from '../../http/route.ts';
import { createListSchema, idParamsSchema } from '../../http/schemas.ts';
import { HOUR_MS } from '../../lib/clock.ts';
import { studioSchema } from '../studios/schemas.ts';
import { changeStudio, loadStudioContext } from '../studios/studio-context.ts';
import { listMembers, removeMember } from './members.ts';
import { acceptInvite, declineInvite, listReceivedInvites } from './received-invites.ts';
import { inviteSchema, memberSchema, newInviteSchema, receivedInviteSchema } from './schemas.ts';
import { createInvite, listInvites, resendInvite, revokeInvite } from './sent-invites.ts';

const INVITATION_RATE_LIMIT = { limit: 40, windowMs: HOUR_MS };

export const memberRoutes = [
  defineRoute({
    method: 'get',
    path: '/members',
    summary: "List the studio's owner and members",
    access: 'member',
    response: createListSchema(memberSchema),
    handle: async ({ dependencies, caller }) => ({
      items: await listMembers(dependencies.db, caller.studioId),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/members/{id}',
    summary: 'Remove a member, whose access ends at once',
    access: 'owner',
    params: idParamsSchema,
    handle: ({ dependencies, caller, params }) =>
      changeStudio(dependencies, caller, (context) => removeMember(context, params.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/invites',
    summary: "List the studio's pending invites",
    access: 'member',
    response: createListSchema(inviteSchema),
    handle: async ({ dependencies, caller }) => ({
      items: await listInvites(await loadStudioContext(dependencies, caller)),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/invites',
    summary: 'Invite an e-mail address; the invite is kept when its e-mail cannot be sent',
    access: 'owner',
    rateLimit: INVITATION_RATE_LIMIT,
    body: newInviteSchema,
    status: 201,
    response: inviteSchema,
    handle: ({ dependencies, caller, body }) => createInvite(dependencies, caller, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/{id}/resend',
    summary: "Send an invite's e-mail again; 503 when it cannot be sent",
    access: 'owner',
    rateLimit: INVITATION_RATE_LIMIT,
    params: idParamsSchema,
    handle: async ({ dependencies, caller, params }) =>
      resendInvite(await loadStudioContext(dependencies, caller), caller.displayName, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/invites/{id}',
    summary: 'Revoke a pending invite',
    access: 'owner',
    params: idParamsSchema,
    handle: ({ dependencies, caller, params }) =>
      changeStudio(dependencies, caller, (context) => revokeInvite(context, params.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/me/invites',
    summary: "List the pending invites to the caller's e-mail address",
    access: 'user',
    response: createListSchema(receivedInviteSchema),
    handle: async ({ dependencies, caller }) => ({
      items: await listReceivedInvites(dependencies, caller),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/invites/{id}/accept',
    summary: 'Join the inviting studio; 409 with the reason when the caller cannot',
    access: 'user',
    params: idParamsSchema,
    response: studioSchema,
    handle: ({ dependencies, caller, params }) => acceptInvite(dependencies, caller, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/invites/{id}',
    summary: 'Decline an invite',
    access: 'user',
    params: idParamsSchema,
    handle: ({ dependencies, caller, params }) => declineInvite(dependencies, caller, params.id),
  }),
];
