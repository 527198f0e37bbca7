import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { clampNumber } from '@/domain/math';

import type { ViewportController } from './use-viewport';
import { transformViewport } from './viewport';

const ZOOM_PER_PIXEL = 0.01;
/** Bounds one notch of a mouse wheel, which reports far larger deltas than a trackpad. */
const MAX_ZOOM_DELTA = 25;

/** The wheel pans. With Control or Command, which a trackpad pinch also reports, it zooms. Space turns a drag into a pan. */
export function useDesktopNavigation(
  viewRef: RefObject<View | null>,
  { viewport, frame }: ViewportController,
  isPanKeyPressed: SharedValue<boolean>,
): void {
  useEffect(() => {
    const element: unknown = viewRef.current;
    if (!(element instanceof HTMLElement)) return undefined;

    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const source = { screenX: event.clientX - left, screenY: event.clientY - top };
      if (event.ctrlKey || event.metaKey) {
        const zoomFactor = Math.exp(-clampNumber(event.deltaY, -MAX_ZOOM_DELTA, MAX_ZOOM_DELTA) * ZOOM_PER_PIXEL);
        viewport.set(transformViewport(frame, viewport.get(), source, source, zoomFactor));
      } else {
        const [deltaX, deltaY] =
          event.shiftKey && event.deltaX === 0 ? [event.deltaY, 0] : [event.deltaX, event.deltaY];
        const target = { screenX: source.screenX - deltaX, screenY: source.screenY - deltaY };
        viewport.set(transformViewport(frame, viewport.get(), source, target, 1));
      }
    };

    const setPanKeyPressed = (isPressed: boolean): void => {
      isPanKeyPressed.set(isPressed);
      element.style.cursor = isPressed ? 'grab' : '';
    };

    // Space belongs to the focused control unless the pointer is over the canvas.
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key !== ' ' || event.target instanceof HTMLInputElement) return;
      setPanKeyPressed(true);
      if (!element.matches(':hover')) return;
      event.preventDefault();
      event.stopPropagation();
    };

    const abortController = new AbortController();
    const options = { signal: abortController.signal, capture: true, passive: false };
    element.addEventListener('wheel', handleWheel, options);
    window.addEventListener('keydown', handleKeyDown, options);
    window.addEventListener('keyup', () => setPanKeyPressed(false), options);
    window.addEventListener('blur', () => setPanKeyPressed(false), { signal: abortController.signal });
    return () => abortController.abort();
  }, [viewRef, viewport, frame, isPanKeyPressed]);
}
