import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError, UnavailableError } from '../../http/errors.ts';
import type { Clock } from '../../lib/clock.ts';

export const GOOGLE_ISSUER = 'https://accounts.google.com';
const GOOGLE_ISSUERS = [GOOGLE_ISSUER, 'accounts.google.com'];
const GOOGLE_JWKS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

const INVALID_TOKEN_ERRORS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWTExpired,
  errors.JWTClaimValidationFailed,
  errors.JWSSignatureVerificationFailed,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  z.ZodError,
];

const claimsSchema = z.object({
  sub: z.string(),
  email: z.string().toLowerCase(),
  email_verified: z.literal(true),
  name: z.string().optional(),
});

export interface Identity {
  googleSubject: string;
  email: string;
  displayName: string;
}

export type IdTokenVerifier = (idToken: string) => Promise<Identity>;

export function createGoogleKeySet(): JWTVerifyGetKey {
  return createRemoteJWKSet(GOOGLE_JWKS_URL);
}

export function createIdTokenVerifier(
  keySet: JWTVerifyGetKey,
  clientIds: string[],
  clock: Clock,
): IdTokenVerifier {
  return async (idToken) => {
    try {
      const { payload } = await jwtVerify(idToken, keySet, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        requiredClaims: ['exp'],
        currentDate: clock.now(),
      });
      const { sub, email, name } = claimsSchema.parse(payload);
      return { googleSubject: sub, email, displayName: name || email };
    } catch (error) {
      if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) {
        throw new ApiError(401, 'invalid_id_token', 'Google did not confirm this sign-in.');
      }
      throw new UnavailableError(
        'google_unavailable',
        'Google could not be reached. Try again.',
        error,
      );
    }
  };
}
