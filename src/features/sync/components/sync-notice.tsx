import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Notice } from '@/components/notice';
import { formatNumber } from '@/domain/text';
import { SPACING } from '@/lib/theme';
import { useIsOnline } from '@/services/services';

import { useSyncFailureCount, useSyncSummary } from '../api';
import { listBlockerNotices } from '../blocker-notices';

/** One failure is usually a transient network error, and its retry follows within seconds. */
const MIN_REPORTED_FAILURE_COUNT = 2;

/** For the top of a tab: says that sync is unavailable, and names the first record that needs the user. */
export function SyncNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const isOnline = useIsOnline();
  const isUnavailable = useSyncFailureCount() >= MIN_REPORTED_FAILURE_COUNT || !isOnline;
  const [firstNotice, ...otherNotices] = listBlockerNotices(useSyncSummary()?.unsyncedRecords ?? []);
  if (!isUnavailable && !firstNotice) return null;
  const cause = isOnline ? 'Picot can’t sync right now.' : 'You’re offline.';
  const suffix = otherNotices.length > 0 ? ` ${formatNumber(otherNotices.length)} more to check after this one.` : '';
  return (
    <View style={[styles.container, style]}>
      {isUnavailable && (
        <Notice icon={CloudOff} message={`${cause} Your work is saved on this device and will sync later.`} />
      )}
      {firstNotice && (
        <Notice tone="warning" icon={CloudAlert} message={firstNotice.message + suffix} action={firstNotice.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small },
});
