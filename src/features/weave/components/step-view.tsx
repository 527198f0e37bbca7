import { useFocusEffect } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { useIsScreenActive } from '@/components/overlays/use-is-screen-active';
import { useWindowClass } from '@/components/use-window-class';
import { Watermark } from '@/components/watermark';
import { mapColorsByIndex } from '@/domain/color/color-list';
import { moveToRun } from '@/domain/weave/progress';
import { formatStepNote } from '@/domain/weave/step-note';
import { useFontScale } from '@/lib/font-scale';
import { keepScreenAwake } from '@/lib/keep-awake';
import { MAX_FONT_SCALES, RADIUS, SIZE, SPACING } from '@/lib/theme';

import { DictationBar } from './dictation-bar';
import { EmptyBeadsNotice } from './empty-beads-notice';
import { RunList } from './run-list';
import { StepControls } from './step-controls';
import { StepHeading } from './step-heading';
import { StrandChart } from './strand-chart';
import type { WeaveViewProps } from './view-props';
import { WeaveChart } from './weave-chart';
import { WeaveHeader } from './weave-header';
import { useDictation } from '../use-dictation';

/** The chart with the current step's dictation below it or, in landscape, beside it. */
export function StepView({ session, hasWatermark, notice, onBack }: WeaveViewProps): ReactNode {
  const { pattern, steps, progress, updateProgress } = session;
  const { currentRow, runIndex } = progress;
  const step = steps[currentRow];
  const stepNote = formatStepNote(pattern, steps, step);
  const colorsByIndex = mapColorsByIndex(pattern.colors);
  const { isLandscape } = useWindowClass();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  // Larger text takes its room from the chart.
  const bottomPaneFlex = Math.min(useFontScale(), MAX_FONT_SCALES.large);
  const isActive = useIsScreenActive();
  // `index` belongs to the rendered row, which a tap in the same frame may have left.
  const selectRun = (index: number): void =>
    updateProgress((latest) => (latest.currentRow === currentRow ? moveToRun(latest, steps, index) : latest));

  useFocusEffect(keepScreenAwake);
  const dictation = useDictation({
    step,
    runIndex,
    getColorName: (colorIndex) => colorsByIndex.get(colorIndex)?.name ?? '',
    isEnabled: isActive,
    onNextRun: () => selectRun(runIndex + 1),
  });

  return (
    <View style={[styles.fill, isLandscape && styles.columns, { paddingBottom }]}>
      <View style={styles.fill}>
        <WeaveHeader session={session} dictation={dictation} onBack={onBack} />
        <View style={styles.pane}>
          {notice}
          {progress.doneRows.length === 0 && currentRow === 0 && <EmptyBeadsNotice pattern={pattern} />}
          <Card style={styles.card}>
            <View style={styles.cardContent}>
              {step.kind === 'pendant' ? <StrandChart session={session} /> : <WeaveChart session={session} />}
              {hasWatermark && <Watermark />}
            </View>
          </Card>
        </View>
      </View>
      <View style={[styles.pane, isLandscape ? styles.sidePane : [styles.bottomPane, { flex: bottomPaneFlex }]]}>
        <StepHeading session={session} />
        {stepNote !== null && <Notice icon={Info} message={stepNote} />}
        <Card style={styles.card}>
          <View style={styles.cardContent}>
            <RunList runs={step.runs} runIndex={runIndex} colorsByIndex={colorsByIndex} onSelectRun={selectRun} />
          </View>
        </Card>
        {dictation.status !== 'off' && <DictationBar dictation={dictation} />}
        <StepControls session={session} hasKeys={isActive} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  pane: { flex: 1, gap: SPACING.small, paddingHorizontal: SPACING.gutter },
  bottomPane: { paddingTop: SPACING.small },
  sidePane: { maxWidth: SIZE.maxDialogWidth, paddingTop: SPACING.gap, paddingLeft: 0 },
  card: { flex: 1, padding: 0 },
  // Clipping an inner view leaves the card's shadow intact.
  cardContent: { flex: 1, borderRadius: RADIUS.card - 1, overflow: 'hidden' },
});
