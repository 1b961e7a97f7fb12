import { choiceOf, holdsPhrase, keyTextsOf, rootsOf, shareIn } from '@pilfer/shared/gate';
import type { Draft } from '@pilfer/shared/schemas';
import type { Passage } from './passages';

const MENTIONS_ITS_SOURCE = /\b(?:the|this|these) (?:passage|text|notes|sentences?|author|excerpt)\b/i;

function isStatedIn(text: string, quoted: ReadonlySet<string>): boolean {
  const roots = rootsOf(text);
  if (roots.some((root) => /^\d/.test(root) && !quoted.has(root))) return false;
  return shareIn(roots, quoted) >= (roots.length <= 2 ? 1 : 0.6);
}

/** Whether the notes tie a wrong option to the question: in the very sentence quoted, or more closely in another. */
function hasRival(stem: string, wrong: readonly string[], quote: string, { sentences }: Passage): boolean {
  const asked = rootsOf(stem);
  const closeness = shareIn(asked, new Set(rootsOf(quote)));
  const closer = sentences
    .map(({ text }) => new Set(rootsOf(text)))
    .filter((roots) => shareIn(asked, roots) > closeness);
  return wrong
    .filter((option) => !holdsPhrase(stem, option))
    .some((option) => holdsPhrase(quote, option) || closer.some((roots) => isStatedIn(option, roots)));
}

/**
 * Faults that only a model makes, found without trusting it. The gate looks for the key anywhere in the notes; here it
 * must be in the quote.
 */
export function supportFault(draft: Draft, passage: Passage): string | null {
  const { quote } = draft.source;
  const quoted = new Set(rootsOf(quote));
  if (!keyTextsOf(draft).every((text) => isStatedIn(text, quoted))) return 'the cited sentences lack the answer';
  const choice = choiceOf(draft);
  if (!choice) return null;
  if (draft.type === 'fix') {
    const isHinted = [choice.key, ...choice.wrong].some((option) => holdsPhrase(draft.payload.prompt, option));
    return isHinted ? 'the question gives the answer away' : null;
  }
  if (MENTIONS_ITS_SOURCE.test(choice.stem)) return 'it does not stand alone';
  return hasRival(choice.stem, choice.wrong, quote, passage) ? 'the notes back a wrong option as well' : null;
}
