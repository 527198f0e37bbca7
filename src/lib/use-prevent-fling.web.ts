import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';

/** After a fast swipe, Chromium runs an invisible fling despite `touch-action: none`, and drops the tap that stops it. */
export function usePreventFling(viewRef: RefObject<View | null>): void {
  useEffect(() => {
    const element: unknown = viewRef.current;
    if (!(element instanceof HTMLElement)) return undefined;
    const listener = (event: TouchEvent): void => {
      event.preventDefault();
      // Gesture Handler reads pointer events, so the responder system need not process each move again.
      event.stopPropagation();
    };
    element.addEventListener('touchmove', listener, { passive: false });
    return () => element.removeEventListener('touchmove', listener);
  }, [viewRef]);
}
