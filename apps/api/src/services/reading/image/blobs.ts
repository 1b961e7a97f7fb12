import { gapX, gapY, heightOf, widthOf, type Rect } from '../geometry';
import type { InkMap } from './ink';

/** A patch of touching ink: a letter, a few letters, or a piece of a drawing. */
export type Blob = Rect & { id: number; area: number; isRule: boolean };
/** `ids` holds each pixel's blob, or 0. A blob's place in `blobs` is its id less 1. */
export type BlobMap = InkMap & { blobs: Blob[]; ids: Int32Array };

const [INK, LEVEL_RULE, UPRIGHT_RULE] = [1, 2, 3];

/** Sets long straight strokes apart, so that underlines, leader lines and table borders do not swallow letters. */
function markRules({ ink, width, height }: InkMap): void {
  const least = Math.max(width, height) / 24;
  const starts = new Int32Array(width);
  for (let y = 0; y <= height; y++) {
    for (let x = 0, start = 0; x <= width; x++) {
      if (y < height && x < width && ink[y * width + x]) continue;
      if (x - start > least) ink.fill(LEVEL_RULE, y * width + start, y * width + x);
      start = x + 1;
      if (x === width) break;
      const from = starts[x] ?? 0;
      if (y - from > least) for (let row = from; row < y; row++) ink[row * width + x] = UPRIGHT_RULE;
      starts[x] = y + 1;
    }
  }
}

export function findBlobs(map: InkMap): BlobMap {
  markRules(map);
  const { ink, width, height } = map;
  const ids = new Int32Array(ink.length);
  const blobs: Blob[] = [];
  const pending: number[] = [];
  for (let seed = 0; seed < ink.length; seed++) {
    const kind = ink[seed];
    if (!kind || ids[seed]) continue;
    const blob = { id: blobs.length + 1, left: width, top: height, right: 0, bottom: 0, area: 0, isRule: kind !== INK };
    blobs.push(blob);
    ids[seed] = blob.id;
    for (let at: number | undefined = seed; at !== undefined; at = pending.pop()) {
      const x = at % width;
      const y = (at - x) / width;
      blob.area++;
      blob.left = Math.min(blob.left, x);
      blob.right = Math.max(blob.right, x + 1);
      blob.top = Math.min(blob.top, y);
      blob.bottom = Math.max(blob.bottom, y + 1);
      for (let row = Math.max(0, y - 1); row <= y + 1 && row < height; row++) {
        for (let column = Math.max(0, x - 1); column <= x + 1 && column < width; column++) {
          const next = row * width + column;
          if (ink[next] !== kind || ids[next]) continue;
          ids[next] = blob.id;
          pending.push(next);
        }
      }
    }
  }
  return { ...map, blobs, ids };
}

export const fillOf = (blob: Blob): number => blob.area / (widthOf(blob) * heightOf(blob));

/** Whether letters mostly follow one another down the image, as they do in a photo taken sideways. */
export function runsDownwards({ blobs }: BlobMap): boolean {
  const extent = (blob: Blob) => Math.max(widthOf(blob), heightOf(blob));
  const letters = blobs.filter((blob) => !blob.isRule && extent(blob) >= 9 && extent(blob) < 150 && fillOf(blob) > 0.2);
  const step = Math.ceil(letters.length / 300);
  let votes = 0;
  letters.forEach((letter, index) => {
    if (index % step) return;
    let [nearest, vote] = [extent(letter), 0];
    for (const other of letters) {
      const across = gapX(letter, other);
      const down = gapY(letter, other);
      const gap = Math.max(across, down);
      if (other !== letter && gap < nearest) [nearest, vote] = [gap, Math.sign(down - across)];
    }
    votes += vote;
  });
  return votes > 0;
}

/** Cuts letters that blur has run together into pieces of a letter's width, each with its own top and foot. */
export function slicesOf(blob: Blob, { ids, width }: BlobMap): Blob[] {
  const count = Math.round(widthOf(blob) / (heightOf(blob) * 0.7));
  if (count < 2 || widthOf(blob) < heightOf(blob) * 1.25 || heightOf(blob) < 10) return [blob];
  return Array.from({ length: count }, (_, index) => {
    const left = blob.left + Math.floor((widthOf(blob) * index) / count);
    const right = blob.left + Math.floor((widthOf(blob) * (index + 1)) / count);
    const isInked = (y: number) => ids.subarray(y * width + left, y * width + right).includes(blob.id);
    let { top, bottom } = blob;
    while (top < bottom - 1 && !isInked(top)) top++;
    while (bottom > top + 1 && !isInked(bottom - 1)) bottom--;
    return { ...blob, left, right, top, bottom, area: blob.area / count };
  });
}

/** The ids of blobs that are nearly all level and upright strokes, as the borders of a table are even when bent. */
export function griddedBlobs({ ids, ink, blobs, width, height }: BlobMap, reach: number): Set<number> {
  const straight = new Int32Array(blobs.length + 1);
  const [across, down] = [Math.round(reach), Math.round(reach) * width];
  for (let at = 0; at < width * height; at++) {
    const id = ids[at];
    if (!id) continue;
    const isLevel = ink[at - across] || ink[at + across];
    const isUpright = ink[at - down] || ink[at + down];
    if (!isLevel !== !isUpright) straight[id] = (straight[id] ?? 0) + 1;
  }
  return new Set(blobs.filter((blob) => (straight[blob.id] ?? 0) > blob.area * 0.8).map((blob) => blob.id));
}
