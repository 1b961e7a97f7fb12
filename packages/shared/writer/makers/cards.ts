import { rootsOf, shareIn } from '../../gate/words';
import { capitalised } from '../layout/titles';
import type { Statement } from '../prose/statements';
import { candidate, conceptOf, mcq, shortened, type Maker } from './candidate';

type Card = { question: string; answer: string; statement: Statement; quote: string };

const LABEL = /^(?:Q\d{0,2}|A\d{0,2}|Question|Answer|Ans)[:.)] ?|^[-–] /i;
const NEARBY = 15;

/** A question that the student wrote down, with the answer after it. */
function cardAt(statements: readonly Statement[], at: number): Card[] {
  const [asked, statement] = [statements[at]?.sentence, statements[at + 1]];
  if (!asked?.opensBlock || !statement || !/[?？]$/.test(asked.text) || /\b(?:I|we|you)\b/.test(asked.text)) return [];
  const { text, block } = statement.sentence;
  const isAnswer =
    LABEL.test(text) ||
    (block.children.length === 0 && block.text.endsWith(text) && block.parent?.children.length !== 0);
  const answer = shortened(text.replace(LABEL, ''), 80);
  if (!isAnswer || !answer || /[?？]|^(?:yes|no|if)\b/i.test(answer) || asked.block.children.length > 1) return [];
  return [{ question: capitalised(asked.text.replace(LABEL, '')), answer, statement, quote: `${asked.text}\n${text}` }];
}

const opening = ({ question }: Card) => /^(?:who|when|where|why|how many|how)\b/i.exec(question)?.[0].toLowerCase();
const gapBetween = (one: Card, other: Card) =>
  Math.abs(one.answer.length - other.answer.length) +
  (opening(one) === opening(other) ? 0 : 40) +
  (/^\d/.test(one.answer) === /^\d/.test(other.answer) ? 0 : 60);

/** Asks the student's own questions, with the answers to the most similar ones as wrong options. */
export const cardQuestions: Maker = function* (knowledge) {
  const cards = knowledge.statements.flatMap((_, at) => cardAt(knowledge.statements, at));
  for (const [at, card] of cards.entries()) {
    const roots = new Set(rootsOf(card.answer));
    const others = cards
      .slice(Math.max(0, at - NEARBY), at + NEARBY)
      .filter(({ answer }) => shareIn(rootsOf(answer), roots) < 0.7)
      .sort((a, b) => gapBetween(card, a) - gapBetween(card, b))
      .slice(0, 3);
    const body = mcq(
      card.question,
      card.answer,
      others.map(({ answer }) => answer),
    );
    const merit = others.every((other) => gapBetween(card, other) < 40) ? 7 : 4.5;
    yield candidate(body, conceptOf(card.statement, knowledge, card.answer), [card.statement], merit, card.quote);
  }
};
