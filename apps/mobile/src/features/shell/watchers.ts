import { watchLocks } from '@/features/lock/watch';
import { watchEntitlement } from '@/features/plans/watch';
import { watchSync } from '@/features/sync/watch';
import { watchIntake } from '@/features/materials/watch';
import type { AppStore } from '@/store/types';
import { watchClock, watchNetwork } from './surroundings';

/** What runs in the background while the app is open. Each starts once the data is loaded, and returns its stop. */
export const WATCHERS: ((store: AppStore) => () => void)[] = [
  watchClock,
  watchNetwork,
  watchIntake,
  watchLocks,
  watchEntitlement,
  watchSync,
];
