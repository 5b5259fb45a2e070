import { errors, jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, MINUTE_MS } from '../../lib/clock.ts';
import type { User } from './caller.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

type TokenDependencies = Pick<Dependencies, 'config' | 'clock'>;

/** role and studioId are for the app to read. The server takes both from the database. */
export function createAccessToken({ config, clock }: TokenDependencies, user: User) {
  return new SignJWT({ sid: user.sessionId, role: user.role, studioId: user.studioId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.userId)
    .setIssuedAt(clock.now())
    .setExpirationTime(addMilliseconds(clock.now(), ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(config.ACCESS_TOKEN_SECRET));
}

/** Returns null for a token that is malformed, forged or expired. */
export async function readSessionId({ config, clock }: TokenDependencies, accessToken: string) {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(
      accessToken,
      Buffer.from(config.ACCESS_TOKEN_SECRET),
      { algorithms: ['HS256'], currentDate: clock.now() },
    );
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
