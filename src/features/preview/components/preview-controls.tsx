import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FloatingBar } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { SegmentedControl } from '@/components/segmented-control';
import { createStyles } from '@/components/use-theme';
import { RADIUS, SPACING } from '@/lib/theme';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

import { BACKGROUNDS, selectBackground, useBackground } from '../backgrounds';

const BACKGROUND_OPTIONS = BACKGROUNDS.map((value) => ({ value, label: value.label }));
const ZOOM_STEP = 2;

export function PreviewControls({ controller }: { controller: ViewportController }): ReactNode {
  const styles = useStyles();
  const background = useBackground();
  return (
    <View style={styles.row}>
      <View style={styles.backgroundPicker}>
        <SegmentedControl
          label="Background"
          options={BACKGROUND_OPTIONS}
          value={background}
          onChange={selectBackground}
        />
      </View>
      <FloatingBar style={styles.zoomBar}>
        <IconButton icon={ZoomIn} label="Zoom in" onPress={() => controller.zoomBy(ZOOM_STEP)} />
        <IconButton icon={Scan} label="Fit to screen" onPress={controller.fitContent} />
      </FloatingBar>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', justifyContent: 'flex-end', gap: SPACING.small },
  backgroundPicker: {
    flexGrow: 1,
    borderRadius: RADIUS.control + 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  zoomBar: { padding: 0 },
}));
