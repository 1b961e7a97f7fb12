import { keyTextsOf, type Gate } from '../gate';
import { fold } from '../gate/words';
import { SESSION_LENGTH, type Draft } from '../schemas';
import type { Candidate } from './makers/candidate';
import type { Statement } from './prose/statements';

/**
 * The least merit that is worth asking: less will do until there are enough for one session,
 * and more is needed of a quick quiz when most questions are that already.
 */
const MERIT = { toFillASession: 3.2, beyond: 5.3, inAGlut: 6.4 };
const MCQ_SHARE = 0.62;
const PARTS = 10;
const MOST_CONSIDERED = 1000;

const keyOf = (draft: Draft) => (draft.type === 'mcq' ? keyTextsOf(draft)[0] : draft);

class Tally<Key> {
  private readonly counts = new Map<Key, number>();
  of = (key: Key): number => this.counts.get(key) ?? 0;
  add = (key: Key): unknown => this.counts.set(key, this.of(key) + 1);
}

/** What has been asked so far, and so what is wanted next. */
class Coverage {
  private readonly facts = new Tally<Statement>();
  private readonly concepts = new Tally<string>();
  private readonly parts = new Tally<number>();
  private readonly types = new Tally<Draft['type']>();
  private readonly keys = new Tally<unknown>();
  private readonly matched = new Tally<Statement>();
  private count = 0;
  /** Questions of the free types, each on a fact of its own. */
  private distinct = 0;

  constructor(private readonly sentenceCount: number) {}

  private partOf = ([fact]: readonly Statement[]) =>
    Math.floor(((fact?.sentence.number ?? 0) * PARTS) / (this.sentenceCount + 1));
  private isFresh = ({ facts }: Candidate) => facts.length === 1 && facts.every((fact) => !this.facts.of(fact));

  add(candidate: Candidate): void {
    const { draft, facts } = candidate;
    const untested = facts.find((fact) => !this.facts.of(fact));
    const isOwnFact = draft.type === 'order' && facts.length > 1;
    if (draft.type !== 'fix' && (untested || isOwnFact)) this.distinct++;
    if (facts.length === 1) facts.forEach(this.facts.add);
    else if (untested && !isOwnFact && this.distinct <= SESSION_LENGTH) this.facts.add(untested);
    if (draft.type === 'match') facts.forEach(this.matched.add);
    this.keys.add(keyOf(draft));
    this.concepts.add(draft.concept);
    this.parts.add(this.partOf(facts));
    this.types.add(draft.type);
    this.count++;
  }

  /** How much this candidate is wanted now; -Infinity for not at all. */
  wantOf(candidate: Candidate): number {
    const { draft, facts, merit } = candidate;
    const isFresh = this.isFresh(candidate);
    if (draft.type === 'match' && facts.filter(this.matched.of).length > 1) return -Infinity;
    const crowding =
      this.keys.of(keyOf(draft)) +
      this.parts.of(this.partOf(facts)) * 0.35 +
      ([0, -0.5, 0.5][this.concepts.of(draft.concept)] ?? 2);
    if (this.distinct < SESSION_LENGTH) {
      if (draft.type === 'fix' || merit < MERIT.toFillASession) return -Infinity;
      // A question on several facts tells the answers to others, so it waits until single facts run low.
      if (facts.length === 1) return isFresh ? Math.max(merit - crowding, merit / 2 + 1.7) : -Infinity;
      const addsFact = draft.type === 'order' || facts.some((fact) => !this.facts.of(fact));
      return addsFact ? Math.min(merit, 4.2) - this.types.of(draft.type) * 0.3 : -Infinity;
    }
    const isGlut = draft.type === 'mcq' && this.types.of('mcq') > Math.max(SESSION_LENGTH, this.count * MCQ_SHARE);
    if (merit < (isGlut ? MERIT.inAGlut : MERIT.beyond)) return -Infinity;
    const isRepeat = facts.length === 1 && !isFresh;
    const isMoreOfTheSame =
      draft.type === 'mcq' && (merit < MERIT.beyond + 1 || this.types.of('mcq') > this.count * MCQ_SHARE);
    if (isRepeat && (isMoreOfTheSame || facts.some((fact) => this.facts.of(fact) > 1))) return -Infinity;
    const variety =
      draft.type !== 'mcq' && this.types.of('mcq') > this.count * MCQ_SHARE ? 2.5 - this.types.of(draft.type) * 0.2 : 0;
    return merit - crowding + variety - (isRepeat ? (draft.type === 'mcq' ? 3 : 0.8) : 0);
  }
}

/** Questions from an earlier run, tied back to the statements that they quote. */
function recalled(existing: readonly Draft[], statements: readonly Statement[]): Candidate[] {
  const byQuote = new Map(existing.length ? statements.map((statement) => [fold(statement.quote), statement]) : []);
  return existing.map((draft) => {
    const facts = draft.source.quote.split('\n').flatMap((line) => byQuote.get(fold(line)) ?? []);
    return { draft, facts, merit: 0 };
  });
}

/** Takes the best candidates that pass the gate, spread over the material. Yields between slices of work. */
export function* choose(
  candidates: Candidate[],
  statements: readonly Statement[],
  gate: Gate,
  existing: readonly Draft[],
  most: number,
): Generator<void, Draft[]> {
  const coverage = new Coverage(statements.at(-1)?.sentence.number ?? 0);
  for (const earlier of recalled(existing, statements)) coverage.add(earlier);
  const waiting = new Set(candidates.sort((a, b) => b.merit - a.merit).slice(0, MOST_CONSIDERED));
  const chosen: Candidate[] = [];
  while (chosen.length < most) {
    const ranked = [...waiting]
      .map((candidate) => ({ candidate, want: coverage.wantOf(candidate) }))
      .filter(({ want }) => want > -Infinity);
    const before = chosen.length;
    for (const { candidate } of ranked.sort((a, b) => b.want - a.want)) {
      waiting.delete(candidate);
      yield;
      if (!gate(candidate.draft).ok) continue;
      coverage.add(candidate);
      chosen.push(candidate);
      break;
    }
    if (chosen.length === before) break;
  }
  const placeOf = ({ facts }: Candidate) => facts[0]?.sentence.number ?? 0;
  return chosen.sort((a, b) => placeOf(a) - placeOf(b)).map(({ draft }) => draft);
}
