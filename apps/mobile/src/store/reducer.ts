import { combineReducers } from '@reduxjs/toolkit';
import { lockSlice } from '@/features/lock/slice';
import { intakeSlice } from '@/features/materials/slice';
import { syncSlice } from '@/features/sync/slice';
import { clockSlice } from './clock';
import { recordsReducer } from './records/slice';

export const rootReducer = combineReducers({
  records: recordsReducer,
  clock: clockSlice.reducer,
  lock: lockSlice.reducer,
  intake: intakeSlice.reducer,
  sync: syncSlice.reducer,
});
