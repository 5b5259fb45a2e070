import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { context } from '../../../test/context.ts';
import { createAgent, createOwner, createTour } from '../../../test/factories.ts';
import { TOUR_URL } from '../../../test/page-results.ts';
import { studios } from '../../db/schema/studios.ts';
import { thumbnails } from '../../db/schema/thumbnails.ts';
import { DAY_MS } from '../../lib/clock.ts';
import { deleteUnusedThumbnails } from './service.ts';

async function createThumbnailId(user) {
  return (await user.post('/links/preview').send({ text: TOUR_URL })).body.thumbnailId;
}

const countThumbnails = () => context.db.$count(thumbnails);

describe('GET /thumbnails/{id}', () => {
  it.each([
    ['', 960],
    ['?size=small', 240],
  ])('serves "%s" %i pixels wide without a token', async (query, width) => {
    const thumbnailId = await createThumbnailId(await createOwner());

    const { body } = await createAgent().get(`/thumbnails/${thumbnailId}${query}`);

    expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width });
  });

  it('lets clients cache the image permanently', async () => {
    const thumbnailId = await createThumbnailId(await createOwner());

    const { headers } = await createAgent().get(`/thumbnails/${thumbnailId}`);

    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  it('returns an uncached 404 for an unknown id', async () => {
    const { status, headers } = await createAgent().get(`/thumbnails/${randomUUID()}`);

    expect([status, headers['cache-control']]).toEqual([404, 'no-store']);
  });
});

describe('saving a tour with thumbnailId', () => {
  it('keeps the thumbnail of the preview', async () => {
    const owner = await createOwner();
    const thumbnailId = await createThumbnailId(owner);

    const tour = await createTour(owner, { thumbnailId });

    expect(tour.thumbnailUrl).toBe(`https://panokeep.example/thumbnails/${thumbnailId}`);
  });

  it('ignores the thumbnail of another studio', async () => {
    const thumbnailId = await createThumbnailId(await createOwner());

    const tour = await createTour(await createOwner(), { thumbnailId });

    expect(tour.thumbnailUrl).toBeNull();
  });
});

describe('deletion', () => {
  it.each([
    [DAY_MS, 1],
    [DAY_MS + 1, 0],
  ])('leaves, of one unused thumbnail after %i ms, %i', async (elapsedMs, expectedCount) => {
    await createThumbnailId(await createOwner());
    context.clock.advance(elapsedMs);

    await deleteUnusedThumbnails(context);

    expect(await countThumbnails()).toBe(expectedCount);
  });

  it('keeps a thumbnail that a tour uses', async () => {
    const owner = await createOwner();
    await createTour(owner, { thumbnailId: await createThumbnailId(owner) });
    context.clock.advance(30 * DAY_MS);

    await deleteUnusedThumbnails(context);

    expect(await countThumbnails()).toBe(1);
  });

  it('deletes used and unused thumbnails with their studio', async () => {
    const owner = await createOwner();
    await createThumbnailId(owner);
    await createTour(owner, { thumbnailId: await createThumbnailId(owner) });

    await context.db.delete(studios).where(eq(studios.id, owner.studioId));

    expect(await countThumbnails()).toBe(0);
  });
});
