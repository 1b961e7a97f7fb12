import { gapX } from '../geometry';
import { bodySize, isBold, isSlide, type Run, type Sheet } from '../sheet';
import { markerOf } from './markers';

/** The runs of a slide's title: its top line if that stands out, or else its largest type. */
export function titleRuns(sheet: Sheet): Run[] {
  const runs = sheet.runs.filter((run) => /\p{L}{2}/u.test(run.text)).sort((a, b) => a.top - b.top);
  const blockFrom = (first: Run) => {
    const block = [first];
    for (const run of sheet.runs.toSorted((a, b) => a.top - b.top)) {
      const last = block.at(-1) ?? first;
      const follows =
        run.top >= first.top - 1 && run.top - last.bottom < run.size * 0.45 && gapX(run, last) < run.size * 2;
      if (run !== first && follows && Math.abs(run.size / first.size - 1) < 0.06 && !markerOf(run.text))
        block.push(run);
    }
    return block;
  };
  const standsOut = (first: Run | undefined, ratio: number) => {
    if (!first || markerOf(first.text)?.markdown === '- ') return null;
    const block = blockFrom(first);
    const rest = sheet.runs.filter((run) => !block.includes(run));
    const isShort = block.length <= 6 && block.flatMap((run) => run.words).length <= 20;
    return isShort && first.size >= bodySize(rest) * (isBold(first) ? ratio - 0.1 : ratio) ? block : null;
  };
  const byLargest = (among: Run[]) => among.toSorted((a, b) => b.size - a.size)[0];
  return (
    standsOut(byLargest(runs.filter((run) => run.top < sheet.height * 0.2)), 1.08) ??
    standsOut(byLargest(runs), 1.25) ??
    []
  );
}

const wordsOn = (sheet: Sheet) => sheet.runs.flatMap((run) => run.words.map((word) => word.text));

function isPartOf(step: Sheet, whole: Sheet): boolean {
  const title = (sheet: Sheet) =>
    titleRuns(sheet)
      .map((run) => run.text)
      .join(' ');
  const left = new Map<string, number>();
  for (const word of wordsOn(whole)) left.set(word, (left.get(word) ?? 0) + 1);
  const isCovered = wordsOn(step).every((word) => {
    const count = left.get(word) ?? 0;
    left.set(word, count - 1);
    return count > 0 || !/[\p{L}\d]/u.test(word);
  });
  return isCovered && title(step) === title(whole);
}

/** Keeps one page of a slide that is shown in steps. */
export function collapseSteps(sheets: Sheet[]): Sheet[] {
  const kept: Sheet[] = [];
  for (const sheet of sheets) {
    const isStep = (other: Sheet | undefined): other is Sheet =>
      other !== undefined && isSlide(other) && isSlide(sheet) && sheet.runs.length > 0;
    for (let last = kept.at(-1); isStep(last) && isPartOf(last, sheet); last = kept.at(-1)) kept.pop();
    const last = kept.at(-1);
    if (!isStep(last) || !isPartOf(sheet, last)) kept.push(sheet);
  }
  return kept;
}
