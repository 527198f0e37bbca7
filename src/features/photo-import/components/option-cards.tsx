import ImageIcon from 'lucide-react-native/icons/image';
import PaletteIcon from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { ListCard, ListRow } from '@/components/list-row';
import { openMenu } from '@/components/overlays/menu';
import { Stepper } from '@/components/stepper';
import { SwitchRow } from '@/components/switch-row';
import { sampleColors } from '@/domain/color/palette-sample';
import { resolveGridSettings } from '@/domain/pattern/grid-settings';
import { gridSizeSchema } from '@/domain/pattern/schema';
import { MAX_GRID_SIZE } from '@/domain/pattern/types';
import {
  colorCountSchema,
  type ConversionOptions,
  MAX_PHOTO_COLOR_COUNT,
  MIN_PHOTO_COLOR_COUNT,
} from '@/domain/photo/convert-photo';
import type { GridSize } from '@/domain/plans/limits';
import { formatNumber } from '@/domain/text';
import { findErrorMessage } from '@/domain/validation';
import { BeadShapeRow, BeadSizeRow, StitchRow } from '@/features/new-pattern';
import { requestPalette } from '@/features/palettes';
import { SIZE } from '@/lib/theme';

import type { LiveConversion } from '../conversion';

const SWATCH_COUNT = 5;

interface OptionCardsProps {
  options: ConversionOptions;
  /** Null while a typed number is invalid. */
  gridSize: GridSize | null;
  conversion: LiveConversion;
  onChange: (change: Partial<ConversionOptions>) => void;
}

function PaletteRow({ options: { palette }, conversion, onChange }: Omit<OptionCardsProps, 'gridSize'>): ReactNode {
  async function choosePalette(): Promise<void> {
    const choice = await requestPalette('Match a palette');
    if (choice) onChange({ palette: choice });
  }

  function openPaletteMenu(): void {
    openMenu('Palette', [
      {
        label: 'Photo’s colors',
        detail: 'Closest to the picture',
        icon: ImageIcon,
        isSelected: palette === null,
        onPress: () => onChange({ palette: null }),
      },
      {
        label: 'Match a palette',
        detail: palette?.name ?? 'Use only the beads that you have',
        icon: PaletteIcon,
        isSelected: palette !== null,
        onPress: () => void choosePalette(),
      },
    ]);
  }

  return (
    <ListRow label="Palette" value={palette?.name ?? 'Photo’s colors'} onPress={openPaletteMenu}>
      <View style={styles.swatches}>
        {sampleColors(conversion.pattern?.colors ?? [], SWATCH_COUNT).map(({ index, hex }) => (
          <BeadSwatch key={index} hex={hex} size={SIZE.iconSmall} />
        ))}
      </View>
    </ListRow>
  );
}

/** Explains why the result has fewer colors than were asked for. */
function describeColorCount({ colorCount, palette }: ConversionOptions, { pattern, status }: LiveConversion): string {
  const usedCount = status === 'current' && pattern ? pattern.colors.length : colorCount;
  if (usedCount === colorCount) return `From ${MIN_PHOTO_COLOR_COUNT} to ${MAX_PHOTO_COLOR_COUNT}`;
  return palette ? `${usedCount} matched` : `${usedCount} needed`;
}

export function OptionCards({ options, gridSize, conversion, onChange }: OptionCardsProps): ReactNode {
  const beadSettings = { ...options, ...resolveGridSettings({}, { stitch: options.stitch }) };
  const changeWidth = (width: number): void => onChange({ width });
  const changeColorCount = (colorCount: number): void => onChange({ colorCount });
  return (
    <>
      <ListCard>
        <ListRow
          label="Width"
          detail={gridSize ? `${gridSize.width} × ${formatNumber(gridSize.height)} beads` : undefined}
          error={findErrorMessage(gridSizeSchema, options.width)}
        >
          <Stepper
            label="Width"
            value={options.width}
            min={1}
            max={MAX_GRID_SIZE}
            onChange={changeWidth}
            onInvalidInput={changeWidth}
          />
        </ListRow>
        <ListRow
          label="Colors"
          detail={describeColorCount(options, conversion)}
          error={findErrorMessage(colorCountSchema, options.colorCount)}
        >
          <Stepper
            label="Colors"
            value={options.colorCount}
            min={MIN_PHOTO_COLOR_COUNT}
            max={MAX_PHOTO_COLOR_COUNT}
            onChange={changeColorCount}
            onInvalidInput={changeColorCount}
          />
        </ListRow>
        <PaletteRow options={options} conversion={conversion} onChange={onChange} />
        <StitchRow settings={beadSettings} onChange={onChange} />
        <SwitchRow
          label="Clean up"
          detail="Removes lone beads and barely used colors"
          value={options.hasCleanup}
          onChange={(hasCleanup) => onChange({ hasCleanup })}
        />
      </ListCard>
      <ListCard>
        <BeadShapeRow settings={beadSettings} onChange={onChange} />
        <BeadSizeRow settings={beadSettings} onChange={onChange} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row' },
});
