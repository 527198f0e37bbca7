import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { use } from 'react';

import type { WeaveProgress } from '@/domain/weave/progress-schema';
import { DatabaseContext, getDatabaseQueryKey, useOptionalDatabase } from '@/services/database-context';
import { useUser } from '@/stores/session';

import { loadProgress, storeProgress } from './progress-storage';
import type { ProgressChange } from './weave-session';

interface StoredProgress {
  /** Undefined until it has loaded. A change shows only once it is saved, so closing the app cannot lose it. */
  progress: WeaveProgress | undefined;
  hasLoadError: boolean;
  hasSaveError: boolean;
  /** Changes apply in order, each to the result of the one before. */
  updateProgress: (applyChange: ProgressChange) => void;
  retryLoad: () => void;
  retrySave: () => void;
}

export function useWeaveProgress(patternId: string): StoredProgress {
  const queryClient = useQueryClient();
  const database = useOptionalDatabase();
  const isDatabaseOpening = use(DatabaseContext).status === 'opening';
  const location = { database, userId: useUser()?.id ?? null, patternId };
  const queryKey = database
    ? [...getDatabaseQueryKey(database, { entity: 'weaveProgress', entityId: patternId }), 'progress']
    : ['deviceProgress', location.userId, patternId];
  const query = useQuery({ queryKey, queryFn: () => loadProgress(location), enabled: !isDatabaseOpening, gcTime: 0 });
  const {
    mutate,
    isError,
    variables: lastChange,
  } = useMutation({
    scope: { id: 'weaveProgress' },
    mutationFn: async (applyChange: ProgressChange) => {
      // The stored progress, unlike that on screen, includes the rows that a sync has just merged in.
      const progress = applyChange(await loadProgress(location));
      await storeProgress(location, progress);
      // Once the screen has closed there is no query to update, and creating one would leave stale data behind.
      queryClient.setQueriesData({ queryKey }, progress);
    },
  });
  return {
    progress: query.data,
    hasLoadError: query.isError,
    hasSaveError: isError,
    updateProgress: mutate,
    retryLoad: () => void query.refetch(),
    retrySave: () => lastChange && mutate(lastChange),
  };
}
