import { countOf } from '@pilfer/shared/basics';
import { LIMITS } from '@pilfer/shared/schemas';

// What the phone can tell before an upload. The server checks again, and more.
const MB = 1024 * 1024;
const MOST_MEGAPIXELS = 110;
/** A PDF's header may follow up to this many stray bytes. */
const HEADER_REACH = 1024;

export function checkSize(bytes: number) {
  if (bytes === 0) throw new Error('This file is empty. Download it again, then add it.');
  if (bytes <= LIMITS.fileBytes) return;
  const over = Math.ceil(((bytes - LIMITS.fileBytes) / MB) * 10) / 10;
  throw new Error(`This file is ${over} MB over the limit of ${LIMITS.fileBytes / MB} MB. Compress or split it.`);
}

export function checkPdf(bytes: Uint8Array) {
  if (!String.fromCharCode(...bytes.subarray(0, HEADER_REACH + 5)).includes('%PDF-'))
    throw new Error('This is not really a PDF. Export it as a PDF, or paste its text.');
}

export function checkPhotos(photos: { width: number; height: number }[]) {
  const extra = photos.length - LIMITS.pages;
  if (extra > 0)
    throw new Error(`That is ${countOf(extra, 'photo')} over the limit of ${LIMITS.pages}. Add them in parts.`);
  const huge = photos.find(({ width, height }) => width * height > MOST_MEGAPIXELS * 1e6);
  if (huge) throw new Error(`An image of ${huge.width} by ${huge.height} pixels is too large. Add a smaller copy.`);
}
