import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen/screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        title="Something went wrong"
        message="Picot couldn’t show this screen. Your saved patterns are safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        title="Nothing here"
        message="This link doesn’t lead to a page in Picot."
        action={{ label: 'Go to my patterns', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
