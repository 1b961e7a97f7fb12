import { dayOf } from '@pilfer/shared/basics';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppState } from './types';

/** The time as the screens know it. It moves each minute, at each change of the lock, and on return to the app. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { now: 0, today: '1970-01-01' },
  reducers: {
    ticked: (_state, { payload: now }: PayloadAction<number>) => ({ now, today: dayOf(now) }),
  },
});

export const { ticked } = clockSlice.actions;
export const selectNow = (state: AppState) => state.clock.now;
export const selectToday = (state: AppState) => state.clock.today;
