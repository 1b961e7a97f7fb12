import { NO_SUBSCRIPTION } from '@pilfer/shared/plans';
import type { StoreBilling } from '../../../modules/store-billing';
import { createAppStoreBilling } from './appStore';
import type { LocalBilling } from './local';
import type { Billing } from './types';

const notOnSale: Billing = {
  getPlans: async () => [],
  purchase: () => Promise.reject(new Error('Subscriptions are not on sale yet.')),
  restore: async () => undefined,
  getEntitlement: async () => NO_SUBSCRIPTION,
};

type Build = { storeKit: StoreBilling | null; monthly?: string; yearly?: string; storeBuild: boolean };

/** A store build never gets the pretend store. */
export function chooseBilling({ storeKit, monthly, yearly, storeBuild }: Build, local: LocalBilling): Billing {
  if (storeKit && monthly && yearly) return createAppStoreBilling(storeKit, { monthly, yearly });
  return storeBuild ? notOnSale : local;
}
