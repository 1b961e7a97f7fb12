import type { Draft } from '../schemas';
import { choiceOf, keyTextsOf } from './parts';
import { rootsOf, shareIn } from './words';

type Outline = {
  /** The roots of each line that the question and its feedback show. */
  shown: Set<string>[];
  /** What the question tests: an answer, and the cue that calls for it. */
  tested: { answer: string[]; cue: string[] }[];
};

const outlines = new WeakMap<Draft, Outline>();

function testedBy(draft: Draft): Outline['tested'] {
  const choice = choiceOf(draft);
  if (choice) {
    const quoted = new Set(rootsOf(draft.source.quote));
    return [{ answer: rootsOf(choice.key), cue: rootsOf(choice.stem).filter((root) => quoted.has(root)) }];
  }
  if (draft.type === 'match') {
    return draft.payload.pairs.map(({ left, right }) => ({ answer: rootsOf(left), cue: rootsOf(right) }));
  }
  const parts = keyTextsOf(draft).map(rootsOf);
  return [{ answer: parts.slice(0, 2).flat(), cue: parts.slice(2).flat() }];
}

function outlineOf(draft: Draft): Outline {
  let outline = outlines.get(draft);
  if (!outline) {
    const { quote } = draft.source;
    const lines = draft.type === 'match' ? quote.split('\n') : [quote];
    outline = { shown: lines.map((line) => new Set(rootsOf(line))), tested: testedBy(draft) };
    outlines.set(draft, outline);
  }
  return outline;
}

/** Whether someone who has just seen `earlier` and its feedback has been told the answer to `later`. */
export function revealsAnswer(earlier: Draft, later: Draft): boolean {
  if (earlier.source.quote === later.source.quote) return true;
  const { shown } = outlineOf(earlier);
  return outlineOf(later).tested.some(
    ({ answer, cue }) =>
      answer.length > 0 && shown.some((line) => shareIn(answer, line) >= 0.8 && shareIn(cue, line) >= 0.7),
  );
}
