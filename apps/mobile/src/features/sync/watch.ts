import { AppState as Lifecycle } from 'react-native';
import type { AppStore } from '@/store/types';
import { scheduleSyncs } from './schedule';
import { syncRequested } from './slice';

export function watchSync(store: AppStore) {
  const stop = scheduleSyncs(store);
  const subscription = Lifecycle.addEventListener('change', (phase) => {
    if (phase === 'active') store.dispatch(syncRequested());
  });
  return () => {
    subscription.remove();
    stop();
  };
}
