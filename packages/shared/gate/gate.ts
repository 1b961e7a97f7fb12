import { draftSchema, type Draft, type DraftOf, type NotePage } from '../schemas';
import { distinctnessFault, meaningOf } from './distinctness';
import { gatherEvidence, type Evidence } from './evidence';
import { groundingFault } from './grounding';
import { choiceOf, choicesOf } from './parts';
import { clarityFault, leakFault, parallelFault } from './wording';
import { fold } from './words';

export type Verdict = { ok: true; draft: Draft } | { ok: false; reason: string };
export type Gate = (candidate: unknown) => Verdict;

const PHONE_WIDTH = 390;
const THUMB = 44;

function pinFault({ payload: { pins }, image }: DraftOf<'label'>): string | null {
  const height = (PHONE_WIDTH * image.height) / image.width;
  const isCrowded = pins.some((pin, at) =>
    pins.slice(0, at).some(({ x, y }) => Math.hypot((pin.x - x) * PHONE_WIDTH, (pin.y - y) * height) < THUMB),
  );
  return isCrowded ? 'two pins are too close to tap' : null;
}

function faultOf(draft: Draft, evidence: Evidence): string | null {
  if (draft.type === 'label') return distinctnessFault(draft, evidence) ?? pinFault(draft);
  return (
    clarityFault(draft, evidence) ??
    leakFault(draft) ??
    parallelFault(draft) ??
    groundingFault(draft, evidence) ??
    distinctnessFault(draft, evidence)
  );
}

/** Two questions that share one of these are the same question. */
function signaturesOf(draft: Draft): string[] {
  const choice = choiceOf(draft);
  const signatures = choice
    ? [meaningOf(choice.stem), `${fold(draft.source.quote)} = ${fold(choice.key)}`]
    : [choicesOf(draft).flat().map(fold).sort().join('|')];
  return signatures.map((signature) => `${draft.type} ${signature}`);
}

export function gateOver(evidence: Evidence, accepted: readonly Draft[] = []): Gate {
  const seen = new Set(accepted.flatMap(signaturesOf));
  return (candidate) => {
    const parsed = draftSchema.safeParse(candidate);
    if (!parsed.success)
      return { ok: false, reason: `wrong shape at ${parsed.error.issues[0]?.path.join('.') || 'the top'}` };
    const draft = parsed.data;
    const signatures = signaturesOf(draft);
    const reason = signatures.some((signature) => seen.has(signature))
      ? 'it repeats a question'
      : faultOf(draft, evidence);
    if (reason) return { ok: false, reason };
    for (const signature of signatures) seen.add(signature);
    return { ok: true, draft };
  };
}

/** Checks questions from any writer against these notes. It remembers what it has passed, and refuses repeats. */
export function createGate(pages: readonly NotePage[]): Gate {
  const gathering = gatherEvidence(pages);
  for (;;) {
    const step = gathering.next();
    if (step.done) return gateOver(step.value);
  }
}
