import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';

import { Notice } from '@/components/notice';

import type { PurchaseFailure, PurchaseResult } from '../purchases';

const NOTICES: Record<PurchaseFailure, ComponentProps<typeof Notice>> = {
  cancelled: { message: 'Purchase cancelled. You weren’t charged.' },
  failed: { tone: 'danger', message: 'The store couldn’t complete that. Check your payment details, then try again.' },
  offline: { icon: WifiOff, message: 'You’re offline. Connect to the internet to subscribe or restore a purchase.' },
  unavailable: { message: 'Purchases aren’t available in this version of Picot.' },
  nothingToRestore: { message: 'This store account has no active subscription to restore.' },
  invalidReceipt: {
    tone: 'danger',
    message: 'Picot couldn’t verify this purchase. Check that you’re using the store account that made it.',
  },
  unconfirmed: {
    tone: 'warning',
    message: 'Your purchase is safe, but Picot’s service isn’t answering. Choose Restore purchase in a few minutes.',
  },
};

/** Explains a purchase that did not change the plan. */
export function PurchaseNotice({ result }: { result: PurchaseResult | undefined }): ReactNode {
  return result && result.status !== 'active' && <Notice {...NOTICES[result.status]} />;
}
