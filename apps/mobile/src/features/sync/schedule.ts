import { selectSyncOwner } from '@/features/account/selectors';
import type { AppState, AppStore } from '@/store/types';
import { syncOnce } from './run';
import { selectSendable, selectServerBusy } from './selectors';

const WAIT_MS = { afterChange: 400, serverBusy: 1000, firstRetry: 2000, idle: 60_000 };
/** New notes may start a run of the model, which shows only in a later pull. */
const LOOKS_AFTER_NOTES = 3;

/** How soon a change of state calls for a sync, or null if it does not. */
function waitFor(before: AppState, after: AppState): number | null {
  if (after.sync.requests !== before.sync.requests) return 0;
  if (after.sync.online && !before.sync.online) return 0;
  if (selectSyncOwner(after) !== selectSyncOwner(before)) return 0;
  if (after.records.tables === before.records.tables) return null;
  if (selectSendable(after).length > 0) return WAIT_MS.afterChange;
  return selectServerBusy(after) ? WAIT_MS.serverBusy : null;
}

/** Runs one sync at a time for as long as the app is open. Returns its stop. */
export function scheduleSyncs(store: AppStore): () => void {
  let seen = store.getState();
  let fromStart = seen.records.damaged.length > 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wanted = Infinity;
  let phase: 'waiting' | 'running' | 'stopped' = 'waiting';
  let failures = 0;
  let looks = 0;

  function within(wait: number) {
    if (wait >= wanted) return;
    wanted = wait;
    if (phase !== 'waiting') return;
    clearTimeout(timer);
    timer = setTimeout(() => void run(), wait);
  }

  function nextWait(): number {
    if (failures > 0) return Math.min(WAIT_MS.firstRetry * 2 ** (failures - 1), WAIT_MS.idle);
    return looks > 0 || selectServerBusy(store.getState()) ? WAIT_MS.serverBusy : WAIT_MS.idle;
  }

  async function run() {
    wanted = Infinity;
    if (selectSyncOwner(store.getState()) === null) return;
    phase = 'running';
    const { finished, sentNotes } = await store.dispatch(syncOnce({ fromStart }));
    fromStart &&= !finished;
    failures = finished ? 0 : failures + 1;
    looks = sentNotes ? LOOKS_AFTER_NOTES : Math.max(0, looks - 1);
    if (phase !== 'running') return;
    const wait = Math.min(wanted, nextWait());
    [phase, wanted] = ['waiting', Infinity];
    within(wait);
  }

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    const wait = waitFor(seen, state);
    seen = state;
    // While the server is failing, an edit waits for the retry that is already due.
    if (wait !== null && (wait === 0 || failures === 0)) within(wait);
  });
  within(0);

  return () => {
    phase = 'stopped';
    unsubscribe();
    clearTimeout(timer);
  };
}
