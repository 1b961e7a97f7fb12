import { seededRandom, shuffled } from '../basics';
import { createGate } from '../gate';
import { BLANK, holdsPhrase } from '../gate/words';
import { LIMITS, type Draft, type NotePage } from '../schemas';
import { sentencesOf } from './layout/sentences';
import { capitalised } from './layout/titles';

export type WriterOptions = { pause?: () => Promise<void>; existing?: readonly Draft[] };
export type Written = { concepts: string[]; questions: Draft[] };

export async function writeQuestions(pages: readonly NotePage[], options: WriterOptions = {}): Promise<Written> {
  const gate = createGate(pages);
  options.existing?.forEach((draft) => gate(draft));
  const sentences = sentencesOf(pages).slice(0, 200);
  const longWords = (text: string) => text.match(/\p{L}{6,}/gu) ?? [];
  const pool = [...new Set(sentences.flatMap(({ text }) => longWords(text).map(capitalised)))];
  const questions: Draft[] = [];
  for (const { text, page, topic } of sentences) {
    await options.pause?.();
    for (const word of longWords(text)) {
      const random = seededRandom(text + word);
      const key = capitalised(word);
      const wrong = shuffled(pool, random)
        .slice(0, 20)
        .filter((other) => !holdsPhrase(text, other));
      const choices = shuffled([key, ...wrong.slice(0, 3)], random);
      const payload = { prompt: text.replace(word, BLANK), options: choices, answer: choices.indexOf(key) };
      const verdict = gate({ type: 'mcq', concept: key, topic, source: { quote: text, page }, payload });
      if (verdict.ok && questions.push(verdict.draft)) break;
    }
    if (questions.length === LIMITS.questionsPerRun) break;
  }
  return { concepts: [...new Set(questions.map(({ concept }) => concept))], questions };
}
