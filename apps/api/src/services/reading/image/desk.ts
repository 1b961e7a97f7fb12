import type { Rect } from '../geometry';
import type { Raster } from '../pdf/render';
import { median, shareOf } from '../statistics';
import type { TextLine } from './text-lines';

const CELLS = 96;
/** A desk is at most this bright beside the paper. */
const DESK = 0.75;

/** Tells marks on the sheet from its outline and from the grain of a darker desk around it. */
export function isOnPaper({ data, width, height }: Raster, lines: TextLine[]): (mark: Rect) => boolean {
  const at = (x: number, y: number) => data[Math.floor(y) * width + Math.floor(x)] ?? 255;
  const paper = median(lines.map((line) => at(line.left, Math.max(0, line.top - line.rise * 0.3))));
  const isDark = (cell: number) =>
    at((((cell % CELLS) + 0.5) * width) / CELLS, ((Math.floor(cell / CELLS) + 0.5) * height) / CELLS) < paper * DESK;
  const border = Array.from({ length: CELLS }, (_, step) => [
    step,
    CELLS * (CELLS - 1) + step,
    CELLS * step,
    CELLS * step + CELLS - 1,
  ]).flat();
  if (shareOf(border, isDark) < 0.3) return () => true;

  const desk = new Set(border.filter(isDark));
  for (const cell of desk) {
    const neighbours = [cell - CELLS, cell + CELLS, cell % CELLS ? cell - 1 : -1, (cell + 1) % CELLS ? cell + 1 : -1];
    for (const next of neighbours) if (next >= 0 && next < CELLS * CELLS && isDark(next)) desk.add(next);
  }
  const cellAt = (place: number, whole: number, step: number) =>
    Math.max(0, Math.min(CELLS - 1, Math.floor((place / whole) * CELLS) + step));
  return ({ left, top, right, bottom }) =>
    ![cellAt(top, height, -1), cellAt(bottom, height, 1)].some((row) =>
      [cellAt(left, width, -1), cellAt(right, width, 1)].some((column) => desk.has(row * CELLS + column)),
    );
}
