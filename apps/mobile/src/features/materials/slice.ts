import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type IntakeState = {
  /** The one upload under way. */
  sending: { id: string; share: number } | null;
  /** Why the queue is backing off, or null if it is not. */
  delay: string | null;
};

const initialState: IntakeState = { sending: null, delay: null };

export const intakeSlice = createSlice({
  name: 'intake',
  initialState,
  reducers: {
    uploadMoved(state, { payload }: PayloadAction<IntakeState['sending']>) {
      state.sending = payload;
    },
    queueDelayed(state, { payload }: PayloadAction<string | null>) {
      state.delay = payload;
    },
  },
});

export const { uploadMoved, queueDelayed } = intakeSlice.actions;
