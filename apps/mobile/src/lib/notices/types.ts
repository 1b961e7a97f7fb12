import type { LockPlan } from '@pilfer/shared/lock';

/** Where a tapped notice leads. */
export type NoticeTarget = 'today' | 'session';

/** No lock depends on a notice, so none of these calls rejects. */
export type Notices = {
  /** Whether notices are allowed. The phone asks only the first time. */
  askPermission(): Promise<boolean>;
  /** Replaces the pending notices with those that the plan calls for. */
  schedule(plan: LockPlan, now: number): Promise<void>;
  /** Also reports the tap that launched the app, and the iOS shield's Study button. Returns the way to stop. */
  onOpen(listener: (target: NoticeTarget) => void): () => void;
};
