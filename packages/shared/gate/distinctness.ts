import type { Draft } from '../schemas';
import type { Evidence } from './evidence';
import { choiceOf, choicesOf, type Choice } from './parts';
import { fold, holdsPhrase, initialsOf } from './words';

/** Keeps the signs that tell C from C++ and 1 from -1. */
export const meaningOf = (text: string) =>
  `${fold(text)} ${text.match(/[+#<>=*/^%\u00ac\u00d7\u2190-\u22ff]|[-−](?=\d)/g)?.join('') ?? ''}`;

function repeatsItself(texts: readonly string[]): boolean {
  if (new Set(texts.map(meaningOf)).size < texts.length) return true;
  return texts.some((text) => texts.includes(initialsOf(text)));
}

/** Whether the sentence lists the two side by side, so that what it says of one holds for the other. */
function areListMates(sentence: string, one: string, other: string): boolean {
  const text = ` ${fold(sentence.replace(/,/g, ' and '))} `.replace(/ (?:(?:and|or|the|a|an) )+/g, (joint) =>
    /and|or/.test(joint) ? ' & ' : ' ',
  );
  const [a, b] = [fold(one), fold(other)];
  return text.split(` ${a} `).length === 2 && (text.includes(` ${a} & ${b} `) || text.includes(` ${b} & ${a} `));
}

function secondAnswer({ stem, key, wrong }: Choice, quote: string, { folded }: Evidence): string | null {
  const isWordy = /\p{L}{2}/u.test(key) && !/[\d+#=*/]/.test(key);
  if (isWordy && wrong.some((option) => holdsPhrase(option, key))) return 'a wrong option contains the answer';
  if (wrong.some((option) => areListMates(quote, key, option))) return 'a wrong option is listed with the answer';
  if (!/_{3,}/.test(stem)) return null;
  const filled = wrong
    .filter((option) => fold(option) !== fold(key))
    .map((option) => ` ${fold(stem.replace(/a\(n\)/g, 'a').replace(/_{3,}/, () => option))} `);
  const isStated = filled.some((sentence) => folded.some((page) => page.includes(sentence)));
  return isStated ? 'the notes also state a wrong option' : null;
}

export function distinctnessFault(draft: Draft, evidence: Evidence): string | null {
  if (choicesOf(draft).some(repeatsItself)) return 'two choices are the same';
  const choice = choiceOf(draft);
  return choice && secondAnswer(choice, draft.source.quote, evidence);
}
