import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { showWriteFailure } from '@/components/overlays/dialog';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { SwitchRow } from '@/components/switch-row';
import { TextField } from '@/components/text-field';
import { MAX_GRID_SIZE, MAX_NAME_LENGTH } from '@/domain/pattern/types';
import type { ConversionOptions, ConversionSource } from '@/domain/photo/convert-photo';
import { planPhotoGrid } from '@/domain/photo/photo-grid';
import { SPACING } from '@/lib/theme';
import { useDatabase } from '@/services/database-context';

import { addPhotoPattern, type PhotoImport } from '../api';
import { runConversion, useLiveConversion } from '../conversion';
import { DEFAULT_PATTERN_NAME, hasValidNumbers, type ImportSettings, resolveOptions } from '../settings';
import { BeadPreview } from './bead-preview';
import { OptionCards } from './option-cards';
import { SizeNotice } from './size-notice';
import { StepLayout } from './step-layout';

const CONTROLS_FLEX = 1.15;

interface SettingsStepProps extends PhotoImport {
  source: ConversionSource;
  onChange: (change: Partial<ImportSettings>) => void;
  onBack: () => void;
  onCreated: (patternId: string) => void;
}

export function SettingsStep({
  photo,
  crop,
  settings,
  source,
  onChange,
  onBack,
  onCreated,
}: SettingsStepProps): ReactNode {
  const database = useDatabase();
  const { chosenOptions } = settings;
  const options = useMemo(() => resolveOptions(source.image, chosenOptions), [source, chosenOptions]);
  const gridSize = hasValidNumbers(options) ? planPhotoGrid(source.image, options) : null;
  const canConvert = gridSize !== null && gridSize.height <= MAX_GRID_SIZE;
  const conversion = useLiveConversion(source, canConvert ? options : null);
  const currentPattern = conversion.status === 'current' ? conversion.pattern : null;
  const isEmpty = currentPattern?.colors.length === 0;

  const creation = useMutation({
    async mutationFn() {
      const pattern = currentPattern ?? (await runConversion(source, options));
      return addPhotoPattern(database, pattern, { photo, crop, settings });
    },
    onSuccess: (patternId) => patternId !== null && onCreated(patternId),
    onError: () => showWriteFailure('The pattern wasn’t saved'),
  });

  function changeOptions(change: Partial<ConversionOptions>): void {
    onChange({ chosenOptions: { ...chosenOptions, ...change } });
  }

  return (
    <StepLayout
      title="Beads and colors"
      subtitle="Step 3 of 3"
      onBack={onBack}
      picture={<BeadPreview {...conversion} />}
      controlsFlex={CONTROLS_FLEX}
    >
      <ScreenScroll>
        <OptionCards options={options} gridSize={gridSize} conversion={conversion} onChange={changeOptions} />
        <Card style={styles.nameCard}>
          <TextField
            label="Name"
            placeholder={DEFAULT_PATTERN_NAME}
            value={settings.name}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            onChangeText={(name) => onChange({ name })}
          />
          <SwitchRow
            label="Keep photo as reference"
            detail="Under the grid, for touching up"
            value={settings.keepsReference}
            onChange={(keepsReference) => onChange({ keepsReference })}
          />
        </Card>
      </ScreenScroll>
      <ScreenFooter>
        {gridSize && (
          <SizeNotice
            imageSize={source.image}
            options={options}
            onChangeWidth={(width) => changeOptions({ width })}
            onCrop={onBack}
          />
        )}
        {isEmpty && (
          <Notice
            tone="warning"
            message="This part of the picture is transparent, so it has no beads."
            action={{ label: 'Crop again', onPress: onBack }}
          />
        )}
        {conversion.status === 'failed' && (
          <Notice tone="danger" message="The preview couldn’t be made. Try a smaller width." />
        )}
        <Button
          label="Create pattern"
          isDisabled={!canConvert || isEmpty}
          isBusy={creation.isPending}
          onPress={() => creation.mutate()}
        />
      </ScreenFooter>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  nameCard: { gap: SPACING.tiny, padding: SPACING.gutter, paddingBottom: SPACING.tiny },
});
