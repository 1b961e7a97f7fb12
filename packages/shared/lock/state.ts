import { dateOf, dayOf, dayPlus } from '../basics';
import { isRunning, type LockPlan, MINUTE_MS } from './plan';
import { isShielded } from './rule';

export type LockState =
  | { kind: 'off' }
  | { kind: 'trip'; until: number }
  | { kind: 'focus'; until: number }
  | { kind: 'unlocked'; until: number }
  | { kind: 'locked' }
  | { kind: 'waiting'; nextLockAt: number | null };

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
/** A weekly lock whose next day is already earned comes back in under 15 days. */
const HORIZON_DAYS = 15;

const midnightIn = (days: number, now: number): number => dateOf(dayPlus(dayOf(now), days)).getTime();

/**
 * Each instant after `now`, up to `limit`, at which the rule's answer can change. Zones and clock changes move in whole
 * quarter hours, so this also finds an edge that falls in a skipped or repeated hour.
 */
function* edges(plan: LockPlan, now: number, limit: number): Generator<number> {
  const phases = [0, plan.startMinute, plan.endMinute].map((minute) => minute * MINUTE_MS);
  const spanEdges = [plan.focus, plan.trip].flatMap((span) => (span ? [span.startsAt, span.endsAt] : []));
  const after = (at: number) =>
    Math.min(
      ...phases.map((phase) => at + QUARTER_HOUR_MS - ((at - phase) % QUARTER_HOUR_MS)),
      ...spanEdges.filter((edge) => edge > at),
    );
  for (let at = after(now); at <= limit; at = after(at)) yield at;
}

/** The first instant after `now` at which the apps are shut, or null if the plan never shuts them. */
export function nextLockAt(plan: LockPlan, now: number): number | null {
  for (const at of edges(plan, now, midnightIn(HORIZON_DAYS, now))) if (isShielded(plan, at)) return at;
  return null;
}

function presentState(plan: LockPlan, now: number): LockState | null {
  if (!plan.enabled) return { kind: 'off' };
  if (plan.trip && isRunning(plan.trip, now)) return { kind: 'trip', until: plan.trip.endsAt };
  if (plan.focus && isRunning(plan.focus, now)) return { kind: 'focus', until: plan.focus.endsAt };
  if (plan.unlockedDates.includes(dayOf(now))) return { kind: 'unlocked', until: midnightIn(1, now) };
  return isShielded(plan, now) ? { kind: 'locked' } : null;
}

/** What to tell the student at `now`, on the device's clock. */
export const lockStateOf = (plan: LockPlan, now: number): LockState =>
  presentState(plan, now) ?? { kind: 'waiting', nextLockAt: nextLockAt(plan, now) };

/** When to look again: the next change of state, or local midnight if that comes first. */
export function nextChangeAt(plan: LockPlan, now: number): number {
  const midnight = midnightIn(1, now);
  const kind = presentState(plan, now)?.kind;
  for (const at of edges(plan, now, midnight)) if (presentState(plan, at)?.kind !== kind) return at;
  return midnight;
}
