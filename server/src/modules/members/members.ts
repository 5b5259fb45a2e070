import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { invites } from '../../db/schema/members.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import type { StudioContext } from '../studios/studio-context.ts';

/** The owner comes first, then the members by name. */
export function listMembers(db: Database, studioId: string) {
  return db
    .select({ id: users.id, email: users.email, displayName: users.displayName, role: users.role })
    .from(users)
    .where(eq(users.studioId, studioId))
    .orderBy(users.role, sql`lower(${users.displayName})`, users.id);
}

/**
 * Deletes the user's row. The cascade ends everything that acts or is sent in their name: sessions,
 * push tokens, calendar feed, extension tokens and pending alerts. The studio's records stay.
 */
export async function deleteUser(tx: Database, user: { userId: string; email: string }) {
  await tx
    .delete(invites)
    .where(and(eq(invites.email, user.email), eq(invites.status, 'accepted')));
  await tx.delete(users).where(eq(users.id, user.userId));
}

export async function removeMember({ db, studio }: StudioContext, userId: string): Promise<void> {
  const [user] = await db
    .select({ email: users.email, role: users.role })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.studioId, studio.id)));
  if (!user) throw new NotFoundError('member');
  if (user.role === 'owner') {
    throw new ApiError(409, 'owner_not_removable', 'The owner cannot be removed from the studio.');
  }
  await deleteUser(db, { userId, email: user.email });
}
