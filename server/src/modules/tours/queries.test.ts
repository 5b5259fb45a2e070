import { describe, expect, it } from 'vitest';
import { createOwner, insertTours } from '../../../test/factories.ts';

describe('GET /tours', () => {
  it('has no next page at exactly 1,000 tours', async () => {
    const owner = await createOwner({ plan: 'studio' });
    await insertTours(owner, 1000);

    expect((await owner.get('/tours')).body.nextCursor).toBeNull();
  });

  it('continues after the cursor', async () => {
    const owner = await createOwner({ plan: 'studio' });
    await insertTours(owner, 1002);
    const { nextCursor } = (await owner.get('/tours')).body;

    const response = await owner.get('/tours').query({ cursor: nextCursor });

    expect(response.body.items.map((tour) => tour.title)).toEqual(['Tour 1001', 'Tour 1002']);
  });

  it('returns 304 for an unchanged page', async () => {
    const owner = await createOwner();
    await insertTours(owner, 3);
    const { etag } = (await owner.get('/tours')).headers;

    expect((await owner.get('/tours').set('If-None-Match', etag)).status).toBe(304);
  });

  it('returns the page again after a change', async () => {
    const owner = await createOwner();
    const [tour] = await insertTours(owner, 3);
    const { etag } = (await owner.get('/tours')).headers;
    await owner.patch(`/tours/${tour.id}`).send({ title: 'Renamed' });

    expect((await owner.get('/tours').set('If-None-Match', etag)).status).toBe(200);
  });
});
