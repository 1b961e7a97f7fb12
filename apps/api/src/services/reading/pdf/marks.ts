import { centreY, heightOf, isNear, widthOf } from '../geometry';
import { markerOf } from '../layout/markers';
import { runOf, type Run } from '../sheet';
import { splitWhere } from '../statistics';
import type { Drawing } from './drawings';

/** Gives a bullet to each line that has one drawn before it, as browsers and LaTeX slides do. */
export function withDrawnBullets(runs: Run[], drawings: Drawing[]): Run[] {
  const dots = drawings.filter(
    (dot) => widthOf(dot) > 1.5 && widthOf(dot) < 20 && Math.abs(widthOf(dot) / heightOf(dot) - 1) < 0.3,
  );
  if (!dots.length || dots.length > 300) return runs;
  return runs.map((run) => {
    const [first] = run.words;
    const dot = dots.find((one) => {
      const gap = (run.left - one.right) / run.size;
      return (
        gap > 0.1 &&
        gap < 1.3 &&
        widthOf(one) < run.size * 0.75 &&
        Math.abs(centreY(one) - centreY(run)) < run.size * 0.3
      );
    });
    const isTaken =
      dot &&
      runs.some(
        (other) =>
          other !== run &&
          other.left < dot.right &&
          other.right > dot.left - run.size &&
          other.top < centreY(dot) &&
          other.bottom > centreY(dot),
      );
    const isArrowhead =
      dot &&
      drawings.some(
        (line) =>
          isNear(line, dot, 1) &&
          widthOf(line) > run.size &&
          line.right < run.left + 1 &&
          line.left < dot.left - run.size / 2,
      );
    if (!first || !dot || isTaken || isArrowhead || markerOf(run.text)) return run;
    return runOf([{ ...first, text: '•', left: dot.left, right: dot.right, bold: false }, ...run.words]);
  });
}

/** Parts the cells of a tight table where a line is drawn between them. */
export function splitAtRules(runs: Run[], drawings: Drawing[]): Run[] {
  const uprights = drawings.filter((drawing) => drawing.kind === 'rule' && heightOf(drawing) > 8);
  if (!uprights.length) return runs;
  return runs.flatMap((run) => {
    const crossing = uprights.filter(
      (rule) => rule.left > run.left && rule.right < run.right && rule.top < run.top + 1 && rule.bottom > run.baseline,
    );
    if (!crossing.length) return run;
    return splitWhere(run.words, (word, before) =>
      crossing.some((rule) => rule.right > before.right && rule.left < word.left),
    ).map(runOf);
  });
}
