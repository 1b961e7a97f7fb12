import { ONLY } from '@/store/records';
import type { AppState } from '@/store/types';

export const selectAccount = (state: AppState) => state.records.tables.account[ONLY];
export const selectSignedIn = (state: AppState) => selectAccount(state)?.state === 'signed-in';

/** Whether this material may leave the phone. */
export const selectMayUpload = (state: AppState, materialId: string) =>
  selectSignedIn(state) && !selectAccount(state)?.keptLocal.includes(materialId);

/** Names the account and the install that a sync works for. A sign-out or an erase changes it. */
export const selectSyncOwner = (state: AppState) =>
  selectSignedIn(state) ? `${selectAccount(state)?.accountId} ${state.records.tables.device[ONLY]?.deviceId}` : null;

/** Materials added without an account, which the student has not yet been asked about. */
export function selectUnaskedMaterialIds(state: AppState): string[] {
  const account = selectAccount(state);
  if (account && account.state !== 'signed-out') return [];
  const { outbox, tables } = state.records;
  return Object.values(outbox)
    .filter(({ table, id }) => table === 'material' && !tables.processing[id] && !account?.keptLocal.includes(id))
    .map(({ id }) => id);
}

export const selectKeptLocalCount = (state: AppState) =>
  selectAccount(state)?.keptLocal.filter((id) => state.records.tables.material[id]).length ?? 0;
