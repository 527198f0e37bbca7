import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { createStyles } from '@/components/use-theme';
import { RADIUS, SPACING } from '@/lib/theme';

import type { EditorAction } from '../actions';
import { SHORTCUT_ACTIONS } from '../use-shortcuts';

function listKeyNames({ shortcuts: [{ key, hasCommand, hasShift }] = [] }: EditorAction): string[] {
  return [...(hasCommand ? ['Ctrl or Cmd'] : []), ...(hasShift ? ['Shift'] : []), key[0].toUpperCase() + key.slice(1)];
}

const ROWS = [
  ...SHORTCUT_ACTIONS.map((action) => ({ label: action.label, keyNames: listKeyNames(action) })),
  { label: 'Deselect', keyNames: ['Esc'] },
  { label: 'Move the chart', keyNames: ['Space', 'Drag'] },
  { label: 'Zoom at the pointer', keyNames: ['Ctrl or Cmd', 'Scroll'] },
];

export function ShortcutList(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <Text variant="label">Keyboard</Text>
      {ROWS.map(({ label, keyNames }) => (
        <View key={label} style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          {keyNames.map((keyName) => (
            <Text key={keyName} variant="caption" weight="medium" align="center" style={styles.key}>
              {keyName}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: SPACING.small, marginTop: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  label: { flex: 1 },
  key: {
    minWidth: SPACING.section,
    paddingHorizontal: SPACING.small,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
