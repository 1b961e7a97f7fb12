import { titleKey } from '@pilfer/shared/bank';
import { seededRandom, shuffled } from '@pilfer/shared/basics';
import { holdsPhrase, rootsOf, shareIn } from '@pilfer/shared/gate';
import type { Draft } from '@pilfer/shared/schemas';
import type { CitableSentence } from '@pilfer/shared/writer';
import { itemSchema, type Item } from './items';
import type { KnownConcept, Passage } from './passages';
import { takesNewConcepts } from './request';

export type Candidate = { ok: true; draft: Draft; cited: CitableSentence[] } | { ok: false; reason: string };

const MOST_SPANS_A_SIDE = 5;

const wrongOf = ({ answer, options }: { answer: string; options: string[] }) =>
  options.filter((option) => option.toLowerCase() !== answer.toLowerCase()).slice(0, 3);

function withKey(key: string, wrong: readonly string[]) {
  const options = shuffled([key, ...wrong], seededRandom([key, ...wrong].join()));
  return { options, answer: options.indexOf(key) };
}

/** Spans about as long as the planted one, so that its length does not mark it. */
function spansOf(text: string, wordsEach: number): string[] {
  const words = text.split(' ').filter(Boolean);
  const count = Math.min(MOST_SPANS_A_SIDE, Math.ceil(words.length / Math.max(2, wordsEach)));
  const edge = (at: number) => Math.round((at * words.length) / count);
  return Array.from({ length: count }, (_, at) => words.slice(edge(at), edge(at + 1)).join(' '));
}

function fixOf(item: Extract<Item, { type: 'fix' }>, sentence: string) {
  const { question, answer: key } = item;
  const [before = '', after, again] = sentence.split(key);
  const [mistake = '', ...others] = wrongOf(item);
  if (after === undefined || again !== undefined || /\S$/.test(before)) return null;
  const [, stop = '', rest = ''] = /^([.,;:!?]?)(?: (.*))?$/s.exec(after) ?? [];
  if (after !== '' && !stop && !rest) return null;
  const size = mistake.split(' ').length;
  const opening = spansOf(before, size);
  const { options, answer } = withKey(key, others);
  const spans = [...opening, mistake + stop, ...spansOf(rest, size)];
  return { prompt: question, spans, wrong: opening.length, corrections: options, answer };
}

function questionOf(item: Item, quote: string) {
  const prompt = item.question;
  switch (item.type) {
    case 'mcq':
      return { type: item.type, payload: { prompt, ...withKey(item.answer, wrongOf(item)) } };
    case 'match': {
      const pairs = item.pairs.map(({ term, meaning }) => ({ left: term, right: meaning }));
      return { type: item.type, payload: { prompt, pairs } };
    }
    case 'order':
      return { type: item.type, payload: { prompt, steps: item.steps } };
    case 'fix': {
      const payload = fixOf(item, quote);
      return payload && { type: item.type, payload };
    }
  }
}

/** An answer earns mastery for its concept, so the concept must be one that the cited sentences speak of. */
function conceptOf(named: string, cited: CitableSentence[], passage: Passage) {
  const isSpokenOf = (title: string) => cited.some(({ text, topic }) => holdsPhrase(`${text} ${topic ?? ''}`, title));
  const fits = ({ title, sentences }: KnownConcept) =>
    isSpokenOf(title) || cited.some(({ number }) => sentences.includes(number));
  const known = passage.concepts.filter(fits);
  const same = known.find(({ title }) => titleKey(title) === titleKey(named));
  if (same || !takesNewConcepts(passage)) return same ?? known[0];
  const topic = cited[0]?.topic ?? null;
  if (isSpokenOf(named)) return { title: named.charAt(0).toUpperCase() + named.slice(1), topic };
  return known[0] ?? (topic === null ? undefined : { title: topic, topic });
}

/** Models often cite the wrong number, so one sentence that bears the question out better takes its place. */
function bestCitation(item: Item, cited: CitableSentence[], { sentences }: Passage): CitableSentence[] {
  if (item.type !== 'mcq') return cited;
  const [key, stem] = [rootsOf(item.answer), rootsOf(item.question)];
  const fit = (quoted: CitableSentence[]) => {
    const roots = new Set(quoted.flatMap(({ text }) => rootsOf(text)));
    return shareIn(key, roots) + shareIn(stem, roots);
  };
  return sentences.reduce((best, sentence) => (fit([sentence]) > fit(best) ? [sentence] : best), cited);
}

/** Turns what the model wrote into a draft for the gate, quoting the student's own sentences. */
export function candidateOf(written: unknown, passage: Passage): Candidate {
  const item = itemSchema.safeParse(written).data;
  if (!item) return { ok: false, reason: 'malformed' };
  const named = passage.sentences.filter(({ number }) => item.sentences.includes(number));
  const cited = bestCitation(item, named, passage);
  const [first] = cited;
  if (!first || named.length < new Set(item.sentences).size) {
    return { ok: false, reason: 'it cites a sentence that it was not given' };
  }
  const quote = cited.map(({ text }) => text).join(item.type === 'mcq' ? ' ' : '\n');
  const question = questionOf(item, quote);
  if (!question) return { ok: false, reason: 'the term to alter is not in the sentence once' };
  const concept = conceptOf(item.concept, cited, passage);
  if (!concept) return { ok: false, reason: 'it is about none of the concepts' };
  const source = { quote, page: first.page };
  return { ok: true, cited, draft: { ...question, concept: concept.title, topic: concept.topic, source } };
}
