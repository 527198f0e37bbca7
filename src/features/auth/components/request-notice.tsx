import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { useIsOnline } from '@/services/services';

import { describeAuthFailure } from '../failure-messages';

interface RequestNoticeProps {
  /** Completes the sentence "Connect to the internet to …". */
  purpose: string;
  error: Error | null;
}

/** Says why a form cannot be sent, or why it failed. Renders nothing otherwise. */
export function RequestNotice({ purpose, error }: RequestNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice icon={WifiOff} message={`You’re offline. Connect to the internet to ${purpose}.`} />;
  return error && <Notice tone="danger" message={describeAuthFailure(error)} />;
}
