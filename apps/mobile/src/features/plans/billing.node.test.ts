import { describe, expect, it } from 'vitest';
import { chooseBilling } from '@/lib/billing/choose';
import { createLocalBilling } from '@/lib/billing/local';
import { openPhone } from '@/test/memoryPhone';
import { buyPlan, refreshEntitlement, restorePurchases } from './actions';
import { selectAllowance, selectEntitlement } from './selectors';

const START = new Date(2027, 0, 6, 12).getTime();

async function withPretendStore() {
  const clock = { now: START };
  const held = new Map();
  const entries = { get: async (key) => held.get(key) ?? null, write: async ([pair]) => void held.set(...pair) };
  const billing = createLocalBilling(entries, () => clock.now);
  const phone = await openPhone({ now: () => clock.now });
  return { ...phone, billing, clock, subscribed: () => selectAllowance(phone.getState()).subscribed };
}

describe('the pretend store', () => {
  it('gives one trial, on the yearly plan, and then renews', async () => {
    const { billing, clock, dispatch, getState } = await withPretendStore();
    const trials = async () => (await billing.getPlans()).map((plan) => plan.trialDays);
    expect(await trials()).toEqual([7, null]);
    await dispatch(buyPlan(billing, 'yearly'));
    expect(new Date(selectEntitlement(getState()).expiresAt)).toEqual(new Date(2027, 0, 13, 12));
    expect(await trials()).toEqual([null, null]);
    clock.now = new Date(2027, 1, 1).getTime();
    await dispatch(refreshEntitlement(billing));
    expect(new Date(selectEntitlement(getState()).expiresAt)).toEqual(new Date(2028, 0, 13, 12));
  });

  it('grants nothing for a cancelled or failed purchase', async () => {
    const { billing, dispatch } = await withPretendStore();
    await billing.simulate('cancels');
    expect(await dispatch(buyPlan(billing, 'monthly'))).toBe('cancelled');
    await billing.simulate('fails');
    await expect(dispatch(buyPlan(billing, 'monthly'))).rejects.toThrow('did not go through');
    expect(await dispatch(restorePurchases(billing))).toBe(false);
  });

  it('leaves the last entitlement while it cannot be reached', async () => {
    const { billing, dispatch, subscribed } = await withPretendStore();
    await dispatch(buyPlan(billing, 'monthly'));
    await billing.endSubscription();
    await billing.simulate('unreachable');
    await expect(dispatch(refreshEntitlement(billing))).rejects.toThrow('could not be reached');
    expect(subscribed()).toBe(true);
    await billing.simulate('works');
    await dispatch(refreshEntitlement(billing));
    expect(subscribed()).toBe(false);
  });

  it('restores a purchase to a new install', async () => {
    const { billing, dispatch } = await withPretendStore();
    await billing.purchase('monthly');
    expect(await dispatch(restorePurchases(billing))).toBe(true);
  });
});

describe('a store build', () => {
  const ids = { monthly: 'app.month', yearly: 'app.year' };

  it.each([{ storeKit: null, ...ids }, { storeKit: {} }])('sells nothing without StoreKit and ids', async (build) => {
    const { billing: local } = await withPretendStore();
    await local.purchase('yearly');
    const billing = chooseBilling({ ...build, storeBuild: true }, local);
    expect(await billing.getPlans()).toEqual([]);
    await expect(billing.purchase('yearly')).rejects.toThrow('not on sale');
    expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
  });

  it('sells through StoreKit, and grants a pending purchase only once it is approved', async () => {
    const { billing: local, dispatch, getState, subscribed } = await withPretendStore();
    let asked;
    let held = null;
    const storeKit = {
      products: async () => [{ id: 'app.month', displayPrice: '4,49 €', period: 'monthly', trialDays: null }],
      purchase: async (id) => ((asked = id), 'pending'),
      entitlement: async () => held,
    };
    const billing = chooseBilling({ storeKit, ...ids, storeBuild: true }, local);
    expect(await billing.getPlans()).toEqual([{ id: 'monthly', price: '4,49 €', trialDays: null }]);
    expect(await dispatch(buyPlan(billing, 'monthly'))).toBe('pending');
    expect(subscribed()).toBe(false);
    held = { productId: asked, expiresAt: START + 1000.4 };
    await dispatch(refreshEntitlement(billing));
    expect(selectEntitlement(getState())).toMatchObject({ isPro: true, plan: 'monthly', expiresAt: START + 1000 });
  });
});
