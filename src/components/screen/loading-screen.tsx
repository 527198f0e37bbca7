import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/lib/theme';

import { Skeleton } from '../skeleton';
import { Screen } from './screen';
import { BackButton } from './screen-header';

/** Set `hasBackButton` if the wait depends on the network. */
export function LoadingScreen({ hasBackButton = false }: { hasBackButton?: boolean }): ReactNode {
  return (
    <Screen width="wide">
      <View style={styles.content}>
        <View style={styles.header}>
          {hasBackButton && <BackButton />}
          <Skeleton style={styles.title} />
        </View>
        <Skeleton style={styles.body} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.gap, padding: SPACING.gutter },
  header: { flexDirection: 'row', gap: SPACING.gap },
  title: { height: SIZE.target, width: '60%' },
  body: { flex: 1 },
});
