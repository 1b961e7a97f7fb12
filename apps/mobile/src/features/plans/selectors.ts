import { allowanceOf, NO_SUBSCRIPTION, type Entitlement } from '@pilfer/shared/plans';
import { selectNow } from '@/store/clock';
import { ONLY } from '@/store/records';
import type { AppState } from '@/store/types';

export const selectEntitlement = (state: AppState): Entitlement =>
  state.records.tables.entitlement[ONLY] ?? NO_SUBSCRIPTION;
export const selectAllowance = (state: AppState) => allowanceOf(selectEntitlement(state), selectNow(state));
