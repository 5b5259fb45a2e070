import { z } from 'zod';
import { roleEnum } from '../../db/schema/users.ts';
import { defineRoute } from '../../http/route.ts';
import { idSchema } from '../../http/schemas.ts';
import { MINUTE_MS } from '../../lib/clock.ts';
import { endSession, refreshSession, startSession } from './sessions.ts';

const AUTH_RATE_LIMIT = { limit: 120, windowMs: MINUTE_MS };

const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Tokens' });

const refreshTokenBodySchema = z.object({ refreshToken: z.string() });

const meSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: z.enum(roleEnum.enumValues).nullable(),
    studioId: idSchema.nullable(),
  })
  .meta({ id: 'Me' });

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/google',
    summary: 'Sign in with a Google ID token',
    access: 'public',
    rateLimit: AUTH_RATE_LIMIT,
    body: z.object({ idToken: z.string() }),
    response: tokensSchema,
    handle: async ({ dependencies, body }) =>
      startSession(dependencies, await dependencies.verifyIdToken(body.idToken)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    rateLimit: AUTH_RATE_LIMIT,
    body: refreshTokenBodySchema,
    response: tokensSchema,
    handle: ({ dependencies, body }) => refreshSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: "End a session and forget its device's push token",
    access: 'public',
    rateLimit: AUTH_RATE_LIMIT,
    body: refreshTokenBodySchema,
    handle: ({ dependencies, body }) => endSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'user',
    response: meSchema,
    handle: ({ caller: { userId, email, displayName, role, studioId } }) => ({
      id: userId,
      email,
      displayName,
      role,
      studioId,
    }),
  }),
];
