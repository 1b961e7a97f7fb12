import { seededRandom, shuffled } from '@pilfer/shared/basics';
import { BLANK, createGate, holdsPhrase, rootsOf, shareIn } from '@pilfer/shared/gate';
import { NONE_OF_THESE } from '../questions/blind-check';
import { PER_CONCEPT } from '../questions/passages';

type Writing = {
  sentences: Record<string, string>;
  concepts: { title: string; sentences: number[] }[];
  alreadyAsked?: string[];
  count: number;
};
type Check = { passage: string[]; question: string; terms?: string[]; options: string[] };

const longWordsOf = (text: string) => text.match(/(?<![\p{L}'’-])\p{L}{5,}(?![\p{L}'’-])/gu) ?? [];

/** Gap-fill items on one concept that the gate lets through, taking its sentences in turn. */
function* gapFills(concept: Writing['concepts'][number], asked: Writing, gate: ReturnType<typeof createGate>) {
  const pool = [...new Set(Object.values(asked.sentences).flatMap(longWordsOf))].map((word) => word.toLowerCase());
  const gaps = Object.entries(asked.sentences)
    .filter(([number, text]) => concept.sentences.includes(Number(number)) || holdsPhrase(text, concept.title))
    .flatMap(([number, text]) => longWordsOf(text).map((word, turn) => ({ number, text, word, turn })))
    .sort((a, b) => a.turn - b.turn);
  for (const { number, text, word } of gaps) {
    const question = text.replace(new RegExp(`(?<!\\p{L})${word}(?!\\p{L})`, 'u'), BLANK);
    if (asked.alreadyAsked?.some((prompt) => question.startsWith(prompt))) continue;
    const answer = word.toLowerCase();
    const wrong = shuffled(pool, seededRandom(question))
      .filter((other) => shareIn(rootsOf(other), new Set(rootsOf(text))) === 0)
      .slice(0, 3);
    const payload = { prompt: question, options: [answer, ...wrong], answer: 0 };
    if (gate({ type: 'mcq', concept: concept.title, topic: null, source: { quote: text, page: 1 }, payload }).ok) {
      yield {
        type: 'mcq',
        concept: concept.title,
        sentences: [Number(number)],
        question,
        answer,
        options: payload.options,
      };
    }
  }
}

function soundItems(asked: Writing, count: number): object[] {
  const texts = Object.values(asked.sentences);
  const gate = createGate([{ number: 1, text: texts.join('\n\n') }]);
  const added = [...new Set(texts.flatMap((text) => longWordsOf(text).slice(0, 1)))]
    .filter((title) => !asked.concepts.some((concept) => holdsPhrase(concept.title, title)))
    .slice(0, Math.max(0, Math.ceil(asked.count / PER_CONCEPT) - asked.concepts.length))
    .map((title) => ({ title, sentences: [] }));
  const sources = [...asked.concepts, ...added].map((concept) => gapFills(concept, asked, gate));
  const rounds = Array.from({ length: PER_CONCEPT }, () => sources.flatMap((source) => source.next().value ?? []));
  return rounds.flat().slice(0, count);
}

const SPOILERS = [{ options: ['only one'] }, { type: 'essay' }, { answer: null }];

/** As many items as were asked for, the malformed ones among the rest. */
export function writeItems(asked: Writing, malformed: number): object[] {
  const spoilt = Math.min(malformed, asked.count);
  const items = soundItems(asked, asked.count - spoilt);
  const [pattern] = items;
  for (let at = 0; at < spoilt; at += 1) items.splice(1 + at * 4, 0, { ...pattern, ...SPOILERS[at % SPOILERS.length] });
  return items;
}

/** Reads the answer off the passage: the option that completes a sentence, shares one with its term, or comes next. */
export function answerCheck(kind: string, { passage, question, terms = [], options }: Check): string[] {
  const whole = passage.join(' ');
  if (kind === 'order') {
    const placeOf = (step: string) => whole.toLowerCase().indexOf(step.toLowerCase());
    return [...options].sort((a, b) => placeOf(a) - placeOf(b));
  }
  const together = (one: string, other: string) =>
    passage.some((text) => holdsPhrase(text, one) && holdsPhrase(text, other));
  if (kind === 'match')
    return terms.flatMap((term) => options.filter((meaning) => together(term, meaning)).slice(0, 1));
  const completes = (option: string) =>
    question.includes(BLANK)
      ? holdsPhrase(
          whole,
          question.replace(BLANK, () => option),
        )
      : holdsPhrase(whole, option);
  return [options.find(completes) ?? NONE_OF_THESE];
}
