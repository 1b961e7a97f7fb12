import type { Billing, PlanId, PurchaseResult } from '@/lib/billing/types';
import { createTurns } from '@/lib/turns';
import { commit, ONLY } from '@/store/records';
import type { Thunk } from '@/store/types';
import { selectAllowance, selectEntitlement } from './selectors';

// A slow answer from before a purchase must not land after it.
const inTurn = createTurns();

/** Saves what the store says, and resolves with whether that is a subscription. A rejection changes nothing. */
export const refreshEntitlement =
  (billing: Billing): Thunk<Promise<boolean>> =>
  (dispatch, getState) =>
    inTurn(async () => {
      const { isPro, plan, expiresAt } = await billing.getEntitlement();
      await dispatch(
        commit(({ state }) => {
          const known = selectEntitlement(state);
          const same = known.isPro === isPro && known.plan === plan && known.expiresAt === expiresAt;
          return same ? [] : [{ table: 'entitlement', row: { id: ONLY, isPro, plan, expiresAt } }];
        }),
      );
      return selectAllowance(getState()).subscribed;
    });

export const buyPlan =
  (billing: Billing, planId: PlanId): Thunk<Promise<PurchaseResult>> =>
  async (dispatch) => {
    const result = await billing.purchase(planId);
    if (result === 'purchased') await dispatch(refreshEntitlement(billing));
    return result;
  };

export const restorePurchases =
  (billing: Billing): Thunk<Promise<boolean>> =>
  async (dispatch) => {
    await billing.restore();
    return dispatch(refreshEntitlement(billing));
  };
