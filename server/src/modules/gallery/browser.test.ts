import { AxeBuilder } from '@axe-core/playwright';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { launchChromium } from '../../../test/browser.ts';
import { context } from '../../../test/context.ts';
import { createTour, insertTours } from '../../../test/factories.ts';
import { createGalleryOwner, GALLERY_PATH, insertThumbnail } from '../../../test/gallery.ts';

const MARKUP = '<img src=x> "a" & </title></h1><b>b</b>';

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
});

beforeEach(async () => {
  const baseURL = `http://127.0.0.1:${context.server.address().port}`;
  const browserContext = await browser.newContext({
    baseURL,
    viewport: { width: 320, height: 640 },
  });
  page = await browserContext.newPage();
});

afterEach(() => page.context().close());
afterAll(() => browser.close());

async function createFilledGallery(studioColumns = {}) {
  const owner = await createGalleryOwner({ galleryHeadline: 'Step inside', ...studioColumns });
  await insertTours(owner, 1, { inGallery: true });
  await insertTours(owner, 8, { inGallery: true, thumbnailId: await insertThumbnail(owner) });
  return owner;
}

async function findAxeViolations() {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map((violation) => violation.id);
}

it('Acceptance 9, public gallery: shows exactly the 3 marked tours of 5, in the set order', async () => {
  const owner = await createGalleryOwner({ galleryPublished: false });
  const [first, , third, , fifth] = await insertTours(owner, 5);
  const tourIds = [fifth.id, first.id, third.id];
  await owner.post('/tours/bulk-update').send({ tourIds, changes: { inGallery: true } });
  await owner.put('/gallery/order').send({ tourIds });
  await owner.patch('/gallery').send({ galleryPublished: true });

  await page.goto(GALLERY_PATH);

  expect(await page.locator('li h2').allTextContents()).toEqual(['Tour 5', 'Tour 1', 'Tour 3']);
});

it('links a tour to its host', async () => {
  const url = 'https://tours.example/show/?m=1&mls=1';
  await createTour(await createGalleryOwner(), { url, inGallery: true });

  await page.goto(GALLERY_PATH);

  expect(await page.getByRole('link', { name: 'Smith loft' }).getAttribute('href')).toBe(url);
});

it('shows markup in the studio name, headline and title as text', async () => {
  const owner = await createGalleryOwner({ name: MARKUP, galleryHeadline: MARKUP });
  await createTour(owner, { title: MARKUP, inGallery: true });

  await page.goto(GALLERY_PATH);

  expect(await page.getByText(MARKUP, { exact: true }).count()).toBe(3);
  expect(await page.title()).toBe(`${MARKUP} — ${MARKUP}`);
  expect(await page.locator('img, b').count()).toBe(0);
});

it('makes no request to another origin', async () => {
  await createFilledGallery();
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto(GALLERY_PATH, { waitUntil: 'networkidle' });

  expect([...origins]).toEqual([new URL(page.url()).origin]);
});

it('loads its style, font and images under its own content security policy', async () => {
  await createFilledGallery();
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await page.goto(GALLERY_PATH, { waitUntil: 'networkidle' });

  expect(errors).toEqual([]);
});

it('keeps its height when the images fail to load', async () => {
  await createFilledGallery();
  const measureHeight = async () => {
    await page.goto(GALLERY_PATH, { waitUntil: 'networkidle' });
    return (await page.locator('.tours').boundingBox()).height;
  };
  const heightWithImages = await measureHeight();

  await page.route('**/thumbnails/*', (route) => route.abort());

  expect(await measureHeight()).toBe(heightWithImages);
});

it('does not scroll sideways at 320 px with unbroken text at the length limits', async () => {
  const owner = await createGalleryOwner({ name: 'W'.repeat(60), galleryHeadline: 'W'.repeat(80) });
  await createTour(owner, { title: 'W'.repeat(120), inGallery: true });

  await page.goto(GALLERY_PATH);

  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});

it.each(['#274b46', '#fdd744', '#777777', '#ffffff'])(
  'has no axe violation with the accent %s',
  async (accentHex) => {
    await createFilledGallery({ accentHex });

    await page.goto(GALLERY_PATH);

    expect(await findAxeViolations()).toEqual([]);
  },
);

it.each([GALLERY_PATH, '/g/unknown'])('has no axe violation at %s without tours', async (path) => {
  await createGalleryOwner();

  await page.goto(path);

  expect(await findAxeViolations()).toEqual([]);
});
