import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/overlays/toast';
import { playHaptic } from '@/lib/haptics';
import { useServices } from '@/services/services';

import { PLAN_LABELS } from './plan-labels';
import { type PurchaseRequest, type PurchaseResult, runPurchase } from './purchases';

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
