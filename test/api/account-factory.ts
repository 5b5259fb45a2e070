import { randomUUID } from 'node:crypto';

import type { Me, Studio } from '@/api/account';
import type { Tokens } from '@/api/session-store';

const USER_ID = 'user-1';
const STUDIO_ID = 'studio-1';
const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

const PLAN_LIMITS = {
  free: { tourLimit: 10, memberLimit: 1, hasPaidFeatures: false },
  pro: { tourLimit: 250, memberLimit: 1, hasPaidFeatures: true },
  studio: { tourLimit: null, memberLimit: 10, hasPaidFeatures: true },
};

/** Builds the owner of the studio that `buildStudio` builds. */
export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: USER_ID,
    email: 'maya@northlens.example',
    displayName: 'Maya Chen',
    role: 'owner',
    studioId: STUDIO_ID,
    ...overrides,
  };
}

/** Builds a Pro studio. Setting `plan` also sets that plan's limits. */
export function buildStudio({ plan = 'pro', ...overrides }: Partial<Studio> = {}): Studio {
  return {
    id: STUDIO_ID,
    name: 'North Lens',
    slug: 'north-lens',
    timeZone: 'America/New_York',
    plan,
    planExpiresAt: null,
    ...PLAN_LIMITS[plan],
    isReadOnly: false,
    tourCount: 0,
    memberCount: 1,
    reminderLeadDays: [30, 7],
    galleryUrl: 'https://panokeep.example/g/north-lens',
    ...overrides,
  };
}

/** Builds a unique, unsigned token pair. */
export function buildTokens({
  userId = USER_ID,
  lifetimeSeconds = ACCESS_TOKEN_LIFETIME_SECONDS,
} = {}): Tokens {
  const claims = { sub: userId, role: null, iat: 0, exp: lifetimeSeconds, jti: randomUUID() };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return { accessToken: `header.${payload}.signature`, refreshToken: randomUUID() };
}
