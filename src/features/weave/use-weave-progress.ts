import { useQuery, useQueryClient } from '@tanstack/react-query';
import { use, useState } from 'react';

import type { WeaveProgress } from '@/domain/weave/progress-schema';
import { DatabaseContext, getDatabaseQueryKey, useOptionalDatabase } from '@/services/database-context';
import { useUser } from '@/stores/session';

import { loadProgress, storeProgress } from './progress-storage';

interface StoredProgress {
  /** Undefined until it has loaded. */
  progress: WeaveProgress | undefined;
  hasLoadError: boolean;
  hasSaveError: boolean;
  reloadProgress: () => void;
  /** Shows `progress` at once and saves it. It stays on screen if the save fails. */
  saveProgress: (progress: WeaveProgress) => void;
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
  const [unsavedProgress, setUnsavedProgress] = useState<WeaveProgress>();
  const [hasSaveError, setHasSaveError] = useState(false);

  function saveProgress(progress: WeaveProgress): void {
    setUnsavedProgress(progress);
    storeProgress(location, progress).then(
      () => {
        queryClient.setQueryData(queryKey, progress);
        setUnsavedProgress((latestProgress) => (latestProgress === progress ? undefined : latestProgress));
        setHasSaveError(false);
      },
      () => setHasSaveError(true),
    );
  }

  return {
    progress: unsavedProgress ?? query.data,
    hasLoadError: query.isError,
    hasSaveError,
    reloadProgress: () => void query.refetch(),
    saveProgress,
  };
}
