import type { Plan } from '@/domain/plans/limits';

export type PaidPlan = Exclude<Plan, 'free'>;

/** A receipt grants nothing until the server has verified it. */
export type BillingResult =
  | { status: 'purchased'; receipt: string }
  | { status: 'cancelled' | 'failed' | 'offline' | 'unavailable' | 'nothingToRestore' };

export interface PlanPrice {
  /** As the store formats it, with its currency. */
  formattedAmount: string;
  period: 'month' | 'year';
}

export type PlanPrices = Partial<Record<PaidPlan, PlanPrice>>;

export interface Billing {
  /** Returns the plan of the store account's active purchase. */
  getPlan(): Promise<Plan>;
  getPrices(): Promise<PlanPrices>;
  subscribe(plan: PaidPlan): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
}

/** The production implementation for a build without store billing. */
export const unavailableBilling: Billing = {
  getPlan: async () => 'free',
  getPrices: async () => ({}),
  subscribe: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
};
