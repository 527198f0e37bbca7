import { type ReactNode, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/chip';
import { Slider } from '@/components/slider';
import { Text } from '@/components/text';
import type { Editor } from '@/domain/editor/types';
import { getGridBounds } from '@/domain/grid/positions';
import { DEFAULT_REFERENCE_TRANSFORM } from '@/domain/pattern/create-pattern';
import type { Pattern, ReferenceTransform } from '@/domain/pattern/types';
import type { ImageSize } from '@/domain/photo/image';
import { getCoverTransform } from '@/domain/photo/reference';
import { formatNumber } from '@/domain/text';
import { SPACING } from '@/lib/theme';

const MIN_SCALE = 0.25;
/** As a multiple of the scale that covers the grid. */
const MAX_COVER_RATIO = 4;
/** The size slider is logarithmic. */
const STEPS_PER_DOUBLING = 50;

function convertScaleToStep(scale: number): number {
  return Math.round(Math.log2(scale / MIN_SCALE) * STEPS_PER_DOUBLING);
}

function convertStepToScale(step: number): number {
  return MIN_SCALE * 2 ** (step / STEPS_PER_DOUBLING);
}

function formatPercentage(fraction: number): string {
  return `${formatNumber(Math.round(fraction * 100))}%`;
}

interface ReferenceAdjustmentsProps {
  editor: Editor;
  photoSize: ImageSize;
  /** Runs after the photo has returned to the grid's center. */
  onCenter: () => void;
}

export function ReferenceAdjustments({ editor, photoSize, onCenter }: ReferenceAdjustmentsProps): ReactNode {
  const opacity = useStore(editor.store, (state) => state.pattern.referenceOpacity);
  const transform = useStore(editor.store, (state) => state.pattern.referenceTransform);
  const layout = useStore(editor.store, (state) => state.layout);
  const coverTransform = getCoverTransform(getGridBounds(layout), photoSize);
  const componentId = useId();
  const [releaseCount, setReleaseCount] = useState(0);

  /** The changes up to the next release of a slider are one undo step. */
  function applySliderChange<Field extends keyof Pattern>(field: Field, value: Pattern[Field]): void {
    editor.applyEdit((pattern) => ({ ...pattern, [field]: value }), `${field}:${componentId}:${releaseCount}`);
  }

  function handleRelease(): void {
    setReleaseCount((count) => count + 1);
  }

  function centerPhoto(referenceTransform: ReferenceTransform): void {
    editor.applyEdit((pattern) => ({ ...pattern, referenceTransform }));
    onCenter();
  }

  return (
    <View>
      <View style={styles.sliders}>
        <View style={styles.fill}>
          <Slider
            label="Opacity"
            valueText={formatPercentage(opacity)}
            value={Math.round(opacity * 100)}
            min={0}
            max={100}
            onChange={(percentage) => applySliderChange('referenceOpacity', percentage / 100)}
            onRelease={handleRelease}
          />
        </View>
        <View style={styles.fill}>
          <Slider
            label="Size"
            valueText={formatPercentage(transform.scale)}
            value={convertScaleToStep(transform.scale)}
            min={0}
            max={convertScaleToStep(coverTransform.scale * MAX_COVER_RATIO)}
            onChange={(step) =>
              applySliderChange('referenceTransform', { ...transform, scale: convertStepToScale(step) })
            }
            onRelease={handleRelease}
          />
        </View>
      </View>
      <View style={styles.position}>
        <Text variant="caption" color="textMuted" style={styles.fill}>
          {opacity > 0 ? 'Drag on the chart to move the photo.' : 'The photo is hidden.'}
        </Text>
        <Chip label="Fill grid" onPress={() => centerPhoto(coverTransform)} />
        <Chip label="Reset" onPress={() => centerPhoto(DEFAULT_REFERENCE_TRANSFORM)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sliders: { flexDirection: 'row', gap: SPACING.card, paddingTop: SPACING.tiny },
  position: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  fill: { flex: 1 },
});
