import { router } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PIECE_TYPE_LABELS } from '@/domain/pattern/labels';
import { PIECE_TYPES } from '@/domain/pattern/types';
import { listDesigns } from '@/domain/presets/designs';
import { SPACING } from '@/lib/theme';

import type { NewPatternForm } from '../use-new-pattern-form';
import { ActionTile, DesignTile } from './picture-tile';

export function PresetPicker({
  form,
  isSingleRow = false,
}: {
  form: NewPatternForm;
  isSingleRow?: boolean;
}): ReactNode {
  const { settings, designId } = form.values;
  const tiles = [
    ...PIECE_TYPES.map((pieceType) => {
      const [firstDesign] = listDesigns(pieceType);
      return (
        <DesignTile
          key={pieceType}
          label={PIECE_TYPE_LABELS[pieceType]}
          designId={firstDesign.id}
          isSelected={pieceType === settings.pieceType}
          onPress={() => form.selectTemplate({ pieceType, designId: designId === null ? null : firstDesign.id })}
        />
      );
    }),
    <ActionTile key="photo" label="From photo" icon={ImagePlus} onPress={() => router.navigate('/photo-import')} />,
  ];
  const rows = isSingleRow ? [tiles] : [tiles.slice(0, tiles.length / 2), tiles.slice(tiles.length / 2)];
  return (
    <View role="radiogroup" aria-label="Piece" style={styles.rows}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function DesignPicker({ form }: { form: NewPatternForm }): ReactNode {
  return (
    <View role="radiogroup" aria-label="Designs" style={styles.row}>
      {listDesigns(form.values.settings.pieceType).map(({ id, name, pieceType }) => (
        <DesignTile
          key={id}
          label={name}
          designId={id}
          isSelected={id === form.values.designId}
          onPress={() => form.selectTemplate({ pieceType, designId: id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.small },
  row: { flexDirection: 'row', gap: SPACING.small },
});
