import { dayOf } from '@pilfer/shared/basics';
import {
  FOCUS_MAX_MINUTES,
  FOCUS_MIN_MINUTES,
  isRunning,
  type LockPlan,
  MINUTE_MS,
  type Schedule,
  scheduleSchema,
  TRIP_MINUTES,
} from '@pilfer/shared/lock';
import { ShieldError } from './error';

/** More than one, as flying west can bring an earned date back. */
const DATES_KEPT = 4;

export function withSchedule(plan: LockPlan, schedule: Schedule): LockPlan {
  const checked = scheduleSchema.safeParse(schedule);
  if (!checked.success) throw new ShieldError(checked.error.issues[0]?.message);
  return { ...plan, ...checked.data, enabled: true };
}

export function withUnlock(plan: LockPlan, until: number): LockPlan {
  const date = dayOf(until - 1);
  if (plan.unlockedDates.includes(date)) return plan;
  return { ...plan, unlockedDates: [...plan.unlockedDates, date].slice(-DATES_KEPT) };
}

export function withFocus(plan: LockPlan, until: number, now: number): LockPlan {
  if (plan.focus?.endsAt === until) return plan;
  if (isRunning(plan.focus, now)) throw new ShieldError('A focus block is already running.');
  const minutes = Math.ceil((until - now) / MINUTE_MS);
  if (!(minutes >= FOCUS_MIN_MINUTES && minutes <= FOCUS_MAX_MINUTES)) {
    throw new ShieldError(`A focus block lasts from ${FOCUS_MIN_MINUTES} to ${FOCUS_MAX_MINUTES} minutes.`);
  }
  return { ...plan, focus: { startsAt: now, endsAt: until }, trip: null };
}

export function withTrip(plan: LockPlan, until: number, now: number): LockPlan {
  if (plan.trip?.endsAt === until) return plan;
  if (!isRunning(plan.focus, now)) throw new ShieldError('A trip out needs a running focus block.');
  if (plan.trip) throw new ShieldError('You have had this block’s trip out.');
  if (!(until > now)) throw new ShieldError('That trip out would already be over. Try again.');
  return { ...plan, trip: { startsAt: now, endsAt: Math.min(until, now + TRIP_MINUTES * MINUTE_MS) } };
}

export const withoutFocus = (plan: LockPlan): LockPlan => ({ ...plan, focus: null, trip: null });
