import { randomInt } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { pairedBrowsers, pairingCodes } from '../../db/schema/pairing.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createFieldError } from '../../http/errors.ts';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../lib/clock.ts';
import { hashToken } from '../../lib/tokens.ts';
import type { Member } from '../auth/caller.ts';
import { createExtensionToken } from './extension-tokens.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
/** Leaves out 0, 1, I, L and O, which are easy to misread. Eight characters give 39 bits. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_LENGTH = 4;

function createCodeGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Ignores letter case, spaces and the hyphen. */
function hashCode(code: string): string {
  return hashToken(code.toUpperCase().replace(/[^A-Z\d]/g, ''));
}

export async function createPairingCode({ db, clock }: Dependencies, member: Member) {
  const code = `${createCodeGroup()}-${createCodeGroup()}`;
  const values = {
    studioId: member.studioId,
    codeHash: hashCode(code),
    expiresAt: addMilliseconds(clock.now(), CODE_LIFETIME_MS),
  };
  await db
    .insert(pairingCodes)
    .values({ userId: member.userId, ...values })
    .onConflictDoUpdate({ target: pairingCodes.userId, set: values });
  return { code, expiresInSeconds: CODE_LIFETIME_MS / SECOND_MS };
}

export async function redeemPairingCode(
  { db, clock }: Dependencies,
  { code, browserName }: { code: string; browserName: string },
): Promise<{ token: string }> {
  const now = clock.now();
  const token = createExtensionToken();
  await db.transaction(async (transaction) => {
    // Deleting the row claims it, so only one of several simultaneous attempts succeeds.
    const [pairing] = await transaction
      .delete(pairingCodes)
      .where(and(eq(pairingCodes.codeHash, hashCode(code)), gt(pairingCodes.expiresAt, now)))
      .returning({ userId: pairingCodes.userId, studioId: pairingCodes.studioId });
    if (!pairing) {
      throw createFieldError('code', 'That code is wrong or has expired. Check it in the app.');
    }
    await transaction.insert(pairedBrowsers).values({
      ...pairing,
      name: browserName,
      tokenHash: hashToken(token),
      createdAt: now,
      lastUsedAt: now,
    });
  });
  return { token };
}
