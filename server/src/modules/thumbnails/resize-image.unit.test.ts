import sharp from 'sharp';
import { expect, it } from 'vitest';
import { resizeImage } from './resize-image.ts';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

it.each(['jpeg', 'png', 'webp', 'gif'])('resizes a %s image to both sizes', async (format) => {
  const source = await createImage(400, 200).toFormat(format).toBuffer();

  const { largeImage, smallImage } = await resizeImage(source);

  expect(await sharp(largeImage).metadata()).toMatchObject({ width: 960, height: 640 });
  expect(await sharp(smallImage).metadata()).toMatchObject({ width: 240, height: 240 });
});

it('removes EXIF data', async () => {
  const source = await createImage(400, 200)
    .withExif({ IFD0: { Artist: 'Ann' } })
    .jpeg()
    .toBuffer();

  const { largeImage } = await resizeImage(source);

  expect((await sharp(largeImage).metadata()).exif).toBeUndefined();
});

it.each([
  '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>',
  '<html>Not found</html>',
  '',
])('refuses the non-raster input %j', async (text) => {
  expect(await resizeImage(Buffer.from(text))).toBeNull();
});

it('refuses a truncated image', async () => {
  const source = await createImage(400, 200).png().toBuffer();

  expect(await resizeImage(source.subarray(0, 100))).toBeNull();
});

it('refuses an image above 40 megapixels', async () => {
  const source = await createImage(8000, 5001).jpeg({ optimizeCoding: false }).toBuffer();

  expect(await resizeImage(source)).toBeNull();
});
