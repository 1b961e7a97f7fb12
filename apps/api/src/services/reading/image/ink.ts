import type { Raster } from '../pdf/render';

/** `flat` is the page as dark on white with its shadows taken out; `ink` is 1 where something is written or drawn. */
export type InkMap = { flat: Uint8Array; ink: Uint8Array; width: number; height: number };

/** Backgrounds change slowly, so they are worked out on a grid of 4 by 4 pixels. */
const CELL_BITS = 2;
type Grid = { cells: Uint8Array; columns: number; rows: number };

function brightestPerCell(data: Uint8Array, width: number, height: number): Grid {
  const [columns, rows] = [((width - 1) >> CELL_BITS) + 1, ((height - 1) >> CELL_BITS) + 1];
  const cells = new Uint8Array(columns * rows);
  for (let y = 0, at = 0; y < height; y++) {
    const row = (y >> CELL_BITS) * columns;
    for (let x = 0; x < width; x++, at++) {
      const value = data[at] ?? 0;
      if (value > (cells[row + (x >> CELL_BITS)] ?? 0)) cells[row + (x >> CELL_BITS)] = value;
    }
  }
  return { cells, columns, rows };
}

/** Gives each cell the brightest value within `reach` cells. */
function spread({ cells, columns, rows }: Grid, reach: number): Grid {
  const alongRowsThenTransposed = (from: Uint8Array, across: number, down: number) => {
    const to = new Uint8Array(from.length);
    for (let y = 0; y < down; y++) {
      for (let x = 0; x < across; x++) {
        let best = 0;
        const end = y * across + Math.min(across - 1, x + reach);
        for (let at = y * across + Math.max(0, x - reach); at <= end; at++) best = Math.max(best, from[at] ?? 0);
        to[x * down + y] = best;
      }
    }
    return to;
  };
  return {
    cells: alongRowsThenTransposed(alongRowsThenTransposed(cells, columns, rows), rows, columns),
    columns,
    rows,
  };
}

export function negative(data: Uint8Array): Uint8Array {
  const result = new Uint8Array(data.length);
  for (let at = 0; at < data.length; at++) result[at] = 255 - (data[at] ?? 0);
  return result;
}
const negated = (grid: Grid): Grid => ({ ...grid, cells: negative(grid.cells) });

const FAINTEST_INK = 32;
const DIMMEST_PAPER = 90;

/** Finds dark marks on a lighter ground. */
export function findInk({ data, width, height }: Raster): InkMap {
  // A closing wipes out whatever is as thin as a stroke, and keeps the edges of shadows and filled boxes in place.
  const reach = Math.max(3, Math.round(Math.max(width, height) / 450));
  const paper = negated(spread(negated(spread(brightestPerCell(data, width, height), reach)), reach));
  const darkness = new Uint8Array(data.length);
  for (let y = 0, at = 0; y < height; y++) {
    const row = (y >> CELL_BITS) * paper.columns;
    for (let x = 0; x < width; x++, at++) {
      const ground = paper.cells[row + (x >> CELL_BITS)] ?? 0;
      darkness[at] = (255 * (ground - (data[at] ?? 0))) / Math.max(ground, DIMMEST_PAPER);
    }
  }

  const darkest = spread(brightestPerCell(darkness, width, height), 2);
  const faintest = Math.max(FAINTEST_INK, typicalInk(darkest) * 0.36);
  const ink = new Uint8Array(data.length);
  for (let y = 0, at = 0; y < height; y++) {
    const row = (y >> CELL_BITS) * darkest.columns;
    for (let x = 0; x < width; x++, at++) {
      const contrast = darkest.cells[row + (x >> CELL_BITS)] ?? 0;
      if (contrast > faintest && (darkness[at] ?? 0) > contrast * 0.52) ink[at] = 1;
    }
  }
  return { flat: negative(darkness), ink, width, height };
}

function typicalInk({ cells }: Grid): number {
  const marked = cells.filter((value) => value > FAINTEST_INK).sort();
  return marked[Math.floor(marked.length * 0.8)] ?? 0;
}

/** The share of the marks that are lighter than their ground, as on a blackboard or a dark slide. */
export function lightShare({ data, width, height }: Raster): number {
  const tile = Math.max(16, Math.round(Math.max(width, height) / 50));
  let [light, marked] = [0, 0];
  for (let top = 0; top + tile <= height; top += tile) {
    for (let left = 0; left + tile <= width; left += tile) {
      let [low, high, total, count] = [255, 0, 0, 0];
      for (let y = top; y < top + tile; y += 2) {
        for (let x = left; x < left + tile; x += 2, count++) {
          const value = data[y * width + x] ?? 0;
          low = Math.min(low, value);
          high = Math.max(high, value);
          total += value;
        }
      }
      if (high - low < 60) continue;
      marked++;
      if (total / count - low < (high - low) * 0.4) light++;
    }
  }
  return light / (marked || 1);
}
