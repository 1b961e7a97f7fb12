import { runOf, UNREADABLE, type Run } from '../sheet';
import { splitWhere } from '../statistics';

const SIGN = /[=≈≤≥≠∼∝∑∏∫√∂∇±×−+<>\ufffd\p{sc=Greek}]|[_^]\S|^\(\d+(\.\d+)?[a-z]?\)$/u;
/** Plain text cannot show the limits of a sum, or how far a root reaches. */
const GARBLE = /[∑∏∫\ufffd]|√(?![\d(])|[_^]\([!"#$%&]+\)/;
const NOT_PROSE = /[_^](\(.*?\)|\w+)|\b(sin|cos|tan|log|exp|lim|max|min|det|var|cov)\b/gi;
const proseIn = (text: string) =>
  (text.replace(NOT_PROSE, ' ').match(/\p{sc=Latin}{3,}|[^\P{L}\p{sc=Latin}\p{sc=Greek}]|\p{sc=Greek}{4}/gu) ?? [])
    .length;

/** Signs and single letters, with hardly a word. */
export const isFormula = (text: string): boolean => SIGN.test(text) && proseIn(text) <= text.split(' ').length / 8;

/** A formula that plain text states truly: one line, with something on both sides of its sign. */
const isWhole = (text: string) =>
  text.length > 3 &&
  /[^\s=]\s?[=≈≤≥≠<>→∼]\s?[^\s=]/.test(text) &&
  !/[∑∏∫√\ufffd]|[=+−×] ?(\(\d+\))?$/.test(text) &&
  text.split('(').length === text.split(')').length;

/**
 * Leaves out formulas that are set in two dimensions. Fractions, sums and matrices fall apart into lines that
 * overlap, and read in a row they would state something false.
 */
export function withoutStackedFormulas(lines: Run[]): Run[] {
  const isPiece = (line: Run) =>
    !line.words[0]?.mono &&
    line.text.length < 90 &&
    (isFormula(line.text) || (!/[a-z]{4}/.test(line.text) && !proseIn(line.text)));
  const groups = splitWhere(
    lines,
    (line, before) =>
      line.baseline - before.baseline > Math.max(line.size, before.size) * 0.95 || !(isPiece(line) || isPiece(before)),
  );
  return groups.flatMap((group) => {
    if (group.length === 1)
      return isPiece(group[0]) &&
        group[0].text.includes(UNREADABLE) &&
        !isWhole(group[0].text) &&
        !/[.,]$/.test(group[0].text)
        ? []
        : group;
    // A line that has lost its fraction is marked, so that its sentence goes too.
    return group.filter((line) => !isPiece(line)).map((line) => (SIGN.test(line.text) ? spoiled(line) : line));
  });
}

function spoiled(line: Run): Run {
  const at = line.words.findIndex((word) => SIGN.test(word.text));
  return runOf(line.words.map((word, index) => (index === at ? { ...word, text: UNREADABLE + word.text } : word)));
}

/** Leaves out each sentence that holds an unreadable character, and a paragraph that is only scraps of a formula. */
export function withoutGarble(text: string): string {
  if (
    text.length < 90 &&
    !proseIn(text) &&
    !isWhole(text) &&
    (SIGN.test(text) || !/\p{L}{2}|\p{Lu}\d|\d{2}/u.test(text))
  )
    return '';
  if (!GARBLE.test(text)) return text;
  const kept = text
    .split(/(?<=[.!?]\**) (?=\**\p{Lu})|(?<=[。！？])/u)
    .filter((sentence) => !GARBLE.test(sentence))
    .join(' ');
  return kept.split('**').length % 2 ? kept : kept.replaceAll('**', '');
}
