import { centreX } from '../geometry';
import { runOf, type Run } from '../sheet';
import { median } from '../statistics';
import { slopeOf, type TextLine } from './text-lines';

const GRID = 24;

/**
 * Moves each run to where it would stand on a flat page seen square on. The pieces of one bent line then share a
 * baseline, and the gutter between columns is upright.
 */
export function levelled(runs: Run[], lines: TextLine[], width: number): Run[] {
  const shiftAt = leanOf(lines, width);
  const cell = width / GRID;
  const slopeAt = slopesOf(lines, cell);
  return runs.map((run) => {
    const step = (width / 2 - centreX(run)) / GRID;
    let baseline = run.baseline;
    for (let taken = 0.5; taken < GRID; taken++) baseline += slopeAt(centreX(run) + step * taken, baseline) * step;
    const [top, bottom] = [baseline - run.size * 0.75, baseline + run.size * 0.15];
    const moved = (x: number) => x - shiftAt(x, baseline);
    return runOf(
      run.words.map((word) => ({ ...word, left: moved(word.left), right: moved(word.right), baseline, top, bottom })),
    );
  });
}

/** The slope of the text at any point, from the lines around it. */
function slopesOf(lines: TextLine[], cell: number): (x: number, y: number) => number {
  const samples = lines
    .filter((line) => line.letters.length >= 7)
    .flatMap((line) => {
      const { left, right, baseline } = line;
      // A short line's baseline is held level, so its letters say more.
      if (line.letters.length < 15) return { x: centreX(line) / cell, y: line.bottom / cell, slope: slopeOf(line) };
      return Array.from({ length: Math.floor((right - left) / cell) }, (_, index) => {
        const x = left + index * cell;
        return { x: x / cell + 0.5, y: baseline(x) / cell, slope: (baseline(x + cell) - baseline(x)) / cell };
      });
    });
  const known = new Map<number, number>();
  const atCorner = (column: number, row: number) => {
    const key = row * GRID * 2 + column;
    if (!known.has(key)) {
      let [total, weights] = [0, 0.01];
      for (const { x, y, slope } of samples) {
        const weight = Math.exp(-((x - column) ** 2) / 2 - (y - row) ** 2 / 4);
        total += slope * weight;
        weights += weight;
      }
      known.set(key, total / weights);
    }
    return known.get(key) ?? 0;
  };
  return (x, y) => {
    const [column, row] = [Math.round(x / cell), Math.floor(y / cell)];
    const down = y / cell - row;
    return atCorner(column, row) * (1 - down) + atCorner(column, row + 1) * down;
  };
}

/** How far perspective has pushed each point sideways, judged by the left edges of the columns. */
function leanOf(lines: TextLine[], width: number): (x: number, y: number) => number {
  const starts = lines
    .filter((line) => line.letters.length >= 12)
    .map((line) => ({ x: line.left, y: line.baseline(line.left), rise: line.rise }));
  const slopes = starts.flatMap((from) =>
    starts
      .filter(
        (to) =>
          to.y - from.y > from.rise * 8 &&
          to.y - from.y < from.rise * 30 &&
          Math.abs(to.x - from.x) < (to.y - from.y) * 0.15,
      )
      .map((to) => ({ x: from.x, slope: (to.x - from.x) / (to.y - from.y) })),
  );
  const [first, second] = [slopes.filter(({ x }) => x < width * 0.38), slopes.filter(({ x }) => x >= width * 0.38)]
    .filter((edge) => edge.length >= 20)
    .map((edge) => ({ x: median(edge.map(({ x }) => x)), slope: median(edge.map(({ slope }) => slope)) }));
  const middle = median(starts.map(({ y }) => y));
  const change =
    first && second && second.x - first.x > width / 5 ? (second.slope - first.slope) / (second.x - first.x) : 0;
  return (x, y) => (first ? (first.slope + change * (x - first.x)) * (y - middle) : 0);
}
