import { Redirect } from 'expo-router';
import { type ReactNode, use } from 'react';

import { EmptyState } from '@/components/empty-state';
import { LoadingScreen } from '@/components/screen/loading-screen';
import { Screen } from '@/components/screen/screen';
import { useRecoveryCopy } from '@/features/editor';
import { useLibraryRefresh, useOwnShares } from '@/features/sharing';
import { OtherTabScreen } from '@/features/sync';
import { useProgressRecovery } from '@/features/weave';
import { DatabaseContext } from '@/services/database-context';

import { ThemedStack } from './themed-stack';

function SignedInStack(): ReactNode {
  useRecoveryCopy();
  useProgressRecovery();
  // Each sync refreshes the stored copies of both Library lists, whichever screen is open.
  useLibraryRefresh();
  useOwnShares();
  return <ThemedStack />;
}

/** Renders its routes only when `useDatabase` can answer. */
export function SignedInLayout(): ReactNode {
  const state = use(DatabaseContext);
  switch (state.status) {
    case 'signedOut':
      return <Redirect href="/sign-in" />;
    case 'opening':
      return <LoadingScreen />;
    case 'failed':
      return (
        <Screen>
          <EmptyState
            title="Your patterns didn’t open"
            message="Picot can’t reach its storage on this device. Free up some space or update the app, then try again."
            action={{ label: 'Try again', onPress: state.retry }}
          />
        </Screen>
      );
    case 'locked':
      return <OtherTabScreen />;
    case 'ready':
      return <SignedInStack key={state.database.userId} />;
  }
}
