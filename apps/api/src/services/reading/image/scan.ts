import { shareInside, widthOf } from '../geometry';
import type { Drawing } from '../pdf/drawings';
import type { Raster } from '../pdf/render';
import { runOf, type Run } from '../sheet';
import { median } from '../statistics';
import type { BlobMap } from './blobs';
import { isOnPaper } from './desk';
import { lightShare, negative } from './ink';
import { languageOf, type Language } from './language';
import { confidenceOf, lettersIn, readLine, withoutAttachments, type ReadLine, type SeenWord } from './read-line';
import { drawingsOf } from './shapes';
import { findTextLines, type TextLine } from './text-lines';
import { mapOf, surveyUpright } from './upright';

/** What an image holds once it is turned by `angle`. */
export type Scan = {
  angle: number;
  width: number;
  height: number;
  runs: Run[];
  lines: TextLine[];
  drawings: Drawing[];
  verdict: 'sure' | 'doubtful' | 'blank';
};

/** A `page` may be any way up and is read whatever it takes. A `picture` or `figure` is given up if it starts badly. */
export type Expected = 'page' | 'picture' | 'figure';

const PROMISING: Record<Expected, number> = { page: 60, figure: 60, picture: 86 };
const MOST_LINES = 500;
const MOST_REVERSED_LINES = 30;
const SURE = 78;

export async function scanImage(source: Raster, expected: Expected): Promise<Scan> {
  const light = lightShare(source);
  const inverted = (grey: Raster) => ({ ...grey, data: negative(grey.data) });
  const { angle, grey, map, lines, sample, score } = await surveyUpright(
    light > 0.55 ? inverted(source) : source,
    expected === 'page',
  );
  const { width, height } = map;
  const isProse = lines.filter((line) => line.letters.length > 40).length > 3;
  if (expected !== 'page' && (score < PROMISING[expected] || (expected === 'figure' && isProse)))
    return { angle, width, height, runs: [], lines: [], drawings: [], verdict: 'blank' };
  const language = languageOf(sample.flatMap(({ words }) => words.map((word) => word.text)));
  // Where the longest lines are no words, only what looks like writing is worth the time.
  let read = await readAll(
    score < PROMISING.page ? lines.filter((line) => isLikeWriting(line, map)) : lines,
    map,
    language,
    language === 'eng' ? sample : [],
  );
  const onPaper = isOnPaper(
    grey,
    read.filter(isCertain).map(({ line }) => line),
  );
  // A shadow can pass for the desk, so what reads well is kept wherever it is.
  read = read.filter(
    (one) =>
      onPaper(one.line) ||
      isCertain(one) ||
      (isSure(one) && one.words.length > 1 && clutterAround(one.line, map) < 0.1) ||
      (one.line.letters.length > 24 && one.confidence > 60),
  );

  // Slides and diagrams often have both: dark words on the page, and light ones in filled boxes.
  if (Math.min(light, 1 - light) > 0.06 && lettersIn(read.filter(isSure).flatMap(({ words }) => words)) < 900) {
    const other = mapOf(inverted(grey));
    const unread = findTextLines(other).filter(
      (line) =>
        line.letters.length > 2 &&
        !read.some((one) => isSure(one) && one.words.length && shareInside(line, one.line) > 0.3),
    );
    const found = (
      await readAll(
        unread
          .filter((line) => isLikeWriting(line, other) && clutterAround(line, other) < 0.1)
          .sort((a, b) => b.letters.length - a.letters.length)
          .slice(0, MOST_REVERSED_LINES),
        other,
        language,
      )
    ).filter(isCertain);
    read = [...read.filter((one) => !found.some(({ line }) => shareInside(one.line, line) > 0.5)), ...found];
  }

  const writing = read.filter(({ line }) => isLikeWriting(line, map, 3.5));
  const verdict = verdictOn(read, writing);
  const kept = verdict === 'blank' ? [] : read.filter((one) => isWorthKeeping(one, writing.includes(one), verdict));
  const textLines = kept.map(({ line }) => line);
  return {
    angle,
    width,
    height,
    verdict,
    runs: runsOf(kept),
    lines: textLines,
    drawings: drawingsOf(map, textLines).filter(onPaper),
  };
}

