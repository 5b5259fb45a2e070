import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { invites } from '../../db/schema/members.ts';
import { studios, type StudioRow } from '../../db/schema/studios.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, UnauthenticatedError } from '../../http/errors.ts';
import type { User } from '../auth/caller.ts';
import { getEffectivePlan, PLAN_LIMITS } from '../plans/plans.ts';
import { getStudio } from '../studios/service.ts';
import type { ReceivedInvite } from './schemas.ts';

class InviteClosedError extends ApiError {
  constructor() {
    super(
      404,
      'not_found',
      "This invitation is no longer open. Ask the studio's owner for a new one.",
    );
  }
}

function matchReceivedInvites(user: User) {
  return and(eq(invites.email, user.email), eq(invites.status, 'pending'));
}

function findRefusal(role: User['role'], studio: StudioRow, now: Date): ApiError | null {
  if (role) {
    const consequence = role === 'owner' ? 'deletes your own studio' : 'takes you out of yours';
    return new ApiError(
      409,
      'already_in_studio',
      `An account belongs to one studio, and you already have one. To join ${studio.name}, ask for an invitation to another address, or delete this account first, which ${consequence}.`,
    );
  }
  if (PLAN_LIMITS[getEffectivePlan(studio, now)].memberLimit === 1) {
    return new ApiError(
      409,
      'team_plan_ended',
      `${studio.name} is no longer on the Studio plan. You can join once its owner renews it.`,
    );
  }
  return null;
}

async function closeInvite(db: Database, user: User, id: string, status: 'accepted' | 'revoked') {
  const closedRows = await db
    .update(invites)
    .set({ status })
    .where(and(eq(invites.id, id), matchReceivedInvites(user)))
    .returning({ id: invites.id });
  if (closedRows.length === 0) throw new InviteClosedError();
}

export async function listReceivedInvites(
  { db, clock }: Dependencies,
  user: User,
): Promise<ReceivedInvite[]> {
  const rows = await db
    .select({ id: invites.id, studio: studios, ownerName: users.displayName })
    .from(invites)
    .innerJoin(studios, eq(studios.id, invites.studioId))
    .innerJoin(users, and(eq(users.studioId, studios.id), eq(users.role, 'owner')))
    .where(matchReceivedInvites(user))
    .orderBy(invites.createdAt, studios.name);
  return rows.map(({ id, studio, ownerName }) => ({
    id,
    studioName: studio.name,
    ownerName,
    refusalReason: findRefusal(user.role, studio, clock.now())?.message ?? null,
  }));
}

/** A pending invite already counts toward memberLimit, so accepting it cannot exceed the limit. */
export function acceptInvite(dependencies: Dependencies, user: User, inviteId: string) {
  const { userId } = user;
  return dependencies.db.transaction(async (tx) => {
    const invitingStudioIds = tx
      .select({ id: invites.studioId })
      .from(invites)
      .where(eq(invites.id, inviteId));
    // The studio lock keeps a concurrent invite from counting this person twice or not at all.
    const [studio] = await tx
      .select()
      .from(studios)
      .where(inArray(studios.id, invitingStudioIds))
      .for('no key update');
    if (!studio) throw new InviteClosedError();
    await closeInvite(tx, user, inviteId, 'accepted');

    // The user lock keeps one person from joining or creating two studios at once.
    const [lockedUser] = await tx
      .select({ role: users.role })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!lockedUser) throw new UnauthenticatedError();
    const refusal = findRefusal(lockedUser.role, studio, dependencies.clock.now());
    if (refusal) throw refusal;

    const membership = { studioId: studio.id, role: 'member' as const };
    await tx.update(users).set(membership).where(eq(users.id, userId));
    return getStudio({ ...dependencies, db: tx }, { userId, ...membership });
  });
}

export function declineInvite({ db }: Dependencies, user: User, inviteId: string): Promise<void> {
  return closeInvite(db, user, inviteId, 'revoked');
}
