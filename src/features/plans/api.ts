import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { showToast } from '@/components/overlays/toast';
import { playHaptic } from '@/lib/haptics';
import type { PlanPrices } from '@/services/billing';
import { useIsOnline, useServices } from '@/services/services';

import { PLAN_LABELS } from './plan-labels';
import { type PurchaseRequest, type PurchaseResult, runPurchase } from './purchases';

/** Empty until the store answers, and if it fails or the build has no store billing. */
export function usePlanPrices(): PlanPrices {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  return useQuery({ queryKey: ['planPrices'], queryFn: () => billing.getPrices(), enabled: isOnline }).data ?? {};
}

/** Announces a success itself. Pass `data` to `PurchaseNotice` for the other results. */
export function usePurchase(): UseMutationResult<PurchaseResult, Error, PurchaseRequest> {
  const services = useServices();
  return useMutation({
    mutationFn: (request) => runPurchase(services, request),
    onSuccess: (result) => {
      if (result.status !== 'active') return;
      playHaptic('success');
      showToast(`You’re on Picot ${PLAN_LABELS[result.plan]}. Happy beading!`);
    },
  });
}
