import type { NotePage } from '../schemas';
import { languageOf, type Language } from './language';
import { tidy, withoutMarkup } from './markup';
import { numberless, rootOf, wordsOf } from './words';

export type NoteLine = { text: string; roots: Set<string> };

/** The notes, indexed for checking questions against them. */
export type Evidence = {
  language: Language;
  roots: Set<string>;
  wordPairs: Set<string>;
  /** Each page's words, without plurals, between spaces. */
  folded: string[];
  lines: NoteLine[];
};

export const pairsOf = (words: readonly string[]): string[] => words.slice(1).map((word, at) => `${words[at]} ${word}`);

const LANGUAGE_SAMPLE = 3000;
const LINES_A_SLICE = 40;

/** Yields between slices of work. */
export function* gatherEvidence(pages: readonly NotePage[]): Generator<void, Evidence> {
  const evidence: Evidence = { language: 'en', roots: new Set(), wordPairs: new Set(), folded: [], lines: [] };
  const sample: string[] = [];
  for (const page of pages) {
    const pageWords: string[] = [];
    for (const raw of tidy(page.text).split('\n')) {
      const text = withoutMarkup(raw);
      const words = wordsOf(text);
      if (!words.length) continue;
      const roots = new Set(words.map(rootOf));
      for (const root of roots) evidence.roots.add(root);
      for (const pair of pairsOf([...pageWords.slice(-1), ...words])) evidence.wordPairs.add(pair);
      for (const word of words) pageWords.push(word);
      if (sample.length < LANGUAGE_SAMPLE) sample.push(...words.slice(0, LANGUAGE_SAMPLE));
      if (evidence.lines.push({ text, roots }) % LINES_A_SLICE === 0) yield;
    }
    evidence.folded.push(` ${pageWords.map(numberless).join(' ')} `);
    yield;
  }
  return { ...evidence, language: languageOf(sample) };
}
