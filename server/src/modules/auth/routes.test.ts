import { decodeJwt, errors } from 'jose';
import { describe, expect, it } from 'vitest';
import { context } from '../../../test/context.ts';
import { createAgent } from '../../../test/factories.ts';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../lib/clock.ts';
import { createIdTokenVerifier } from './id-tokens.ts';
import { pruneSessions } from './sessions.ts';

const EMAIL = 'maya.chen@lumen.example';

async function postIdToken(email = EMAIL, claims = {}) {
  const idToken = await context.identityProvider.issueIdToken(email, claims);
  return createAgent().post('/auth/google').send({ idToken });
}

async function signIn(email = EMAIL, claims = {}) {
  return (await postIdToken(email, claims)).body;
}

function refreshTokens({ refreshToken }) {
  return createAgent().post('/auth/refresh').send({ refreshToken });
}

function fetchMe({ accessToken }) {
  return createAgent(accessToken).get('/me');
}

describe('POST /auth/google', () => {
  it('creates a user without a studio at first sign-in', async () => {
    const response = await fetchMe(await signIn());

    expect(response.body).toMatchObject({ email: EMAIL, displayName: 'Maya Chen', studioId: null });
  });

  it('identifies the user by sub when the e-mail address changes', async () => {
    const firstUser = (await fetchMe(await signIn(EMAIL, { sub: '1001' }))).body;

    const response = await fetchMe(await signIn('maya@new.example', { sub: '1001' }));

    expect(response.body).toMatchObject({ id: firstUser.id, email: 'maya@new.example' });
  });

  it.each([
    ['another audience', { aud: 'another-app' }],
    ['another issuer', { iss: 'https://issuer.example' }],
    ['a past expiry', { exp: 1_000_000_000 }],
    ['no expiry', { exp: undefined }],
    ['an unverified e-mail address', { email_verified: false }],
  ])('returns 401 for an ID token with %s', async (_description, claims) => {
    expect((await postIdToken(EMAIL, claims)).status).toBe(401);
  });

  it("returns 401 for an ID token with another token's signature", async () => {
    const [header, payload] = (await context.identityProvider.issueIdToken(EMAIL)).split('.');
    const [, , signature] = (await context.identityProvider.issueIdToken('a@b.example')).split('.');
    const idToken = [header, payload, signature].join('.');

    expect((await createAgent().post('/auth/google').send({ idToken })).status).toBe(401);
  });

  it("returns 503 when Google's keys cannot be fetched", async () => {
    const getKey = () => Promise.reject(new errors.JWKSTimeout());
    context.verifyIdToken = createIdTokenVerifier(getKey, ['client-id'], context.clock);

    expect((await postIdToken()).status).toBe(503);
  });
});

describe('access tokens', () => {
  it('are accepted for 14 minutes', async () => {
    const tokens = await signIn();

    context.clock.advance(14 * MINUTE_MS);

    expect((await fetchMe(tokens)).status).toBe(200);
  });

  it('expire after 15 minutes', async () => {
    const tokens = await signIn();

    context.clock.advance(15 * MINUTE_MS);

    expect((await fetchMe(tokens)).status).toBe(401);
  });

  it('carry the role after a refresh that follows studio set-up', async () => {
    const tokens = await signIn();
    const studio = { name: 'North Lens', slug: 'north-lens', timeZone: 'UTC' };
    await createAgent(tokens.accessToken).post('/studios').send(studio);

    const response = await refreshTokens(tokens);

    expect(decodeJwt(response.body.accessToken).role).toBe('owner');
  });
});

describe('POST /auth/refresh', () => {
  it('rotates the refresh token', async () => {
    const tokens = await signIn();

    const response = await refreshTokens(tokens);

    expect(response.body.refreshToken).not.toBe(tokens.refreshToken);
  });

  it('stores no refresh token in plain text', async () => {
    const { refreshToken } = await signIn();

    const { rows } = await context.pool.query('select * from refresh_tokens');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(refreshToken);
  });

  it('accepts the previous token again within 60 seconds', async () => {
    const tokens = await signIn();
    await refreshTokens(tokens);
    context.clock.advance(60 * SECOND_MS);

    const retry = await refreshTokens(tokens);

    expect((await refreshTokens(retry.body)).status).toBe(200);
  });

  it('ends the session when the previous token is reused later', async () => {
    const oldTokens = await signIn();
    const newTokens = (await refreshTokens(oldTokens)).body;
    context.clock.advance(61 * SECOND_MS);

    await refreshTokens(oldTokens).expect(401);

    expect((await refreshTokens(newTokens)).status).toBe(401);
  });

  it('returns 401 for an unknown token', async () => {
    expect((await refreshTokens({ refreshToken: 'unknown' })).status).toBe(401);
  });
});

describe('POST /auth/sign-out', () => {
  it('ends access at once', async () => {
    const tokens = await signIn();

    await createAgent().post('/auth/sign-out').send(tokens).expect(204);

    expect((await fetchMe(tokens)).status).toBe(401);
  });

  it("leaves the user's other devices signed in", async () => {
    const phoneTokens = await signIn();
    const tabletTokens = await signIn();

    await createAgent().post('/auth/sign-out').send(phoneTokens);

    expect((await fetchMe(tabletTokens)).status).toBe(200);
  });
});

describe('pruneSessions', () => {
  it.each([
    [400, 200],
    [451, 401],
  ])('answers a refresh after %i idle days with %i', async (dayCount, expectedStatus) => {
    const tokens = await signIn();
    context.clock.advance(dayCount * DAY_MS);

    await pruneSessions(context);

    expect((await refreshTokens(tokens)).status).toBe(expectedStatus);
  });
});
