import { createSelector } from '@reduxjs/toolkit';
import { selectAccount } from '@/features/account/selectors';
import type { AppState } from '@/store/types';

/** The outbox, less the rows of materials that stay on this phone. */
export const selectSendable = createSelector(
  [(state: AppState) => state.records.outbox, (state: AppState) => selectAccount(state)?.keptLocal],
  (outbox, keptLocal = []) => Object.values(outbox).filter(({ id }) => !keptLocal.includes(id)),
);

/** Whether the server is reading a material or writing its questions. */
export const selectServerBusy = (state: AppState) =>
  Object.values(state.records.tables.processing).some(
    ({ status, writing }) => status === 'extracting' || writing.state === 'queued' || writing.state === 'running',
  );
