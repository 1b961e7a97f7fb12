import { readFileSync } from 'node:fs';
import wordListPath from 'word-list';

let list: string | undefined;
const NEIGHBOURHOOD = 400;

/** Searches the list where it lies, as a Set of its 274,000 words would take longer to build than a PDF to read. */
export function isEnglishWord(word: string): boolean {
  list ??= `\n${readFileSync(wordListPath, 'latin1')}\n`;
  const entry = `\n${word.toLowerCase()}\n`;
  let [low, high] = [0, list.length];
  while (high - low > NEIGHBOURHOOD) {
    const middle = (low + high) >> 1;
    const start = list.indexOf('\n', middle);
    if (list.slice(start, start + entry.length) < entry) low = middle;
    else high = middle;
  }
  return list.slice(Math.max(0, low - NEIGHBOURHOOD), high + NEIGHBOURHOOD).includes(entry);
}
