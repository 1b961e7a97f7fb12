import { countOf } from '@pilfer/shared/basics';
import type { Standing } from '@pilfer/shared/pace';

export const COLOUR_TONES = { green: 'good', amber: 'warn', red: 'bad' } as const;
export const COLOUR_WORDS = { green: 'On track', amber: 'Behind', red: 'Far behind' } as const;
const ODD_WORDS = {
  noExam: 'Set exam date',
  noNotes: 'Add notes',
  examDone: 'Exam done',
  examBeforeStart: 'Check exam date',
} as const;

export const standingWords = (standing: Standing) =>
  standing.kind === 'running' ? COLOUR_WORDS[standing.colour] : ODD_WORDS[standing.kind];

export function countdownWords(daysLeft: number): string {
  if (daysLeft === 0) return 'Exam today';
  return daysLeft === 1 ? 'Exam tomorrow' : `Exam in ${countOf(daysLeft, 'day')}`;
}
