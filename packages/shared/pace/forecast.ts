import { dayPlus, daysBetween, mean } from '../basics';
import { SESSION_LENGTH } from '../schemas';
import { habitsOf, type Habits } from './habits';
import type { StudyRecord } from './history';
import { replay, type Future, type Sliced } from './replay';
import { colourOfGap } from './standing';

export const MOST_SESSIONS_A_DAY = 6;
export const ANSWERS_TO_FORECAST = 3 * SESSION_LENGTH;
export const DAYS_TO_KNOW_RATE = 3;
const FURTHEST_DAYS = 366;
/** Small courses are replayed several times, until luck is spread over about this many concepts. */
const STEADY_CONCEPTS = 90;
const MOST_REPLAYS = 6;
/** How far a student's accuracy may drift, and how far luck alone moves a course of one concept. */
const DRIFT = 0.05;
const LUCK = 0.2;
/** Advice must hold for a student whose accuracy slips by this share of the doubt about it. */
const ADVICE_CAUTION = 0.6;

export type Obstacle = 'tooEarly' | 'tooFar' | 'examToday';

/** Why there is no forecast, if there is none. */
export function obstacleOf({ answers, today, examOn }: StudyRecord): Obstacle | null {
  const daysLeft = daysBetween(today, examOn);
  if (daysLeft <= 0) return 'examToday';
  if (daysLeft > FURTHEST_DAYS) return 'tooFar';
  return answers.length < ANSWERS_TO_FORECAST ? 'tooEarly' : null;
}

function* steadyCurve(record: StudyRecord, habits: Habits, future: Omit<Future, 'seed'>): Sliced<number[]> {
  const replays = Math.min(MOST_REPLAYS, Math.ceil(STEADY_CONCEPTS / record.concepts.length));
  const curves: number[][] = [];
  for (let seed = 0; seed < replays; seed++) curves.push(yield* replay(record, habits, { ...future, seed }));
  return (curves[0] ?? []).map((_, day) => mean(curves.map((curve) => curve[day] ?? 0)));
}

const accuracyDoubt = ({ accuracy, sample }: Habits) =>
  Math.hypot(DRIFT, Math.sqrt(Math.max(0.05, accuracy * (1 - accuracy)) / sample));
const luckOf = ({ concepts }: StudyRecord) => LUCK / Math.sqrt(concepts.length);

export type Range = { low: number; likely: number; high: number };
/** `days` runs from now to the morning of the exam. */
export type Forecast = Range & { sessionsADay: number; days: Range[] };

/** Mastery until the exam at the student's own rate, or at a rate that they hold to. */
export function* forecastOf(record: StudyRecord, heldRate?: number): Sliced<Forecast> {
  const habits = habitsOf(record);
  const sessionsADay = heldRate ?? habits.sessionsADay;
  const rateDoubt = heldRate === undefined ? 0.5 / Math.sqrt(Math.max(1, habits.daysWatched)) : 0;
  const leaning = (lean: number) =>
    steadyCurve(record, habits, {
      sessionsADay: sessionsADay * (1 + lean * rateDoubt),
      accuracyShift: lean * accuracyDoubt(habits),
    });
  const worse = yield* leaning(-1);
  const better = yield* leaning(1);
  const days = worse.map((one, day): Range => {
    const other = better[day] ?? one;
    const likely = (one + other) / 2;
    const reach = Math.abs(other - one) / 2 + luckOf(record) * Math.min(1, (day * sessionsADay) / 7);
    return { low: Math.max(0, likely - reach), likely, high: Math.min(1, likely + reach) };
  });
  return { low: 0, likely: 0, high: 0, ...days.at(-1), sessionsADay, days };
}

/** The first day from which `curve` is green until the exam: today if it always is, null if it ends otherwise. */
export function greenFrom({ createdOn, examOn, today }: StudyRecord, curve: readonly number[]): string | null {
  const elapsed = daysBetween(createdOn, today);
  const total = daysBetween(createdOn, examOn);
  const lastBehind = curve.findLastIndex((mastery, day) => colourOfGap((elapsed + day) / total - mastery) !== 'green');
  return lastBehind === curve.length - 1 ? null : dayPlus(today, lastBehind + 1);
}

export type Advice =
  | { reachable: true; sessionsADay: number; greenOn: string }
  | { reachable: false; outcomes: { sessionsADay: number; mastery: number }[] };

/** The fewest sessions a day that are green on exam day with a little to spare. */
export function* adviceOf(record: StudyRecord): Sliced<Advice> {
  const habits = habitsOf(record);
  let found: Advice | undefined;
  for (let fewest = 1, most = MOST_SESSIONS_A_DAY; fewest <= most;) {
    const sessionsADay = Math.ceil((fewest + most) / 2);
    const curve = yield* steadyCurve(record, habits, {
      sessionsADay,
      accuracyShift: -accuracyDoubt(habits) * ADVICE_CAUTION,
    });
    const greenOn = greenFrom(record, curve);
    if (greenOn === null) fewest = sessionsADay + 1;
    else [found, most] = [{ reachable: true, sessionsADay, greenOn }, sessionsADay - 1];
  }
  if (found) return found;
  const outcomes = [];
  for (const sessionsADay of [1, 2, 3]) {
    const curve = yield* steadyCurve(record, habits, { sessionsADay, accuracyShift: 0 });
    outcomes.push({ sessionsADay, mastery: curve.at(-1) ?? 0 });
  }
  return { reachable: false, outcomes };
}
