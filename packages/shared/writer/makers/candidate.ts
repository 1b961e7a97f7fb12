import { seededRandom, shuffled } from '../../basics';
import { UNSPACED } from '../../gate/words';
import type { Draft } from '../../schemas';
import type { Knowledge } from '../knowledge/survey';
import { capitalised } from '../layout/titles';
import type { Statement } from '../prose/statements';

/** A question that may be chosen. */
export type Candidate = {
  draft: Draft;
  /** About 4 is worth asking when notes are short, and 6 is good. */
  merit: number;
  /** The statements that it tests. */
  facts: Statement[];
};

/** Makers yield null between candidates to hand the thread back. */
export type Maker = (knowledge: Knowledge) => Iterable<Candidate | null>;

type Body = Draft extends infer Each
  ? Each extends Draft
    ? Omit<Each, 'concept' | 'topic' | 'source'>
    : never
  : never;

function quoteOf(facts: readonly Statement[]): string {
  return [...new Set(facts.map(({ quote }) => quote))].join('\n').slice(0, 1200);
}

export function candidate(
  body: Body,
  concept: string,
  facts: Statement[],
  merit: number,
  quote = quoteOf(facts),
): Candidate {
  const { topic = null, page = 1 } = facts[0]?.sentence ?? {};
  return { draft: { ...body, concept: capitalised(concept), topic, source: { quote, page } }, merit, facts };
}

export function mcq(prompt: string, key: string, wrong: readonly string[]): Body {
  const options = shuffled([key, ...wrong], seededRandom(prompt));
  return { type: 'mcq', payload: { prompt, options: options.map(capitalised), answer: options.indexOf(key) } };
}

export const unstopped = (text: string): string => text.replace(/[\s.;,:!。；，]+$/, '');

/** The weightiest term of a statement, or else its heading. */
export function conceptOf(statement: Statement, { mentionsIn }: Knowledge, fallback: string): string {
  const terms = (mentionsIn.get(statement) ?? [])
    .map(({ term }) => term)
    .filter(({ kind }) => kind !== 'place')
    .sort((a, b) => b.weight - a.weight);
  return terms[0] && terms[0].weight >= 2.1 ? terms[0].text : (statement.sentence.topic ?? terms[0]?.text ?? fallback);
}

const CUTS = [
  /; |\. |。/g,
  /, (?:and|but|which|so|such as|including|while|e\.?g\b|\w+ing)|,? (?:such as|e\.?g\.?|because|so that|in order to|as well as) | ?— ?|: |，/g,
  /,? and (?=\w+s (?:the|an?|in|to)\b|is |are |can )| (?:until|while|by \w+ing|using) /g,
];
const DANGLING =
  /\b(?:an?|the|of|to|that|which|is|are|in|by|with|for|and|or|either|both|between|when|if|example|instance)$/i;

/** The text, or its opening up to a clause boundary, within `most` characters. Null where no cut keeps its sense. */
export function shortened(text: string, most: number): string | null {
  const whole = unstopped(text);
  if (whole.length <= most) return whole;
  const bare = unstopped(whole.replace(/ ?[(（][^()（）]*[)）]/g, ''));
  if (bare.length <= most) return bare;
  const least = UNSPACED.test(bare) ? 12 : 18;
  const ends = CUTS.flatMap((cut) => [...bare.matchAll(cut)].map(({ index }) => index));
  const heads = ends
    .filter((end) => end <= most && end >= least)
    .sort((a, b) => b - a)
    .map((end) => unstopped(bare.slice(0, end)));
  return (
    heads.find((head) => !DANGLING.test(head) && !/^(?:when|if|once|while)\b[^,]*$|, \S+(?: \S+)?$/i.test(head)) ?? null
  );
}

/** Consecutive runs of at most `size`, as even as can be. */
export function runsOf<Item>(items: readonly Item[], size: number): Item[][] {
  const count = Math.ceil(items.length / size);
  const edge = (at: number) => Math.round((at * items.length) / count);
  return Array.from({ length: count }, (_, at) => items.slice(edge(at), edge(at + 1)));
}
