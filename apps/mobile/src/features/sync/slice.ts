import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SyncState = {
  /** Whether the phone has a network. */
  online: boolean;
  /** Why the last sync failed, or null if it did not. */
  trouble: string | null;
  syncedAt: number | null;
  /** Goes up whenever a sync is wanted at once. */
  requests: number;
};

const initialState: SyncState = { online: true, trouble: null, syncedAt: null, requests: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    syncRequested(state) {
      state.requests += 1;
    },
    syncFinished(state, { payload }: PayloadAction<number>) {
      state.trouble = null;
      state.syncedAt = payload;
    },
    syncFailed(state, { payload }: PayloadAction<string>) {
      state.trouble = payload;
    },
  },
});

export const { networkChanged, syncRequested, syncFinished, syncFailed } = syncSlice.actions;
