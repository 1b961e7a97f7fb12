import type { Entitlement } from '@pilfer/shared/plans';

export type PlanId = NonNullable<Entitlement['plan']>;
/** The price is in the store's own currency and format. `trialDays` is null unless a trial is on offer. */
export type Plan = { id: PlanId; price: string; trialDays: number | null };
/** 'pending' waits for a parent or a bank. */
export type PurchaseResult = 'purchased' | 'cancelled' | 'pending';

/** Each call rejects with a message that is fit to show. */
export type Billing = {
  /** Empty where nothing is on sale. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<void>;
  getEntitlement(): Promise<Entitlement>;
};

export const UNREACHABLE = 'The store could not be reached.';
export const PURCHASE_FAILED = 'The purchase did not go through. Try again.';
