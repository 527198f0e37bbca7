/** Runs renders one at a time and in short slices, so that touches are handled while a picture is drawn. */
const SLICE_DURATION_MS = 12;

export interface RenderControl {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1 between slices. */
  onProgress?: (fraction: number) => void;
}

/** Yields to the event loop if the current slice is used up. Rejects once the render is aborted. */
export type Checkpoint = (progress: number) => Promise<void>;

function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The render was aborted');
}

function yieldToEventLoop(signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resumeRender, 0);
    function resumeRender(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', resumeRender);
      resolve();
    }
    signal?.addEventListener('abort', resumeRender);
  });
}

export function createCheckpoint({ signal, onProgress }: RenderControl): Checkpoint {
  let sliceStartTime = performance.now();
  return async (progress) => {
    throwIfAborted(signal);
    if (performance.now() - sliceStartTime < SLICE_DURATION_MS) return;
    onProgress?.(progress);
    await yieldToEventLoop(signal);
    throwIfAborted(signal);
    sliceStartTime = performance.now();
  };
}

let lastRender: Promise<unknown> = Promise.resolve();

/** Starts `runRender` after every earlier render. Rejects without starting it if `signal` is aborted by then. */
export function enqueueRender<Result>(signal: AbortSignal, runRender: () => Promise<Result>): Promise<Result> {
  const render = lastRender.then(async () => {
    throwIfAborted(signal);
    await yieldToEventLoop(signal);
    throwIfAborted(signal);
    return runRender();
  });
  lastRender = render.catch(() => undefined);
  return render;
}
