import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/text';
import { createStyles } from '@/components/use-theme';
import type { Draft, Editor, EditorState } from '@/domain/editor/types';
import { formatCount } from '@/domain/text';
import { RADIUS, SHADOW, SPACING } from '@/lib/theme';

function formatMeasurement({ measurement }: Draft): string | null {
  if (!measurement) return null;
  const size = `${measurement.columnCount} × ${measurement.rowCount}`;
  return measurement.beadCount === undefined ? size : `${formatCount(measurement.beadCount, 'bead')} · ${size}`;
}

function formatOutsideCount({ floating }: EditorState): string | null {
  return floating?.outsideCount ? `${formatCount(floating.outsideCount, 'bead')} won’t fit and will be left out` : null;
}

/** The size of the shape being dragged, or the beads that a moved selection is about to lose. */
export function CanvasReadout({ editor }: { editor: Editor }): ReactNode {
  const styles = useStyles();
  const measurementText = useStore(editor.draftStore, formatMeasurement);
  const outsideText = useStore(editor.store, formatOutsideCount);
  const text = measurementText ?? outsideText;
  if (text === null) return null;
  return (
    <View style={styles.readout}>
      <Text role="status" weight="medium" color="textInverse" align="center">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  readout: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
    boxShadow: SHADOW.resting,
    pointerEvents: 'none',
  },
}));
