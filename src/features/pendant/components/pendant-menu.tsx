import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import DockBottom from 'lucide-react-native/icons/panel-bottom-close';
import DockTop from 'lucide-react-native/icons/panel-top-close';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles } from '@/components/use-theme';
import type { Editor } from '@/domain/editor/types';
import { MAX_PENDANT_BEAD_COUNT } from '@/domain/pattern/types';
import { STRAND_ENDS, type StrandEnd } from '@/domain/pendant/anchors';
import { addStrandBead, getStrandKind, removeStrandBead } from '@/domain/pendant/strand-edits';
import { formatCount } from '@/domain/text';
import { playHaptic } from '@/lib/haptics';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';

import { END_LABELS, STRAND_KIND_LABELS } from '../labels';
import { selectStrandBead, usePendantPreferences, useSelectedBead } from '../store';

/** Six full-size targets share a 360 pt screen, so the labels between them cannot grow much. */
const MAX_FONT_SCALE = 1.1;

interface EndControlsProps {
  editor: Editor;
  end: StrandEnd;
  style: StyleProp<ViewStyle>;
}

function EndControls({ editor, end, style }: EndControlsProps): ReactNode {
  const styles = useStyles();
  const beadCount = useStore(editor.store, (state) => state.pattern.pendantBeads.length);
  const selectedBead = useSelectedBead(editor);

  function addBead(): void {
    playHaptic('selection');
    editor.applyEdit((pattern) => addStrandBead(pattern, end, editor.store.getState().colorIndex));
    if (selectedBead) selectStrandBead(end === 'start' ? 0 : beadCount);
  }

  function removeBead(): void {
    playHaptic('selection');
    editor.applyEdit((pattern) => removeStrandBead(pattern, end));
    if (selectedBead && end === 'start') selectStrandBead(Math.max(selectedBead.position - 1, 0));
  }

  return (
    <View style={[styles.end, style]}>
      <IconButton
        icon={Minus}
        label={`Remove a bead at the ${end}`}
        isDisabled={beadCount === 0}
        onPress={removeBead}
      />
      <View aria-hidden style={styles.endLabel}>
        <Text variant="caption" weight="medium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {END_LABELS[end]}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        label={`Add a bead at the ${end}`}
        isDisabled={beadCount === MAX_PENDANT_BEAD_COUNT}
        onPress={addBead}
      />
    </View>
  );
}

/** Adds and removes beads at both ends of the strand, and opens `BeadSettings`. */
export function PendantMenu({ editor, isVertical = false }: { editor: Editor; isVertical?: boolean }): ReactNode {
  const styles = useStyles();
  const isAtTop = usePendantPreferences((preferences) => preferences.menuEdge === 'top');
  const kindLabel = useStore(editor.store, (state) => STRAND_KIND_LABELS[getStrandKind(state.pattern.pendantAnchors)]);
  const beadCount = useStore(editor.store, (state) => state.pattern.pendantBeads.length);
  const selectedBead = useSelectedBead(editor);
  const otherEdge = isAtTop ? 'bottom' : 'top';
  return (
    <Card role="toolbar" aria-label="Pendant menu" style={[styles.menu, !isVertical && styles.horizontalMenu]}>
      <Touchable
        role="checkbox"
        label={`${kindLabel} of ${formatCount(beadCount, 'bead')}: colors and sizes`}
        isSelected={selectedBead !== undefined}
        isDisabled={beadCount === 0}
        onPress={() => selectStrandBead(selectedBead ? null : 0)}
        style={[styles.title, !isVertical && styles.horizontalTitle]}
      >
        <View style={styles.titleRow}>
          <Text
            weight="semibold"
            color={selectedBead ? 'accentText' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {kindLabel}
          </Text>
          <Icon icon={ChevronRight} size={SIZE.iconSmall} color="textMuted" />
        </View>
        <Text variant="tiny" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatCount(beadCount, 'bead')}
        </Text>
      </Touchable>
      {STRAND_ENDS.map((end) => (
        <EndControls key={end} editor={editor} end={end} style={!isVertical && styles.horizontalEnd} />
      ))}
      <IconButton
        icon={isAtTop ? DockBottom : DockTop}
        color="textMuted"
        label={`Move the menu to the ${otherEdge}`}
        onPress={() => usePendantPreferences.setState({ menuEdge: otherEdge })}
        style={isVertical ? styles.verticalDock : styles.horizontalDock}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  menu: { gap: SPACING.tiny, padding: SPACING.tiny },
  horizontalMenu: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxFormWidth,
    flexDirection: 'row',
    borderRadius: SIZE.floatingBar / 2,
  },
  title: { minHeight: SIZE.target, justifyContent: 'center', paddingLeft: SPACING.gap },
  horizontalTitle: { flexGrow: 1, flexBasis: 86 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  end: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceMuted,
  },
  horizontalEnd: { flexGrow: 2, flexBasis: 96, maxWidth: 3 * SIZE.target },
  endLabel: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  verticalDock: { alignSelf: 'center', marginVertical: -SPACING.tiny },
  horizontalDock: { marginLeft: -SPACING.tiny },
}));
