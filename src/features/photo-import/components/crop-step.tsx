import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { createStyles } from '@/components/use-theme';
import { createCrop, type Crop } from '@/domain/photo/crop';
import type { Photo } from '@/lib/photo';
import { applyOpacity, RADIUS, SPACING } from '@/lib/theme';

import { CropCanvas } from './crop-canvas';
import { StepLayout } from './step-layout';

const SHAPE_OPTIONS: SegmentOption<number | null>[] = [
  { value: null, label: 'Any' },
  { value: 1, label: 'Square' },
  { value: 3 / 4, label: 'Tall' },
  { value: 4 / 3, label: 'Wide' },
  { value: 1 / 4, label: 'Cuff' },
];

interface CropStepProps {
  photo: Photo;
  crop: Crop;
  isBusy: boolean;
  onChange: (crop: Crop) => void;
  onBack: () => void;
  onConfirm: () => void;
}

export function CropStep({ photo, crop, isBusy, onChange, onBack, onConfirm }: CropStepProps): ReactNode {
  const styles = useStyles();
  return (
    <StepLayout
      title="Crop"
      subtitle="Step 2 of 3"
      onBack={onBack}
      picture={
        <View style={styles.backdrop}>
          <CropCanvas photo={photo} crop={crop} onChange={onChange} />
        </View>
      }
    >
      <View style={styles.controls}>
        <Text variant="caption" color="textMuted" align="center">
          Drag the corners. A close crop keeps more detail.
        </Text>
        <SegmentedControl
          label="Shape"
          options={SHAPE_OPTIONS}
          value={crop.aspectRatio}
          onChange={(aspectRatio) => onChange(createCrop(photo, crop.quarterTurnCount, aspectRatio))}
        />
        <View style={styles.actions}>
          <Chip
            icon={RotateCwSquare}
            label="Rotate"
            onPress={() => onChange(createCrop(photo, (crop.quarterTurnCount + 1) % 4, crop.aspectRatio))}
          />
          <Chip icon={Scan} label="Whole photo" onPress={() => onChange(createCrop(photo, crop.quarterTurnCount))} />
        </View>
      </View>
      <ScreenFooter hasDivider={false}>
        <Button label="Next" isBusy={isBusy} onPress={onConfirm} />
      </ScreenFooter>
    </StepLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, borderRadius: RADIUS.card, backgroundColor: applyOpacity(colors.text, 0.06) },
  controls: { flexGrow: 1, justifyContent: 'center', gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.small },
}));
