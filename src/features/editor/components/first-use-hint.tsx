import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useWindowClass } from '@/components/use-window-class';
import { SHADOW, SIZE, SPACING } from '@/lib/theme';

import { useEditorPreferences } from '../store';
import { GestureList } from './gesture-list';

export function FirstUseHint(): ReactNode {
  const { isShort } = useWindowClass();
  return (
    <Card style={[styles.card, { maxWidth: isShort ? SIZE.maxFormWidth : SIZE.maxDialogWidth }]}>
      <GestureList isCompact />
      <Touchable
        label="Got it"
        onPress={() => useEditorPreferences.setState({ hasSeenHint: true })}
        style={styles.button}
      >
        <Text weight="semibold" color="accentText">
          Got it
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    flexDirection: 'row',
    padding: 0,
    boxShadow: SHADOW.raised,
  },
  button: { justifyContent: 'center', paddingLeft: SPACING.small, paddingRight: SPACING.gutter },
});
