import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/card';
import { LabeledValue } from '@/components/labeled-value';
import type { Editor } from '@/domain/editor/types';
import { countAllBeads, countBeads } from '@/domain/pattern/count-beads';
import { formatNumber } from '@/domain/text';
import { SPACING } from '@/lib/theme';

export function PendantTotals({ editor }: { editor: Editor }): ReactNode {
  const pattern = useStore(editor.store, (state) => state.pattern);
  return (
    <Card style={styles.card}>
      <LabeledValue label="Beads" value={formatNumber(countAllBeads(pattern))} />
      <LabeledValue label="Colors" value={formatNumber(countBeads(pattern).size)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, padding: SPACING.gutter },
});
