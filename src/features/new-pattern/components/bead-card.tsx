import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { ListCard, ListRow } from '@/components/list-row';
import { sampleColors } from '@/domain/color/palette-sample';
import { requestPalette } from '@/features/palettes';
import { SIZE } from '@/lib/theme';

import type { NewPatternForm } from '../use-new-pattern-form';
import { BeadShapeRow, BeadSizeRow, GridTypeRow, RowOffsetRow } from './stitch-setting-rows';

const SWATCH_COUNT = 5;

/** The beads, their colors and how they are packed. */
export function BeadCard({ form }: { form: NewPatternForm }): ReactNode {
  const { settings, palette, designId } = form.values;

  async function choosePalette(): Promise<void> {
    const choice = await requestPalette('Palette');
    if (choice) form.changePalette(choice);
  }

  return (
    <ListCard>
      <BeadShapeRow settings={settings} onChange={form.changeSettings} />
      <BeadSizeRow settings={settings} onChange={form.changeSettings} />
      {designId === null && (
        <ListRow label="Palette" value={palette.name} onPress={() => void choosePalette()}>
          <View style={styles.swatches}>
            {sampleColors(palette.colors, SWATCH_COUNT).map(({ index, hex }) => (
              <BeadSwatch key={index} hex={hex} size={SIZE.iconSmall} />
            ))}
          </View>
        </ListRow>
      )}
      <RowOffsetRow settings={settings} onChange={form.changeSettings} />
      <GridTypeRow settings={settings} onChange={form.changeSettings} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row' },
});
