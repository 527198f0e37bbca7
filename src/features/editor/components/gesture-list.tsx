import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Hand from 'lucide-react-native/icons/hand';
import Move from 'lucide-react-native/icons/move';
import Pipette from 'lucide-react-native/icons/pipette';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useWindowClass } from '@/components/use-window-class';
import { SIZE, SPACING } from '@/lib/theme';

const GESTURES = [
  { icon: Move, text: 'One finger draws. Two move and zoom.' },
  { icon: Hand, text: 'Drag the numbers to move one-handed.' },
  { icon: Undo, text: 'Two-finger tap undoes, three redoes.' },
  { icon: Pipette, text: 'Hold a bead to pick up its color.' },
  { icon: ChevronDown, text: 'Tap the title for shape, size and view.' },
];

export function GestureList({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const hasTwoColumns = useWindowClass().isShort && isCompact;
  return (
    <View style={[styles.list, isCompact && styles.compactList]}>
      {GESTURES.map(({ icon, text }) => (
        <View key={text} style={[styles.row, { width: hasTwoColumns ? '50%' : '100%' }]}>
          <Icon icon={icon} size={SIZE.iconSmall} color="accentText" />
          <Text variant={isCompact ? 'caption' : 'body'} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.small },
  compactList: { flex: 1, rowGap: SPACING.tiny, padding: SPACING.gap, paddingRight: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  text: { flex: 1 },
});
