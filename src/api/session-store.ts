import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';

import { cachePersister } from './cache-persister';

const SESSION_KEY = 'session';

const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  userId: z.string(),
  /** As of the last refresh; `null` without a studio. `GET /me` has the current value. */
  role: z.string().nullable(),
  /** Epoch milliseconds on the device's clock. */
  accessTokenExpiresAt: z.number(),
});

export type Session = z.infer<typeof sessionSchema>;
export type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;

type AccessTokenClaims = { sub: string; role: string | null; iat: number; exp: number };

function createSession({ accessToken, refreshToken }: Tokens): Session {
  const { sub, role, iat, exp } = jwtDecode<AccessTokenClaims>(accessToken);
  // The token's lifetime is used instead of `exp` itself, so a wrong device clock has no effect.
  const accessTokenExpiresAt = Date.now() + (exp - iat) * 1000;
  return { accessToken, refreshToken, userId: sub, role, accessTokenExpiresAt };
}

async function readSession(): Promise<Session | null> {
  try {
    return sessionSchema.parse(JSON.parse((await AsyncStorage.getItem(SESSION_KEY)) ?? 'null'));
  } catch {
    return null;
  }
}

async function writeSession(session: Session): Promise<void> {
  const serializedSession = JSON.stringify(session);
  try {
    await AsyncStorage.setItem(SESSION_KEY, serializedSession);
  } catch {
    // The store is full. The cache can be fetched again; a rotated refresh token cannot.
    await cachePersister.removeClient();
    await AsyncStorage.setItem(SESSION_KEY, serializedSession);
  }
}

/** Holds the signed-in session in memory and in AsyncStorage. */
export function createSessionStore() {
  const listeners = new Set<() => void>();
  let session: Session | null | undefined;

  function setSession(nextSession: Session | null) {
    session = nextSession;
    listeners.forEach((listener) => listener());
  }

  const restoration = readSession().then(setSession);

  return {
    /** Returns `undefined` until storage has been read, and `null` when signed out. */
    getSnapshot: () => session,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async load() {
      await restoration;
      return session ?? null;
    },
    async save(tokens: Tokens) {
      await restoration;
      const nextSession = createSession(tokens);
      setSession(nextSession);
      await writeSession(nextSession);
    },
    async clear() {
      setSession(null);
      await AsyncStorage.removeItem(SESSION_KEY);
    },
  };
}
