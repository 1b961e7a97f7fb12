import { isFunctionWord } from './language';

const WORD = /[\u3040-\u30ff\u3400-\u9fff]|\d+(?:[.,]\d+)+|(?:(?![\u3040-\u30ff\u3400-\u9fff])[\p{L}\p{M}\p{N}])+/gu;
const ASCII_WORD = /\d+(?:[.,]\d+)+|[a-z\d]+/g;

/** Chinese and Japanese, which put no spaces between words. */
export const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/;
export const BLANK = '_____';

/** Lower-case words without accents. Each Chinese or Japanese character counts as a word. */
export function wordsOf(text: string): string[] {
  if (!/[^\n -~]/.test(text)) return text.toLowerCase().match(ASCII_WORD) ?? [];
  const bare = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return bare.toLowerCase().match(WORD) ?? [];
}

/** The same for a word's singular and plural. Not itself a word. */
export const numberless = (word: string): string =>
  word.length > 3 ? word.replace(/ies$/, 'y').replace(/(?<!s)s$|es$|e$/, '') : word;

const ENDING = /(?:i[sz]ation|ation|ical|ing|ion|ity|ive|ism|ist|ial|ous|ed|er|or|al|ic|ly|ar|um|us|y|a|i)$/;

/** Roughly the same for words of one family: "regulate", "regulation", "regulated". */
export function rootOf(word: string): string {
  const singular = numberless(word);
  const root = singular.replace(ENDING, '');
  return /^\d/.test(word) ? word : (root.length >= 4 ? root : singular).slice(0, 8);
}

/** The roots of the words that carry meaning. */
export const rootsOf = (text: string): string[] =>
  wordsOf(text)
    .filter((word) => !isFunctionWord(word))
    .map(rootOf);

/** Ignores case, accents, plurals, punctuation and a leading article. */
export function fold(text: string): string {
  const words = wordsOf(text);
  if (words.length > 1 && /^(?:the |an? \S{2})/i.test(text)) words.shift();
  return words.map(numberless).join(' ');
}

export function holdsPhrase(text: string, phrase: string): boolean {
  const folded = fold(phrase);
  return folded !== '' && ` ${fold(text)} `.includes(` ${folded} `);
}

/** The share of `roots` that `known` holds; 1 for none. */
export const shareIn = (roots: readonly string[], known: ReadonlySet<string>): number =>
  roots.length ? roots.filter((root) => known.has(root)).length / roots.length : 1;

/** "central processing unit" gives "CPU"; one word gives nothing. */
export function initialsOf(text: string): string {
  const words = wordsOf(text).filter((word) => !isFunctionWord(word));
  return words.length > 1 && !UNSPACED.test(text) ? words.map((word) => word.charAt(0).toUpperCase()).join('') : '';
}

export const articleFor = (phrase: string): 'a' | 'an' =>
  /^(?:[aeio]|u(?!ni|s[eu]|r[aei]|ti)|hour|hon[eo]|8|1[18]\b)/i.test(phrase) && !/^(?:eu|one)/i.test(phrase)
    ? 'an'
    : 'a';
