/** Subscribing and restoring: the store yields a receipt, and the server sets the plan that it proves. */
import { hasErrorReason, unwrapResponse } from '@/data/api/api-error';
import type { BillingResult, PaidPlan } from '@/services/billing';
import type { Services } from '@/services/services';
import { updateUser } from '@/stores/session';

export type PurchaseFailure = Exclude<BillingResult['status'], 'purchased'> | 'invalidReceipt' | 'unconfirmed';
export type PurchaseResult = { status: 'active'; plan: PaidPlan } | { status: PurchaseFailure };
export type PurchaseRequest = PaidPlan | 'restore';

async function requestReceipt({ billing }: Services, request: PurchaseRequest): Promise<BillingResult> {
  try {
    // A plan that the store has already sold, but the server has not confirmed, is not sold again.
    if (request === 'restore' || (await billing.getPlan()) === request) return await billing.restore();
    return await billing.subscribe(request);
  } catch {
    return { status: 'failed' };
  }
}

async function submitReceipt({ api }: Services, receipt: string): Promise<PurchaseResult> {
  try {
    const user = await unwrapResponse(api.POST('/billing/receipts', { body: { receipt } }));
    updateUser(user);
    // The server leaves the plan unchanged for an expired receipt.
    return user.plan === 'free' ? { status: 'nothingToRestore' } : { status: 'active', plan: user.plan };
  } catch (error) {
    if (hasErrorReason(error, 'purchases_unavailable')) return { status: 'unavailable' };
    return { status: hasErrorReason(error, 'invalid_receipt') ? 'invalidReceipt' : 'unconfirmed' };
  }
}

export async function runPurchase(services: Services, request: PurchaseRequest): Promise<PurchaseResult> {
  if (!services.connectivity.isOnline()) return { status: 'offline' };
  const result = await requestReceipt(services, request);
  return result.status === 'purchased' ? submitReceipt(services, result.receipt) : result;
}
