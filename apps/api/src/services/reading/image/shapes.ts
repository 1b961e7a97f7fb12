import { areaOf, heightOf, shareInside, widthOf } from '../geometry';
import type { Drawing } from '../pdf/drawings';
import { median } from '../statistics';
import { griddedBlobs, type Blob, type BlobMap } from './blobs';
import type { TextLine } from './text-lines';

const MOST_DRAWINGS = 1000;

/** The sizeable ink that is not text. */
export function drawingsOf(map: BlobMap, lines: TextLine[]): Drawing[] {
  const rise = median(lines.map((line) => line.rise));
  const gridded = griddedBlobs(map, rise * 0.6);
  const kindOf = (blob: Blob) =>
    Math.min(widthOf(blob), heightOf(blob)) < Math.max(rise * 0.5, Math.max(widthOf(blob), heightOf(blob)) / 12)
      ? 'rule'
      : gridded.has(blob.id)
        ? 'box'
        : 'shape';
  return map.blobs
    .filter(
      (blob) =>
        Math.max(widthOf(blob), heightOf(blob)) > rise * 1.2 && !lines.some((line) => shareInside(blob, line) > 0.8),
    )
    .sort((a, b) => areaOf(b) - areaOf(a))
    .slice(0, MOST_DRAWINGS)
    .map((blob) => ({ left: blob.left, top: blob.top, right: blob.right, bottom: blob.bottom, kind: kindOf(blob) }));
}
