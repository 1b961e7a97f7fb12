import sharp, { type Sharp } from 'sharp';
import { fileKind } from '../file-kind';
import type { Raster } from '../pdf/render';
import { MOST_PIXELS, RefusedFile, refusals } from '../refusal';

// Pages are read in parallel already, and none is seen twice.
sharp.concurrency(1);
sharp.cache(false);

export const imageOf = ({ data, width, height, channels }: Raster): Sharp =>
  sharp(data, { raw: { width, height, channels } });

export async function rasterOf(image: Sharp): Promise<Raster> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels === 2 ? 1 : info.channels };
}

/** The photo upright by its EXIF data, on white, with its long edge at most `edge`. */
export async function decodePhoto(bytes: Uint8Array, edge: number): Promise<Raster> {
  try {
    const image = fileKind(bytes) === 'heic' ? await openHeic(bytes) : await open(bytes);
    return await rasterOf(
      image
        .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .toColourspace('srgb'),
    );
  } catch (error) {
    throw error instanceof RefusedFile ? error : refusals.damagedImage();
  }
}

function checkSize({ width, height }: { width: number; height: number }): void {
  if (width * height > MOST_PIXELS) throw refusals.tooManyPixels(width, height);
}

async function open(bytes: Uint8Array): Promise<Sharp> {
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  checkSize(await image.metadata());
  return image;
}

async function openHeic(bytes: Uint8Array): Promise<Sharp> {
  const { default: decodeHeic } = await import('heic-decode');
  // sharp reads a HEIC's header, though not its pixels.
  checkSize(await sharp(bytes, { limitInputPixels: false, unlimited: true }).metadata());
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
