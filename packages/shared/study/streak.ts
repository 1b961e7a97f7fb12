import { dateOf, dayPlus } from '../basics';
import type { Session } from '../schemas';

/**
 * Counts the dates with a finished session since the last scheduled day that had none. Today is not missed until it ends.
 * In `scheduleDays`, 0 is Sunday.
 */
export function streakOf(
  sessions: readonly Pick<Session, 'date' | 'finishedAt'>[],
  scheduleDays: readonly number[],
  today: string,
): number {
  const studied = new Set(sessions.filter(({ finishedAt }) => finishedAt !== null).map(({ date }) => date));
  const [first = today] = [...studied].sort();
  let streak = 0;
  for (let day = today; day >= first; day = dayPlus(day, -1)) {
    if (studied.has(day)) streak++;
    else if (day !== today && scheduleDays.includes(dateOf(day).getDay())) break;
  }
  return streak;
}
