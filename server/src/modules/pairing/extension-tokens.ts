import { and, eq } from 'drizzle-orm';
import { pairedBrowsers } from '../../db/schema/pairing.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createRandomToken, hashToken } from '../../lib/tokens.ts';
import type { Member } from '../auth/caller.ts';

/** Tells an extension token from an access token without a query. */
const TOKEN_PREFIX = 'pkx_';

export function createExtensionToken(): string {
  return `${TOKEN_PREFIX}${createRandomToken()}`;
}

/** Returns the member who paired `token`, if still in that studio, and records the use. */
export async function findExtensionMember(
  { db, clock }: Dependencies,
  token: string,
): Promise<Member | null> {
  if (!token.startsWith(TOKEN_PREFIX)) return null;
  const [row] = await db
    .update(pairedBrowsers)
    .set({ lastUsedAt: clock.now() })
    .from(users)
    .where(
      and(
        eq(pairedBrowsers.tokenHash, hashToken(token)),
        eq(users.id, pairedBrowsers.userId),
        eq(users.studioId, pairedBrowsers.studioId),
      ),
    )
    .returning({ userId: users.id, studioId: pairedBrowsers.studioId, role: users.role });
  return row?.role ? { ...row, role: row.role } : null;
}

export async function revokeExtensionToken({ db }: Dependencies, token: string): Promise<void> {
  await db.delete(pairedBrowsers).where(eq(pairedBrowsers.tokenHash, hashToken(token)));
}
