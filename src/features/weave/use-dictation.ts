import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/overlays/toast';
import { formatClosingUtterance, formatUtterance, getPauseDuration } from '@/domain/weave/dictation';
import type { WeaveStep } from '@/domain/weave/types';
import { speakText } from '@/lib/speech';

import { useWeaveSettings } from './store';

type DictationStatus = 'off' | 'playing' | 'paused';

export interface Dictation {
  status: DictationStatus;
  setStatus: (status: DictationStatus) => void;
  repeatRun: () => void;
}

interface DictationOptions {
  step: WeaveStep;
  runIndex: number;
  getColorName: (colorIndex: number) => string;
  /** False while a sheet or another screen covers the weaving screen. */
  isEnabled: boolean;
  onNextRun: () => void;
}

/** Speaks the current run, waits for its beads and calls `onNextRun`. After the last run it waits for the next step. */
export function useDictation({ step, runIndex, getColorName, isEnabled, onNextRun }: DictationOptions): Dictation {
  const [status, setStatus] = useState<DictationStatus>('off');
  const [repeatCount, setRepeatCount] = useState(0);
  const isSpeaking = isEnabled && status === 'playing';
  const utterance = formatUtterance(step, runIndex, getColorName);
  const advanceRun = useEffectEvent(onNextRun);

  useEffect(() => {
    if (!isSpeaking) return undefined;
    let pauseTimer: ReturnType<typeof setTimeout> | undefined;
    let stopClosingUtterance: (() => void) | undefined;

    const handleError = (): void => {
      setStatus('paused');
      showToast('This device can’t read aloud. Check its text-to-speech settings.');
    };
    const finishRun = (): void => {
      if (runIndex < step.runs.length - 1) advanceRun();
      else stopClosingUtterance = speakText(formatClosingUtterance(step), { onError: handleError });
    };
    const startPause = (): void => {
      const run = step.runs.at(runIndex);
      if (run) pauseTimer = setTimeout(finishRun, getPauseDuration(run, useWeaveSettings.getState().pace));
    };

    const stopUtterance = speakText(utterance, { onDone: startPause, onError: handleError });
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setStatus('paused');
    });
    return () => {
      subscription.remove();
      clearTimeout(pauseTimer);
      stopUtterance();
      stopClosingUtterance?.();
    };
  }, [isSpeaking, utterance, step, runIndex, repeatCount]);

  return {
    status,
    setStatus,
    repeatRun() {
      setStatus('playing');
      setRepeatCount(repeatCount + 1);
    },
  };
}
