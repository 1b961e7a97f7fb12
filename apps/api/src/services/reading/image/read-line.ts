import { sum } from '@pilfer/shared/basics';
import { isEnglishWord } from '../dictionary';
import { centreX, heightOf } from '../geometry';
import type { Word } from '../sheet';
import { median, quantile, splitWhere } from '../statistics';
import type { BlobMap } from './blobs';
import type { Language } from './language';
import { stripOf, strokeOf } from './strip';
import { recognise, type ReadWord } from './tesseract';
import { lineOf, type TextLine } from './text-lines';

export type SeenWord = Word & { confidence: number; stroke: number };
export type ReadLine = { line: TextLine; words: SeenWord[]; confidence: number };

/** In ems. */
const [TALL_LETTER, SHORT_LETTER] = [0.72, 0.52];

/** The least confidence in a longer word that the dictionary holds. */
const KNOWN_WORD = 62;
const isKnown = (text: string) => text.length > 4 && isEnglishWord(text.replace(/^\W+|\W+$/g, ''));

export const lettersIn = (words: readonly SeenWord[]): number => sum(words.map((word) => word.text.length));

/** The mean over characters, from 0 to 100. */
export const confidenceOf = (words: readonly SeenWord[]): number =>
  sum(words.map((word) => word.confidence * word.text.length)) / (lettersIn(words) || 1);

/** What a leader line, a border or a speck beside the text is read as. */
const isScrap = ({ text, confidence }: ReadWord) =>
  /^[|_~—\\]+[.,]?$/.test(text) || (confidence < 45 && text.length <= 2 && !/\d/.test(text));

function withoutScraps(words: ReadWord[]): ReadWord[] {
  const kept = words.slice(
    Math.max(
      0,
      words.findIndex((word) => !isScrap(word) && !/^[.,]$/.test(word.text)),
    ),
    words.findLastIndex((word) => !isScrap(word)) + 1,
  );
  const closesQuote = kept.some((word) => /['’”"]\W*$/.test(word.text));
  return kept.map((word, index) =>
    index || closesQuote || word.confidence > 85 ? word : { ...word, text: word.text.replace(/^[‘'“](?=.)/, '') },
  );
}

/** A short line has few letters to show its baseline, so a poor reading of one is tried again along a straight one. */
export async function readLine(line: TextLine, map: BlobMap, language: Language): Promise<ReadLine> {
  const first = await readAlong(line, map, language);
  const worst = Math.min(...first.words.map((word) => word.confidence));
  if (worst >= 70 || line.letters.length < 3 || line.letters.length > 24) return first;
  const foot = quantile(
    line.letters.map((letter) => letter.bottom),
    0.35,
  );
  const rise =
    foot -
    quantile(
      line.letters.map((letter) => letter.top),
      0.12,
    );
  if (rise < line.rise / 2 || rise > line.rise * 1.5) return first;
  const second = await readAlong({ ...line, baseline: () => foot, rise: rise * 1.08 }, map, language);
  return second.confidence > first.confidence + 5 ? { ...second, line } : first;
}

/** A short line that reads badly may be a label with a piece of the picture attached: its longest part is tried alone. */
export async function withoutAttachments(whole: ReadLine, map: BlobMap, language: Language): Promise<ReadLine> {
  const { letters } = whole.line;
  if (whole.confidence >= 60 || letters.length > 45) return whole;
  const height = median(letters.map(heightOf));
  const parts = splitWhere(
    letters,
    (letter, before) =>
      letter.left - before.right > height * 0.9 || Math.abs(Math.log(heightOf(letter) / heightOf(before))) > 0.8,
  );
  const longest = lineOf(parts.reduce((best, part) => (part.length > best.length ? part : best)));
  if (!longest || parts.length < 2 || longest.letters.length < Math.max(4, letters.length * 0.4)) return whole;
  const part = await readLine(longest, map, language);
  return part.confidence >= 85 ? part : whole;
}

async function readAlong(line: TextLine, map: BlobMap, language: Language): Promise<ReadLine> {
  const strip = stripOf(line, map);
  const all = await recognise(strip, language);
  const found = withoutScraps(all).map((word) =>
    isKnown(word.text) ? { ...word, confidence: Math.max(KNOWN_WORD, word.confidence) } : word,
  );
  const text = found.map((word) => word.text).join('');
  const tallShare = text.replace(/[^\p{Lu}\dbdfhikl()]/gu, '').length / text.length;
  const size = line.rise / (tallShare > 0.08 ? TALL_LETTER : SHORT_LETTER);
  const baseline = line.baseline(centreX(line));
  const pageX = (column: number) => Math.min(line.right, Math.max(line.left, strip.sourceX[column] ?? line.right));
  const words = found.map(({ text, confidence, from, to }) => {
    const left = from > (all[0]?.from ?? 0) ? pageX(from) : line.left;
    const right = to < (all.at(-1)?.to ?? 0) ? pageX(to) : line.right;
    const stroke = strokeOf(strip, from, to);
    return {
      text,
      confidence,
      stroke,
      left,
      right,
      top: line.top,
      bottom: line.bottom,
      size,
      baseline,
      bold: false,
      mono: false,
    };
  });

  return { line, words, confidence: confidenceOf(words) };
}
