import { type WallClock, wallClock } from './clock';
import { isRunning, type LockPlan } from './plan';

// LockPlan.swift and LockPlan.kt in the shield module hold the same rule. All three pass vectors/lock.json.

function inWindow({ days, startMinute, endMinute }: LockPlan, { weekday, minute }: WallClock): boolean {
  const today = days.includes(weekday);
  if (startMinute === endMinute) return today;
  if (startMinute < endMinute) return today && startMinute <= minute && minute < endMinute;
  return (today && minute >= startMinute) || (days.includes((weekday + 6) % 7) && minute < endMinute);
}

/** Whether the guarded apps are shut at `now`. The zone defaults to the device's. */
export function isShielded(plan: LockPlan, now: number, zone?: string): boolean {
  if (!plan.enabled || isRunning(plan.trip, now)) return false;
  if (isRunning(plan.focus, now)) return true;
  const clock = wallClock(now, zone);
  return !plan.unlockedDates.includes(clock.date) && inWindow(plan, clock);
}
