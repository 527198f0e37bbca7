import type { GridLayout } from '@/domain/grid/grid-layout';
import type { GridRect } from '@/domain/grid/positions';
import { placeHandles } from '@/domain/pendant/handle-placement';
import type { StrandGeometry } from '@/domain/pendant/strand-geometry';
import { SPACING } from '@/lib/theme';

import { HANDLE_SIZE } from './use-handle-drag';

/** A handle with its leader line, in points. */
const HANDLE_INSET = HANDLE_SIZE + SPACING.section;
/** About the height of a handle at the zoom that a pendant opens with. */
const HANDLE_ROW_COUNT = 3;

/** Returns the points that the view needs above and below `content` for the handles that extend past it. */
export function getHandleInsets(
  layout: GridLayout,
  strand: StrandGeometry | null,
  content: GridRect,
): { top: number; bottom: number } {
  const placements = strand ? Object.values(placeHandles(layout, strand)) : [];
  const minY = content.y + HANDLE_ROW_COUNT * layout.rowPitch;
  const maxY = content.y + content.height - HANDLE_ROW_COUNT * layout.rowPitch;
  return {
    top: placements.some(({ corner, direction }) => direction.y < 0 && corner.y < minY) ? HANDLE_INSET : 0,
    bottom: placements.some(({ corner, direction }) => direction.y > 0 && corner.y > maxY) ? HANDLE_INSET : 0,
  };
}
