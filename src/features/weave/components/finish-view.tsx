import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { LabeledValue } from '@/components/labeled-value';
import { ScreenHeader } from '@/components/screen/screen-header';
import { Text } from '@/components/text';
import { Watermark } from '@/components/watermark';
import { getFinishedSize } from '@/domain/grid/positions';
import { formatSize } from '@/domain/pattern/labels';
import { formatNumber } from '@/domain/text';
import { SIZE, SPACING } from '@/lib/theme';
import { usePieceBackdrop } from '@/rendering/piece/piece-backdrop';
import { PiecePicture } from '@/rendering/piece/piece-picture';
import { useLengthUnit } from '@/stores/preferences';

import { confirmRestart } from '../weave-menu';
import type { WeaveSession } from '../weave-session';

interface FinishViewProps {
  session: WeaveSession;
  hasWatermark: boolean;
  notice: ReactNode;
  onBack?: () => void;
  onReview: () => void;
}

export function FinishView({ session, hasWatermark, notice, onBack, onReview }: FinishViewProps): ReactNode {
  const { pattern, steps } = session;
  const backgroundColor = usePieceBackdrop(pattern.pieceType);
  const lengthUnit = useLengthUnit();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  const isPair = pattern.pieceType === 'earrings';
  return (
    <>
      <ScreenHeader title={pattern.name} onBack={onBack} />
      <View style={[styles.fill, isLandscape && styles.columns]}>
        <Card
          style={[styles.picture, { backgroundColor }, isLandscape && { marginRight: 0, marginBottom: paddingBottom }]}
        >
          <PiecePicture pattern={pattern} style={styles.fill} />
          {hasWatermark && <Watermark />}
        </Card>
        <ScrollView
          alwaysBounceVertical={false}
          style={isLandscape ? styles.sidePane : styles.bottomPane}
          contentContainerStyle={[styles.summary, { paddingBottom }]}
        >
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
          <Button icon={RotateCcw} label="Weave it again" onPress={() => void confirmRestart(session)} />
          <Button variant="secondary" label="Back to the rows" onPress={onReview} />
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  picture: { flex: 1, minHeight: 160, marginHorizontal: SPACING.gutter, marginTop: SPACING.tiny },
  bottomPane: {
    flexGrow: 0,
    width: '100%',
    maxWidth: SIZE.maxFormWidth,
    alignSelf: 'center',
    marginTop: SPACING.gutter,
  },
  sidePane: { flex: 1, maxWidth: SIZE.maxDialogWidth },
  summary: { flexGrow: 1, justifyContent: 'center', gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  figures: { flexDirection: 'row', gap: SPACING.gap, paddingVertical: SPACING.gutter },
});
