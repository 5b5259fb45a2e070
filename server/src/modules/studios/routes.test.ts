import { describe, expect, it } from 'vitest';
import { START_TIME } from '../../../test/context.ts';
import { createMember, createOwner, createUser } from '../../../test/factories.ts';

const NEW_STUDIO = { name: 'North Lens', slug: 'north-lens', timeZone: 'Europe/Berlin' };

describe('GET /slugs/{slug}', () => {
  it('returns the gallery address of an available slug', async () => {
    const response = await (await createUser()).get('/slugs/north-lens');

    expect(response.body.galleryUrl).toBe('https://panokeep.example/g/north-lens');
  });

  it('returns 409 for a taken slug', async () => {
    await createOwner({ slug: 'north-lens' });

    expect((await (await createUser()).get('/slugs/north-lens')).status).toBe(409);
  });

  it("treats the caller's own slug as available", async () => {
    const owner = await createOwner({ slug: 'north-lens' });

    expect((await owner.get('/slugs/north-lens')).status).toBe(200);
  });

  it.each(['ab', 'a'.repeat(31), 'North-Lens', 'north_lens'])(
    'returns 400 for %s',
    async (slug) => {
      const response = await (await createUser()).get(`/slugs/${slug}`);

      expect(response.body.errors[0].field).toBe('slug');
    },
  );
});

describe('POST /studios', () => {
  it('creates a Free studio with the default lead times', async () => {
    const response = await (await createUser()).post('/studios').send(NEW_STUDIO);

    expect(response.body).toMatchObject({
      ...NEW_STUDIO,
      plan: 'free',
      tourLimit: 10,
      reminderLeadDays: [30, 7],
    });
  });

  it('gives a slug to only one of two simultaneous users', async () => {
    const users = [await createUser(), await createUser()];

    const responses = await Promise.all(
      users.map((user) => user.post('/studios').send(NEW_STUDIO)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('returns 409 when the user already has a studio', async () => {
    const response = await (await createOwner()).post('/studios').send(NEW_STUDIO);

    expect(response.body.code).toBe('already_in_studio');
  });

  it('returns a field error for an unknown time zone', async () => {
    const user = await createUser();

    const response = await user.post('/studios').send({ ...NEW_STUDIO, timeZone: 'Mars/Olympus' });

    expect(response.body.errors[0].field).toBe('timeZone');
  });
});

describe('GET /studio', () => {
  it.each([
    ['free', { tourLimit: 10, memberLimit: 1, hasPaidFeatures: false }],
    ['pro', { tourLimit: 250, memberLimit: 1, hasPaidFeatures: true }],
    ['studio', { tourLimit: null, memberLimit: 10, hasPaidFeatures: true }],
  ])('returns the limits of the %s plan', async (plan, expectedLimits) => {
    const owner = await createOwner({ plan });

    expect((await owner.get('/studio')).body).toMatchObject(expectedLimits);
  });

  it('reports a plan past planExpiresAt as Free', async () => {
    const owner = await createOwner({ plan: 'pro', planExpiresAt: new Date(START_TIME) });

    expect((await owner.get('/studio')).body).toMatchObject({ plan: 'free', tourLimit: 10 });
  });
});

describe('PATCH /studio', () => {
  it('frees the old slug at once', async () => {
    const owner = await createOwner({ slug: 'north-lens' });

    await owner.patch('/studio').send({ slug: 'south-lens' }).expect(200);

    expect((await (await createUser()).get('/slugs/north-lens')).status).toBe(200);
  });

  it("returns 409 for another studio's slug", async () => {
    await createOwner({ slug: 'north-lens' });

    const response = await (await createOwner()).patch('/studio').send({ slug: 'north-lens' });

    expect(response.body.code).toBe('slug_taken');
  });

  it('stores lead days once each, largest first', async () => {
    const owner = await createOwner();

    const response = await owner.patch('/studio').send({ reminderLeadDays: [0, 60, 7, 60] });

    expect(response.body.reminderLeadDays).toEqual([60, 7, 0]);
  });

  it.each([[[366]], [[-1]], [[1.5]], [[1, 2, 3, 4, 5, 6]]])(
    'returns 400 for the lead days %j',
    async (reminderLeadDays) => {
      const owner = await createOwner();

      expect((await owner.patch('/studio').send({ reminderLeadDays })).status).toBe(400);
    },
  );

  it('lets a member change the time zone', async () => {
    const member = await createMember(await createOwner({ plan: 'studio' }));

    const response = await member.patch('/studio').send({ timeZone: 'Asia/Tokyo' });

    expect(response.body.timeZone).toBe('Asia/Tokyo');
  });

  it.each([{ name: 'Renamed' }, { slug: 'renamed' }])(
    'returns 403 when a member sends %j',
    async (changes) => {
      const member = await createMember(await createOwner({ plan: 'studio' }));

      expect((await member.patch('/studio').send(changes)).status).toBe(403);
    },
  );
});
