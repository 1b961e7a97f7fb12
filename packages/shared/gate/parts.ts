import type { Draft } from '../schemas';
import { BLANK } from './words';

/** The texts of the right answer. */
export function keyTextsOf(draft: Draft): string[] {
  switch (draft.type) {
    case 'mcq':
      return draft.payload.options.filter((_, at) => at === draft.payload.answer);
    case 'fix':
      return draft.payload.corrections.filter((_, at) => at === draft.payload.answer);
    case 'match':
      return draft.payload.pairs.flatMap(({ left, right }) => [left, right]);
    case 'order':
      return draft.payload.steps;
    case 'label':
      return draft.payload.pins.map(({ label }) => label);
  }
}

/** The lists that a student chooses from. No two texts in one list may mean the same. */
export function choicesOf(draft: Draft): string[][] {
  switch (draft.type) {
    case 'mcq':
      return [draft.payload.options];
    case 'fix':
      return [[...draft.payload.corrections, draft.payload.spans[draft.payload.wrong] ?? '']];
    case 'match':
      return [draft.payload.pairs.map(({ left }) => left), draft.payload.pairs.map(({ right }) => right)];
    default:
      return [keyTextsOf(draft)];
  }
}

/** A question with one right text among wrong ones. */
export type Choice = { stem: string; key: string; wrong: string[] };

/** A fix is the choice of what belongs in its wrong span. */
export function choiceOf(draft: Draft): Choice | null {
  if (draft.type !== 'mcq' && draft.type !== 'fix') return null;
  const [options = []] = choicesOf(draft);
  const stem =
    draft.type === 'mcq'
      ? draft.payload.prompt
      : draft.payload.spans.map((span, at) => (at === draft.payload.wrong ? BLANK : span)).join(' ');
  return {
    stem,
    key: options[draft.payload.answer] ?? '',
    wrong: options.filter((_, at) => at !== draft.payload.answer),
  };
}
