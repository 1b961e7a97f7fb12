import { UNREADABLE } from '../sheet';

export type Face = { bold: boolean; mono: boolean; family: 'text' | 'symbol' | 'dingbat' | 'tex-symbol' | 'tex-large' };

const FIXED_PITCH = 1;
const FORCE_BOLD = 1 << 18;

export function faceOf(name: string, flags: number): Face {
  const plain = name.replace(/^[A-Z]{6}\+/, '');
  const mono = /mono(?!type)|courier|consol|menlo|monaco|typewriter|code|^(cm|sf|ec|tx|t1x)[a-z]?tt/i.test(plain);
  return {
    bold:
      Boolean(flags & FORCE_BOLD) ||
      /bold|black|heavy|demi|-medi(?!um)|-bd|^(cm|sf|ec)(ss)?(bx|sx|b\d)|Libertine.?[TO]B/i.test(plain),
    mono: mono || (Boolean(flags & FIXED_PITCH) && !/glyphless|sun|gothic|mincho|hei|song|kai|ming/i.test(plain)),
    family: familyOf(plain),
  };
}

function familyOf(name: string): Face['family'] {
  if (/dings|dingbat|opensymbol|awesome|marvosym/i.test(name)) return 'dingbat';
  if (/^symbol/i.test(name)) return 'symbol';
  if (/^(cmex|lmmathext|[tp]xex|mtex)/i.test(name)) return 'tex-large';
  return /^(cmb?sy|lmmathsym|[tp]xsy|mtsy)/i.test(name) ? 'tex-symbol' : 'text';
}

const pairs = (from: string, to: string) => new Map([...from].map((key, index) => [key, [...to][index] ?? key]));

/** Adobe's Symbol encoding, which Office writes into the private use area. */
const SYMBOL = pairs(
  'abcdefghiklmnopqrstuwxyzDFGLPQSWY£³´¸¹»±®¬«°¥·-+=<>()',
  'αβχδεφγηικλμνοπθρστυωξψζΔΦΓΛΠΘΣΩΨ≤≥×÷≠≈±→←↔°∞•−+=<>()',
);
const ARROWS = pairs('\xe0\xe8\xf0\xdf\xe7', '→→→←←');
/** TeX's T1 encoding keeps its quotes, dashes and ligatures among the control codes. */
const TEX_TEXT: Record<number, string> = {
  16: '“',
  17: '”',
  21: '–',
  22: '—',
  27: 'ff',
  28: 'fi',
  29: 'fl',
  30: 'ffi',
  31: 'ffl',
};
const TEX_SYMBOL = pairs('67', '\u0338↦');
/** PDFium's mark for a hyphen that ends a line. */
const LINE_END_HYPHEN = 2;

/** What a character code stands for in a face. */
export function characterOf(code: number, { family }: Face): string {
  if (family === 'text' && code > 32 && code < 127) return String.fromCharCode(code);
  if (code === LINE_END_HYPHEN || code === 0xad || code === 0x2010 || code === 0x2011) return '-';
  if (family === 'tex-large' || code > 0x10ffff) return UNREADABLE;
  const character = String.fromCodePoint(code);
  const low = String.fromCharCode(code & 0xff);
  const isPrivate = /\p{Co}/u.test(character);
  if (family === 'dingbat' && (isPrivate || code < 256)) return ARROWS.get(low) ?? '•';
  if (isPrivate) return (code >> 8 === 0xf0 && SYMBOL.get(low)) || UNREADABLE;
  if (family === 'tex-symbol')
    return TEX_SYMBOL.get(character) ?? (/[\p{Cc}\da-z]/u.test(character) ? UNREADABLE : character);
  if (/[\p{Cc}\p{Cn}\p{Cs}]/u.test(character)) return TEX_TEXT[code] ?? UNREADABLE;
  if (/\p{Cf}/u.test(character)) return /\u200c|\u200d/.test(character) ? character : '';
  // Ligatures, styled maths letters and Kangxi radicals have plain twins.
  return /[\ufb00-\ufb06\u{1d400}-\u{1d7ff}\u210e\u2f00-\u2fd5]/u.test(character)
    ? character.normalize('NFKC')
    : character;
}

const RAISED = pairs('0123456789+-−=()n', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿ');
const LOWERED = pairs('0123456789+-−=()', '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎');

/** Writes a superscript or subscript in plain text: x², H₂O, k_B, e^(-kt). */
export function scriptOf(text: string, raised: boolean): string {
  if (/^(st|nd|rd|th|e|er|[®™°′*∗†‡]+)$/.test(text) && raised) return text;
  const small = [...text].map((character) => (raised ? RAISED : LOWERED).get(character));
  if (small.every(Boolean)) return small.join('');
  return `${raised ? '^' : '_'}${/^[\p{L}\p{N}]+$/u.test(text) ? text : `(${text})`}`;
}

const ACCENTS = pairs('´¨ˆ˜¸ˇ˚¯`', '\u0301\u0308\u0302\u0303\u0327\u030c\u030a\u0304\u0300');

/** TeX draws an accent or a stroke first, then the character that bears it. */
export function joinMarks(word: string): string {
  if (!/[^ -_a-~]/.test(word)) return word;
  return word
    .replace(/(?<=\p{L})`(?=[aeiou])|[´¨ˆ˜¸ˇ˚¯](?=\p{L})/gu, (accent) => `\0${ACCENTS.get(accent)}`)
    .replace(/\0(.)(.)/gu, (_, accent: string, letter: string) => `${letter === 'ı' ? 'i' : letter}${accent}`)
    .replace(/\u0338([=∈⊂⊆≡|<>])/g, '$1\u0338')
    .replace('↦→', '↦')
    .replace(/[ˆ˜¯ˇ]/g, UNREADABLE)
    .normalize('NFC');
}
