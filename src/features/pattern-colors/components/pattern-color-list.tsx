import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import ListX from 'lucide-react-native/icons/list-x';
import Plus from 'lucide-react-native/icons/plus';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/chip';
import { createStyles } from '@/components/use-theme';
import { useWindowClass } from '@/components/use-window-class';
import { moveColor } from '@/domain/color/pattern-color-edits';
import type { Editor } from '@/domain/editor/types';
import { countBeads } from '@/domain/pattern/count-beads';
import { formatCount } from '@/domain/text';
import { SortableColorList } from '@/features/color-picker';
import { SPACING } from '@/lib/theme';
import { useDatabase } from '@/services/database-context';

import { listColorActions, promptAddColor, promptEditColor, selectColor } from '../color-commands';
import { promptImportColors, promptSaveAsPalette, pruneColors } from '../palette-commands';

interface PatternColorListProps {
  editor: Editor;
  /** Runs after the user picks a color to draw with. */
  onSelect: () => void;
}

export function PatternColorList({ editor, onSelect }: PatternColorListProps): ReactNode {
  const styles = useStyles();
  const database = useDatabase();
  const actionStyle = useWindowClass().isShort ? styles.rowAction : styles.gridAction;
  const pattern = useStore(editor.store, (state) => state.pattern);
  const beadCounts = countBeads(pattern);
  const hasRemovableColors = pattern.colors.length > Math.max(beadCounts.size, 1);
  return (
    <>
      <View style={styles.list}>
        <SortableColorList
          colors={pattern.colors}
          getDetail={({ index }) => {
            const beadCount = beadCounts.get(index);
            return beadCount === undefined ? 'Not used' : formatCount(beadCount, 'bead');
          }}
          listActions={(color) => listColorActions(editor, color)}
          onEdit={(color) => promptEditColor(editor, color)}
          onPress={(color) => {
            selectColor(editor, color);
            onSelect();
          }}
          onMove={(source, target) => editor.applyEdit((current) => moveColor(current, source, target))}
        />
      </View>
      <View style={styles.actions}>
        <Chip label="New color" icon={Plus} onPress={() => promptAddColor(editor)} style={actionStyle} />
        <Chip
          label="From a palette"
          icon={SwatchBook}
          onPress={() => void promptImportColors(editor)}
          style={actionStyle}
        />
        <Chip
          label="Remove unused"
          icon={ListX}
          isDisabled={!hasRemovableColors}
          onPress={() => pruneColors(editor)}
          style={actionStyle}
        />
        <Chip
          label="Save as palette"
          icon={BookmarkPlus}
          onPress={() => void promptSaveAsPalette(editor, database)}
          style={actionStyle}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flexShrink: 1, marginHorizontal: -SPACING.card, borderBottomWidth: 1, borderColor: colors.border },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  rowAction: { flexGrow: 1 },
  gridAction: { flexGrow: 1, flexBasis: '45%' },
}));
