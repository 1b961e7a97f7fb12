import { isBold, isSlide, type Sheet } from '../sheet';
import { isFormula } from './maths';
import type { Paragraph } from './paragraphs';

const SECTION_NUMBER = /^\d{1,2}((?:\.\d{1,2})+)\.? \p{Lu}/u;
const NOT_A_HEADING = /^(fig(ure)?|table|source|note)\b\.? ?[\d:]|[,;]$|\.{4}|(\. ){3}|@|https?:/i;

/** How much a paragraph stands out as a heading: the higher the more. Null where it is none. */
export function prominenceOf(
  { lines, marker, isCode }: Paragraph,
  next: Paragraph | undefined,
  sheet: Sheet,
  em: number,
): number | null {
  if (isCode || lines.length > 3 || marker?.markdown === '- ') return null;
  const text = lines.map((line) => line.text).join(' ');
  const words = text.split(' ').length;
  if (text.length > 160) return null;
  if (!/\p{L}{2}/u.test(text) || NOT_A_HEADING.test(text) || isFormula(text) || /^\p{Ll}(?!\p{Lu})/u.test(text))
    return null;
  const size = lines[0].size / em;
  const bold = lines.every(isBold);
  const depth = (SECTION_NUMBER.exec(text)?.[1]?.split('.').length ?? 1) - 1;
  const isSentence = /\p{Ll}{2}\.$/u.test(text) && words > 4;
  if (isSlide(sheet))
    return (bold || (next && lines[0].size > next.lines[0].size * 1.07 && size > 1.07)) &&
      !marker &&
      words <= 8 &&
      !isSentence &&
      next &&
      !next.lines.every(isBold)
      ? 0
      : null;
  if (size >= (sheet.measured ? 1.3 : 1.14) && (!isSentence || (bold && /^\d/.test(text))) && words <= 20)
    return sheet.measured ? (size > 1.6 ? 1.7 : 1.3) : Math.round(size * 20) / 20;
  if (size < 0.85 || words > 12 || isSentence || (marker && next?.marker?.markdown.match(/^\d/))) return null;
  if (bold || (depth && !/\d$/.test(text))) return (sheet.measured ? 1 : Math.round(size * 20) / 20) - depth / 100;
  return !marker && next && lines.length === 1 && /\p{Lu}{4}/u.test(text) && !/\p{Ll}/u.test(text) && words > 1
    ? 1
    : null;
}

/** Gives the most prominent headings level 1, and so on down to 6. */
export function levelsOf(prominences: number[]): (prominence: number) => number {
  const ranked = [...new Set(prominences)].filter(Boolean).sort((a, b) => b - a);
  return (prominence) => (prominence ? Math.min(6, ranked.indexOf(prominence) + 1) : 2);
}
