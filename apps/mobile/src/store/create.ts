import { configureStore } from '@reduxjs/toolkit';
import { createTurns } from '@/lib/turns';
import { ticked } from './clock';
import { rootReducer } from './reducer';
import type { Outside, Services } from './types';

export function createAppStore(outside: Outside) {
  const services: Services = { ...outside, diskTurns: createTurns() };
  const store = configureStore({
    reducer: rootReducer,
    // The two checks walk the whole state on every action, which stalls a development build with real data.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
  });
  store.dispatch(ticked(outside.now()));
  return store;
}
