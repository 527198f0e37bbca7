import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/list-row';
import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactNode {
  return (
    <ListRow label={props.label}>
      <SegmentedControl {...props} style={styles.control} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ control: { minWidth: '68%' } });
