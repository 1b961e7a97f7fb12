import type { Draft } from '../schemas';
import { pairsOf, type Evidence, type NoteLine } from './evidence';
import { choiceOf, keyTextsOf } from './parts';
import { rootsOf, shareIn, wordsOf } from './words';

/** A term must be in the notes whole. A longer answer may reword them, but brings no number of its own. */
function isInNotes(text: string, { roots: known }: Evidence): boolean {
  const roots = rootsOf(text);
  if (roots.some((root) => /^\d/.test(root) && !known.has(root))) return false;
  return shareIn(roots, known) >= (roots.length <= 2 ? 1 : 0.6);
}

function isQuoted(quote: string, { wordPairs, roots }: Evidence): boolean {
  const pairs = quote.split('\n').flatMap((line) => pairsOf(wordsOf(line)));
  return shareIn(pairs, wordPairs) >= 0.7 && shareIn(rootsOf(quote), roots) >= 0.8;
}

function placeOf(step: string, lines: readonly NoteLine[]): number {
  const roots = rootsOf(step);
  const places = lines.flatMap((line, at) => (shareIn(roots, line.roots) >= 0.8 ? [at] : []));
  return places.length === 1 ? (places[0] ?? -1) : -1;
}

export const SEQUENCE_WORD =
  /\b(?:first|then|next|after|before|finally|steps?|stages?|phases?|order|sequence|procedure|schritte?|dann|étapes?|puis|pasos?|luego)\b|→|->|步骤|然后/i;

const rises = (values: readonly number[]) => values.every((value, at) => value >= (values[at - 1] ?? value));

/** Judges steps that each stand on a line of their own; steps within prose are left to the writer. */
function orderFault(steps: readonly string[], { lines }: Evidence): string | null {
  const places = steps.map((step) => placeOf(step, lines));
  if (places.includes(-1) || new Set(places).size < places.length) return null;
  const texts = places.map((at) => lines[at]?.text ?? '');
  const years = texts.map((text) => Number(/\b(?:1\d|20)\d\d\b/.exec(text)?.[0]));
  if (texts.some((text) => /\bBCE?\b/.test(text))) return null;
  if (texts.every((text) => /^\W*\d{1,2}[.)] /.test(text)) && !years.every(Boolean)) {
    return rises(places) ? null : 'the order differs from the notes';
  }
  if (years.every(Boolean)) return rises(years) ? null : 'the order differs from the dates';
  const heading = lines[Math.min(...places) - 1]?.text ?? '';
  const isCued = [heading, ...texts].some((text) => SEQUENCE_WORD.test(text) || /\d/.test(text));
  return texts.every((text) => /^[-*+•◦▪]/.test(text)) && !isCued ? 'the notes give no order' : null;
}

export function groundingFault(draft: Draft, evidence: Evidence): string | null {
  if (!isQuoted(draft.source.quote, evidence)) return 'the quote is not in the notes';
  if (!keyTextsOf(draft).every((text) => isInNotes(text, evidence))) return 'the answer is not in the notes';
  const quoted = new Set(rootsOf(draft.source.quote));
  const asked = rootsOf([choiceOf(draft)?.stem, ...keyTextsOf(draft)].join(' '));
  if (shareIn(asked, quoted) === 0) return 'the quote is about something else';
  return draft.type === 'order' ? orderFault(draft.payload.steps, evidence) : null;
}
