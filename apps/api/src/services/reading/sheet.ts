import { boundsOf, type Rect } from './geometry';
import { commonest } from './statistics';

/** Stands for a character that could not be read. A sentence that holds one is left out. */
export const UNREADABLE = '\ufffd';

/** A gap of this many ems parts two runs. */
export const WIDE_GAP = 0.9;

export type Word = Rect & {
  text: string;
  size: number;
  baseline: number;
  bold: boolean;
  mono: boolean;
  unsure?: boolean;
};

/** Words on one baseline with no wide gap between them. */
export type Run = Rect & { words: Word[]; text: string; size: number; baseline: number };

/** A page's words and where they stand, whether they came from a PDF's text or from pixels. */
export type Sheet = {
  number: number;
  width: number;
  height: number;
  runs: Run[];
  /** Horizontal lines, which part the rows of tables. */
  rules: Rect[];
  /** The words of the page's diagrams, which are no part of its prose. */
  labels: string[];
  /** The diagrams' whole sentences. */
  callouts?: string[];
  /** Sizes that were measured from pixels vary from line to line. */
  measured: boolean;
  needsReview: boolean;
};

const lengthOf = ({ text }: { text: string }) => text.length;

export function runOf(words: Word[]): Run {
  const { left, top, right, bottom } = boundsOf(words);
  const first = words[0]?.size ?? 0;
  const size = words.every((word) => word.size === first)
    ? first
    : (commonest(words, (word) => word.size, lengthOf) ?? 0);
  const baseline = words.find((word) => word.size === size)?.baseline ?? bottom;
  return { left, top, right, bottom, words, text: words.map((word) => word.text).join(' '), size, baseline };
}

/** The size in which most of the text is set. */
export function bodySize(runs: readonly Run[]): number {
  const total = runs.reduce((sum, run) => sum + run.text.length, 0);
  let seen = 0;
  return runs.toSorted((a, b) => a.size - b.size).find((run) => (seen += run.text.length) >= total / 2)?.size ?? 0;
}

export const isBold = (run: Run): boolean =>
  run.words.some((word) => word.bold) && run.words.every((word) => word.bold || !/\p{L}{2}/u.test(word.text));
export const isSlide = (sheet: Sheet): boolean =>
  !sheet.measured &&
  sheet.width > sheet.height * 1.2 &&
  (sheet.runs.length < 12 ||
    bodySize(sheet.runs) > sheet.height / 48 ||
    sheet.runs.some((run) => run.size > sheet.height / 24));
