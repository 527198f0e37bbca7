import { useEffect, useEffectEvent, useRef } from 'react';
import { withTiming } from 'react-native-reanimated';

import { clampNumber } from '@/domain/math';
import { getBoundsWithStrand, type StrandGeometry } from '@/domain/pendant/strand-geometry';
import { TIMING } from '@/lib/motion';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

/** Returns the nearest offset at which a span lies inside an area. A span that cannot fit stays where it is. */
function clampOffset(offset: number, start: number, length: number, areaStart: number, areaLength: number): number {
  'worklet';
  return length > areaLength ? offset : clampNumber(offset, areaStart - start, areaStart + areaLength - start - length);
}

/** Pans just far enough to keep the strand in view when an edit moves or lengthens it. */
export function useFollowStrand(geometry: StrandGeometry, { viewport, frame }: ViewportController): void {
  const { x, y, width, height } = getBoundsWithStrand({ ...geometry.tips.start, width: 0, height: 0 }, geometry.beads);
  const isFirstLayout = useRef(true);
  const revealStrand = useEffectEvent(() => {
    const { clearArea } = frame;
    viewport.modify((current) => {
      'worklet';
      const { scale } = current;
      const target = {
        x: clampOffset(current.x, x * scale, width * scale, clearArea.left, clearArea.width),
        y: clampOffset(current.y, y * scale, height * scale, clearArea.top, clearArea.height),
        scale,
      };
      return withTiming(target, TIMING.long);
    });
  });
  useEffect(() => {
    if (!isFirstLayout.current) revealStrand();
    isFirstLayout.current = false;
  }, [x, y, width, height]);
}
