import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { BEAD_RECT, BeadGradient, HIGHLIGHT_RECT } from '@/components/bead-swatch';
import { useTheme } from '@/components/use-theme';
import { getSampleColor, type SampleSize } from '@/domain/color/palette-sample';
import type { Color } from '@/domain/color/types';
import type { Cell } from '@/domain/pattern/types';

const CELL_WIDTH = BEAD_RECT.width + 2 * BEAD_RECT.x;
const CELL_HEIGHT = BEAD_RECT.height + 2 * BEAD_RECT.y;

function getCellTop({ row, column }: Cell): number {
  return (row + (column % 2) / 2) * CELL_HEIGHT;
}

function formatRectPath({ x, y, width, height, rx }: typeof BEAD_RECT, cell: Cell): string {
  const [edgeX, edgeY, arc] = [width - 2 * rx, height - 2 * rx, `a${rx} ${rx} 0 0 1`];
  return (
    `M${cell.column * CELL_WIDTH + x + rx} ${getCellTop(cell) + y}h${edgeX}${arc} ${rx} ${rx}v${edgeY}` +
    `${arc} ${-rx} ${rx}h${-edgeX}${arc} ${-rx} ${-rx}v${-edgeY}${arc} ${rx} ${-rx}z`
  );
}

/** Joins the beads that share a key into one path, so that a sample needs few native views. */
function groupBeadPaths<Key>(cells: readonly Cell[], getKey: (cell: Cell) => Key): [Key, string][] {
  const paths = new Map<Key, string>();
  for (const cell of cells) {
    const key = getKey(cell);
    paths.set(key, (paths.get(key) ?? '') + formatRectPath(BEAD_RECT, cell));
  }
  return [...paths];
}

/** Peyote woven in `colors`, cropped to fill its parent. Without colors it shows empty cells. */
export function PaletteSample({ colors, size }: { colors: readonly Color[]; size: SampleSize }): ReactNode {
  const theme = useTheme();
  const gradientId = useId();
  const { columnCount, rowCount } = size;
  const cells = Array.from({ length: columnCount * rowCount }, (_, index) => ({
    row: Math.floor(index / columnCount),
    column: index % columnCount,
  }));
  // The crop hides the stepped top and bottom edges, and centers the motif on an even number of columns.
  const left = columnCount % 2 === 0 ? CELL_WIDTH : 0;
  const viewBox = [left, CELL_HEIGHT / 2, columnCount * CELL_WIDTH - left, (rowCount - 1) * CELL_HEIGHT].join(' ');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.surfaceMuted }]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
        {colors.length > 0 && (
          <>
            <BeadGradient id={gradientId} />
            {groupBeadPaths(cells, (cell) => getSampleColor(colors, size, cell).hex).map(([hex, path]) => (
              <Path key={hex} d={path} fill={hex} />
            ))}
            {groupBeadPaths(cells, getCellTop).map(([top, path]) => (
              <Path key={top} d={path} fill={`url(#${gradientId})`} />
            ))}
            <Path
              d={cells.map((cell) => formatRectPath(HIGHLIGHT_RECT, cell)).join('')}
              fill="white"
              fillOpacity={0.4}
            />
          </>
        )}
        <Path
          d={cells.map((cell) => formatRectPath(BEAD_RECT, cell)).join('')}
          fill="none"
          stroke={theme.colors.text}
          strokeOpacity={0.18}
          strokeWidth={4}
        />
      </Svg>
    </View>
  );
}
