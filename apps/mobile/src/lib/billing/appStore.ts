import { NO_SUBSCRIPTION } from '@pilfer/shared/plans';
import type { StoreBilling } from '../../../modules/store-billing';
import { PURCHASE_FAILED, UNREACHABLE, type Billing, type PlanId } from './types';

const PLAN_IDS: PlanId[] = ['yearly', 'monthly'];

const failingWith = (message: string) => (cause: unknown) => {
  throw new Error(message, { cause });
};

export function createAppStoreBilling(storeKit: StoreBilling, productIds: Record<PlanId, string>): Billing {
  const ids = Object.values(productIds);
  return {
    async getPlans() {
      const products = await storeKit.products(ids).catch(failingWith(UNREACHABLE));
      return PLAN_IDS.flatMap((id) => {
        // A product of another period would be shown at the wrong rate.
        const product = products.find((found) => found.id === productIds[id] && found.period === id);
        return product ? [{ id, price: product.displayPrice, trialDays: product.trialDays }] : [];
      });
    },
    purchase: (planId) => storeKit.purchase(productIds[planId]).catch(failingWith(PURCHASE_FAILED)),
    restore: () => storeKit.restore().catch(failingWith('Your purchases could not be restored. Try again.')),
    async getEntitlement() {
      const held = await storeKit.entitlement(ids).catch(failingWith(UNREACHABLE));
      const plan = PLAN_IDS.find((id) => productIds[id] === held?.productId);
      if (!held || !plan) return NO_SUBSCRIPTION;
      return { isPro: true, plan, expiresAt: held.expiresAt === null ? null : Math.round(held.expiresAt) };
    },
  };
}
