import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LockPlan } from '@pilfer/shared/lock';
import type { ShieldStatus } from '@/lib/shield/types';

/** The shield's last report. `inForce` is the plan as the phone enforces it. */
type Report = { status: ShieldStatus; inForce: LockPlan };

const initialState: { report: Report | null; trouble: string | null } = { report: null, trouble: null };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    shieldReported(state, { payload }: PayloadAction<Report>) {
      if (JSON.stringify(payload) !== JSON.stringify(state.report)) state.report = payload;
    },
    enforcementEnded(state, { payload }: PayloadAction<string | null>) {
      state.trouble = payload;
    },
  },
});

export const { shieldReported, enforcementEnded } = lockSlice.actions;
