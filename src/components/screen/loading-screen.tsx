import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/lib/theme';

import { Skeleton } from '../skeleton';
import { Screen } from './screen';

export function LoadingScreen(): ReactNode {
  return (
    <Screen width="wide">
      <View style={styles.content}>
        <Skeleton style={styles.header} />
        <Skeleton style={styles.body} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.gap, padding: SPACING.gutter },
  header: { height: SIZE.target, width: '60%' },
  body: { flex: 1 },
});
