import * as z from 'zod';
import { instantSchema, type QuestionType } from '../schemas';

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum(['monthly', 'yearly']).nullable(),
  expiresAt: instantSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_SUBSCRIPTION: Entitlement = { isPro: false, plan: null, expiresAt: null };

/** What a plan allows. The limits stop additions only: whatever a student already has stays. */
export type Allowance = {
  subscribed: boolean;
  courses: number;
  materials: number;
  questionTypes: readonly QuestionType[];
  outlines: boolean;
  focusBlocks: boolean;
};

export const FREE: Allowance = {
  subscribed: false,
  courses: 1,
  materials: 5,
  questionTypes: ['mcq', 'match', 'order'],
  outlines: false,
  focusBlocks: false,
};

export const SUBSCRIBER: Allowance = {
  subscribed: true,
  courses: Infinity,
  materials: Infinity,
  questionTypes: ['mcq', 'match', 'order', 'fix', 'label'],
  outlines: true,
  focusBlocks: true,
};

export function allowanceOf({ isPro, expiresAt }: Entitlement, now: number): Allowance {
  return isPro && (expiresAt === null || now < expiresAt) ? SUBSCRIBER : FREE;
}
