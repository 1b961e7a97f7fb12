import { centreX, centreY, widthOf } from '../geometry';
import { runOf, type Run } from '../sheet';
import type { TextLine } from './text-lines';

/**
 * Moves each run to the height that it would have on a flat page, by following the nearest long line to the page's
 * middle. The pieces of one bent line then share a baseline, and a short last line keeps its distance.
 */
export function levelled(runs: Run[], lines: TextLine[], width: number): Run[] {
  const middle = width / 2;
  const guides = lines.filter(
    (line) => line.letters.length >= 12 && widthOf(line) > width / 4 && line.left < middle && line.right > middle,
  );
  return runs.map((run) => {
    const x = centreX(run);
    const [guide] = guides
      .filter(
        (line) =>
          line.left - run.size * 2 < x &&
          line.right + run.size * 2 > x &&
          Math.abs(centreY(line) - run.baseline) < run.size * 6,
      )
      .sort((a, b) => Math.abs(a.baseline(x) - run.baseline) - Math.abs(b.baseline(x) - run.baseline));
    const baseline = run.baseline + (guide ? guide.baseline(middle) - guide.baseline(x) : 0);
    return runOf(
      run.words.map((word) => ({
        ...word,
        baseline,
        top: baseline - word.size * 0.75,
        bottom: baseline + word.size * 0.15,
      })),
    );
  });
}
