import type { Box } from '@pilfer/shared/schemas';

/** Measured from the top left corner. */
export type Rect = { left: number; top: number; right: number; bottom: number };

export const widthOf = (rect: Rect): number => rect.right - rect.left;
export const heightOf = (rect: Rect): number => rect.bottom - rect.top;
export const areaOf = (rect: Rect): number => Math.max(0, widthOf(rect)) * Math.max(0, heightOf(rect));
export const centreX = (rect: Rect): number => (rect.left + rect.right) / 2;
export const centreY = (rect: Rect): number => (rect.top + rect.bottom) / 2;
/** Negative where the two overlap. */
export const gapX = (a: Rect, b: Rect): number => Math.max(a.left, b.left) - Math.min(a.right, b.right);
export const gapY = (a: Rect, b: Rect): number => Math.max(a.top, b.top) - Math.min(a.bottom, b.bottom);
export const isNear = (a: Rect, b: Rect, reach: number): boolean => gapX(a, b) < reach && gapY(a, b) < reach;
export const wholeOf = ({ width, height }: { width: number; height: number }): Rect => ({
  left: 0,
  top: 0,
  right: width,
  bottom: height,
});

export function boundsOf(rects: readonly Rect[]): Rect {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const rect of rects) {
    bounds.left = Math.min(bounds.left, rect.left);
    bounds.top = Math.min(bounds.top, rect.top);
    bounds.right = Math.max(bounds.right, rect.right);
    bounds.bottom = Math.max(bounds.bottom, rect.bottom);
  }
  return bounds;
}

export const clip = (rect: Rect, frame: Rect): Rect => ({
  left: Math.max(rect.left, frame.left),
  top: Math.max(rect.top, frame.top),
  right: Math.min(rect.right, frame.right),
  bottom: Math.min(rect.bottom, frame.bottom),
});

export const grow = (rect: Rect, by: number): Rect => ({
  left: rect.left - by,
  top: rect.top - by,
  right: rect.right + by,
  bottom: rect.bottom + by,
});

/** How much of `rect` lies in `frame`, from 0 to 1. */
export const shareInside = (rect: Rect, frame: Rect): number => areaOf(clip(rect, frame)) / (areaOf(rect) || 1);

export function boxWithin(rect: Rect, frame: Rect): Box {
  const inside = clip(rect, frame);
  const fraction = (length: number, whole: number) =>
    Math.floor(Math.min(1, Math.max(0, length / whole)) * 10_000) / 10_000;
  return {
    x: fraction(inside.left - frame.left, widthOf(frame)),
    y: fraction(inside.top - frame.top, heightOf(frame)),
    width: fraction(widthOf(inside), widthOf(frame)),
    height: fraction(heightOf(inside), heightOf(frame)),
  };
}
