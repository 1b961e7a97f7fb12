import { ONLY } from '@/store/records';
import type { AppState } from '@/store/types';

export const selectAccount = (state: AppState) => state.records.tables.account[ONLY];
export const selectSignedIn = (state: AppState) => selectAccount(state)?.state === 'signed-in';

/** Whether this material may leave the phone. */
export const selectMayUpload = (state: AppState, materialId: string) =>
  selectSignedIn(state) && !selectAccount(state)?.keptLocal.includes(materialId);
