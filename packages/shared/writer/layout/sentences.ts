import { fold } from '../../gate/words';
import type { NotePage } from '../../schemas';
import { isExerciseOption, isStudyText, isTitlePage, isUnderAside } from './asides';
import { blocksOfPage, nest, type Block } from './blocks';
import { topicOf } from './titles';

export type CitableSentence = { number: number; text: string; page: number; topic: string | null };
export type Sentence = CitableSentence & { block: Block; opensBlock: boolean };
export type Layout = { blocks: Block[]; sentences: Sentence[] };

const LONGEST = 600;
const BREAK = /[.!?]["'”’)]{0,2} (?=["“‘(¿¡]?[\p{L}\d\ufffd[])|[。！？]/gu;
const ABBREVIATION =
  /(?:\b(?:e\.g|i\.e|vs?|cf|viz|approx|ca?|fig|eq|no|dr|mrs?|ms|prof|st|jr|gen|gov|al|ex|esp|incl|z\.B|bzw|ggf|d\.h|u\.a|vgl|sog)|\.\p{L}|\.\.)$/iu;

function isBreak(before: string, after: string): boolean {
  if (ABBREVIATION.test(before)) return false;
  const isInitial = /(?:^|\p{Lu}\p{L}* |\. |by |and )\p{Lu}$/u.test(before) && !/^(?:The|It|This|In|An?) /.test(after);
  const isSpecies = /(?:^|[ (])\p{Lu}$|etc$/u.test(before) && /^\p{Ll}/u.test(after);
  const isOrdinal = /\b(?:am|im|der|des|dem|vom|zum) \d{1,2}$/i.test(before);
  return !isInitial && !isSpecies && !isOrdinal;
}

function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { 0: mark, index } of text.matchAll(BREAK)) {
    const end = index + mark.length;
    if (mark.startsWith('.') && !isBreak(text.slice(Math.max(start, index - 20), index), text.slice(end, end + 6)))
      continue;
    sentences.push(text.slice(start, end).trim());
    start = end;
  }
  return [...sentences, text.slice(start).trim()].filter(Boolean);
}

/** Speech runs on without full stops, so an over-long sentence is cut where a clause starts. */
const cutToSize = (sentence: string) =>
  sentence.length <= LONGEST
    ? [sentence]
    : (sentence.match(/\S.{0,500}(?:[,;](?= (?:and|but|so) )|$)|\S.{0,500}(?= )|\S{1,500}/g) ?? []);

/** Yields between slices of work. */
export function* readLayout(pages: readonly NotePage[]): Generator<void, Layout> {
  const all: Block[] = [];
  for (const page of pages) {
    const blocks = page.needsReview ? [] : blocksOfPage(page);
    if (page !== pages[0] || pages.length < 3 || !isTitlePage(blocks)) for (const block of blocks) all.push(block);
    yield;
  }
  const layout: Layout = { blocks: [], sentences: [] };
  const seen = new Set<string>();
  let lastProse: Block | undefined;
  for (const block of nest(all)) {
    if (block.kind !== 'item') lastProse = block;
    if (isUnderAside(block) || isExerciseOption(block, lastProse)) continue;
    if (layout.blocks.push(block) % 50 === 0) yield;
    if (block.kind === 'heading') continue;
    const topic = topicOf(block);
    const texts = (block.kind === 'row' ? [block.text] : splitSentences(block.text)).flatMap(cutToSize);
    for (const [at, text] of texts.entries()) {
      const folded = `${topic} ${fold(text)}`;
      if (seen.has(folded) || !isStudyText(text)) continue;
      seen.add(folded);
      const number = layout.sentences.length + 1;
      layout.sentences.push({ number, text, page: block.page, topic, block, opensBlock: at === 0 });
      if (number % 50 === 0) yield;
    }
  }
  return layout;
}

/** The statements of the notes, numbered from 1, without markup, title pages, outlines and references. */
export function sentencesOf(pages: readonly NotePage[]): CitableSentence[] {
  const reading = readLayout(pages);
  for (;;) {
    const step = reading.next();
    if (step.done) return step.value.sentences.map(({ number, text, page, topic }) => ({ number, text, page, topic }));
  }
}
