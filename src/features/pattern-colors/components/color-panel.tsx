import { type ReactNode, useDeferredValue } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import { Card, Divider } from '@/components/card';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles } from '@/components/use-theme';
import { type ColorTotal, listColorTotals, sumColorTotals } from '@/domain/color/color-totals';
import type { Editor } from '@/domain/editor/types';
import { formatCount } from '@/domain/text';
import { useScaledHeight } from '@/features/color-picker';
import { ColorTotalRow, type ColorTotalRowProps, formatColorTotal } from '@/features/counts';
import { RADIUS, SPACING } from '@/lib/theme';

import { promptEditColor, selectOrEditColor } from '../color-commands';
import { useScrollToItem } from '../use-scroll-to-item';
import { ColorListButtons } from './color-list-buttons';

const ROW_HEIGHT = 62;

interface PanelRowProps extends ColorTotalRowProps {
  editor: Editor;
  height: number;
  isSelected: boolean;
  hasDivider: boolean;
}

function PanelRow({
  editor,
  height,
  isSelected,
  hasDivider,
  color,
  beadCount,
  grams,
  maxBeadCount,
}: PanelRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, { height }]}>
      <Touchable
        role="radio"
        label={formatColorTotal({ color, beadCount })}
        isSelected={isSelected}
        onPress={() => selectOrEditColor(editor, color)}
        onLongPress={() => promptEditColor(editor, color)}
        style={[styles.option, isSelected && styles.selected]}
      >
        <ColorTotalRow color={color} beadCount={beadCount} grams={grams} maxBeadCount={maxBeadCount} maxNameLines={1} />
      </Touchable>
      <View style={styles.divider}>{hasDivider && <Divider />}</View>
    </View>
  );
}

/** The side card of the wide editor. It counts committed edits only, in a render that yields to drawing. */
export function ColorPanel({ editor }: { editor: Editor }): ReactNode {
  const styles = useStyles();
  const rowHeight = useScaledHeight(ROW_HEIGHT);
  const pattern = useDeferredValue(useStore(editor.store, (state) => state.pattern));
  const colorIndex = useStore(editor.store, (state) => state.colorIndex);
  const totals = listColorTotals(pattern);
  const selectedItemIndex = pattern.colors.findIndex((color) => color.index === colorIndex);
  const scrollProps = useScrollToItem<ColorTotal>({
    itemIndex: selectedItemIndex,
    itemLength: rowHeight,
    isHorizontal: false,
  });
  const maxBeadCount = Math.max(...totals.map((total) => total.beadCount));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text role="heading" aria-level={2} variant="subheading">
            Colors
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {formatCount(sumColorTotals(totals).beadCount, 'bead')}
          </Text>
        </View>
        <ColorListButtons editor={editor} />
      </View>
      <View role="radiogroup" aria-label="Colors" style={styles.colors}>
        <FlatList
          {...scrollProps}
          data={totals}
          keyExtractor={({ color }) => String(color.index)}
          windowSize={5}
          contentContainerStyle={styles.content}
          renderItem={({ item: { color, beadCount, grams }, index }) => (
            <PanelRow
              editor={editor}
              color={color}
              beadCount={beadCount}
              grams={grams}
              maxBeadCount={maxBeadCount}
              height={rowHeight}
              isSelected={index === selectedItemIndex}
              hasDivider={index !== selectedItemIndex && index !== selectedItemIndex - 1 && index < totals.length - 1}
            />
          )}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flex: 1, padding: 0 },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.card,
    paddingRight: SPACING.small,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.small,
  },
  colors: { flex: 1, overflow: 'hidden', borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  content: { paddingBottom: SPACING.small },
  row: { paddingHorizontal: SPACING.small },
  option: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.accentMuted, borderColor: colors.accentBorder },
  divider: { height: 1, paddingHorizontal: SPACING.gap },
}));
