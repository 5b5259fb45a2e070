import { and, eq, inArray, isNull, lt } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { refreshTokens, sessions } from '../../db/schema/sessions.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { UnauthenticatedError } from '../../http/errors.ts';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../lib/clock.ts';
import { createRandomToken, hashToken } from '../../lib/tokens.ts';
import { createAccessToken, readSessionId } from './access-tokens.ts';
import type { User } from './caller.ts';
import type { Identity } from './id-tokens.ts';

const REFRESH_RETRY_WINDOW_MS = 60 * SECOND_MS;
const ROTATED_TOKEN_RETENTION_MS = 30 * DAY_MS;
// Longer than a yearly term, so that a user who opens the app only to renew stays signed in.
const SESSION_IDLE_TIMEOUT_MS = 450 * DAY_MS;

function selectSessionUser(db: Database, sessionId: string) {
  return db
    .select({
      sessionId: sessions.id,
      userId: users.id,
      email: users.email,
      displayName: users.displayName,
      studioId: users.studioId,
      role: users.role,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId));
}

function matchSessionOfToken(db: Database, refreshToken: string) {
  const sessionIds = db
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, hashToken(refreshToken)));
  return inArray(sessions.id, sessionIds);
}

async function issueTokens(dependencies: Dependencies, tx: Database, sessionId: string) {
  const refreshToken = createRandomToken();
  await tx.insert(refreshTokens).values({ sessionId, tokenHash: hashToken(refreshToken) });
  const user = getOnlyRow(await selectSessionUser(tx, sessionId));
  return { accessToken: await createAccessToken(dependencies, user), refreshToken };
}

export async function findSessionUser(
  dependencies: Dependencies,
  accessToken: string,
): Promise<User | undefined> {
  const sessionId = await readSessionId(dependencies, accessToken);
  if (!sessionId) return undefined;
  const [user] = await selectSessionUser(dependencies.db, sessionId);
  return user;
}

export function startSession(dependencies: Dependencies, identity: Identity) {
  const now = dependencies.clock.now();
  return dependencies.db.transaction(async (tx) => {
    const user = await tx
      .insert(users)
      .values({ ...identity, createdAt: now })
      .onConflictDoUpdate({ target: users.googleSubject, set: identity })
      .returning({ id: users.id })
      .then(getOnlyRow);
    const session = await tx
      .insert(sessions)
      .values({ userId: user.id, refreshedAt: now })
      .returning({ id: sessions.id })
      .then(getOnlyRow);
    return issueTokens(dependencies, tx, session.id);
  });
}

export async function refreshSession(dependencies: Dependencies, refreshToken: string) {
  const now = dependencies.clock.now();
  const tokens = await dependencies.db.transaction(async (tx) => {
    // The update locks the session row, so refreshes of one session run one at a time.
    const [session] = await tx
      .update(sessions)
      .set({ refreshedAt: now })
      .where(matchSessionOfToken(tx, refreshToken))
      .returning({ id: sessions.id });
    if (!session) return null;

    const { rotatedAt } = await tx
      .select({ rotatedAt: refreshTokens.rotatedAt })
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, hashToken(refreshToken)))
      .then(getOnlyRow);

    if (!rotatedAt) {
      await tx
        .update(refreshTokens)
        .set({ rotatedAt: now })
        .where(and(eq(refreshTokens.sessionId, session.id), isNull(refreshTokens.rotatedAt)));
    } else if (now > addMilliseconds(rotatedAt, REFRESH_RETRY_WINDOW_MS)) {
      // Too late to be a retry after a lost reply, so the token may have been copied.
      await tx.delete(sessions).where(eq(sessions.id, session.id));
      return null;
    }
    return issueTokens(dependencies, tx, session.id);
  });
  if (!tokens) throw new UnauthenticatedError();
  return tokens;
}

export async function endSession({ db }: Dependencies, refreshToken: string): Promise<void> {
  await db.delete(sessions).where(matchSessionOfToken(db, refreshToken));
}

export async function pruneSessions({ db, clock }: Dependencies): Promise<void> {
  const idleCutoff = addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS);
  const rotationCutoff = addMilliseconds(clock.now(), -ROTATED_TOKEN_RETENTION_MS);
  await db.delete(sessions).where(lt(sessions.refreshedAt, idleCutoff));
  await db.delete(refreshTokens).where(lt(refreshTokens.rotatedAt, rotationCutoff));
}
