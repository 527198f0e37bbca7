import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { DIRECTION_LABELS, formatStepDetail, formatStepTitle } from '@/domain/weave/step-labels';
import type { WeaveDirection } from '@/domain/weave/types';
import { SIZE, SPACING } from '@/lib/theme';

import { openRowPicker } from './row-picker';
import type { WeaveSession } from '../weave-session';

const DIRECTION_ICONS: Record<WeaveDirection, IconComponent> = {
  leftToRight: ArrowRight,
  rightToLeft: ArrowLeft,
  topToTip: ArrowDown,
  startToEnd: ArrowRight,
};

export function StepHeading({ session }: { session: WeaveSession }): ReactNode {
  const { steps, progress } = session;
  const step = steps[progress.currentRow];
  const title = formatStepTitle(step);
  const detail = formatStepDetail(step, steps);
  const isDone = progress.doneRows.includes(progress.currentRow);
  return (
    <View aria-live="polite" style={styles.heading}>
      <Touchable
        label={`${title} ${detail}. Jump to a row`}
        onPress={() => openRowPicker(session)}
        style={styles.target}
      >
        <View style={styles.title}>
          <Text variant="title" color={isDone ? 'success' : 'text'}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
      </Touchable>
      <Text weight="medium" color="accentText" maxFontSizeMultiplier={1.2}>
        {DIRECTION_LABELS[step.direction]}
      </Text>
      <Icon icon={DIRECTION_ICONS[step.direction]} size={SIZE.iconSmall} color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny, paddingHorizontal: SPACING.tiny },
  target: { flex: 1, minHeight: SIZE.target, justifyContent: 'center' },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.small },
});
