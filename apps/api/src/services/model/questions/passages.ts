import { titleKey } from '@pilfer/shared/bank';
import { groupBy, seededRandom, shuffled, sum } from '@pilfer/shared/basics';
import { rootsOf, shareIn } from '@pilfer/shared/gate';
import { LIMITS, type Draft, type NotePage } from '@pilfer/shared/schemas';
import { sentencesOf, type CitableSentence } from '@pilfer/shared/writer';

/** A concept that the material already has, with the numbers of the sentences that its questions quote. */
export type KnownConcept = Pick<Draft, 'topic'> & { title: string; sentences: number[] };

/** As much of the notes as one request carries. */
export type Passage = {
  sentences: CitableSentence[];
  concepts: KnownConcept[];
  /** The questions that the material already has on it. */
  held: Draft[];
  /** How many questions to ask for. */
  count: number;
};

export const PER_CONCEPT = 3;
const LEAST_A_RUN = 10;
const MOST_A_REQUEST = 12;
/** With the instructions and twelve questions, this fits a context of 4,096 tokens, Ollama's smallest default. */
const PASSAGE_BYTES = 2800;
const BYTES_A_QUESTION = 115;
/** Its number and punctuation in the request. */
const BYTES_ROUND_A_SENTENCE = 8;

const sizeOf = (sentences: readonly CitableSentence[]) =>
  sum(sentences.map(({ text }) => Buffer.byteLength(text) + BYTES_ROUND_A_SENTENCE));

/** Even pieces, which end with their topic where that is near. */
function split(sentences: readonly CitableSentence[]): CitableSentence[][] {
  const total = sizeOf(sentences);
  const even = total / Math.ceil(total / PASSAGE_BYTES);
  const pieces: CitableSentence[][] = [];
  let size = 0;
  for (const sentence of sentences) {
    const piece = pieces.at(-1);
    const added = sizeOf([sentence]);
    const turns = piece?.at(-1)?.topic !== sentence.topic && size > 0.7 * even && total > PASSAGE_BYTES;
    if (piece && size < even && size + added <= PASSAGE_BYTES && !turns) {
      piece.push(sentence);
      size += added;
    } else {
      pieces.push([sentence]);
      size = added;
    }
  }
  return pieces;
}

/** The number of the sentence that each question's quote begins with. */
function locate(drafts: readonly Draft[], sentences: readonly CitableSentence[]): { draft: Draft; at: number }[] {
  const byPage = groupBy(
    sentences.map(({ number, page, text }) => ({ number, page, roots: new Set(rootsOf(text)) })),
    ({ page }) => page,
  );
  return drafts.flatMap((draft) => {
    const opening = rootsOf(draft.source.quote).slice(0, 12);
    let best = { at: -1, share: 0 };
    for (const { number, roots } of byPage.get(draft.source.page) ?? []) {
      const share = shareIn(opening, roots);
      if (share > best.share) best = { at: number, share };
    }
    return best.at < 0 ? [] : [{ draft, at: best.at }];
  });
}

function passageOf(sentences: CitableSentence[], located: { draft: Draft; at: number }[]): Passage {
  const numbers = new Set(sentences.map(({ number }) => number));
  const here = located.filter(({ at }) => numbers.has(at));
  const concepts = new Map<string, KnownConcept>();
  for (const { draft, at } of here) {
    const key = titleKey(draft.concept);
    const concept = concepts.get(key) ?? { title: draft.concept, topic: draft.topic, sentences: [] };
    concepts.set(key, { ...concept, sentences: [...new Set([...concept.sentences, at])] });
  }
  return { sentences, concepts: [...concepts.values()], held: here.map(({ draft }) => draft), count: 0 };
}

/** From each stretch of the material, the passage with the most concepts: front matter and references have none. */
function spreadOver(passages: readonly Passage[], wanted: number): Passage[] {
  const stretches = groupBy(passages.entries(), ([at]) => Math.floor((at * wanted) / passages.length));
  return [...stretches.values()].map((stretch) =>
    stretch.map(([, passage]) => passage).reduce((a, b) => (b.concepts.length > a.concepts.length ? b : a)),
  );
}

/** Ties fall differently for each seed, so that a passage with nothing to ask cannot take every run. */
function leastCovered(passages: readonly Passage[], wanted: number, seed: string): Passage[] {
  const cover = ({ held, sentences }: Passage) => held.length / sizeOf(sentences);
  const chosen = shuffled(passages, seededRandom(seed))
    .sort((a, b) => cover(a) - cover(b))
    .slice(0, Math.min(wanted, Math.ceil(passages.length / 2)));
  return passages.filter((passage) => chosen.includes(passage));
}

/** Deals out the run's questions one at a time, each to the passage with the most text for each that it has. */
function withCounts(passages: readonly Passage[]): Passage[] {
  const shares = passages.map((passage) => ({ passage, size: sizeOf(passage.sentences), count: 0 }));
  const bySize = Math.round(sum(shares.map(({ size }) => size)) / BYTES_A_QUESTION);
  const room = ({ size, count }: (typeof shares)[number]) => size / (count + 0.5);
  for (let left = Math.min(Math.max(bySize, LEAST_A_RUN), LIMITS.questionsPerRun); left > 0; left -= 1) {
    const [next] = shares
      .filter(({ passage, count }) => count < Math.min(MOST_A_REQUEST, 2 * passage.sentences.length))
      .sort((a, b) => room(b) - room(a));
    if (next) next.count += 1;
  }
  return shares.filter(({ count }) => count > 0).map(({ passage, count }) => ({ ...passage, count }));
}

/** Which parts of the notes a run asks about, and for how many questions on each. */
export function planPassages(
  pages: readonly NotePage[],
  held: readonly Draft[],
  more: boolean,
  seed: string,
): Passage[] {
  const sentences = sentencesOf(pages).filter((sentence) => sizeOf([sentence]) <= PASSAGE_BYTES);
  const located = locate(held, sentences);
  const passages = split(sentences).map((piece) => passageOf(piece, located));
  const wanted = LIMITS.questionsPerRun / PER_CONCEPT;
  return withCounts(more ? leastCovered(passages, wanted, seed) : spreadOver(passages, wanted));
}