async function readAll(
  lines: TextLine[],
  map: BlobMap,
  language: Language,
  known: ReadLine[] = [],
): Promise<ReadLine[]> {
  const likely = lines
    .filter((line) => line.letters.length > 5 || clutterAround(line, map) < 0.1)
    .sort((a, b) => widthOf(b) / b.rise - widthOf(a) / a.rise);
  const read: ReadLine[] = [];
  for (const line of likely.slice(0, MOST_LINES)) {
    const whole = known.find((one) => one.line === line) ?? (await readLine(line, map, language));
    read.push(await withoutAttachments(whole, map, language));
  }
  return read;
}

const isCertain = (one: ReadLine) => isSure(one) && one.confidence >= 86 && lettersIn(one.words) > 3;
const isSure = ({ confidence, words }: ReadLine) =>
  confidence >= SURE && words.some((word) => /\p{L}{3}/u.test(word.text));

/** How dark it is just above and below a line. Writing stands on clear paper; the grain of a table top does not. */
function clutterAround(line: TextLine, { flat, width }: BlobMap): number {
  const sides = [-1.25, 0.42].map((offset) => {
    let [darkness, count] = [0, 0];
    for (let x = line.left; x < line.right; x++, count++)
      darkness += 255 - (flat[Math.round(line.baseline(x) + offset * line.rise) * width + x] ?? 0);
    return darkness / count / 255;
  });
  return Math.min(...sides);
}

const isLikeWriting = (line: TextLine, map: BlobMap, leastLength = 2) =>
  widthOf(line) > line.rise * leastLength && line.letters.length > 2 && clutterAround(line, map) < 0.12;

function verdictOn(read: ReadLine[], writing: ReadLine[]): Scan['verdict'] {
  const sure = read.filter(isSure);
  const words = [...new Set([...sure, ...writing])].flatMap((one) => one.words);
  const sureLetters = lettersIn(sure.flatMap((one) => one.words));
  if (sureLetters < 8 && lettersIn(words) < 40) return 'blank';
  // A picture's own strokes yield a few shaky words on any page.
  const shaky = lettersIn(words.filter((word) => word.confidence < 60));
  const isClear = shaky < lettersIn(words) * 0.12 || (shaky < 30 && shaky < sureLetters * 0.4);
  return isClear && confidenceOf(words) >= 70 ? 'sure' : 'doubtful';
}

function isWorthKeeping({ words, confidence, line }: ReadLine, isWriting: boolean, verdict: Scan['verdict']): boolean {
  const text = words.map((word) => word.text).join('');
  if (!/[\p{L}\d]/u.test(text)) return false;
  if (text.length <= 2) return confidence >= 80 && !/^[lI|ijoO]+$/.test(text) && line.letters.length <= text.length;
  return confidence >= (isWriting ? (verdict === 'doubtful' ? 0 : text.length > 12 ? 35 : 60) : 62);
}

function runsOf(read: ReadLine[]): Run[] {
  const samples = read.flatMap(({ words }) => words.filter((word) => word.text.length > 3));
  return read.flatMap(({ line, words }) => {
    // Focus and light change across a photo, so a word is compared with those around it.
    const around = samples.filter((word) => Math.abs(word.baseline - line.bottom) < line.rise * 12);
    const usual = median((around.length > 15 ? around : samples).map((word) => word.stroke));
    const isHeavy = (word: SeenWord | undefined, by: number) => word !== undefined && word.stroke > usual * by;
    const isAllHeavy = median(words.map((word) => word.stroke)) > usual * 1.22;
    const kept = words.map((word, index) => {
      const { confidence, stroke: _, ...plain } = word;
      const bold =
        isAllHeavy ||
        (isHeavy(word, 1.25) &&
          (word.text.length > 3 || isHeavy(words[index - 1], 1.25) || isHeavy(words[index + 1], 1.25)));
      return {
        ...plain,
        bold,
        unsure: confidence < (lettersIn(words) <= 3 ? 88 : 60),
        text: word.text === '|' ? 'I' : word.text,
      };
    });
    const [first] = kept;
    if (!first) return [];
    const bullet = line.bullet
      ? [{ ...first, text: '•', left: line.bullet.left, right: line.bullet.right, bold: false }]
      : [];
    return runOf([...bullet, ...kept]);
  });
}
