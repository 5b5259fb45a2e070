import sharp from 'sharp';

/** `large` is for tour detail and the gallery; `small` fills a list row at 3x density. */
const LARGE_SIZE = { width: 960, height: 640 };
const SMALL_SIZE = { width: 240, height: 240 };
/** Admits an 8192 x 4096 panorama. */
const MAX_INPUT_PIXELS = 40_000_000;
const DECODE_TIMEOUT_SECONDS = 10;
/** The first bytes of JPEG, PNG, GIF and WebP, in hexadecimal. */
const RASTER_SIGNATURE = /^(?:ffd8ff|89504e47|47494638|52494646.{8}57454250)/;

// Each image is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

export interface ThumbnailImages {
  largeImage: Buffer;
  smallImage: Buffer;
}

/** Returns WebP images, or null when `source` is not a raster image, is corrupt or is too large. */
export async function resizeImage(source: Buffer): Promise<ThumbnailImages | null> {
  // Checked before sharp sees the bytes, so that its SVG renderer never parses a remote file.
  if (!RASTER_SIGNATURE.test(source.toString('hex', 0, 12))) return null;
  try {
    const largeImage = await sharp(source, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_PIXELS,
    })
      .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
      .resize(LARGE_SIZE)
      .webp({ quality: 78 })
      .toBuffer();
    const smallImage = await sharp(largeImage).resize(SMALL_SIZE).webp({ quality: 78 }).toBuffer();
    return { largeImage, smallImage };
  } catch {
    return null;
  }
}
