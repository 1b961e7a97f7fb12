import { ALL_DAY_SCHEDULE, BLANK_PLAN, isRunning, lockStateOf } from '@pilfer/shared/lock';
import { createSelector } from '@reduxjs/toolkit';
import { selectSessions } from '@/features/study/selectors';
import { selectNow, selectToday } from '@/store/clock';
import { ONLY, type Row } from '@/store/records';
import type { AppState } from '@/store/types';

const FIRST_CONFIG: Row<'lock'> = { id: ONLY, enabled: true, schedule: ALL_DAY_SCHEDULE, selection: null };

/** What the student asked for. */
export const selectLockConfig = (state: AppState) => state.records.tables.lock[ONLY] ?? FIRST_CONFIG;
export const selectOnboarded = (state: AppState) => state.records.tables.device[ONLY]?.onboarded ?? false;

export const selectShieldStatus = (state: AppState) => state.lock.report?.status;
/** What the phone is really doing. */
export const selectPlanInForce = (state: AppState) => state.lock.report?.inForce ?? BLANK_PLAN;
export const selectLockState = createSelector([selectPlanInForce, selectNow], (plan, now) => lockStateOf(plan, now));

export function selectRunningFocus(state: AppState) {
  const { enabled, focus } = selectPlanInForce(state);
  return enabled && isRunning(focus, selectNow(state)) ? focus : null;
}

export const selectTripOpen = (state: AppState) => selectRunningFocus(state) !== null && !selectPlanInForce(state).trip;

/** Sessions from another phone unlock nothing here. */
const selectFinishedHere = createSelector(
  [selectSessions, (state: AppState) => state.records.tables.device[ONLY]?.deviceId],
  (sessions, deviceId) => sessions.filter((session) => session.finishedAt !== null && session.deviceId === deviceId),
);

export const selectTodayEarned = createSelector([selectFinishedHere, selectToday], (sessions, today) =>
  sessions.some((session) => session.date === today),
);

export const selectTripEarned = createSelector(
  [selectFinishedHere, selectRunningFocus],
  (sessions, focus) => focus !== null && sessions.some(({ finishedAt }) => (finishedAt ?? 0) > focus.startsAt),
);
