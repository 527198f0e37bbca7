import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Move from 'lucide-react-native/icons/move';
import Pipette from 'lucide-react-native/icons/pipette';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { SHADOW, SIZE, SPACING } from '@/lib/theme';

import { useEditorPreferences } from '../store';

const GESTURES = [
  { icon: Move, text: 'One finger draws. Two move and zoom.' },
  { icon: Undo, text: 'Tap with two fingers to undo, three to redo.' },
  { icon: Pipette, text: 'Hold a bead to pick up its color.' },
  { icon: ChevronDown, text: 'Tap the title for shape, size and view.' },
];

export function GestureList(): ReactNode {
  return (
    <View style={styles.list}>
      {GESTURES.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          <Icon icon={icon} size={SIZE.iconSmall} color="accentText" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

/** Shown until the user dismisses it. */
export function FirstUseHint(): ReactNode {
  const hasSeenHint = useEditorPreferences((preferences) => preferences.hasSeenHint);
  if (hasSeenHint) return null;
  return (
    <Card style={styles.card}>
      <GestureList />
      <Button
        variant="plain"
        label="Got it"
        onPress={() => useEditorPreferences.setState({ hasSeenHint: true })}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.gutter, paddingBottom: 0, boxShadow: SHADOW.raised },
  list: { gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
  button: { alignSelf: 'flex-end' },
});
