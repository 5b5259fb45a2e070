import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { studios } from '../../db/schema/studios.ts';
import { tours } from '../../db/schema/tours.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { User } from '../auth/caller.ts';
import { deleteUser } from '../members/members.ts';

/** Every other table cascades from `studios`, the members' accounts included. */
async function deleteStudio(tx: Database, studioId: string): Promise<void> {
  // Jobs lock tours in id order and then write rows that reference the studio. Taking the tour
  // locks first, in the same order, keeps the cascade from deadlocking with them.
  await tx
    .select({ id: tours.id })
    .from(tours)
    .where(eq(tours.studioId, studioId))
    .orderBy(tours.id)
    .for('update');
  await tx.delete(studios).where(eq(studios.id, studioId));
}

export function deleteAccount({ db }: Dependencies, user: User): Promise<void> {
  const { studioId, role } = user;
  return db.transaction(async (tx) => {
    if (!studioId) return deleteUser(tx, user);

    // Wait for the studio's writes in progress. changeStudio would refuse a read-only member.
    await tx
      .select({ id: studios.id })
      .from(studios)
      .where(eq(studios.id, studioId))
      .for('no key update');
    return role === 'owner' ? deleteStudio(tx, studioId) : deleteUser(tx, user);
  });
}
