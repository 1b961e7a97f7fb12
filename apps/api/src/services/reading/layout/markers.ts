import { gapY } from '../geometry';
import { isBold, runOf, type Run } from '../sheet';

const GLYPHS = '•◦▪▫■□●○‣⁃∙·➢➤►▶▷▸▹✓✔❖◆◇♦❑❏§\ufffd';
const BULLET = new RegExp(`^(?:[${GLYPHS.replace(/[§\ufffd]/g, '')}] ?|[-–—*∗⋆»→⇒\ufffd] |[o§] (?=\\p{Lu}))`, 'u');
const NUMBER = /^\(?(\d{1,2})[.)] (?=\S)|^(\d{1,2})、/;
const LETTER = /^(\(?[a-h]\)|[a-h]\.|\(?[ivx]{1,4}[.)]|\[\d{1,3}\]) (?=\S)/;
const LONE_MARKER = new RegExp(`^([-–—*∗⋆»→⇒o${GLYPHS}]|\\(?(\\d{1,2}|[a-hA-H]|[ivx]{1,4})[.)]|\\[\\d{1,3}\\])$`, 'u');

/** `length` characters of the line give way to `markdown`. A `certain` marker cannot be a wrapped piece of a sentence. */
export type Marker = { markdown: string; length: number; certain: boolean };

export function markerOf(text: string): Marker | null {
  const bullet = BULLET.exec(text)?.[0];
  if (bullet) return { markdown: '- ', length: bullet.length, certain: !/^[-–—*∗→⇒·§o\ufffd]/.test(bullet) };
  const number = NUMBER.exec(text);
  if (number) return { markdown: `${number[1] ?? number[2]}. `, length: number[0].length, certain: false };
  const letter = LETTER.exec(text)?.[0];
  return letter ? { markdown: letter, length: letter.length, certain: false } : null;
}

/** Joins each bullet or number that a tab holds apart to the text that it marks. */
export function attachMarkers(runs: Run[]): Run[] {
  const joined = new Map<Run, Run | null>();
  for (const mark of runs) {
    const isNumber = /^\d{1,2}(\.\d{1,2})*\.?$/.test(mark.text);
    const isMarker = LONE_MARKER.test(mark.text);
    if ((!isMarker && !isNumber) || joined.has(mark)) continue;
    const [text] = runs
      .filter(
        (run) =>
          run.left > mark.left &&
          run.left - mark.right < run.size * 3.2 &&
          gapY(run, mark) < -Math.min(run.size, mark.size) * 0.4,
      )
      .sort((a, b) => a.left - b.left);
    if (!text || joined.has(text) || !/\p{L}/u.test(text.text)) continue;
    // Slides draw the numbers of a list small, inside a ball.
    const inBall = /^\d+$/.test(mark.text) && mark.size < text.size * 0.8 && text.left - mark.right > text.size * 0.4;
    const opensSection =
      (isBold(mark) && isBold(text)) || (/\d\.\d/.test(mark.text) && text.left - mark.right < text.size * 1.3);
    if (!isMarker && !inBall && !opensSection) continue;
    const words = mark.words.map((word) => ({
      ...word,
      text: inBall ? `${word.text}.` : word.text === 'o' ? '•' : word.text,
      size: text.size,
      baseline: text.baseline,
      top: text.top,
      bottom: text.bottom,
      mono: false,
    }));
    joined.set(mark, null).set(text, runOf([...words, ...text.words]));
  }
  return runs.flatMap((run) => (joined.has(run) ? (joined.get(run) ?? []) : run));
}
