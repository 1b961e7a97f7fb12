import { UNSPACED_SCRIPT } from '../layout/wording';
import { runOf, UNREADABLE, WIDE_GAP, type Run, type Word } from '../sheet';
import { splitWhere } from '../statistics';
import { joinMarks, scriptOf } from './characters';
import type { Piece, Style } from './words';

type Pieces = [Piece, ...Piece[]];

/** Joins pieces, in the order that they were drawn, into words and the words into runs. */
export function joinPieces(pieces: Piece[]): Run[] {
  return splitWhere(pieces, startsRun).map((line) => {
    const main = line.reduce((best, piece) => (piece.style.size > best.style.size * 1.1 ? piece : best)).style;
    const [first, second] = line;
    // Slides draw the numbers of a list small, inside a ball.
    if (second && levelOf(first, main) && /^\d+$/.test(first.text) && second.left - first.right > main.size * 0.5)
      line[0] = { ...first, text: `${first.text}.`, style: main };
    return runOf(
      splitWhere(line, (piece, before) => startsWord(piece, before, main)).map((word) => wordOf(word, main)),
    );
  });
}

function startsRun(piece: Piece, before: Piece, line: readonly Piece[]): boolean {
  const gap = Math.max(piece.left - before.right, before.left - piece.right);
  const widest = piece.style.face.mono && before.style.face.mono ? 6 : WIDE_GAP;
  if (piece.style.baseline === before.style.baseline)
    return gap > Math.max(piece.style.size, before.style.size) * widest;
  const { style } = line.findLast((other) => other.style.size >= before.style.size * 1.1) ?? before;
  const size = Math.max(style.size, piece.style.size);
  const shift = Math.min(
    Math.abs(piece.style.baseline - style.baseline),
    Math.abs(piece.style.baseline - before.style.baseline),
  );
  return shift > size * 0.55 || gap > size * widest;
}

/** 1 for a superscript, -1 for a subscript and 0 for the rest. */
function levelOf({ style }: Piece, main: Style): number {
  const rise = main.baseline - style.baseline;
  return style.size < main.size * 0.87 && Math.abs(rise) > main.size * 0.08 ? Math.sign(rise) : 0;
}

function startsWord(piece: Piece, before: Piece, main: Style): boolean {
  const gap = (piece.left - before.right) / main.size;
  if (before.text === '\u0338' || before.text === '↦') return gap > 0.15;
  if (gap < 0.12 && (levelOf(piece, main) || levelOf(before, main))) return false;
  const isUnspaced =
    piece.text >= '\u3000' &&
    UNSPACED_SCRIPT.test(piece.text[0] ?? '') &&
    UNSPACED_SCRIPT.test(before.text.at(-1) ?? '');
  return isUnspaced ? gap >= 0.6 : piece.spaced || gap > 0.2;
}

function wordOf(pieces: Pieces, main: Style): Word {
  const first = pieces[0];
  const last = pieces[pieces.length - 1] ?? first;
  let longest = first;
  let text = '';
  let hasScript = false;
  for (const piece of pieces) {
    if (piece.text.length > longest.text.length) longest = piece;
    hasScript ||= levelOf(piece, main) !== 0;
    text += piece.text;
  }
  const { size, baseline } = levelOf(longest, main) ? main : longest.style;
  return {
    left: Math.min(first.left, last.left),
    right: Math.max(first.right, last.right),
    top: baseline - size * 0.78,
    bottom: baseline + size * 0.22,
    text: joinMarks(hasScript ? withScripts(pieces, main) : text),
    size,
    baseline,
    bold: longest.style.face.bold,
    mono: longest.style.face.mono,
  };
}

function withScripts(pieces: Pieces, main: Style): string {
  const parts = splitWhere(pieces, (piece, before) => levelOf(piece, main) !== levelOf(before, main));
  const texts = parts.map((part, index) => {
    const text = part.map((piece) => piece.text).join('');
    const level = levelOf(part[0], main);
    if (!level || /^[•▶►▸■●◦∙·]$/.test(text)) return text;
    // Small type with nothing to lean on is part of a fraction, which plain text would turn into another number.
    const isFraction =
      index === 1 ? levelOf(pieces[0], main) !== 0 : parts.length === 1 && /\p{L}/u.test(text) && text.length < 4;
    return isFraction ? UNREADABLE : scriptOf(text, level > 0);
  });
  return texts.join('');
}
