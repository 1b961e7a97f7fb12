import { tidy } from '../../gate/markup';
import { UNSPACED } from '../../gate/words';

/** A line as its author meant it: wrapped pieces are joined, and the list marker is taken off. */
export type Line = {
  text: string;
  indent: number;
  marker: 'bullet' | 'number' | 'letter' | null;
  ordinal: number | null;
  /** Whether an empty line stands before it. */
  isSpaced: boolean;
  /** The width of its last piece on the page. */
  width: number;
};

const BULLET = /^(?:[-*+–—o§>]\s+|=> +|-> +|[•◦▪▫■□●○‣⁃∙·➢➤►▶▸✓✔❖◆◇→⇒\ue000-\uf8ff]\s*|-(?=\p{L}{2}))(?:\[[ x]\] )?/u;
const NUMBER = /^(?:step (\d{1,2})[.:)]? (?:[-–] )?|\(?(\d{1,2})(?:[.)]\s+|[.)](?=\p{L}{2})|、))/iu;
const LETTER = /^\(?(?:[a-h]|[ivx]{2,4})[.)]\s+/;
const STRUCTURE = /^(?:#{1,6} |\||\+[-=]{3}|[-=_*]{3,}$|: )/;
export const ENTRY_START = /^(?:\S+ ){0,4}?\S+(?::\**| [-–—=]| ?->| →) \S|\t/;
export const SENTENCE_END = /[.!?。！？]["'”’)*]*$/;
const OPEN_END = /(?:,|\b(?:the|an?|of|and|or|to|in|by|for|with|that|which|is|are|from|as|at|between))$/;

/** Drops what is not prose: front matter, code, displayed formulas and comments. Turns HTML blocks into lines. */
function proseOf(text: string): string {
  const prose = text
    .replace(/^---\n(?:[\w-]+:.*\n|\s+- .*\n){1,30}---\n/, '')
    .replace(/^ {0,8}(```|~~~)[^]{0,5000}?^ {0,8}\1/gm, '\n')
    .replace(/^>? ?\$\$[^$]{0,3000}\$\$/gm, '\n');
  if (!/<\/(?:p|li|div|h\d|script)>|<br ?\/?>./i.test(prose)) return prose;
  return prose
    .replace(/<(script|style)\b[^]{0,5000}?<\/\1>|<img\b[^<>]{0,500}>/gi, '')
    .replace(/<h([1-6])\b[^<>]{0,200}>/gi, (_, level: string) => `\n\n${'#'.repeat(Number(level))} `)
    .replace(/<li\b[^<>]{0,200}>/gi, '\n- ')
    .replace(/<br ?\/?>/gi, ' ')
    .replace(/<\/?(?:p|div|ul|ol|li|h[1-6]|html|body)\b[^<>]{0,200}>/gi, '\n');
}

function lineOf(raw: string, isSpaced: boolean): Line {
  const unquoted = raw.replace(/^(?: {0,3}> ?){1,5}(?:\[!\w+\].*)?/, '').trimEnd();
  const text = unquoted.trimStart();
  const indent = unquoted.slice(0, unquoted.length - text.length).replace(/\t/g, '    ').length;
  const line = { text, indent, isSpaced, width: raw.trimEnd().length, marker: null, ordinal: null };
  const number = NUMBER.exec(text);
  if (number)
    return { ...line, text: text.slice(number[0].length), marker: 'number', ordinal: Number(number[1] ?? number[2]) };
  const bullet = BULLET.exec(text) ?? LETTER.exec(text);
  return bullet
    ? { ...line, text: text.slice(bullet[0].length), marker: LETTER.test(text) ? 'letter' : 'bullet' }
    : line;
}

const startsLow = (text: string) => /^[("“]?\p{Ll}/u.test(text);

/** The column at which the page was wrapped, or Infinity where its lines end where their author ended them. */
function wrapWidthOf(lines: readonly Line[]): number {
  const widths = lines.filter(({ text }) => !STRUCTURE.test(text)).map(({ width }) => width);
  const width = widths.sort((a, b) => a - b)[Math.floor(widths.length * 0.92)] ?? 0;
  const full = lines.filter((line) => line.width > width * 0.8 && !STRUCTURE.test(line.text));
  const broken = lines.filter((line, at) => {
    const next = lines[at + 1];
    if (line.width <= width * 0.8 || !next || next.marker || next.isSpaced || SENTENCE_END.test(line.text))
      return false;
    return OPEN_END.test(line.text) || (startsLow(next.text) && !ENTRY_START.test(next.text));
  });
  const isPunctuated = lines.filter(({ text }) => /[.!?](?: |$)/.test(text)).length >= broken.length / 4;
  const isWrapped =
    broken.length >= Math.max(2, full.length * 0.35) &&
    (isPunctuated || broken.some(({ text }) => OPEN_END.test(text)));
  return isWrapped && width >= 30 && width <= 160 ? width : Infinity;
}

function continues(line: Line, last: string, previous: Line, wrapWidth: number): boolean {
  if (line.isSpaced || STRUCTURE.test(line.text) || /^(?:#|\||\+-|[-=]{3})/.test(previous.text)) return false;
  const wasFull = previous.width + 1 + line.text.search(/ |$/) > wrapWidth * 0.93;
  if (line.marker) return false;
  if (OPEN_END.test(last)) return wasFull || !ENTRY_START.test(line.text);
  const opensEntry = ENTRY_START.test(line.text) && ENTRY_START.test(previous.text.slice(0, 80));
  if (wasFull) return !opensEntry || (previous.marker !== null && line.indent > previous.indent);
  if (SENTENCE_END.test(last) || last.endsWith(':') || !startsLow(line.text) || ENTRY_START.test(line.text))
    return false;
  const hangs = previous.marker !== null && line.indent > previous.indent;
  return (
    hangs ||
    (previous.width > 25 && (wrapWidth < Infinity || (SENTENCE_END.test(line.text) && !startsLow(previous.text))))
  );
}

function joined(head: string, last: string, tail: string): string {
  const isOneWord = (UNSPACED.test(last.slice(-1)) && UNSPACED.test(tail.charAt(0))) || /\p{L}[-—]$/u.test(last);
  return isOneWord ? head + tail : `${head} ${tail}`;
}

export function linesOf(pageText: string): Line[] {
  const pieces: Line[] = [];
  let isSpaced = true;
  for (const raw of proseOf(tidy(pageText)).split('\n')) {
    const line = lineOf(raw, isSpaced);
    isSpaced = line.text === '';
    if (!isSpaced) pieces.push(line);
  }
  const wrapWidth = wrapWidthOf(pieces);
  const lines: Line[] = [];
  pieces.forEach((piece, at) => {
    const previous = lines.at(-1);
    const last = pieces[at - 1]?.text.slice(-40) ?? '';
    if (previous && continues(piece, last, previous, wrapWidth)) {
      previous.text = joined(previous.text, last, piece.text);
      previous.width = piece.width;
    } else lines.push({ ...piece });
  });
  return lines;
}
