import { AppState } from 'react-native';
import { toast } from '@/components/Toasts';
import { messageOf } from '@/components/useTask';
import { billing } from '@/lib/billing';
import type { AppStore } from '@/store/types';
import { refreshEntitlement } from './actions';
import { selectAllowance } from './selectors';

/** Asks the store at launch, on return to the app, and when a subscription seems to end, as it may have renewed. */
export function watchEntitlement(store: AppStore) {
  let warned = false;
  async function refresh() {
    try {
      await store.dispatch(refreshEntitlement(billing));
      warned = false;
    } catch (error) {
      if (!warned) toast(`${messageOf(error)} Your plan stays as it was.`);
      warned = true;
    }
  }

  let { subscribed } = selectAllowance(store.getState());
  const unsubscribe = store.subscribe(() => {
    const before = subscribed;
    ({ subscribed } = selectAllowance(store.getState()));
    if (before && !subscribed) void refresh();
  });
  const returns = AppState.addEventListener('change', (state) => state === 'active' && void refresh());
  void refresh();
  return () => {
    unsubscribe();
    returns.remove();
  };
}
