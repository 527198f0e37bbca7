import { type ReactNode, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/icon-button';
import { TIMING } from '@/lib/motion';
import type { ViewportController } from '@/rendering/viewport/use-viewport';
import { clampViewport, getFitScale, type Viewport } from '@/rendering/viewport/viewport';

import { ACTIONS } from '../actions';

/** A scale within this factor of the fitted one counts as fitted. */
const FIT_TOLERANCE = 1.05;

interface FitButtonProps {
  controller: ViewportController;
  style: StyleProp<ViewStyle>;
}

/** Shows the whole chart. A second press returns to the view before the first. */
export function FitButton({ controller: { viewport, frame, fitContent }, style }: FitButtonProps): ReactNode {
  const zoomedViewportRef = useRef<Viewport>(null);

  function toggleFit(): void {
    const isZoomedIn = viewport.get().scale > getFitScale(frame) * FIT_TOLERANCE;
    if (isZoomedIn || !zoomedViewportRef.current) {
      zoomedViewportRef.current = isZoomedIn ? { ...viewport.get() } : null;
      fitContent();
    } else {
      viewport.set(withTiming(clampViewport(frame, zoomedViewportRef.current), TIMING.long));
      zoomedViewportRef.current = null;
    }
  }

  return (
    <IconButton variant="raised" icon={ACTIONS.fit.icon} label={ACTIONS.fit.label} onPress={toggleFit} style={style} />
  );
}
