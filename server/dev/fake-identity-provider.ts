import { generateKeyPairSync } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import { HOUR_MS, SECOND_MS, type Clock } from '../src/lib/clock.ts';
import { createIdTokenVerifier, GOOGLE_ISSUER } from '../src/modules/auth/id-tokens.ts';

export const DEV_CLIENT_ID = 'panokeep-dev';

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** The identity of a test e-mail address: maya.chen@… is Maya Chen. */
export function createIdentity(email: string) {
  const words = email.replace(/@.*/, '').split(/[._+-]+/);
  return {
    googleSubject: `dev-${email.toLowerCase()}`,
    email: email.toLowerCase(),
    displayName: words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' '),
  };
}

/** Signs ID tokens as Google does. The production verifier checks them against the local key. */
export function createFakeIdentityProvider(clock: Clock) {
  return {
    verifyIdToken: createIdTokenVerifier(() => publicKey, [DEV_CLIENT_ID], clock),
    issueIdToken(email: string, claimOverrides: JWTPayload = {}): Promise<string> {
      const { googleSubject, displayName } = createIdentity(email);
      return new SignJWT({
        iss: GOOGLE_ISSUER,
        aud: DEV_CLIENT_ID,
        sub: googleSubject,
        exp: Math.floor((clock.now().getTime() + HOUR_MS) / SECOND_MS),
        email,
        email_verified: true,
        name: displayName,
        ...claimOverrides,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey);
    },
  };
}
