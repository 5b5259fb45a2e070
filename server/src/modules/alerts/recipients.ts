import { and, eq, ne, or } from 'drizzle-orm';
import { alertRecipients, isEmailChannel } from '../../db/schema/alerts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import type { User } from '../auth/caller.ts';

/** Replaces the push token of the caller's session. Null stops pushes to that device. */
export async function setPushToken(
  { db }: Dependencies,
  { userId, sessionId }: User,
  pushToken: string | null,
): Promise<void> {
  const isCallerSession = eq(alertRecipients.sessionId, sessionId);
  if (pushToken === null) {
    await db.delete(alertRecipients).where(isCallerSession);
    return;
  }

  const isReplacedToken = and(isCallerSession, ne(alertRecipients.pushToken, pushToken));
  // Deleting the row, instead of reassigning it, discards the previous user's pending pushes.
  const isPreviousUser = and(
    eq(alertRecipients.pushToken, pushToken),
    ne(alertRecipients.userId, userId),
  );
  await db.delete(alertRecipients).where(or(isReplacedToken, isPreviousUser));
  await db
    .insert(alertRecipients)
    .values({ userId, sessionId, pushToken, channel: 'push' })
    .onConflictDoUpdate({ target: alertRecipients.pushToken, set: { userId, sessionId } });
}

/** E-mail alerts are on until the user turns them off. */
export async function getEmailAlerts({ db, mailer }: Dependencies, userId: string) {
  const [recipient] = await db
    .select({ isEnabled: alertRecipients.isEnabled })
    .from(alertRecipients)
    .where(and(eq(alertRecipients.userId, userId), isEmailChannel));
  const isAvailable = mailer !== null;
  return { isAvailable, isEnabled: isAvailable && (recipient?.isEnabled ?? true) };
}

export async function setEmailAlerts(
  dependencies: Dependencies,
  userId: string,
  isEnabled: boolean,
) {
  if (isEnabled && !dependencies.mailer) {
    throw new ApiError(409, 'email_unavailable', 'E-mail alerts are unavailable on this server.');
  }
  await dependencies.db
    .insert(alertRecipients)
    .values({ userId, isEnabled, channel: 'email' })
    .onConflictDoUpdate({
      target: alertRecipients.userId,
      targetWhere: isEmailChannel,
      set: { isEnabled },
    });
  return getEmailAlerts(dependencies, userId);
}
