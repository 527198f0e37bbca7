import { useQuery, useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useMemo } from 'react';

import type { WeaveProgress } from '@/domain/weave/progress-schema';
import { subscribeToSuspension } from '@/lib/app-suspension';
import { DatabaseContext, useOptionalDatabase } from '@/services/database-context';
import { getDatabaseQueryKey } from '@/services/database-query';
import { useUser } from '@/stores/session';

import { loadProgress } from './progress-storage';
import { writeRecoveryCopy } from './recovery-copy';
import { changeProgress, saveProgress, useUnsavedProgress } from './unsaved-progress';
import type { ProgressChange } from './weave-session';

interface ProgressState {
  /** Undefined until it has loaded. Includes the changes that are not saved yet. */
  progress: WeaveProgress | undefined;
  hasLoadError: boolean;
  hasSaveError: boolean;
  /** Changes apply in order, each to the result of the one before. */
  updateProgress: (applyChange: ProgressChange) => void;
  retryLoad: () => void;
  retrySave: () => void;
}

export function useWeaveProgress(patternId: string): ProgressState {
  const queryClient = useQueryClient();
  const database = useOptionalDatabase();
  const isDatabaseOpening = use(DatabaseContext).status === 'opening';
  const userId = useUser()?.id ?? null;
  const location = useMemo(() => ({ database, userId, patternId }), [database, userId, patternId]);
  const queryKey = database
    ? [...getDatabaseQueryKey(database, { entity: 'weaveProgress', entityId: patternId }), 'progress']
    : ['deviceProgress', userId, patternId];
  const queryOptions = { queryKey, queryFn: () => loadProgress(location), gcTime: 0 };
  const query = useQuery({ ...queryOptions, enabled: !isDatabaseOpening });
  const unsaved = useUnsavedProgress(location);
  useEffect(() => subscribeToSuspension(() => writeRecoveryCopy(location)), [location]);

  function startSave(): void {
    // Once the screen has closed there is no query to update, and creating one would leave stale data behind.
    saveProgress(location, (progress) => queryClient.setQueriesData({ queryKey }, progress));
  }

  async function updateProgress(applyChange: ProgressChange): Promise<void> {
    // This reads from storage only after the screen has closed, for the Undo of a toast.
    changeProgress(location, await queryClient.ensureQueryData(queryOptions), applyChange);
    startSave();
  }

  return {
    progress: unsaved?.progress ?? query.data,
    hasLoadError: query.isError,
    hasSaveError: unsaved?.hasFailed ?? false,
    updateProgress: (applyChange) => void updateProgress(applyChange),
    retryLoad: () => void query.refetch(),
    retrySave: startSave,
  };
}
