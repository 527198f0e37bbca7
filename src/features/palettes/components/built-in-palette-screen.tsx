import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { Button } from '@/components/button';
import { Divider } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { WEB_TAB_INDEX } from '@/components/tab-index';
import { Text } from '@/components/text';
import type { Palette } from '@/domain/color/types';
import { formatCount } from '@/domain/text';
import { SPACING } from '@/lib/theme';
import { useDatabase } from '@/services/database-context';

import { showSaveFailure } from '../api';
import { duplicatePalette } from '../palette-actions';
import { PaletteLayout } from './palette-layout';

export function BuiltInPaletteScreen({ palette }: { palette: Palette }): ReactNode {
  const database = useDatabase();
  const [isCopying, setIsCopying] = useState(false);

  async function copyPalette(): Promise<void> {
    setIsCopying(true);
    await duplicatePalette(database, palette).catch(showSaveFailure);
    setIsCopying(false);
  }

  return (
    <Screen width="wide">
      <ScreenHeader title={palette.name} subtitle={`Built in · ${formatCount(palette.colors.length, 'color')}`} />
      <PaletteLayout
        colors={palette.colors}
        footer={<Button label="Copy to edit" icon={Copy} isBusy={isCopying} onPress={() => void copyPalette()} />}
      >
        <FlatList
          data={palette.colors}
          keyExtractor={(color) => String(color.index)}
          windowSize={5}
          tabIndex={WEB_TAB_INDEX}
          contentContainerStyle={styles.content}
          ItemSeparatorComponent={Divider}
          renderItem={({ item: color }) => (
            <ListRow label={color.name} leading={<BeadSwatch hex={color.hex} symbol={color.symbol} />}>
              <Text variant="caption" color="textMuted">
                {color.hex}
              </Text>
            </ListRow>
          )}
        />
      </PaletteLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.tiny },
});
