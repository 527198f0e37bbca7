import { useEffect, useRef, useState } from 'react';

import type { RenderControl } from '@/rendering/piece/render-queue';

/** Builds a file and hands it to the user, unless `signal` is aborted first. */
export type RunExport = (control: Required<RenderControl>) => Promise<void>;

type TaskState = { status: 'idle' | 'failed' } | { status: 'running'; fraction: number };

interface ExportTask {
  state: TaskState;
  startExport: (runExport: RunExport) => void;
  cancelExport: () => void;
}

/** Runs one export at a time. Unmounting cancels it. */
export function useExportTask(): ExportTask {
  const [state, setState] = useState<TaskState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  function startExport(runExport: RunExport): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function updateState(nextState: TaskState): void {
      if (!signal.aborted) setState(nextState);
    }
    updateState({ status: 'running', fraction: 0 });
    runExport({ signal, onProgress: (fraction) => updateState({ status: 'running', fraction }) }).then(
      () => updateState({ status: 'idle' }),
      () => updateState({ status: 'failed' }),
    );
  }

  return { state, startExport, cancelExport };
}
