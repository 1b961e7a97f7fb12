import { markExpired } from '@/features/account/actions';
import { selectSyncOwner } from '@/features/account/selectors';
import { CallFailure } from '@/lib/api/failure';
import type { Thunk } from '@/store/types';
import { pullChanges } from './pull';
import { pushOutbox } from './push';
import { syncFailed, syncFinished } from './slice';

export type SyncOutcome = { finished: boolean; sentNotes: boolean };

const heldBackWords = (count: number) =>
  `${count === 1 ? 'One change' : `${count} changes`} could not be sent. Everything else is backed up.`;

/** Sends the outbox, then fetches what is new. It never rejects: a failure becomes `sync.trouble`. */
export const syncOnce =
  ({ fromStart = false } = {}): Thunk<Promise<SyncOutcome>> =>
  async (dispatch, getState, { now }) => {
    const owner = selectSyncOwner(getState());
    const unfinished = { finished: false, sentNotes: false };
    if (owner === null) return unfinished;
    const stillOwned = () => selectSyncOwner(getState()) === owner;
    try {
      const { heldBack, sentNotes } = await dispatch(pushOutbox(owner));
      await dispatch(pullChanges(owner, fromStart));
      if (!stillOwned()) return unfinished;
      dispatch(heldBack > 0 ? syncFailed(heldBackWords(heldBack)) : syncFinished(now()));
      return { finished: true, sentNotes };
    } catch (error) {
      if (!stillOwned()) return unfinished;
      dispatch(syncFailed(error instanceof Error ? error.message : 'The sync failed.'));
      // On a full disk the mark is not saved, and the next run meets the same refusal.
      if (error instanceof CallFailure && error.kind === 'signed-out') await dispatch(markExpired()).catch(() => {});
      return unfinished;
    }
  };
