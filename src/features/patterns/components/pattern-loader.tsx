import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { LoadingScreen } from '@/components/screen/loading-screen';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import type { StoredRecord } from '@/data/records/read-records';
import type { Pattern } from '@/domain/pattern/types';
import { navigateBack } from '@/lib/navigation';

import { usePatternRecord } from '../api';

/** Loads the pattern that the route's `id` parameter names, and renders the loading, missing and error states. */
export function PatternLoader({ children }: { children: (record: StoredRecord<Pattern>) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: record, isPending, isError, refetch } = usePatternRecord(id);
  if (record) return children(record);
  if (isPending) return <LoadingScreen />;
  return (
    <Screen>
      <ScreenHeader title="Pattern" />
      {isError ? (
        <EmptyState
          title="This pattern didn’t open"
          message="Picot couldn’t read it from this device’s storage."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      ) : (
        <EmptyState
          title="Pattern not found"
          message="It was deleted, or it hasn’t reached this device yet."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
