import { choiceOf, keyTextsOf, rootsOf, shareIn } from '@pilfer/shared/gate';
import type { Draft } from '@pilfer/shared/schemas';

const MENTIONS_ITS_SOURCE = /\b(?:the|this|these) (?:passage|text|notes|sentences?|author|excerpt)\b/i;

function isStatedIn(text: string, quoted: ReadonlySet<string>): boolean {
  const roots = rootsOf(text);
  if (roots.some((root) => /^\d/.test(root) && !quoted.has(root))) return false;
  return shareIn(roots, quoted) >= (roots.length <= 2 ? 1 : 0.6);
}

/** Faults that only a model makes. The gate looks for the key anywhere in the notes; here it must be in the quote. */
export function supportFault(draft: Draft): string | null {
  const quoted = new Set(rootsOf(draft.source.quote));
  if (!keyTextsOf(draft).every((text) => isStatedIn(text, quoted))) return 'the cited sentences lack the answer';
  const choice = choiceOf(draft);
  if (draft.type === 'mcq' && choice && MENTIONS_ITS_SOURCE.test(choice.stem)) return 'it does not stand alone';
  return null;
}
