import { heightOf, widthOf } from '../geometry';
import type { Raster } from '../pdf/render';
import type { BlobMap } from './blobs';
import type { TextLine } from './text-lines';

/** A line cut out of its page and made straight. `sourceX` holds the page's x for each of its columns. */
export type Strip = Raster & { sourceX: number[] };

/** In heights of a tall letter. */
const [ABOVE, BELOW, BESIDE] = [1.6, 0.65, 0.75];

export function stripOf(line: TextLine, map: BlobMap): Strip {
  const scale = Math.min(34, Math.max(24, line.rise)) / line.rise;
  const height = Math.round((ABOVE + BELOW) * line.rise * scale);
  const belongs = ownership(line, map);
  const sourceX: number[] = [];
  const slopeAt = (x: number) => (line.baseline(x + line.rise) - line.baseline(x - line.rise)) / (2 * line.rise);
  for (
    let x = line.left - line.rise * BESIDE;
    x < line.right + line.rise * BESIDE;
    x += 1 / scale / Math.hypot(1, slopeAt(x))
  )
    sourceX.push(x);

  const width = sourceX.length;
  const data = new Uint8Array(width * height).fill(255);
  const { flat, ids, width: stride } = map;
  sourceX.forEach((footX, column) => {
    const [footY, slope] = [line.baseline(footX), slopeAt(footX)];
    const step = 1 / scale / Math.hypot(1, slope);
    // A bent page leaves its letters upright, whereas a label set along a curve turns them.
    const lean = Math.abs(slope) > 0.2 ? slope : 0;
    for (let row = 0; row < height; row++) {
      const down = (row - ABOVE * line.rise * scale) * step;
      const x = footX - down * lean - 0.5;
      const y = footY + down - 0.5;
      if (x < 0 || y < 0 || x >= stride - 1 || y >= map.height - 1) continue;
      const at = (y | 0) * stride + (x | 0);
      const fx = x - (x | 0);
      const fy = y - (y | 0);
      const upper = (flat[at] ?? 0) * (1 - fx) + (flat[at + 1] ?? 0) * fx;
      const lower = (flat[at + stride] ?? 0) * (1 - fx) + (flat[at + stride + 1] ?? 0) * fx;
      const value = upper * (1 - fy) + lower * fy;
      if (value > 250) continue;
      const id =
        ids[at] ||
        ids[at + stride + 1] ||
        ids[at + 2] ||
        ids[at - 1] ||
        ids[at + 2 * stride] ||
        ids[at - stride] ||
        ids[at + 3 * stride] ||
        ids[at - 2 * stride];
      if (!id || belongs(id)) data[row * width + column] = value;
    }
  });
  return trimmed({ data, width, height, channels: 1, sourceX });
}

/** The recogniser takes a blank margin for an opening quote. */
function trimmed(strip: Strip): Strip {
  const { data, width, height, sourceX } = strip;
  const isInked = (_: number, column: number) => {
    for (let at = column; at < data.length; at += width) if ((data[at] ?? 255) < 170) return true;
    return false;
  };
  const from = Math.max(0, sourceX.findIndex(isInked) - 2);
  const to = Math.min(width, sourceX.findLastIndex(isInked) + 6);
  if (to - from < 8) return strip;
  const cut = new Uint8Array((to - from) * height);
  for (let row = 0; row < height; row++)
    cut.set(data.subarray(row * width + from, row * width + to), row * (to - from));
  return { ...strip, data: cut, width: to - from, sourceX: sourceX.slice(from, to) };
}

/** Tells the line's letters and punctuation from the lines above and below, and from drawings. */
function ownership(line: TextLine, { blobs }: BlobMap): (id: number) => boolean {
  const known = new Map(line.letters.map((letter) => [letter.id, true]));
  if (line.bullet) known.set(line.bullet.id, false);
  return (id) => {
    let belongs = known.get(id);
    const blob = blobs[id - 1];
    if (belongs !== undefined || !blob) return belongs ?? false;
    const baseline = line.baseline((blob.left + blob.right) / 2);
    const isAmong = blob.left >= line.left && blob.right <= line.right;
    const isWithin = blob.left > line.left - line.rise * BESIDE && blob.right < line.right + line.rise * BESIDE;
    const isSmall =
      heightOf(blob) < line.rise * 0.7 && widthOf(blob) < line.rise * 1.7 && blob.top < baseline + line.rise * 0.32;
    const crosses =
      blob.top < baseline - line.rise * 0.35 &&
      blob.bottom > baseline - line.rise * 0.35 &&
      heightOf(blob) < line.rise * 3.5;
    belongs = !blob.isRule && ((isSmall && isWithin) || (crosses && isAmong));
    known.set(id, belongs);
    return belongs;
  };
}

/** The mean width of the strokes between two columns, in pixels of the page: their area over their outline. */
export function strokeOf({ data, width, height, sourceX }: Strip, from: number, to: number): number {
  let darkest = 255;
  for (let at = (height >> 1) * width + from; at < (height >> 1) * width + to; at++)
    darkest = Math.min(darkest, data[at] ?? 255);
  const ground = 255 - (255 - darkest) * 0.25;
  let [area, outline] = [0, 0];
  for (let y = 1; y < height; y++) {
    for (let at = y * width + Math.max(1, from); at < y * width + Math.min(width, to); at++) {
      const value = Math.min(ground, data[at] ?? 0);
      area += ground - value;
      const across = value - Math.min(ground, data[at - 1] ?? 0);
      const down = value - Math.min(ground, data[at - width] ?? 0);
      outline += Math.sqrt(across * across + down * down);
    }
  }
  return (((2 * area) / (outline || 1)) * ((sourceX.at(-1) ?? 0) - (sourceX[0] ?? 0))) / width;
}
