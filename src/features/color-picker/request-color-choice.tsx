import { FlatList, StyleSheet } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { ListRow } from '@/components/list-row';
import { requestValue } from '@/components/overlays/overlay-store';
import type { Color } from '@/domain/color/types';

interface ColorChoiceRequest {
  title: string;
  message: string;
  colors: readonly Color[];
}

/** Resolves to the chosen one of `colors`, or to null if the user dismisses the sheet. */
export function requestColorChoice({ colors, ...text }: ColorChoiceRequest): Promise<Color | null> {
  return requestValue<Color>('sheet', {
    ...text,
    isScrollable: false,
    renderContent: (submitValue) => (
      <FlatList
        data={colors}
        keyExtractor={(color) => String(color.index)}
        style={styles.list}
        renderItem={({ item: color }) => (
          <ListRow
            role="button"
            label={color.name}
            detail={color.productCode ?? undefined}
            leading={<BeadSwatch hex={color.hex} symbol={color.symbol} />}
            onPress={() => submitValue(color)}
          />
        )}
      />
    ),
  });
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
});
