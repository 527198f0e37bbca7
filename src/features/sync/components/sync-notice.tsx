import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/notice';
import { useIsOnline } from '@/services/services';

import { useSyncFailureCount } from '../api';

/** One failure is usually a passing network problem, and its retry follows within seconds. */
const MIN_REPORTED_FAILURE_COUNT = 2;

/** The most important thing to say about sync at the top of a tab, if there is one. */
export function SyncNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const isOnline = useIsOnline();
  const failureCount = useSyncFailureCount();
  if (isOnline && failureCount < MIN_REPORTED_FAILURE_COUNT) return null;
  const cause = isOnline ? 'Picot can’t sync right now.' : 'You’re offline.';
  return (
    <Notice icon={CloudOff} message={`${cause} Your work is saved on this device and will sync later.`} style={style} />
  );
}
