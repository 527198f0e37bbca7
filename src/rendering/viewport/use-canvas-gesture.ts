import { useMemo } from 'react';
import { Gesture, type GestureTouchEvent, type ManualGesture, PointerType } from 'react-native-gesture-handler';
import { Easing, type SharedValue, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  IDLE_TOUCH_STATE,
  type TouchAction,
  type TouchState,
  type TouchTransition,
  trackTouchesCancelled,
  trackTouchesDown,
  trackTouchesMove,
  trackTouchesUp,
} from './touch-tracker';
import type { ViewportController } from './use-viewport';
import { clampViewport, type ScreenPoint, transformViewport, type Viewport } from './viewport';

const FLING_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };
/** An ease-out cubic starts at three times its mean velocity. */
const FLING_PROJECTION_MS = FLING_TIMING.duration / 3;
const MAX_FLING_DELAY_MS = 40;
const MIN_SAMPLE_INTERVAL_MS = 16;

export interface CanvasInput {
  /** Which pointer draws. Any other pans. */
  drawingPointer: 'any' | 'stylus' | 'none';
  /** A worklet. A drawing pointer that starts where it returns true pans instead. */
  isInPanArea?: (point: ScreenPoint, viewport: Viewport) => boolean;
  /** Runs on the JavaScript thread for drawing and taps, with the viewport at the time of the event. */
  onAction?: (action: TouchAction, viewport: Viewport) => void;
}

interface GestureContext extends CanvasInput, Pick<ViewportController, 'viewport' | 'frame'> {
  isPanKeyPressed: SharedValue<boolean>;
  isMotionReduced: boolean;
  touchState: SharedValue<TouchState>;
  /** In points a millisecond, with the time of the last sample. */
  velocity: SharedValue<{ x: number; y: number; time: number }>;
}

function createGesture(context: GestureContext): ManualGesture {
  const { viewport, frame, isPanKeyPressed, isMotionReduced, touchState, velocity } = context;
  const { drawingPointer, isInPanArea, onAction } = context;

  const applyTransition = ({ state, action }: TouchTransition): void => {
    'worklet';
    touchState.set(state);
    if (!action) return;
    const time = Date.now();
    const elapsedMs = time - velocity.get().time;
    if (action.type === 'transform') {
      const { source, target, zoomFactor } = action;
      const intervalMs = Math.max(elapsedMs, MIN_SAMPLE_INTERVAL_MS);
      velocity.set({
        x: (velocity.get().x + (target.screenX - source.screenX) / intervalMs) / 2,
        y: (velocity.get().y + (target.screenY - source.screenY) / intervalMs) / 2,
        time,
      });
      viewport.set(transformViewport(frame, viewport.get(), source, target, zoomFactor));
    } else if (action.type === 'transformEnd') {
      if (isMotionReduced || elapsedMs > MAX_FLING_DELAY_MS) return;
      const { x, y, scale } = viewport.get();
      const target = {
        x: x + velocity.get().x * FLING_PROJECTION_MS,
        y: y + velocity.get().y * FLING_PROJECTION_MS,
        scale,
      };
      viewport.set(withTiming(clampViewport(frame, target), FLING_TIMING));
    } else if (onAction) {
      scheduleOnRN(onAction, action, viewport.get());
    }
  };

  const getSingleTouchMode = ({ pointerType, changedTouches }: GestureTouchEvent): TouchState['mode'] => {
    'worklet';
    if (drawingPointer === 'none' || isPanKeyPressed.get()) return 'transform';
    if (changedTouches.some(({ x, y }) => isInPanArea?.({ screenX: x, screenY: y }, viewport.get())))
      return 'transform';
    if (pointerType === PointerType.STYLUS) return 'stylusDraw';
    return drawingPointer === 'any' || pointerType === PointerType.MOUSE ? 'draw' : 'transform';
  };

  return Gesture.Manual()
    .withTestId('canvas')
    .shouldCancelWhenOutside(false)
    .onTouchesDown((event) => {
      'worklet';
      // Assigning a plain value stops a running fling.
      viewport.set({ ...viewport.get() });
      velocity.set({ x: 0, y: 0, time: Date.now() });
      applyTransition(trackTouchesDown(touchState.get(), event.changedTouches, getSingleTouchMode(event), Date.now()));
    })
    .onTouchesMove((event, manager) => {
      'worklet';
      manager.activate();
      applyTransition(trackTouchesMove(touchState.get(), event.changedTouches));
    })
    .onTouchesUp((event, manager) => {
      'worklet';
      applyTransition(trackTouchesUp(touchState.get(), event.changedTouches, Date.now()));
      if (event.numberOfTouches === 0) manager.end();
    })
    .onTouchesCancelled((_event, manager) => {
      'worklet';
      if (touchState.get().mode === 'idle') return;
      applyTransition(trackTouchesCancelled(touchState.get()));
      manager.fail();
    });
}

/** Pans and zooms on the UI thread, and forwards drawing and taps. */
export function useCanvasGesture(
  { viewport, frame }: ViewportController,
  { drawingPointer, isInPanArea, onAction }: CanvasInput,
  isPanKeyPressed: SharedValue<boolean>,
): ManualGesture {
  const isMotionReduced = useReducedMotion();
  const touchState = useSharedValue(IDLE_TOUCH_STATE);
  const velocity = useSharedValue({ x: 0, y: 0, time: 0 });
  return useMemo(
    () =>
      createGesture({
        viewport,
        frame,
        drawingPointer,
        isInPanArea,
        onAction,
        isPanKeyPressed,
        isMotionReduced,
        touchState,
        velocity,
      }),
    [viewport, frame, drawingPointer, isInPanArea, onAction, isPanKeyPressed, isMotionReduced, touchState, velocity],
  );
}
