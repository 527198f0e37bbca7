import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import type { SharedPattern } from '@/data/shares/saved-shares';
import { WeaveScreen } from '@/features/weave';
import { useOptionalDatabase } from '@/services/database-context';
import { useUser } from '@/stores/session';

import { openSignIn, returnToShare } from '../navigation';

function ProgressNotice({ code }: { code: string }): ReactNode {
  const isSignedIn = useUser() !== null;
  if (useOptionalDatabase()) return null;
  if (isSignedIn) return <Notice icon={CloudOff} message="Your progress is kept on this device for now." />;
  return (
    <Notice
      icon={CloudOff}
      message="Save your progress to an account."
      action={{ label: 'Sign in', onPress: () => openSignIn(`/s/${code}/weave`) }}
    />
  );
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
