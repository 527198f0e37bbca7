import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import type { SharedPattern } from '@/data/shares/saved-shares';
import { WeaveScreen } from '@/features/weave';
import { useOptionalDatabase } from '@/services/database-context';
import { useUser } from '@/stores/session';

import { openSignIn, returnToShare } from '../navigation';
import { useDatabaseRequest } from '../use-database-request';

function ProgressNotice({ code }: { code: string }): ReactNode {
  const isSignedIn = useUser() !== null;
  const hasDatabase = useOptionalDatabase() !== null;
  const requestDatabase = useDatabaseRequest();
  if (hasDatabase) return null;
  const action = isSignedIn
    ? { label: 'Sync', onPress: () => void requestDatabase() }
    : { label: 'Sign in', onPress: () => openSignIn(`/s/${code}/weave`) };
  return <Notice icon={CloudOff} message="This progress is only on this device." action={action} />;
}

export function SharedWeaveScreen({ share }: { share: SharedPattern }): ReactNode {
  return (
    <WeaveScreen
      patternId={share.patternId}
      pattern={share.pattern}
      hasWatermark={share.hasWatermark}
      notice={<ProgressNotice code={share.code} />}
      onBack={() => returnToShare(share.code)}
    />
  );
}
