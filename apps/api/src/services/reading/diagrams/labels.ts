import { boundsOf, centreX, gapX, type Rect } from '../geometry';
import { markerOf } from '../layout/markers';
import { joinerFor, plainText } from '../layout/wording';
import type { Run } from '../sheet';
import { shareOf } from '../statistics';

/** Lines that belong together: a label, or a paragraph. */
export type Note = Rect & { runs: Run[]; text: string; isLabel: boolean };

const MOST_LINES = 4;
const MOST_WORDS = 12;
/** A name and what the part does: "Lysosome: digests waste". */
const EXPLAINED = /^[^:.]{3,30}: \p{Ll}/u;
const CARRIES_ON = /([-,/&]|\b(of|and|the|to|in|for|from|with))$/;

export function notesOf(runs: Run[]): Note[] {
  const startsLow = (run: Run) => /^(\p{Ll}|\()/u.test(run.text);
  // Where every label starts with a small letter, one does not show that it continues another.
  const caseTells = shareOf(runs, (run) => /^\p{Lu}/u.test(run.text)) > 0.2;
  // And where labels are in sentence case, a capital shows that a new one starts.
  const capitalTells =
    caseTells &&
    shareOf(
      runs.filter((run) => run.words.length > 1),
      (run) => / \p{Ll}\S*$/u.test(run.text),
    ) > 0.7;
  const groups: Run[][] = [];
  for (const run of runs.toSorted((a, b) => a.baseline - b.baseline)) {
    const group = groups.findLast((lines) => {
      const above = lines.at(-1) ?? run;
      const size = Math.max(run.size, above.size);
      const pitch = (run.baseline - above.baseline) / size;
      if (pitch < 0.6 || pitch > 1.7 || gapX(run, above) > 0 || Math.min(run.size, above.size) < size * 0.68)
        return false;
      const offset = Math.min(
        Math.abs(run.left - above.left),
        Math.abs(run.right - above.right),
        Math.abs(centreX(run) - centreX(above)),
      );
      const continues = (caseTells && startsLow(run)) || CARRIES_ON.test(above.text) || above.words.length > 6;
      return continues
        ? offset < size * 2
        : pitch < (capitalTells && /^\p{Lu}\p{Ll}/u.test(run.text) ? 1.12 : 1.32) && offset < size * 0.5;
    });
    if (group) group.push(run);
    else groups.push([run]);
  }
  const join = joinerFor('');
  return groups.map((lines) => {
    const text = plainText(lines, join).replace(/^[\s\\/|—–»«>_~‘-]+(?=\p{L})/u, '');
    const allowance = EXPLAINED.test(text) ? 1.6 : 1;
    const isShort =
      lines.length <= MOST_LINES * allowance &&
      text.split(' ').length <= MOST_WORDS * allowance &&
      text.length < 90 * allowance &&
      lines.every((line) => line.words.length <= 7);
    return {
      ...boundsOf(lines),
      runs: lines,
      text,
      isLabel:
        isShort &&
        !lines.some((line) => markerOf(line.text)?.certain && line.words.length > 1 && /\p{L}{3}/u.test(line.text)),
    };
  });
}
