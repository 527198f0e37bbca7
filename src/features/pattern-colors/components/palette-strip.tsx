import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import { BeadSwatch } from '@/components/bead-swatch';
import { FloatingBar } from '@/components/card';
import { createStyles } from '@/components/use-theme';
import type { Color } from '@/domain/color/types';
import type { Editor } from '@/domain/editor/types';
import { RoundOption } from '@/features/color-picker';
import { RADIUS, SIZE } from '@/lib/theme';

import { promptEditColor, selectOrEditColor } from '../color-commands';
import { useScrollToItem } from '../use-scroll-to-item';
import { ColorListButtons } from './color-list-buttons';

const SWATCH_SIZE = 28;
const SELECTED_SWATCH_SIZE = 30;
const INITIAL_ITEM_COUNT = 20;

/** If the colors overflow, the last visible one is cut in half, which shows that the strip scrolls. */
function getItemWidth(stripWidth: number, colorCount: number): number {
  const capacity = stripWidth / SIZE.target;
  return capacity < 1 || colorCount <= capacity ? SIZE.target : stripWidth / (Math.round(capacity) - 0.5);
}

/** The floating bar of colors in the phone editor. */
export function PaletteStrip({ editor }: { editor: Editor }): ReactNode {
  const styles = useStyles();
  const colors = useStore(editor.store, (state) => state.pattern.colors);
  const colorIndex = useStore(editor.store, (state) => state.colorIndex);
  const selectedItemIndex = colors.findIndex((color) => color.index === colorIndex);
  const [stripWidth, setStripWidth] = useState(0);
  const itemWidth = getItemWidth(stripWidth, colors.length);
  const scrollProps = useScrollToItem<Color>({
    itemIndex: selectedItemIndex,
    itemLength: itemWidth,
    isHorizontal: true,
  });
  return (
    <FloatingBar style={styles.bar}>
      <View
        role="radiogroup"
        aria-label="Colors"
        onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
        style={styles.colors}
      >
        <FlatList
          {...scrollProps}
          data={colors}
          keyExtractor={(color) => String(color.index)}
          initialNumToRender={INITIAL_ITEM_COUNT}
          windowSize={7}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item: color }) => (
            <RoundOption
              label={color.name}
              isSelected={color.index === colorIndex}
              onPress={() => selectOrEditColor(editor, color)}
              onLongPress={() => promptEditColor(editor, color)}
              style={{ marginHorizontal: (itemWidth - SIZE.target) / 2 }}
            >
              <BeadSwatch
                hex={color.hex}
                symbol={color.symbol}
                size={color.index === colorIndex ? SELECTED_SWATCH_SIZE : SWATCH_SIZE}
              />
            </RoundOption>
          )}
        />
      </View>
      <View style={styles.divider} />
      <ColorListButtons editor={editor} />
    </FloatingBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { width: '100%', height: SIZE.floatingBar },
  colors: {
    flex: 1,
    height: SIZE.target,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.round,
    borderBottomLeftRadius: RADIUS.round,
  },
  divider: { width: 1, height: SELECTED_SWATCH_SIZE, backgroundColor: colors.border },
}));
