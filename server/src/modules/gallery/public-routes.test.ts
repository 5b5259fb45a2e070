import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { createAgent, createClient, createTour, insertTours } from '../../../test/factories.ts';
import { createGalleryOwner, GALLERY_PATH, insertThumbnail } from '../../../test/gallery.ts';

function fetchPage(path = GALLERY_PATH) {
  return createAgent().get(path);
}

describe('GET /g/{slug}', () => {
  it('holds nothing about clients, prices, terms or notes', async () => {
    const owner = await createGalleryOwner();
    const client = await createClient(owner, { name: 'Oakline Realty' });
    const secrets = { termEndDate: '2031-06-30', renewalPrice: '4321.98', notes: 'Gate code' };
    const tour = await createTour(owner, { ...secrets, clientId: client.id, inGallery: true });

    const { text } = await fetchPage();

    expect(text).toContain('Smith loft');
    for (const secret of [
      ...Object.values(secrets),
      'Oakline',
      client.id,
      tour.id,
      owner.studioId,
    ]) {
      expect(text).not.toContain(secret);
    }
  });

  it.each([
    ['a hidden tour', { inGallery: false }],
    ['an archived tour', { inGallery: true, isArchived: true }],
  ])('is the same with %s as without it', async (_description, columns) => {
    const owner = await createGalleryOwner();
    const emptyPage = await fetchPage();

    await insertTours(owner, 1, { ...columns, thumbnailId: await insertThumbnail(owner) });

    expect((await fetchPage()).text).toBe(emptyPage.text);
  });

  it('has Open Graph tags with the first thumbnail', async () => {
    const owner = await createGalleryOwner({ galleryHeadline: 'Step inside' });
    const thumbnailId = await insertThumbnail(owner);
    await insertTours(owner, 1, { inGallery: true, thumbnailId });

    const { text } = await fetchPage();

    expect(text).toContain('"og:title" content="North Lens — Step inside"');
    expect(text).toContain(
      `"og:image" content="https://panokeep.example/thumbnails/${thumbnailId}"`,
    );
  });

  it('allows no script and sets no cookie', async () => {
    await createGalleryOwner();

    const { headers } = await fetchPage();

    expect(headers['content-security-policy']).toMatch(/^default-src 'none'; style-src 'sha256-/);
    expect(headers['set-cookie']).toBeUndefined();
  });

  it('stays under 30 KB compressed with 50 tours', async () => {
    const owner = await createGalleryOwner();
    await insertTours(owner, 50, { inGallery: true, thumbnailId: await insertThumbnail(owner) });

    expect(gzipSync((await fetchPage()).text).length).toBeLessThan(30_000);
  });

  it('continues on a second page after 120 tours', async () => {
    await insertTours(await createGalleryOwner(), 121, { inGallery: true });

    const { text } = await fetchPage(`${GALLERY_PATH}?page=2`);

    expect(text.match(/Tour \d+/g)).toEqual(['Tour 121']);
  });

  it.each(['0', '2)', 'next'])('shows the first page for page=%s', async (page) => {
    await createGalleryOwner();

    expect((await fetchPage(`${GALLERY_PATH}?page=${page}`)).text).toBe((await fetchPage()).text);
  });

  it('ignores the case of the slug', async () => {
    await createGalleryOwner();

    expect((await fetchPage('/g/North-Lens')).status).toBe(200);
  });
});

describe('the not-found page', () => {
  it.each(['/g/unknown', '/g/x', '/g/%00'])('answers %s with 404', async (path) => {
    const response = await fetchPage(path);

    expect(response.status).toBe(404);
    expect(response.text).toContain('Gallery not found');
  });

  it.each([
    ['unpublishing', '/gallery', { galleryPublished: false }],
    ['a slug change', '/studio', { slug: 'south-lens' }],
  ])('replaces the gallery at once after %s', async (_description, path, changes) => {
    const owner = await createGalleryOwner({ accentHex: '#1d4ed8' });
    await fetchPage().expect(200).expect('Cache-Control', 'no-cache');

    await owner.patch(path).send(changes);

    expect((await fetchPage()).text).toBe((await fetchPage('/g/unknown')).text);
  });
});
