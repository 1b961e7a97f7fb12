import { dayOf } from '@pilfer/shared/basics';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { networkChanged } from '@/features/sync/slice';
import { ticked } from '@/store/clock';
import type { AppStore } from '@/store/types';

const minuteOf = (instant: number) => Math.floor(instant / 60_000);

/** Looks each second, as a long timer would miss a change of clock or time zone. */
export function watchClock(store: AppStore) {
  const timer = setInterval(() => {
    const now = Date.now();
    const known = store.getState().clock;
    if (minuteOf(now) !== minuteOf(known.now) || dayOf(now) !== known.today) store.dispatch(ticked(now));
  }, 1000);
  return () => clearInterval(timer);
}

export function watchNetwork(store: AppStore) {
  const report = ({ isConnected }: NetworkState) => store.dispatch(networkChanged(isConnected !== false));
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
