import { Stack } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { LoadingScreen } from '@/components/screen/loading-screen';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import type { Pattern } from '@/domain/pattern/types';
import { alignProgress, hashStep } from '@/domain/weave/align-progress';
import { clampProgress, getDonePercent } from '@/domain/weave/progress';
import type { WeaveProgress } from '@/domain/weave/progress-schema';
import { buildWeaveSteps } from '@/domain/weave/weave-steps';
import { navigateBack } from '@/lib/navigation';

import { FinishView } from './finish-view';
import { StepView } from './step-view';
import type { WeaveViewProps } from './view-props';
import { useWeaveProgress } from '../use-weave-progress';
import type { WeaveSession } from '../weave-session';

interface WeaveScreenProps {
  patternId: string;
  pattern: Pattern;
  hasWatermark?: boolean;
  /** Shown above the chart, unless a save has failed. */
  notice?: ReactNode;
  onBack?: () => void;
}

/** Weaving mode for an own or a shared pattern. It needs neither a session nor a database. */
export function WeaveScreen({
  patternId,
  pattern,
  hasWatermark = false,
  notice,
  onBack = navigateBack,
}: WeaveScreenProps): ReactNode {
  const steps = useMemo(() => buildWeaveSteps(pattern), [pattern]);
  const stepHashes = useMemo(() => steps.map(hashStep), [steps]);
  const fitProgress = (source: WeaveProgress): WeaveProgress => clampProgress(alignProgress(source, stepHashes), steps);
  const {
    progress: unalignedProgress,
    hasLoadError,
    hasSaveError,
    updateProgress,
    retryLoad,
    retrySave,
  } = useWeaveProgress(patternId);
  const progress = unalignedProgress && fitProgress(unalignedProgress);
  const isEmpty = steps.every((step) => step.beadCount === 0);
  const isFinished = progress !== undefined && getDonePercent(progress, steps) === 100;
  const [isReviewing, setIsReviewing] = useState(false);
  if (isReviewing && !isFinished) setIsReviewing(false);

  if (isEmpty || (hasLoadError && !progress)) {
    return (
      <Screen>
        <ScreenHeader title={pattern.name} onBack={onBack} />
        {isEmpty ? (
          <EmptyState
            title="Nothing to weave yet"
            message="This pattern has no beads. Once it has some, its rows are listed here."
            action={{ label: 'Back to the pattern', onPress: onBack }}
          />
        ) : (
          <EmptyState
            title="Your progress didn’t load"
            message="Picot couldn’t read it from this device’s storage."
            action={{ label: 'Try again', onPress: retryLoad }}
          />
        )}
      </Screen>
    );
  }
  if (!progress) return <LoadingScreen />;

  const session: WeaveSession = {
    pattern,
    steps,
    progress,
    updateProgress: (applyChange) => updateProgress((latest) => ({ ...applyChange(fitProgress(latest)), stepHashes })),
  };
  const viewProps: WeaveViewProps = {
    session,
    hasWatermark,
    onBack,
    notice: hasSaveError ? (
      <Notice
        tone="danger"
        message="Your progress isn’t saved yet. This device may be out of space."
        action={{ label: 'Try again', onPress: retrySave }}
      />
    ) : (
      notice
    ),
  };
  return (
    <Screen width="full">
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isFinished && !isReviewing ? (
        <FinishView {...viewProps} onReview={() => setIsReviewing(true)} />
      ) : (
        <StepView {...viewProps} />
      )}
    </Screen>
  );
}
