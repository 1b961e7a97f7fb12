import { sum } from '@pilfer/shared/basics';
import { centreX } from '../geometry';
import type { Word } from '../sheet';
import type { BlobMap } from './blobs';
import type { Language } from './language';
import { stripOf, strokeOf } from './strip';
import { recognise } from './tesseract';
import type { TextLine } from './text-lines';

export type SeenWord = Word & { confidence: number; stroke: number };
export type ReadLine = { line: TextLine; words: SeenWord[]; confidence: number };

/** In ems. */
const [TALL_LETTER, SHORT_LETTER] = [0.72, 0.52];

export const lettersIn = (words: readonly SeenWord[]): number => sum(words.map((word) => word.text.length));

/** The mean over characters, from 0 to 100. */
export const confidenceOf = (words: readonly SeenWord[]): number =>
  sum(words.map((word) => word.confidence * word.text.length)) / (lettersIn(words) || 1);

export async function readLine(line: TextLine, map: BlobMap, language: Language): Promise<ReadLine> {
  const strip = stripOf(line, map);
  const found = await recognise(strip, language);
  const text = found.map((word) => word.text).join('');
  const tallShare = text.replace(/[^\p{Lu}\dbdfhikl()]/gu, '').length / text.length;
  const size = line.rise / (tallShare > 0.08 ? TALL_LETTER : SHORT_LETTER);
  const baseline = line.baseline(centreX(line));
  const pageX = (column: number) => Math.min(line.right, Math.max(line.left, strip.sourceX[column] ?? line.right));
  const words = found.map(({ text, confidence, from, to }, index) => {
    const left = index ? pageX(from) : line.left;
    const right = index < found.length - 1 ? pageX(to) : line.right;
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
