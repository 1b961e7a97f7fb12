import { boundsOf, centreX, centreY, type Rect } from '../geometry';
import type { Run } from '../sheet';
import { median, shareOf, splitWhere } from '../statistics';
import { coverOf, gapsOf, linesOf, overlaps, type Band, type Span } from './bands';
import { isFormula } from './maths';
import { markerOf } from './markers';

/** Rows of cells, each cell a list of lines. */
export type Table = Run[][][];

export const LEAST_GUTTER = 0.35;

/** Whether a line is drawn between two bands, across the place `x`. */
export const isRuledBetween = (above: Band, below: Band, x: number, rules: readonly Rect[]): boolean =>
  rules.some(
    (rule) => rule.left < x && rule.right > x && centreY(rule) > above.bottom - 3 && centreY(rule) < below.top + 3,
  );

/** The table that starts at the first band, and the number of bands that it takes. */
export function tableAt(bands: Band[], rules: readonly Rect[], em: number): { table: Table; taken: number } | null {
  const { body, columns } = alignedBands(bands, em);
  if (columns.length < 2 || body.length < 2) return null;
  const isRuled = (band: Band, above: Band) =>
    columns.every(({ left, right }) => isRuledBetween(above, band, (left + right) / 2, rules));
  const sections = splitWhere(body, isRuled);
  const cellsOf = (row: Band[]) =>
    columns.map(({ left, right }) =>
      linesOf(row.flatMap((band) => band.runs.filter((run) => centreX(run) >= left && centreX(run) <= right))),
    );
  // With a line under the header alone, rows are told apart as if there were no lines.
  const isGrid = sections.length >= 3 && sections.every((section) => section.length <= Math.max(5, body.length / 2));
  const header: Band[] =
    sections.length > 1 && sections[0] && sections[0].length <= Math.min(3, body.length / 2) ? sections[0] : [];
  const tightest = Math.min(...body.slice(1).map((band, index) => band.top - (body[index]?.bottom ?? 0)));
  const rows = isGrid
    ? sections
    : splitWhere(body, (band, above, [top = above]) => {
        if (header.includes(band)) return false;
        if (isRuled(band, above) || band.top - above.bottom > tightest + em * 0.25) return true;
        const [first, ...rest] = cellsOf([band]);
        const others = rest.flat();
        if (!first?.[0] || !others.length) return false;
        const wrapsOn = /^\p{Ll}/u.test(first[0].text) && /^\p{Lu}/u.test(cellsOf([top])[0]?.[0]?.text ?? '');
        return !wrapsOn || top === body[0] || !others.every((run) => /^\p{Ll}/u.test(run.text));
      });
  const table = rows.map(cellsOf);
  return isPlausible(table, isGrid) ? { table, taken: body.length } : null;
}

/** Takes bands for as long as they leave the same gutters open. */
function alignedBands(bands: Band[], em: number): { body: Band[]; columns: Span[] } {
  const body: Band[] = [];
  let cover: Span[] = [];
  const isLone = (band: Band) => coverOf(band.runs, em * LEAST_GUTTER).length < 2;
  for (const band of bands) {
    const above = body.at(-1);
    const wider = coverOf([...cover, ...band.runs], em * LEAST_GUTTER);
    const closed = gapsOf(cover).filter((gap) => !gapsOf(wider).some((open) => overlaps(open, gap)));
    if (wider.length < 2 || closed.some((gap) => gap.right - gap.left > em * 1.6)) break;
    if (above && band.top - above.bottom > em * (isLone(band) ? 0.8 : 3)) break;
    body.push(band);
    cover = wider;
  }
  for (
    let tail = body.at(-1);
    tail && isLone(tail) && tail.left < (cover[0]?.right ?? 0) && !/^[\p{Ll}(]/u.test(tail.runs[0]?.text ?? '');
    tail = body.at(-1)
  )
    body.pop();
  return {
    body,
    columns: coverOf(
      body.flatMap((band) => band.runs),
      em * LEAST_GUTTER,
    ),
  };
}

function isPlausible(table: Table, isGrid: boolean): boolean {
  const cells = table.flat();
  const filled = cells.filter((cell) => cell.length);
  const texts = filled.map((cell) => cell.map((line) => line.text).join(' '));
  if (texts.filter((text) => /\p{L}{3}|\p{Lo}/u.test(text) && !isFormula(text)).length < 2) return false;
  if (isGrid) return filled.length >= cells.length * 0.4;
  const fullRows = table.filter((row) => row.filter((cell) => cell.length).length >= 2).length;
  const isListed = shareOf(filled.flat(), (line) => markerOf(line.text)?.markdown === '- ') > 0.2;
  // Two unrelated columns seldom share every baseline.
  const isLevel = (row: Run[][]) => {
    const filledCells = row.filter((cell) => cell.length);
    const spreadOf = (values: number[]) =>
      (Math.max(...values) - Math.min(...values)) / (filledCells[0]?.[0]?.size ?? 1);
    const tops = filledCells.map((cell) => cell[0]?.baseline ?? 0);
    const middles = filledCells.map((cell) => centreY(boundsOf(cell)));
    return Math.min(spreadOf(tops), spreadOf(middles)) < 0.25;
  };
  const sizes = table
    .slice(1)
    .flat(2)
    .map((line) => line.size);
  const isOneSize = shareOf(sizes, (size) => Math.abs(size / median(sizes) - 1) < 0.3) > 0.8;
  // The first column of a table names things. One that carries on mid-sentence is prose beside other prose.
  const isProse = shareOf(table, ([first]) => /^\p{Ll}\S*( \S+){3}/u.test(first?.[0]?.text ?? '')) > 0.35;
  return (
    !isListed &&
    isOneSize &&
    !isProse &&
    shareOf(table, isLevel) >= 0.75 &&
    filled.length >= cells.length * 0.7 &&
    fullRows >= (cells.length / table.length > 2 ? 2 : 3)
  );
}
