import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { LabeledValue } from '@/components/labeled-value';
import { showToast } from '@/components/overlays/toast';
import { PictureLayout } from '@/components/screen/picture-layout';
import { ScreenHeader } from '@/components/screen/screen-header';
import { Text } from '@/components/text';
import { Watermark } from '@/components/watermark';
import { getFinishedSize } from '@/domain/grid/positions';
import { formatSize } from '@/domain/pattern/labels';
import { formatNumber } from '@/domain/text';
import { INITIAL_PROGRESS } from '@/domain/weave/progress';
import { SPACING } from '@/lib/theme';
import { PiecePictureCard } from '@/rendering/piece/piece-picture-card';
import { useLengthUnit } from '@/stores/preferences';

import type { WeaveViewProps } from './view-props';

interface FinishViewProps extends WeaveViewProps {
  onReview: () => void;
}

export function FinishView({ session, hasWatermark, notice, onBack, onReview }: FinishViewProps): ReactNode {
  const { pattern, steps, progress, updateProgress } = session;
  const lengthUnit = useLengthUnit();
  const isPair = pattern.pieceType === 'earrings';

  function restartWeaving(): void {
    updateProgress(() => INITIAL_PROGRESS);
    showToast('Back at the first row.', { label: 'Undo', onPress: () => updateProgress(() => progress) });
  }

  const picture = <PiecePictureCard pattern={pattern}>{hasWatermark && <Watermark />}</PiecePictureCard>;
  return (
    <>
      <ScreenHeader title={pattern.name} onBack={onBack} />
      <PictureLayout picture={picture}>
        <View>
          <Text role="heading" aria-level={2} variant="title" align="center">
            Finished!
          </Text>
          <Text color="textMuted" align="center">
            {isPair ? 'That’s one earring. Weave it again for a pair.' : 'All that’s left is to weave in the ends.'}
          </Text>
        </View>
        {notice}
        <Card style={styles.figures}>
          <LabeledValue label="Woven" value="100%" />
          <LabeledValue label="Beads" value={formatNumber(steps.reduce((sum, step) => sum + step.beadCount, 0))} />
          <LabeledValue label="Size" value={formatSize(getFinishedSize(pattern), lengthUnit)} />
        </Card>
        <Button icon={RotateCcw} label="Weave it again" onPress={restartWeaving} />
        <Button variant="secondary" label="Back to the rows" onPress={onReview} />
      </PictureLayout>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: SPACING.gap, paddingVertical: SPACING.gutter },
});
