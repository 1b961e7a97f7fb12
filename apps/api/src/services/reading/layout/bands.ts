import { boundsOf, type Rect } from '../geometry';
import { runOf, type Run } from '../sheet';
import { splitWhere } from '../statistics';

/** A strip across the page with blank space above and below. */
export type Band = Rect & { runs: Run[] };
export type Span = { left: number; right: number };

export function bandsOf(runs: readonly Run[]): Band[] {
  let bottom = -Infinity;
  const groups = splitWhere(
    runs.toSorted((a, b) => a.top - b.top),
    (run, before) => {
      bottom = Math.max(bottom, before.bottom - before.size * 0.2);
      return run.top > bottom;
    },
  );
  return groups.map((group) => ({ ...boundsOf(group), runs: group }));
}

/** The stretches that the spans cover from left to right, with gaps narrower than `least` closed. */
export function coverOf(spans: readonly Span[], least: number): Span[] {
  const cover: Span[] = [];
  for (const { left, right } of spans.toSorted((a, b) => a.left - b.left)) {
    const last = cover.at(-1);
    if (last && left - last.right < least) last.right = Math.max(last.right, right);
    else cover.push({ left, right });
  }
  return cover;
}

export const gapsOf = (cover: readonly Span[]): Span[] =>
  cover.slice(1).map((span, index) => ({ left: cover[index]?.right ?? span.left, right: span.left }));

export const overlaps = (a: Span, b: Span): boolean => a.left < b.right && b.left < a.right;

/** Joins the runs that share a baseline, from top to bottom. */
export function linesOf(runs: readonly Run[]): Run[] {
  const rows = splitWhere(
    runs.toSorted((a, b) => a.baseline - b.baseline),
    (run, before) => run.baseline - before.baseline > Math.min(run.size, before.size) * 0.45,
  );
  return rows.map((row) =>
    row.length === 1 ? row[0] : runOf(row.sort((a, b) => a.left - b.left).flatMap((run) => run.words)),
  );
}
