import { groupBy } from '@pilfer/shared/basics';
import { centreY, gapY } from '../geometry';
import { bodySize, isBold, isSlide, type Run, type Sheet } from '../sheet';
import { commonest } from '../statistics';
import { bandsOf, type Band } from './bands';

const MARGIN = 0.17;
const PAGE_NUMBER =
  /^[-–— ]*((page|p\.|seite|slide|página|第) ?)?(\d{1,4}|[ivx]{2,5})( ?(of|\/|von|sur|de) ?\d{1,4})?( ?页)?[-–— ]*$/i;

type Candidate = { run: Run; sheet: Sheet };

/** Drops running headers, footers, navigation bars and page numbers. */
export function withoutFurniture(sheets: Sheet[]): Sheet[] {
  const typeset = bodySize(sheets.flatMap((sheet) => (sheet.measured ? [] : sheet.runs)));
  const edges = sheets.map((sheet) => {
    const bands = bandsOf(sheet.runs);
    const head = bands.slice(0, 4).filter((band) => band.bottom < sheet.height * MARGIN);
    const foot = bands.slice(-4).filter((band) => band.top > sheet.height * (1 - MARGIN));
    return { sheet, bands, head, foot: foot.reverse(), em: sheet.measured ? bodySize(sheet.runs) : typeset };
  });
  const repeated = repeatedRuns(
    edges.flatMap(({ sheet, head, foot, em }) =>
      [...head, ...foot].flatMap((band) =>
        band.runs
          .filter((run) => run.size < em * 1.12 || sheet.width < sheet.height || centreY(run) > sheet.height / 2)
          .map((run) => ({ run, sheet })),
      ),
    ),
    sheets.length,
  );

  return edges.map(({ sheet, bands, head, foot, em }) => {
    const dropped = new Set<Run>();
    for (const edge of [head, foot]) {
      const isNumber = (run: Run, band: Band) =>
        PAGE_NUMBER.test(run.text) && run.size < em * 1.5 && band.runs.length <= 4 && edge.indexOf(band) < 2;
      const isApart = (band: Band) => {
        const inner = bands[bands.indexOf(band) + (edge === head ? 1 : -1)];
        const isSmall = band.runs.every((run) => run.size < em * 0.85);
        return !inner || gapY(band, inner) > em * (isSmall ? 0.2 : 0.7);
      };
      const isTitleOfFirstPage = (run: Run) => sheet === sheets[0] && edge === head && run.size > em * 1.12;
      const innermost = edge.findLastIndex(
        (band) => isApart(band) && band.runs.some((run) => repeated.has(run) || isNumber(run, band)),
      );
      for (const band of edge.slice(0, innermost + 1)) {
        const marks = band.runs.filter((run) => repeated.has(run) || isNumber(run, band));
        // A header that names the section changes from page to page, but shares its line with one that does not.
        const sharesLine = (run: Run) =>
          run.size < em * 1.12 &&
          run.text.length < 100 &&
          marks.some((mark) => gapY(mark, run) < 0 && run.size < mark.size * 1.3);
        const isTiny = (run: Run) => run.size < em * 0.8 && run.text.length < 100;
        for (const run of band.runs)
          if ((marks.includes(run) || sharesLine(run) || isTiny(run)) && !isTitleOfFirstPage(run)) dropped.add(run);
      }
    }
    const isNavigation = (run: Run) =>
      isSlide(sheet) && run.size < em * 0.65 && (run.bottom < sheet.height * 0.06 || run.top > sheet.height * 0.95);
    return { ...sheet, runs: sheet.runs.filter((run) => !dropped.has(run) && !isNavigation(run)) };
  });
}

/** The runs that stand at the same height on many pages, the same but for a number that counts the pages. */
function repeatedRuns(candidates: Candidate[], pageCount: number): Set<Run> {
  const repeated = new Set<Run>();
  const least = pageCount <= 4 ? 2 : Math.max(3, Math.ceil(pageCount * 0.25));
  const heightOf = ({ run, sheet }: Candidate) => centreY(run) / sheet.height;
  for (const alike of groupBy(candidates, ({ run }) =>
    run.text.toLowerCase().replace(/\d+/g, '#').replace(/\s/g, ''),
  ).values()) {
    if (alike.length < least || alike.length > pageCount * 4) continue;
    const usual = commonest(alike, ({ run }) => run.text);
    const isConstant = alike.filter(({ run }) => run.text === usual).length > alike.length / 2;
    if (!isConstant && !countsPages(alike)) continue;
    for (const one of alike) {
      // "Question 1", "Question 2" at the top of each page are headings.
      if (
        !isConstant &&
        isBold(one.run) &&
        heightOf(one) < 0.5 &&
        /^\D{3,20}\d+\W?$/.test(one.run.text) &&
        !PAGE_NUMBER.test(one.run.text)
      )
        continue;
      const level = alike.filter(
        (other) => Math.abs(heightOf(other) - heightOf(one)) < (one.sheet.measured ? 0.04 : 0.012),
      );
      if (new Set(level.map(({ sheet }) => sheet)).size >= least) repeated.add(one.run);
    }
  }
  return repeated;
}

/** Whether a number in the runs rises with the page, or is one of so many. */
function countsPages(alike: Candidate[]): boolean {
  if (alike.every(({ run }) => /\d ?\/ ?\d/.test(run.text))) return true;
  const offsets = alike.flatMap(({ run, sheet }) =>
    [...new Set(run.text.match(/\d+/g))].map((number) => Number(number) - sheet.number),
  );
  const usual = commonest(offsets, (offset) => offset);
  return offsets.filter((offset) => offset === usual).length >= Math.max(2, alike.length * 0.6);
}
