import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { BeadSwatch } from '@/components/bead-swatch';
import { Text } from '@/components/text';
import { useTheme } from '@/components/use-theme';
import { SHADES_PER_RAMP } from '@/domain/color/bead-shades';
import { PHOTO_PALETTE } from '@/domain/color/built-in-palettes';
import { getSymbolPath, SYMBOL_BOX_SIZE, SYMBOLS } from '@/domain/color/symbols';
import type { Color } from '@/domain/color/types';
import { SIZE, SPACING } from '@/lib/theme';

import { RoundOption } from './round-option';

/** Every panel of the color form has this height, so that switching panels does not resize the sheet. */
export const PANEL_HEIGHT = SHADES_PER_RAMP * SIZE.target;
const SYMBOL_ROW_COUNT = SHADES_PER_RAMP - 1;

interface ChoiceGridProps<Item> {
  label: string;
  items: readonly Item[];
  rowCount: number;
  renderItem: (item: Item) => ReactNode;
}

/** Fills columns of `rowCount` items, which scroll sideways to the edges of the sheet. */
function ChoiceGrid<Item>({ label, items, rowCount, renderItem }: ChoiceGridProps<Item>): ReactNode {
  const columns = Array.from({ length: Math.ceil(items.length / rowCount) }, (_, column) =>
    items.slice(column * rowCount, (column + 1) * rowCount),
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      <FlatList
        horizontal
        data={columns}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.columns}
        renderItem={({ item: columnItems }) => <View>{columnItems.map(renderItem)}</View>}
      />
    </View>
  );
}

export function ShadeGrid({ hex, onSelect }: { hex: string; onSelect: (hex: string) => void }): ReactNode {
  return (
    <ChoiceGrid
      label="Bead shades"
      items={PHOTO_PALETTE.colors}
      rowCount={SHADES_PER_RAMP}
      renderItem={(shade) => (
        <RoundOption
          key={shade.index}
          label={shade.name}
          isSelected={shade.hex === hex}
          onPress={() => onSelect(shade.hex)}
        >
          <BeadSwatch hex={shade.hex} />
        </RoundOption>
      )}
    />
  );
}

interface SymbolGridProps {
  symbol: string;
  otherColors: readonly Color[];
  onSelect: (symbol: string) => void;
}

export function SymbolGrid({ symbol: selectedSymbol, otherColors, onSelect }: SymbolGridProps): ReactNode {
  const { colors } = useTheme();
  const colorsBySymbol = new Map(otherColors.map((color) => [color.symbol, color]));
  const displacedColor = colorsBySymbol.get(selectedSymbol);

  function renderSymbol(symbol: string): ReactNode {
    const color = colorsBySymbol.get(symbol);
    return (
      <RoundOption
        key={symbol}
        label={color ? `Symbol ${symbol}, used by ${color.name}` : `Symbol ${symbol}`}
        isSelected={symbol === selectedSymbol}
        onPress={() => onSelect(symbol)}
      >
        {color ? (
          <BeadSwatch hex={color.hex} symbol={symbol} />
        ) : (
          <Svg width={SIZE.icon} height={SIZE.icon} viewBox={`0 0 ${SYMBOL_BOX_SIZE} ${SYMBOL_BOX_SIZE}`}>
            <Path d={getSymbolPath(symbol)} fill={colors.text} />
          </Svg>
        )}
      </RoundOption>
    );
  }

  return (
    <View style={styles.symbolPanel}>
      <ChoiceGrid label="Symbols" items={SYMBOLS} rowCount={SYMBOL_ROW_COUNT} renderItem={renderSymbol} />
      <Text role="status" variant="caption" color={displacedColor ? 'warning' : 'textMuted'} align="center">
        {displacedColor
          ? `${displacedColor.name} has this symbol now, and will get another.`
          : 'The symbol marks this color on printed charts.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACING.card },
  columns: { paddingHorizontal: SPACING.gutter },
  symbolPanel: { minHeight: PANEL_HEIGHT, gap: SPACING.small },
});
