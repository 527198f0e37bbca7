import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloatingBar } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { ProgressBar } from '@/components/progress-bar';
import { ScreenHeader } from '@/components/screen/screen-header';
import { Text } from '@/components/text';
import { getDonePercent } from '@/domain/weave/progress';
import { SPACING } from '@/lib/theme';

import type { Dictation } from '../use-dictation';
import { openWeaveMenu } from '../weave-menu';
import type { WeaveSession } from '../weave-session';

interface WeaveHeaderProps {
  session: WeaveSession;
  dictation: Dictation;
  onBack: () => void;
}

export function WeaveHeader({ session, dictation, onBack }: WeaveHeaderProps): ReactNode {
  const percent = getDonePercent(session.progress, session.steps);
  const isDictationOn = dictation.status !== 'off';
  return (
    <>
      <ScreenHeader title={session.pattern.name} onBack={onBack}>
        <FloatingBar style={styles.bar}>
          <IconButton
            role="switch"
            icon={Volume2}
            label="Read aloud"
            isSelected={isDictationOn}
            onPress={() => dictation.setStatus(isDictationOn ? 'off' : 'playing')}
          />
          <IconButton icon={SlidersHorizontal} label="Weaving options" onPress={() => openWeaveMenu(session)} />
        </FloatingBar>
      </ScreenHeader>
      <View style={styles.progress}>
        <ProgressBar label="Rows done" fraction={percent / 100} color="success" style={styles.progressBar} />
        <Text weight="semibold" color="success">{`${percent}%`}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 0 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.small,
  },
  progressBar: { flex: 1 },
});
