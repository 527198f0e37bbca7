import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import type { DictationPace } from '@/domain/weave/dictation';
import { SPACING } from '@/lib/theme';

import { useWeaveSettings } from '../store';
import type { Dictation } from '../use-dictation';

const PACE_OPTIONS: SegmentOption<DictationPace>[] = [
  { value: 'slow', label: 'Slow' },
  { value: 'medium', label: 'Medium' },
  { value: 'fast', label: 'Fast' },
];

export function DictationBar({ dictation }: { dictation: Dictation }): ReactNode {
  const pace = useWeaveSettings((settings) => settings.pace);
  const isPlaying = dictation.status === 'playing';
  return (
    <View style={styles.bar}>
      <IconButton
        variant="raised"
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => dictation.setStatus(isPlaying ? 'paused' : 'playing')}
      />
      <IconButton variant="raised" icon={Repeat} label="Repeat" onPress={dictation.repeatRun} />
      <SegmentedControl
        label="Pace"
        options={PACE_OPTIONS}
        value={pace}
        onChange={(value) => useWeaveSettings.setState({ pace: value })}
        style={styles.pace}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  // Without a basis, Yoga measures the control at the row's full width and wraps it.
  pace: { flexGrow: 1, flexBasis: 220 },
});
