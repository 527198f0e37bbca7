import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { LoadingScreen } from '@/components/screen/loading-screen';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { type Conflict, type ConflictEntity, findConflict } from '@/data/sync/conflicts';
import { navigateBack } from '@/lib/navigation';
import { useDatabaseQuery } from '@/services/database-context';

interface ConflictLoaderProps<E extends ConflictEntity> {
  entity: E;
  children: (conflict: Conflict<E>) => ReactNode;
}

/** Loads the conflict of the record that the route's `id` parameter names, and renders the other states. */
export function ConflictLoader<E extends ConflictEntity>({ entity, children }: ConflictLoaderProps<E>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const {
    data: conflict,
    isPending,
    isError,
    refetch,
  } = useDatabaseQuery('conflict', { entity, entityId: id }, (database) => findConflict(database, entity, id));
  if (conflict) return children(conflict);
  if (isPending) return <LoadingScreen />;
  return (
    <Screen>
      <ScreenHeader title="Choose a version" />
      {isError ? (
        <EmptyState
          title="The versions didn’t open"
          message="Picot couldn’t read them from this device’s storage."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      ) : (
        <EmptyState
          title="All settled"
          message={`There is nothing left to choose for this ${entity}.`}
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
