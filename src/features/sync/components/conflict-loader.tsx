import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordLoader } from '@/components/screen/record-loader';
import { type Conflict, type ConflictEntity, findConflict } from '@/data/sync/conflicts';
import { useDatabaseQuery } from '@/services/database-query';

interface ConflictLoaderProps<E extends ConflictEntity> {
  entity: E;
  children: (conflict: Conflict<E>) => ReactNode;
}

/** Loads the conflict of the record that the route's `id` parameter names, and renders the other states. */
export function ConflictLoader<E extends ConflictEntity>({ entity, children }: ConflictLoaderProps<E>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDatabaseQuery('conflict', { entity, entityId: id }, (database) =>
    findConflict(database, entity, id),
  );
  return (
    <RecordLoader
      query={query}
      screenTitle="Choose a version"
      errorTitle="The versions didn’t open"
      missingTitle="All settled"
      missingMessage={`There is nothing left to choose for this ${entity}.`}
    >
      {children}
    </RecordLoader>
  );
}
