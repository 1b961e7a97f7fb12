import { dateOf, dayPlus } from '@pilfer/shared/basics';
import { MINUTE_MS, TRIP_MINUTES } from '@pilfer/shared/lock';
import { planInForce, shield } from '@/lib/shield';
import { selectToday, ticked } from '@/store/clock';
import { commit, ONLY, type Row } from '@/store/records';
import type { Thunk } from '@/store/types';
import { selectLockConfig, selectOnboarded, selectTodayEarned, selectTripEarned } from './selectors';
import { shieldReported } from './slice';

type Done = Thunk<Promise<void>>;

export const readShield =
  (): Done =>
  async (dispatch, _getState, { now }) => {
    const status = await shield.status();
    dispatch(ticked(now()));
    dispatch(shieldReported({ status, inForce: planInForce(status) }));
  };

/** Hands the shield what the settings and the finished sessions call for. Doing it again is harmless. */
export const enforceLocks = (): Done => async (_dispatch, getState) => {
  const state = getState();
  const config = state.records.tables.lock[ONLY];
  const calls: Promise<void>[] = [];
  // Both calls join the shield's queue at once, so a later run cannot slip in between them.
  if (selectTodayEarned(state)) calls.push(shield.lift(dateOf(dayPlus(selectToday(state), 1)).getTime()));
  // With no readable settings the shield keeps the plan that it has.
  if (config && selectOnboarded(state))
    calls.push(
      config.enabled && config.selection ? shield.apply(config.selection.token, config.schedule) : shield.clear(),
    );
  await Promise.all(calls);
};

export const changeLocks = (change: Partial<Omit<Row<'lock'>, 'id'>>): Done =>
  commit(({ state }) => [{ table: 'lock', row: { ...selectLockConfig(state), ...change } }]);

/** Off opens the apps before anything is saved, so that a full disk cannot keep them shut. */
export const switchLocks =
  (enabled: boolean): Done =>
  async (dispatch) => {
    if (!enabled) await shield.clear();
    await dispatch(changeLocks({ enabled }));
  };

export const eraseLocks = (): Done => () => shield.erase();

export const startFocus =
  (minutes: number): Done =>
  (_dispatch, _getState, { now }) =>
    shield.hold(now() + minutes * MINUTE_MS);

export const cancelFocus = (): Done => () => shield.release();

export const takeTrip =
  (): Done =>
  async (_dispatch, getState, { now }) => {
    if (!selectTripEarned(getState())) throw new Error('Finish a session during this block to earn a trip out.');
    await shield.pause(now() + TRIP_MINUTES * MINUTE_MS);
  };
