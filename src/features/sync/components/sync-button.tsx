import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { useIsOnline } from '@/services/services';

import { useSyncNow } from '../api';

export function SyncButton(): ReactNode {
  const isOnline = useIsOnline();
  const { mutate: syncNow, isPending } = useMutation({ mutationFn: useSyncNow() });
  return <Button variant="plain" label="Sync now" isBusy={isPending} isDisabled={!isOnline} onPress={syncNow} />;
}
