import type { Pattern } from '@/domain/pattern/types';
import type { WeaveProgress } from '@/domain/weave/progress-schema';
import type { WeaveStep } from '@/domain/weave/types';

export type ProgressChange = (latest: WeaveProgress) => WeaveProgress;

/** What the parts of the weaving screen share. `progress` is valid for `steps`, which is not empty. */
export interface WeaveSession {
  pattern: Pattern;
  steps: WeaveStep[];
  progress: WeaveProgress;
  updateProgress: (applyChange: ProgressChange) => void;
}
