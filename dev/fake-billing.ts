import type { Plan } from '@/domain/plans/limits';
import type { Billing, BillingResult, PaidPlan, PlanPrices } from '@/services/billing';

const SUBSCRIPTION_DURATION_MS = 30 * 24 * 60 * 60 * 1000;
const PRICES: PlanPrices = {
  pro: { formattedAmount: '$2.99', period: 'month' },
  premium: { formattedAmount: '$4.99', period: 'month' },
};

/** Keeps the purchase in memory. Only the dev server accepts its receipts. */
export class FakeBilling implements Billing {
  /** While set, `subscribe` and `restore` return this status. */
  forcedStatus: 'cancelled' | 'failed' | 'offline' | 'unavailable' | null = null;
  private plan: Plan = 'free';

  async getPlan(): Promise<Plan> {
    return this.plan;
  }

  async getPrices(): Promise<PlanPrices> {
    return this.forcedStatus === 'unavailable' ? {} : PRICES;
  }

  async subscribe(plan: PaidPlan): Promise<BillingResult> {
    if (!this.forcedStatus) this.plan = plan;
    return this.restore();
  }

  async restore(): Promise<BillingResult> {
    if (this.forcedStatus) return { status: this.forcedStatus };
    if (this.plan === 'free') return { status: 'nothingToRestore' };
    const expiresAt = new Date(Date.now() + SUBSCRIPTION_DURATION_MS).toISOString();
    return { status: 'purchased', receipt: `fake:${this.plan}:${expiresAt}` };
  }
}
