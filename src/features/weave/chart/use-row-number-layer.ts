import type { SkCanvas } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { useTheme } from '@/components/use-theme';
import { listRowLabels, type RowLabel } from '@/domain/weave/step-labels';
import type { WeaveStep } from '@/domain/weave/types';
import { SPACING } from '@/lib/theme';
import { type CanvasLayer, drawWithPaint } from '@/rendering/canvas/canvas-layer';
import { drawNumbers, type NumberLabel } from '@/rendering/grid/draw-numbers';
import {
  DIGIT_HEIGHT,
  LABEL_INTERVALS,
  LABEL_MARGIN,
  MIN_ROW_LABEL_SPACING,
  RULER_WIDTH,
} from '@/rendering/grid/use-ruler-layer';
import { useRulerFont } from '@/rendering/typefaces';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

const BAND_WIDTH = RULER_WIDTH + SPACING.tiny;

/** Numbers the working rows along the chart's left edge, with that of `currentStep` in the accent color. */
export function useRowNumberLayer(
  steps: WeaveStep[],
  currentStep: WeaveStep,
  rowPitch: number,
  { viewport, size, frame }: ViewportController,
): CanvasLayer {
  const { accentText, surface, textMuted } = useTheme().colors;
  const font = useRulerFont();
  const labels = useMemo(() => listRowLabels(steps), [steps]);
  const currentNumber = currentStep.kind === 'row' ? currentStep.number : null;
  const contentLeft = frame.content.x;

  return useMemo(() => {
    const currentLabel = labels.find((label) => label.number === currentNumber);
    const labelPitch = rowPitch * (labels.length > 1 ? labels[1].centerRow - labels[0].centerRow : 1);
    const drawLayer = (canvas: SkCanvas): void => {
      'worklet';
      if (!font) return;
      const { x, y, scale } = viewport.get();
      const right = Math.max(x + contentLeft * scale - SPACING.tiny, BAND_WIDTH) - LABEL_MARGIN;
      const interval = LABEL_INTERVALS.find((count) => count * labelPitch * scale >= MIN_ROW_LABEL_SPACING) ?? Infinity;
      const getCenterY = (label: RowLabel): number => y + label.centerRow * rowPitch * scale;
      const layoutLabel = (label: RowLabel): NumberLabel => ({
        number: label.number,
        x: right,
        y: getCenterY(label) + DIGIT_HEIGHT / 2,
        anchor: 'end',
      });
      const currentY = currentLabel ? getCenterY(currentLabel) : Infinity;
      const visibleLabels = labels.filter((label) => {
        const centerY = getCenterY(label);
        const hasRoom = Math.abs(centerY - currentY) >= 2 * DIGIT_HEIGHT;
        return label.number % interval === 0 && centerY > 0 && centerY < size.height && hasRoom;
      });

      drawWithPaint({ color: surface }, (paint) => {
        canvas.drawRect({ x: 0, y: 0, width: BAND_WIDTH, height: size.height }, paint);
      });
      drawNumbers(canvas, font, visibleLabels.map(layoutLabel), textMuted);
      if (currentLabel) drawNumbers(canvas, font, [layoutLabel(currentLabel)], accentText);
    };
    return { drawLayer, inputs: [viewport] };
  }, [labels, currentNumber, rowPitch, contentLeft, font, viewport, size, accentText, surface, textMuted]);
}
