import { dayPlus, daysBetween, sum } from '../basics';
import { SESSION_LENGTH, type Answer } from '../schemas';
import { arrivalsOf, type StudyRecord } from './history';

const RECENT_ANSWERS = 120;
const RECENT_DAYS = 28;
/** Notes added this soon after the first are a backlog, not a weekly habit. */
const SETTLING_DAYS = 3;

export type Habits = {
  /** The share of recent answers that were right, and how many they are. */
  accuracy: number;
  sample: number;
  sessionsADay: number;
  daysWatched: number;
  conceptsAWeek: number;
  daysSinceNotes: number;
};

export function recentAccuracy(answers: readonly Answer[]): Pick<Habits, 'accuracy' | 'sample'> {
  const recent = answers.slice(-RECENT_ANSWERS);
  return { accuracy: recent.filter((answer) => answer.correct).length / (recent.length || 1), sample: recent.length };
}

function studyRate({ answers, today }: StudyRecord) {
  const sinceFirst = Math.max(0, daysBetween(answers[0]?.on ?? today, today));
  const since = dayPlus(today, -RECENT_DAYS);
  // Today counts only once it has been studied, as it is not over.
  const daysWatched = Math.min(RECENT_DAYS, sinceFirst) + Number(answers.at(-1)?.on === today);
  const recent = answers.filter((answer) => answer.on >= since).length;
  return { daysWatched, sessionsADay: recent / SESSION_LENGTH / Math.max(1, daysWatched) };
}

function intakeRate(record: StudyRecord) {
  const arrivals = arrivalsOf(record).map(({ on, concepts }) => ({ ago: daysBetween(on, record.today), concepts }));
  const window = Math.min(RECENT_DAYS, (arrivals[0]?.ago ?? 0) - SETTLING_DAYS);
  const recent = sum(arrivals.filter(({ ago }) => ago < window).map(({ concepts }) => concepts));
  return { conceptsAWeek: Math.round((7 * recent) / Math.max(7, window)), daysSinceNotes: arrivals.at(-1)?.ago ?? 0 };
}

export function habitsOf(record: StudyRecord): Habits {
  return { ...recentAccuracy(record.answers), ...studyRate(record), ...intakeRate(record) };
}
