import { widthOf, type Rect } from '../geometry';
import { bodySize, type Run } from '../sheet';
import { quantile, shareOf } from '../statistics';
import { bandsOf, coverOf, gapsOf, linesOf, overlaps, type Band, type Span } from './bands';
import { isFormula } from './maths';
import { isRuledBetween, LEAST_GUTTER, tableAt, type Table } from './tables';

/** A stretch of one column, or a table. */
export type Flow = { lines: Run[] } | { table: Table };

const DEEPEST = 8;

/** Puts a page's text in reading order: down each column in turn, and across the rows of a table. */
export function flowsOf(runs: Run[], rules: readonly Rect[], depth = 0): Flow[] {
  const em = bodySize(runs);
  const bands = bandsOf(runs);
  const flows: Flow[] = [];
  const pending: Band[] = [];
  const add = (next: Flow[]) => {
    if (pending.length) flows.push({ lines: linesOf(pending.splice(0).flatMap((band) => band.runs)) });
    flows.push(...next);
  };

  for (let at = 0, band = bands[0]; band; band = bands[at]) {
    const rest = band.runs.length > 1 ? bands.slice(at) : [];
    const columns = depth < DEEPEST && band.runs.length > 1 ? columnsAt(rest, em) : null;
    const found = columns && (!columns.isProse || isGridded(columns, rules)) ? tableAt(rest, rules, em) : null;
    if (found) {
      add([{ table: found.table }]);
      at += found.taken;
    } else if (columns?.isSplit) {
      const { gutter, body } = columns;
      const middle = (gutter.left + gutter.right) / 2;
      // One column may start higher than the other.
      const start = pending.findLastIndex(
        (above, index) =>
          above.runs.some((run) => run.left < middle && run.right > middle) ||
          (pending[index + 1] ?? band).top - above.bottom > em * 3,
      );
      const all = [...pending.splice(start + 1), ...body].flatMap((one) => one.runs);
      add(
        [all.filter((run) => run.left < middle), all.filter((run) => run.left >= middle)].flatMap((side) =>
          flowsOf(side, rules, depth + 1),
        ),
      );
      at += body.length;
    } else {
      pending.push(band);
      at++;
    }
  }
  add([]);
  return flows;
}

type Columns = { body: Band[]; gutter: Span; isProse: boolean; isSplit: boolean };

/** Follows the gaps of the first band down the page, for as long as one stays open. */
function columnsAt(bands: Band[], em: number): Columns | null {
  let body: Band[] = [];
  let cover: Span[] = [];
  let gutters: Span[] = [];
  for (const band of bands) {
    const above = body.at(-1);
    const wider = coverOf([...cover, ...band.runs], em * LEAST_GUTTER);
    const open = gapsOf(wider).filter((gap) => !above || gutters.some((gutter) => overlaps(gutter, gap)));
    if (!open.length || (above && band.top - above.bottom > em * 3)) break;
    body.push(band);
    [cover, gutters] = [wider, open];
  }
  const runs = body.flatMap((band) => band.runs);
  const sidesOf = (gap: Span, among = runs) => [
    among.filter((run) => run.left < gap.left),
    among.filter((run) => run.left >= gap.left),
  ];
  const between = gutters.find((gap) => sidesOf(gap).every((side) => isProse(side, gap)));
  const gutter = between ?? gutters.toSorted((a, b) => b.right - b.left - (a.right - a.left))[0];
  if (!gutter) return null;
  if (between) return { body, gutter, isProse: true, isSplit: true };

  const lastShared = body.findLastIndex((band) => band.right > gutter.right);
  const end = body.findIndex((band, index) => index > lastShared && band.top - (body[index - 1]?.bottom ?? 0) > em);
  if (end > 0) body = body.slice(0, end);
  const sides = sidesOf(
    gutter,
    body.flatMap((band) => band.runs),
  );
  const [fewer = 0, more = 0] = sides.map((side) => linesOf(side).length).sort((a, b) => a - b);
  const isWide = gutter.right - gutter.left > em * 1.5;
  const isEquation = sides.some((side) => side.every((run) => isFormula(run.text)));
  const isSplit =
    !isEquation && (isWide ? fewer >= 2 || (more >= 2 && bandsOf(runs)[0]?.runs.length !== 2) : fewer >= 3);
  return { body, gutter, isProse: false, isSplit };
}

/** Whether the column beside the gutter is mostly full lines of many words. */
function isProse(side: Run[], gutter: Span): boolean {
  const column = coverOf(side, 0).find((span) => span.right === gutter.left || span.left === gutter.right);
  const runs = side.filter((run) => column && overlaps(run, column) && run.text.length > 3);
  const full = quantile(runs.map(widthOf), 0.9) * 0.75;
  const isFull = (run: Run) => widthOf(run) >= full && widthOf(run) > run.size * 11;
  return runs.filter(isFull).length >= 12 || (runs.length >= 3 && shareOf(runs, isFull) >= 0.55);
}

function isGridded({ body, gutter }: Columns, rules: readonly Rect[]): boolean {
  const crossing = rules.filter((rule) => rule.left <= gutter.right && rule.right >= gutter.left);
  const ruled = body
    .slice(1)
    .filter((band, index) => isRuledBetween(body[index] ?? band, band, gutter.right + 1, crossing));
  return ruled.length >= Math.max(2, body.length / 8);
}
