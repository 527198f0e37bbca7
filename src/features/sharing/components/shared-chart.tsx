import CaseUpper from 'lucide-react-native/icons/case-upper';
import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, FloatingBar } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { useTheme } from '@/components/use-theme';
import { Watermark } from '@/components/watermark';
import { buildGridLayout } from '@/domain/grid/grid-layout';
import type { Pattern } from '@/domain/pattern/types';
import { RADIUS, SPACING } from '@/lib/theme';
import { useGridLayer } from '@/rendering/grid/use-grid-layer';
import { useGridViewport } from '@/rendering/grid/use-grid-viewport';
import { RULER_HEIGHT, RULER_WIDTH, useRulerLayer } from '@/rendering/grid/use-ruler-layer';
import { ZoomableCanvas } from '@/rendering/viewport/zoomable-canvas';

const INSETS = { top: RULER_HEIGHT + SPACING.small, right: RULER_WIDTH, bottom: SPACING.gutter, left: RULER_WIDTH };

/** The read-only chart, which pans and zooms. */
export function SharedChart({ pattern, hasWatermark }: { pattern: Pattern; hasWatermark: boolean }): ReactNode {
  const [hasSymbols, setHasSymbols] = useState(false);
  const layout = useMemo(() => buildGridLayout(pattern), [pattern]);
  const controller = useGridViewport(layout, INSETS);
  const gridLayer = useGridLayer({ pattern, layout, viewport: controller.viewport, hasSymbols });
  const rulerLayer = useRulerLayer(layout, controller, useTheme().colors.surface);
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <ZoomableCanvas
          label={`Chart, ${pattern.width} by ${pattern.height} beads`}
          controller={controller}
          layers={[gridLayer, rulerLayer]}
        />
      </View>
      <FloatingBar style={styles.controls}>
        <IconButton
          role="switch"
          icon={CaseUpper}
          label="Symbols"
          isSelected={hasSymbols}
          onPress={() => setHasSymbols(!hasSymbols)}
        />
        <IconButton icon={Maximize} label="Show the whole chart" onPress={controller.fitContent} />
      </FloatingBar>
      {hasWatermark && <Watermark />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  content: { flex: 1, borderRadius: RADIUS.card - 1, overflow: 'hidden' },
  controls: { position: 'absolute', right: SPACING.small, top: INSETS.top, flexDirection: 'column', padding: 0 },
});
