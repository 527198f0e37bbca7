import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { Button } from '@/components/button';
import { Divider } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { SwitchRow } from '@/components/switch-row';
import { findMatchingColor } from '@/domain/color/color-list';
import type { PaletteImport } from '@/domain/color/pattern-color-edits';
import { type Color, MAX_COLOR_COUNT } from '@/domain/color/types';
import { formatCount } from '@/domain/text';
import { SPACING } from '@/lib/theme';

import type { PaletteChoice } from './palette-choice-list';

/** A larger palette is a range to choose from, so it opens with nothing selected. */
const MAX_PRESELECTED_COUNT = 24;

interface PaletteImportFormProps {
  palette: PaletteChoice;
  existingColors: readonly Color[];
  /** Those of `existingColors` that must stay. The form offers to replace the others. */
  usedColors: readonly Color[];
  onSubmit: (paletteImport: PaletteImport) => void;
}

export function PaletteImportForm({
  palette,
  existingColors,
  usedColors,
  onSubmit,
}: PaletteImportFormProps): ReactNode {
  const [selectedColors, setSelectedColors] = useState(
    palette.colors.length <= MAX_PRESELECTED_COUNT ? palette.colors : [],
  );
  const [replacesUnusedColors, setReplacesUnusedColors] = useState(false);
  const keptColors = replacesUnusedColors ? usedColors : existingColors;
  const missingColors = palette.colors.filter((color) => !findMatchingColor(keptColors, color));
  const addedColors = missingColors.filter((color) => selectedColors.includes(color));
  const excessCount = keptColors.length + addedColors.length - MAX_COLOR_COUNT;

  function toggleColor(color: Color): void {
    setSelectedColors((colors) =>
      colors.includes(color) ? colors.filter((other) => other !== color) : [...colors, color],
    );
  }

  return (
    <>
      <FlatList
        data={palette.colors}
        keyExtractor={(color) => String(color.index)}
        style={styles.list}
        ListHeaderComponent={
          usedColors.length < existingColors.length ? (
            <>
              <SwitchRow
                label="Replace unused colors"
                detail={`Removes ${formatCount(existingColors.length - usedColors.length, 'color')} with no beads`}
                value={replacesUnusedColors}
                onChange={setReplacesUnusedColors}
              />
              <Divider />
            </>
          ) : null
        }
        renderItem={({ item: color }) => {
          const isMissing = missingColors.includes(color);
          const isSelected = addedColors.includes(color);
          return (
            <ListRow
              role="checkbox"
              label={color.name}
              detail={isMissing ? (color.productCode ?? undefined) : 'Already added'}
              leading={<BeadSwatch hex={color.hex} />}
              isSelected={isSelected}
              isDisabled={!isMissing}
              onPress={() => toggleColor(color)}
            >
              {isMissing && (
                <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accentText' : 'borderStrong'} />
              )}
            </ListRow>
          );
        }}
      />
      {excessCount > 0 && (
        <Notice tone="warning" message={`The limit is ${MAX_COLOR_COUNT} colors. Choose ${excessCount} fewer.`} />
      )}
      <View style={styles.footer}>
        <Button
          variant="plain"
          label={addedColors.length > 0 ? 'Select none' : 'Select all'}
          isDisabled={missingColors.length === 0}
          onPress={() => setSelectedColors(addedColors.length > 0 ? [] : palette.colors)}
        />
        <Button
          label={addedColors.length > 0 ? `Add ${formatCount(addedColors.length, 'color')}` : 'Add colors'}
          isDisabled={addedColors.length === 0 || excessCount > 0}
          onPress={() => onSubmit({ paletteId: palette.id, colors: addedColors, replacesUnusedColors })}
          style={styles.submitButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  footer: { flexDirection: 'row', gap: SPACING.small },
  submitButton: { flex: 1 },
});
