import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { LoadingScreen } from '@/components/screen/loading-screen';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { formatShareCode, normalizeShareCode, shareCodeSchema } from '@/domain/sharing/share-code';
import { parseOrNull } from '@/domain/validation';
import { useIsOnline } from '@/services/services';

import { openCodeEntry } from './code-entry';
import { describeShareFailure } from '../failure-messages';
import { type OpenedShare, useOpenedShare } from '../opened-share';

/** Opens the share that the route's `code` parameter names, and renders the loading, unavailable and error states. */
export function ShareLoader({ children }: { children: (share: OpenedShare) => ReactNode }): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const opened = useOpenedShare(normalizeShareCode(code));
  const isOnline = useIsOnline();
  if (opened.status === 'ready') return children(opened.share);
  if (opened.status === 'loading') return <LoadingScreen hasBackButton />;
  const validCode = parseOrNull(shareCodeSchema, code) ?? undefined;
  return (
    <Screen>
      <ScreenHeader title="Shared pattern" subtitle={validCode && `Code ${formatShareCode(validCode)}`} />
      <ScreenScroll>
        {opened.status === 'failed' ? (
          <EmptyState
            title="This pattern didn’t open"
            message={describeShareFailure(opened.error, isOnline)}
            action={{ label: 'Try again', onPress: opened.retry }}
          />
        ) : (
          <EmptyState
            title="This share is no longer available."
            message="Check the code for a typo, or ask the designer for a new one."
            action={{ label: 'Enter another code', onPress: openCodeEntry }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
