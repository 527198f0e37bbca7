import { useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import type { GridRect } from '@/domain/grid/positions';
import { TIMING } from '@/lib/motion';

import {
  adaptViewport,
  clampViewport,
  fitViewport,
  frameRect,
  getClearCenter,
  transformViewport,
  type Viewport,
  type ViewportFrame,
} from './viewport';

export interface CanvasInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

interface ViewportOptions {
  content: GridRect;
  /** Points at each edge of the canvas that rulers or controls cover. */
  insets: CanvasInsets;
  maxScale: number;
  /** Defaults to fitting the content. */
  getInitialViewport?: (frame: ViewportFrame) => Viewport;
  /** When this turns false, the view returns to where it was when this turned true. */
  isTemporary?: boolean;
}

export interface ViewportController {
  /** On a phone, `get` on the JavaScript thread misses a recent `set`, so derive a new value with `modify`. */
  viewport: SharedValue<Viewport>;
  frame: ViewportFrame;
  /** Zero until the canvas has been measured. */
  size: { width: number; height: number };
  handleLayout: (event: LayoutChangeEvent) => void;
  fitContent: () => void;
  showRect: (rect: GridRect) => void;
  zoomBy: (zoomFactor: number) => void;
}

export function useViewport({
  content,
  insets,
  maxScale,
  getInitialViewport = fitViewport,
  isTemporary = false,
}: ViewportOptions): ViewportController {
  const viewport = useSharedValue<Viewport>({ x: 0, y: 0, scale: 1 });
  const [size, setSize] = useState({ width: 0, height: 0 });
  const previousFrame = useRef<ViewportFrame>(null);
  const savedView = useRef<{ frame: ViewportFrame; viewport: Viewport }>(null);
  const { top, right, bottom, left } = insets;
  const { x, y, width, height } = content;
  const frame = useMemo(
    () => ({
      content: { x, y, width, height },
      clearArea: {
        left,
        top,
        width: Math.max(size.width - left - right, 1),
        height: Math.max(size.height - top - bottom, 1),
      },
      maxScale,
    }),
    [x, y, width, height, top, right, bottom, left, size, maxScale],
  );

  const applyFrame = useEffectEvent(() => {
    if (size.width === 0) return;
    const previous = previousFrame.current;
    const saved = savedView.current;
    if (saved && !isTemporary) {
      // `frame.clearArea` still excludes the closed panel, until the next layout event.
      const restoredFrame = { ...frame, clearArea: saved.frame.clearArea };
      const hasSameWidth = frame.content.width === saved.frame.content.width;
      viewport.set(hasSameWidth ? clampViewport(restoredFrame, saved.viewport) : getInitialViewport(restoredFrame));
      previousFrame.current = restoredFrame;
      savedView.current = null;
      return;
    }
    if (isTemporary && previous && !saved) savedView.current = { frame: previous, viewport: { ...viewport.get() } };
    previousFrame.current = frame;
    if (!previous) {
      viewport.set(getInitialViewport(frame));
      return;
    }
    viewport.modify((current) => {
      'worklet';
      return adaptViewport(previous, frame, current);
    });
  });
  useLayoutEffect(() => applyFrame(), [frame, isTemporary]);

  return useMemo(() => {
    const center = getClearCenter(frame);
    return {
      viewport,
      frame,
      size,
      handleLayout({ nativeEvent: { layout } }) {
        // A browser reports a size of zero while another screen covers this one.
        const isChanged = layout.width !== size.width || layout.height !== size.height;
        if (layout.width > 0 && layout.height > 0 && isChanged) setSize({ width: layout.width, height: layout.height });
      },
      fitContent: () => viewport.set(withTiming(fitViewport(frame), TIMING.long)),
      showRect: (rect) =>
        viewport.modify(({ scale }) => {
          'worklet';
          return withTiming(frameRect(frame, rect, scale), TIMING.long);
        }),
      zoomBy: (zoomFactor) =>
        viewport.modify((current) => {
          'worklet';
          return withTiming(transformViewport(frame, current, center, center, zoomFactor), TIMING.long);
        }),
    };
  }, [viewport, frame, size]);
}
