import Link from 'lucide-react-native/icons/link-2';
import Unlink from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles } from '@/components/use-theme';
import type { Editor } from '@/domain/editor/types';
import type { GridPoint } from '@/domain/grid/positions';
import type { Cell } from '@/domain/pattern/types';
import type { StrandEnd } from '@/domain/pendant/anchors';
import type { HandlePlacement } from '@/domain/pendant/handle-placement';
import { applyOpacity, RADIUS, SHADOW } from '@/lib/theme';
import type { ViewportController } from '@/rendering/viewport/use-viewport';
import { convertToScreenPoint } from '@/rendering/viewport/viewport';

import { openHandleMenu } from '../handle-menu';
import { END_LABELS } from '../labels';
import { getRestCenter, HANDLE_SIZE, useHandleDrag } from '../use-handle-drag';

const LINE_WIDTH = 1.5;
/** The bead under a dragged handle shows through it. */
const DRAGGED_OPACITY = 0.55;
const DOT_SIZE = 9;
/** The leader line is scaled from this length, because a transform needs no layout pass. */
const LEADER_BASE_LENGTH = 100;
const MAX_LABEL_FONT_SCALE = 1.2;

interface LoopHandleProps {
  editor: Editor;
  controller: ViewportController;
  end: StrandEnd;
  anchor: Cell | null;
  tip: GridPoint;
  placement: HandlePlacement;
}

export function LoopHandle({
  editor,
  controller: { viewport },
  end,
  anchor,
  tip,
  placement,
}: LoopHandleProps): ReactNode {
  const styles = useStyles();
  const { gesture, dragCenter, hasDragged } = useHandleDrag(editor, end, placement, viewport);
  const handleStyle = useAnimatedStyle(() => {
    const { screenX, screenY } = dragCenter.get() ?? getRestCenter(placement, viewport.get());
    return {
      opacity: dragCenter.get() ? DRAGGED_OPACITY : 1,
      transform: [{ translateX: screenX }, { translateY: screenY }],
    };
  });
  const tipStyle = useAnimatedStyle(() => {
    const { screenX, screenY } = convertToScreenPoint(viewport.get(), tip);
    return { opacity: dragCenter.get() ? 0 : 1, transform: [{ translateX: screenX }, { translateY: screenY }] };
  });
  const leaderStyle = useAnimatedStyle(() => {
    const start = convertToScreenPoint(viewport.get(), tip);
    const center = getRestCenter(placement, viewport.get());
    const [deltaX, deltaY] = [center.screenX - start.screenX, center.screenY - start.screenY];
    return {
      opacity: dragCenter.get() ? 0 : 1,
      transform: [
        { translateX: start.screenX + deltaX / 2 },
        { translateY: start.screenY + deltaY / 2 },
        { rotate: `${Math.atan2(deltaY, deltaX)}rad` },
        { scaleX: Math.hypot(deltaX, deltaY) / LEADER_BASE_LENGTH },
      ],
    };
  });

  function handlePress(): void {
    if (!hasDragged.get()) openHandleMenu(editor, end);
    hasDragged.set(false);
  }

  const position = anchor ? `on row ${anchor.row + 1}, bead ${anchor.column + 1}` : 'loose';
  return (
    <>
      <Animated.View style={[styles.leader, leaderStyle]} />
      <Animated.View style={[styles.tip, tipStyle]} />
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.handle, handleStyle]}>
          <Touchable
            label={`${END_LABELS[end]} handle, ${position}`}
            onPress={handlePress}
            style={[styles.disc, anchor && styles.attached]}
          >
            <Icon icon={anchor ? Link : Unlink} color="accentText" />
            <Text variant="tiny" color="accentText" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {END_LABELS[end]}
            </Text>
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

/** Centers a box on the overlay's origin, from where a transform moves it. */
function centerBox(width: number, height: number): Record<'left' | 'top' | 'width' | 'height', number> {
  return { left: -width / 2, top: -height / 2, width, height };
}

const useStyles = createStyles(({ colors }) => ({
  leader: {
    ...centerBox(LEADER_BASE_LENGTH, LINE_WIDTH),
    position: 'absolute',
    backgroundColor: applyOpacity(colors.accent, 0.7),
    pointerEvents: 'none',
  },
  tip: {
    ...centerBox(DOT_SIZE, DOT_SIZE),
    position: 'absolute',
    borderRadius: RADIUS.round,
    borderWidth: LINE_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  handle: { ...centerBox(HANDLE_SIZE, HANDLE_SIZE), position: 'absolute', borderRadius: RADIUS.round },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: LINE_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.resting,
  },
  attached: { borderStyle: 'solid', backgroundColor: colors.accentMuted },
}));
