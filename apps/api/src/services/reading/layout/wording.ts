import { isEnglishWord } from '../dictionary';
import type { Run, Word } from '../sheet';
import { splitWhere } from '../statistics';

export const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\u3000-\u303f\uff00-\uffef]/u;
const PREFIX = /^(self|well|half|cross|ex|all)$/i;

/** Decides what stands between a line and the next: a space, nothing, or nothing in place of the hyphen. */
export type Joiner = (end: string, start: string) => string;

/** `text` is the whole document, whose own spellings settle whether a hyphen at a line's end is part of the word. */
export function joinerFor(text: string): Joiner {
  let compounds: Set<string> | undefined;
  return (end, start) => {
    if (UNSPACED_SCRIPT.test(end.at(-1) ?? '') && UNSPACED_SCRIPT.test(start[0] ?? '')) return end + start;
    if (!/\S[-–—/]$/.test(end.slice(-2))) return `${end} ${start}`;
    const head = /(\p{L}+)-$/u.exec(end.slice(-40))?.[1];
    const tail = /^\p{Ll}+/u.exec(start)?.[0];
    if (!head || !tail) return end + start;
    if (/^(and|or|und|oder)$/.test(tail) && !isEnglishWord(head + tail)) return `${end} ${start}`;
    compounds ??= new Set(
      [...text.matchAll(/-(?<=(\p{L}{1,30})-)(?=(\p{L}+))/gu)].map(([, a, b]) => `${a}-${b}`.toLowerCase()),
    );
    const isCompound =
      compounds.has(`${head}-${tail}`.toLowerCase()) ||
      /^\p{Lu}+$/u.test(head) ||
      (!isEnglishWord(head + tail) &&
        (PREFIX.test(head) ||
          (head.length > 3 &&
            tail.length > 3 &&
            isEnglishWord(head) &&
            isEnglishWord(tail) &&
            !text.includes(head + tail))));
    return (isCompound ? end : end.slice(0, -1)) + start;
  };
}

function wordsOf(lines: readonly Run[], join: Joiner): Pick<Word, 'text' | 'bold'>[] {
  const words: Pick<Word, 'text' | 'bold'>[] = [];
  for (const {
    words: [first, ...rest],
  } of lines) {
    const last = words.at(-1);
    const joined = last && first ? join(last.text, first.text) : '';
    if (last && first && !joined.includes(' ')) words[words.length - 1] = { text: joined, bold: last.bold };
    else if (first) words.push(first);
    words.push(...rest);
  }
  return words;
}

export function plainText(lines: readonly Run[], join: Joiner): string {
  const parts: string[] = [];
  for (const { text } of lines) {
    const end = parts.pop();
    const joined = end === undefined ? text : join(end, text);
    parts.push(joined.slice(0, joined.length - text.length), text);
  }
  return parts.join('');
}

/** The lines as one, with bold terms marked. The first `skip` characters, a list's marker, are left out. */
export function markedText(lines: readonly Run[], join: Joiner, skip = 0): string {
  if (!lines.some((line) => line.words.some((word) => word.bold))) return plainText(lines, join).slice(skip);
  const words = wordsOf(lines, join).flatMap(({ text, bold }) => {
    const kept = text.slice(Math.max(0, skip));
    skip -= text.length + 1;
    return kept ? { text: kept, bold } : [];
  });
  return splitWhere(words, (word, before) => word.bold !== before.bold)
    .map((stretch) => {
      const text = stretch.map((word) => word.text).join(' ');
      const isTerm = stretch[0].bold && stretch.length <= 12 && text.length < 200 && /\p{L}{2}/u.test(text);
      return isTerm ? text.replace(/^([(“"]?)(.*?)([\s.,:;–—”"-]*)$/, '$1**$2**$3') : text;
    })
    .join(' ');
}
