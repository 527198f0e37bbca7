import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Icon, type IconComponent } from '@/components/icon';
import { ListCard, ListRow } from '@/components/list-row';
import type { SyncSummary } from '@/data/sync/sync-summary';
import { formatCount } from '@/domain/text';
import type { ColorToken } from '@/lib/theme';
import { useIsOnline } from '@/services/services';

import { useSyncFailureCount, useSyncSummary } from '../api';
import { listBlockerNotices } from '../blocker-notices';
import { formatTimestamp } from '../format-time';
import { SyncButton } from './sync-button';

function describeStatus(
  summary: SyncSummary | undefined,
  isOnline: boolean,
  hasFailed: boolean,
): { label: string; icon: IconComponent; color: ColorToken } {
  const changeCount = summary?.unsyncedRecords.length ?? 0;
  const waitingLabel = `${formatCount(changeCount, 'change')} waiting`;
  const waitingSuffix = changeCount > 0 ? ` · ${waitingLabel}` : '';
  if (!isOnline) return { label: `Offline${waitingSuffix}`, icon: CloudOff, color: 'textMuted' };
  if (hasFailed) return { label: `Can’t sync${waitingSuffix}`, icon: CloudAlert, color: 'warning' };
  if (changeCount > 0) return { label: waitingLabel, icon: CloudUpload, color: 'warning' };
  if (!summary?.lastPulledAt) return { label: 'Syncing…', icon: CloudUpload, color: 'textMuted' };
  if (summary.missingMediaCount > 0) {
    const label = `Waiting for ${formatCount(summary.missingMediaCount, 'picture')} from another device`;
    return { label, icon: CloudDownload, color: 'info' };
  }
  return { label: 'Everything is synced', icon: CloudCheck, color: 'success' };
}

export function SyncStatusCard(): ReactNode {
  const summary = useSyncSummary();
  const isOnline = useIsOnline();
  const { label, icon, color } = describeStatus(summary, isOnline, useSyncFailureCount() > 0);
  return (
    <ListCard>
      <ListRow
        label={label}
        detail={summary?.lastPulledAt ? `Last sync ${formatTimestamp(summary.lastPulledAt)}` : 'Not synced yet'}
        leading={<Icon icon={icon} color={color} />}
      >
        <SyncButton />
      </ListRow>
      {listBlockerNotices(summary?.unsyncedRecords ?? []).map(({ key, message, action }) => (
        <ListRow key={key} label={message} leading={<Icon icon={CircleAlert} color="warning" />}>
          {action && <Button variant="plain" {...action} />}
        </ListRow>
      ))}
    </ListCard>
  );
}
