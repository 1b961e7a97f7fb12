import { nextChangeAt } from '@pilfer/shared/lock';
import { AppState } from 'react-native';
import { messageOf } from '@/components/useTask';
import { notices } from '@/lib/notices';
import { shield } from '@/lib/shield';
import { selectNow, selectToday, ticked } from '@/store/clock';
import type { AppStore } from '@/store/types';
import { enforceLocks, readShield } from './actions';
import { selectLockConfig, selectOnboarded, selectPlanInForce, selectTodayEarned } from './selectors';
import { enforcementEnded } from './slice';

/** Calls back now, and whenever one of the values changes. */
function follow(store: AppStore, read: () => unknown[], react: () => void) {
  let seen = read();
  react();
  return store.subscribe(() => {
    const values = read();
    if (values.every((value, at) => value === seen[at])) return;
    seen = values;
    react();
  });
}

/** Keeps the shield in step with the store, and the screens in step with the shield. No lock depends on its timer. */
export function watchLocks(store: AppStore) {
  const { dispatch, getState } = store;
  const fail = (error: unknown) => dispatch(enforcementEnded(messageOf(error)));
  const read = () => void dispatch(readShield()).catch(fail);
  const enforce = () =>
    void dispatch(enforceLocks())
      .then(() => dispatch(enforcementEnded(null)), fail)
      .then(read);

  let timer: ReturnType<typeof setTimeout> | undefined;
  const redrawAtNextChange = () => {
    clearTimeout(timer);
    const now = Date.now();
    timer = setTimeout(() => dispatch(ticked(Date.now())), nextChangeAt(plan(), now) - now + 20);
  };
  const plan = () => selectPlanInForce(getState());
  const wishes = () =>
    [selectLockConfig, selectOnboarded, selectTodayEarned, selectToday].map((select) => select(getState()));

  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    dispatch(ticked(Date.now()));
    enforce();
  });
  const stops = [
    shield.onChange(read),
    follow(store, wishes, enforce),
    follow(store, () => [plan(), selectNow(getState())], redrawAtNextChange),
    follow(
      store,
      () => [plan()],
      () => void (getState().lock.report && notices.schedule(plan(), Date.now())),
    ),
    () => foreground.remove(),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
