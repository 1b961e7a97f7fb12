import { daysBetween } from '../basics';
import type { Course } from '../schemas';

export type PaceColour = 'green' | 'amber' | 'red';
export type Term = { createdOn: string; examOn: string; today: string };

export const GREEN_GAP = 0.1;
export const AMBER_GAP = 0.25;
/** In floating point 0.4 - 0.3 is more than 0.1. */
const ROUNDING = 1e-9;

/** The share of the term that has passed, in calendar days. */
export function expectedMastery({ createdOn, examOn, today }: Term): number {
  const total = daysBetween(createdOn, examOn);
  return total <= 0 ? 1 : Math.min(1, Math.max(0, daysBetween(createdOn, today) / total));
}

export function colourOfGap(gap: number): PaceColour {
  if (gap <= GREEN_GAP + ROUNDING) return 'green';
  return gap <= AMBER_GAP + ROUNDING ? 'amber' : 'red';
}

export const paceColour = (input: Term & { meanMastery: number }): PaceColour =>
  colourOfGap(expectedMastery(input) - input.meanMastery);

export type Running = Term & {
  kind: 'running';
  actual: number;
  expected: number;
  colour: PaceColour;
  daysLeft: number;
};
export type Standing = Running | { kind: 'noExam' | 'noNotes' | 'examDone' | 'examBeforeStart'; actual: number };

/** Where a course stands today. `mastery` is null while it has no concepts. */
export function standingOf(
  { createdOn, examDate: examOn }: Pick<Course, 'createdOn' | 'examDate'>,
  mastery: number | null,
  today: string,
): Standing {
  const actual = mastery ?? 0;
  if (examOn === null) return { kind: 'noExam', actual };
  if (examOn < createdOn) return { kind: 'examBeforeStart', actual };
  if (examOn < today) return { kind: 'examDone', actual };
  if (mastery === null) return { kind: 'noNotes', actual };
  const term = { createdOn, examOn, today };
  const expected = expectedMastery(term);
  const colour = colourOfGap(expected - actual);
  return { kind: 'running', ...term, actual, expected, colour, daysLeft: daysBetween(today, examOn) };
}

export type Contender = { id: string; standing: Standing; hasConcepts: boolean; lastStudied: number };

const lagOf = ({ standing }: Contender) =>
  standing.kind === 'running' ? Math.max(0, standing.expected - standing.actual) : 0;
const isOver = ({ standing }: Contender) => Number(standing.kind === 'examDone');

/** Of the courses with questions, the one furthest behind for a coming exam, then the least recently studied. */
export function neediestOf(contenders: readonly Contender[]): string | undefined {
  return contenders
    .filter((contender) => contender.hasConcepts)
    .sort((a, b) => lagOf(b) - lagOf(a) || isOver(a) - isOver(b) || a.lastStudied - b.lastStudied)[0]?.id;
}
