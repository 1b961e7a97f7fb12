import { dayOf } from '@pilfer/shared/basics';
import { isShielded, type LockPlan, nextLockAt } from '@pilfer/shared/lock';
import type { NoticeTarget } from './types';

export const NOTICE_IDS = ['focus-end', 'trip-end', 'relock'] as const;

export type Notice = {
  id: (typeof NOTICE_IDS)[number];
  at: number;
  title: string;
  body: string;
  target: NoticeTarget;
  /** The daily relock often falls at midnight, and must not wake anyone. */
  quiet: boolean;
};

const STUDY = 'One short session gets them back for the day.';

function focusEnd(plan: LockPlan, now: number): Notice | null {
  if (!plan.focus || plan.focus.endsAt <= now) return null;
  const at = plan.focus.endsAt;
  const shut = isShielded({ ...plan, trip: null }, at);
  const body = shut ? `Pilfer still has your apps. ${STUDY}` : 'Pilfer has put your apps back. Nicely done.';
  return { id: 'focus-end', at, title: 'Focus block finished', body, target: shut ? 'session' : 'today', quiet: false };
}

function tripEnd(plan: LockPlan, now: number): Notice | null {
  if (!plan.trip || plan.trip.endsAt <= now || !isShielded(plan, plan.trip.endsAt)) return null;
  const body = 'Pilfer has your apps again. Back to it.';
  return { id: 'trip-end', at: plan.trip.endsAt, title: 'Trip out over', body, target: 'today', quiet: false };
}

/** Only the relock after an earned day is announced, so a student who stops opening the app is not nagged. */
function relock(plan: LockPlan, now: number): Notice | null {
  if (!plan.unlockedDates.includes(dayOf(now))) return null;
  const at = nextLockAt({ ...plan, focus: null, trip: null }, now);
  if (at === null || (plan.focus && at <= plan.focus.endsAt)) return null;
  return { id: 'relock', at, title: 'Pilfer has your apps', body: STUDY, target: 'session', quiet: true };
}

export const noticesDue = (plan: LockPlan, now: number): Notice[] =>
  plan.enabled ? [focusEnd, tripEnd, relock].flatMap((notice) => notice(plan, now) ?? []) : [];
