import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { BUILT_IN_PALETTES } from '@/domain/color/built-in-palettes';
import { sampleColors } from '@/domain/color/palette-sample';
import type { Palette } from '@/domain/color/types';
import { formatCount } from '@/domain/text';
import { SIZE, SPACING } from '@/lib/theme';

import { usePaletteRecords } from '../api';

const SWATCH_COUNT = 8;

export interface PaletteChoice extends Palette {
  id: string;
}

export function PaletteChoiceList({ onSelect }: { onSelect: (palette: PaletteChoice) => void }): ReactNode {
  const { data: records = [], isPending, isError, refetch } = usePaletteRecords();
  if (isPending) return <Skeleton style={styles.skeleton} />;
  const userPalettes = records
    .map(({ id, document }) => ({ id, ...document }))
    .filter(({ colors }) => colors.length > 0);
  const sections = [
    { key: 'Yours', data: userPalettes },
    { key: 'Built in', data: BUILT_IN_PALETTES },
  ];
  return (
    <>
      {isError && (
        <Notice
          tone="danger"
          message="Your own palettes didn’t load."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={(palette) => palette.id}
        initialNumToRender={2 * BUILT_IN_PALETTES.length}
        stickySectionHeadersEnabled={false}
        style={styles.list}
        renderSectionHeader={({ section }) => (
          <Text role="heading" aria-level={3} variant="label" style={styles.sectionTitle}>
            {section.key}
          </Text>
        )}
        renderItem={({ item: palette }) => (
          <ListRow
            role="button"
            label={palette.name}
            detail={formatCount(palette.colors.length, 'color')}
            onPress={() => onSelect(palette)}
          >
            <View style={styles.swatches}>
              {sampleColors(palette.colors, SWATCH_COUNT).map((color) => (
                <BeadSwatch key={color.index} hex={color.hex} size={SIZE.iconLarge} />
              ))}
            </View>
          </ListRow>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, height: BUILT_IN_PALETTES.length * SIZE.row },
  list: { flexShrink: 1 },
  sectionTitle: { paddingTop: SPACING.gap, paddingBottom: SPACING.tiny },
  swatches: { flexDirection: 'row' },
});
