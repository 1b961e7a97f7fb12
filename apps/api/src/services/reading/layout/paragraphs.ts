import { widthOf } from '../geometry';
import { isBold, type Run, type Sheet } from '../sheet';
import { quantile, splitWhere } from '../statistics';
import { markerOf, type Marker } from './markers';
import { UNSPACED_SCRIPT } from './wording';

export type Paragraph = { lines: [Run, ...Run[]]; marker: Marker | null; isCode: boolean };
/** What is usual in the document. `pitch` is the distance between wrapped lines, in ems. */
export type Habits = { size: number; pitch: number; isTyped: boolean };

export const SENTENCE_END = /[.!?:。！？：]["'”’)\]]*[⁰¹²³⁴⁵⁶⁷⁸⁹]*$/;
/** Starts with a small letter, or in a script that has no capitals. */
export const STARTS_LOW = /^[("“‘]?[\p{Ll}\p{Lo}]/u;
const OPEN_END = /([,–—/&]|\p{L}-|\b(the|an?|of|and|or|to|in|by|for|with|that|which|is|are|from|as|at|on))$/u;
/** Superscripts and subscripts push lines apart. */
const SCRIPT = /[²³¹\u2070-\u208e^_]/;
const ENTRY = /^\p{Lu}[^\s.,]*( [^\s.,]+){0,3}(:| [-–—=]) \S/u;

export function pitchOf(columns: Run[][]): number {
  const pitches = columns.flatMap((lines) =>
    lines.flatMap((line, index) => {
      const above = lines[index - 1];
      const wraps =
        above && above.text.length > 25 && STARTS_LOW.test(line.text) && Math.abs(above.size / line.size - 1) < 0.15;
      return wraps ? (line.baseline - above.baseline) / line.size : [];
    }),
  );
  return Math.min(2.6, Math.max(1.15, quantile(pitches, 0.5) || 1.3));
}

/** Two neighbouring lines, and what their places say. Lengths are in ems. */
type Step = {
  line: Run;
  above: Run;
  /** The first line of the paragraph that `above` is in. */
  first: Run;
  near: Run[];
  em: number;
  /** The space that `above` would have left with this line's first word on it. */
  room: number;
  wasFull: boolean;
  /** Whether the words themselves say that the sentence goes on. */
  runsOn: boolean;
};

/** Joins the lines of a column into paragraphs, list items and blocks of code. */
export function paragraphsOf(lines: Run[], habits: Habits, { measured }: Sheet): Paragraph[] {
  const isCode = (line: Run) =>
    !habits.isTyped && line.words.every((word) => word.mono) && !/^(https?:|www\.)/.test(line.text);
  let at = 0;
  const groups = splitWhere(lines, (line, above, [first = above]) => {
    const near = lines.slice(Math.max(0, ++at - 5), at + 4);
    const em = Math.max(line.size, above.size);
    const edge = quantile(
      near.map((other) => other.right),
      0.85,
    );
    const firstWord = UNSPACED_SCRIPT.test(line.text[0] ?? '') ? em : widthOf(line.words[0] ?? line);
    const room = (edge - above.right - firstWord) / em;
    const runsOn =
      !SENTENCE_END.test(above.text) &&
      ((STARTS_LOW.test(line.text) && (room < 1.2 || !/^\p{Lo}/u.test(line.text))) || OPEN_END.test(above.text));
    const step = { line, above, first, near, em, room, runsOn, wasFull: room < 1.2 && widthOf(above) > em * 7 };

    if (isCode(line) && isCode(above)) return false;
    if (isCode(first) || (isCode(line) && !(runsOn && /[.,]$/.test(line.text)))) return true;
    if (isSetApart(step, habits, measured)) return true;
    const marker = markerOf(line.text);
    if (marker) return opensItem(step, marker);
    if (markerOf(first.text)) return endsItem(step);
    const isLongHeading =
      em > habits.size * 1.15 && first === above && above.text.length < 60 && !/^\d/.test(line.text);
    return !isLongHeading && opensParagraph(step, lines[at + 1]);
  });
  return groups.map((group) => ({
    lines: group,
    isCode: isCode(group[0]),
    marker: isCode(group[0]) ? null : markerOf(group[0].text),
  }));
}

/** By size, by space or by weight. */
function isSetApart({ line, above, first, em, runsOn, wasFull }: Step, habits: Habits, measured: boolean): boolean {
  if (Math.min(line.size, above.size) / em < (measured ? (runsOn ? 0.65 : 0.8) : 0.92)) return true;
  const slack = runsOn && wasFull && !line.words[0]?.bold ? 1.35 : measured ? 1.25 : 1.15;
  const scriptRoom = wasFull && !SENTENCE_END.test(above.text) && SCRIPT.test(above.text + line.text) ? 0.45 : 0;
  if ((line.baseline - above.baseline) / em > habits.pitch * slack + scriptRoom) return true;
  if (runsOn || isBold(above) === isBold(line)) return false;
  return isBold(above) ? isBold(first) : SENTENCE_END.test(above.text);
}

/** A dash or a number may also start a line in the middle of a sentence. */
function opensItem({ line, above, first, em, wasFull }: Step, marker: Marker): boolean {
  if (marker.certain || !wasFull || SENTENCE_END.test(above.text) || line.left > above.left + em * 0.5) return true;
  return markerOf(first.text) !== null && line.left < first.left + em * 0.5;
}

function endsItem({ line, above, first, em, room, runsOn, wasFull }: Step): boolean {
  const hangs = line.left > first.left + em * 0.4;
  if (!hangs) return !wasFull || SENTENCE_END.test(above.text);
  return !runsOn && (Math.abs(line.left - (first.words[1]?.left ?? first.left)) > em * 0.8 || room > 4);
}

/** A glossary's line: a term, then a colon or a dash. */
function isEntry({ text, words }: Run): boolean {
  const end = words.findIndex((word) => !word.bold);
  return (
    ENTRY.test(text) ||
    (end > 0 && (/[-–—:]$/.test(words[end - 1]?.text ?? '') || /^[-–—=:]$/.test(words[end]?.text ?? '')))
  );
}

function opensParagraph({ line, above, first, near, em, room, runsOn, wasFull }: Step, next: Run | undefined): boolean {
  if (OPEN_END.test(above.text)) return false;
  if (isEntry(line) && isEntry(first) && line.left < first.left + em * 0.5) return true;
  if (runsOn) return !wasFull && (widthOf(above) < room * em * 1.5 || (first === above && above.words.length < 3));
  const endsSentence = SENTENCE_END.test(above.text);
  const isBareList = above.text.length < 40 && !endsSentence && near.every((other) => /^\p{Lu}/u.test(other.text));
  if (!wasFull || isBareList) return true;
  const indent = (line.left - above.left) / em;
  return (
    endsSentence && (first === above ? indent > 0.7 && !STARTS_LOW.test(next?.text ?? '') : Math.abs(indent) > 0.7)
  );
}
