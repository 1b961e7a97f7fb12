import { combineReducers } from '@reduxjs/toolkit';
import { syncSlice } from '@/features/sync/slice';
import { clockSlice } from './clock';
import { recordsReducer } from './records/slice';

export const rootReducer = combineReducers({
  records: recordsReducer,
  clock: clockSlice.reducer,
  sync: syncSlice.reducer,
});
