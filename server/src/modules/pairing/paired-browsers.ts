import { and, desc, eq, type SQL } from 'drizzle-orm';
import { pairedBrowsers } from '../../db/schema/pairing.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Member } from '../auth/caller.ts';

/** The owner manages every browser of the studio, and a member only their own. */
function isManagedBy(member: Member): SQL | undefined {
  return and(
    eq(pairedBrowsers.studioId, member.studioId),
    member.role === 'owner' ? undefined : eq(pairedBrowsers.userId, member.userId),
  );
}

export function listPairedBrowsers({ db }: Dependencies, member: Member) {
  return db
    .select({
      id: pairedBrowsers.id,
      name: pairedBrowsers.name,
      userId: pairedBrowsers.userId,
      userName: users.displayName,
      createdAt: pairedBrowsers.createdAt,
      lastUsedAt: pairedBrowsers.lastUsedAt,
    })
    .from(pairedBrowsers)
    .innerJoin(users, eq(users.id, pairedBrowsers.userId))
    .where(isManagedBy(member))
    .orderBy(desc(pairedBrowsers.createdAt));
}

export async function revokePairedBrowser(
  { db }: Dependencies,
  member: Member,
  browserId: string,
): Promise<void> {
  const { rowCount } = await db
    .delete(pairedBrowsers)
    .where(and(eq(pairedBrowsers.id, browserId), isManagedBy(member)));
  if (rowCount === 0) throw new NotFoundError('browser');
}
