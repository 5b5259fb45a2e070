import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/queries.ts';
import { invites, type InviteRow } from '../../db/schema/members.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import { getMailErrorFields } from '../../mail/mailer.ts';
import type { Member, User } from '../auth/caller.ts';
import { PlanLimitError } from '../plans/plans.ts';
import {
  changeStudio,
  loadStudioContext,
  type Studio,
  type StudioContext,
} from '../studios/studio-context.ts';
import { createInvitationEmail, createInvitationText } from './invitation.ts';
import { listMembers } from './members.ts';
import type { InviteResponse } from './schemas.ts';

class AddressInUseError extends ApiError {
  constructor(code: string, message: string) {
    super(409, code, message, { errors: [{ field: 'email', message }] });
  }
}

function matchPendingInvites(studio: Studio) {
  return and(eq(invites.studioId, studio.id), eq(invites.status, 'pending'));
}

function toInviteResponse(studio: Studio, row: InviteRow): InviteResponse {
  const { id, email, isEmailSent, createdAt } = row;
  return { id, email, isEmailSent, createdAt, shareText: createInvitationText(studio.name, email) };
}

function assertTeamPlan(studio: Studio): void {
  if (studio.memberLimit === 1) {
    throw new PlanLimitError('member_limit', 'Members come with the Studio plan.');
  }
}

export async function listInvites({ db, studio }: StudioContext): Promise<InviteResponse[]> {
  const rows = await db
    .select()
    .from(invites)
    .where(matchPendingInvites(studio))
    .orderBy(invites.createdAt, invites.email);
  return rows.map((row) => toInviteResponse(studio, row));
}

async function insertInvite(context: StudioContext, email: string): Promise<InviteResponse> {
  const { db, studio, now } = context;
  assertTeamPlan(studio);
  const members = await listMembers(db, studio.id);
  const pendingInvites = await listInvites(context);

  if (members.some((member) => member.email === email)) {
    throw new AddressInUseError('already_member', 'This person is already in your studio.');
  }
  if (pendingInvites.some((invite) => invite.email === email)) {
    throw new AddressInUseError('already_invited', 'This address already has an invitation.');
  }
  if (members.length + pendingInvites.length >= studio.memberLimit) {
    throw new PlanLimitError(
      'member_limit',
      `Your plan holds ${studio.memberLimit} people, invitations included.`,
    );
  }

  const row = await db
    .insert(invites)
    .values({ studioId: studio.id, email, createdAt: now })
    .returning()
    .then(getOnlyRow);
  return toInviteResponse(studio, row);
}

/** Runs outside any transaction, so a slow or failed send neither blocks nor loses the invite. */
async function sendInvitation(context: StudioContext, ownerName: string, invite: InviteResponse) {
  const { db, logger, mailer, studio } = context;
  if (!mailer) return false;
  try {
    await mailer.send(createInvitationEmail(studio.name, ownerName, invite.email));
  } catch (error) {
    logger.warn({ inviteId: invite.id, ...getMailErrorFields(error) }, 'Invitation e-mail failed');
    return false;
  }
  await db.update(invites).set({ isEmailSent: true }).where(eq(invites.id, invite.id));
  return true;
}

export async function createInvite(
  dependencies: Dependencies,
  owner: User & Member,
  email: string,
) {
  const invite = await changeStudio(dependencies, owner, (context) => insertInvite(context, email));
  const context = await loadStudioContext(dependencies, owner);
  return { ...invite, isEmailSent: await sendInvitation(context, owner.displayName, invite) };
}

export async function resendInvite(context: StudioContext, ownerName: string, inviteId: string) {
  const invite = (await listInvites(context)).find(({ id }) => id === inviteId);
  if (!invite) throw new NotFoundError('invitation');
  assertTeamPlan(context.studio);
  if (!(await sendInvitation(context, ownerName, invite))) {
    const message = 'The e-mail could not be sent. Share the invitation instead.';
    throw new ApiError(503, 'email_unavailable', message);
  }
}

export async function revokeInvite({ db, studio }: StudioContext, inviteId: string): Promise<void> {
  const revokedRows = await db
    .update(invites)
    .set({ status: 'revoked' })
    .where(and(eq(invites.id, inviteId), matchPendingInvites(studio)))
    .returning({ id: invites.id });
  if (revokedRows.length === 0) throw new NotFoundError('invitation');
}
