import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { openSheet } from '@/components/overlays/overlay-store';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { formatCount } from '@/domain/text';
import { moveToRow } from '@/domain/weave/progress';
import { formatStepLabel } from '@/domain/weave/step-labels';
import type { WeaveStep } from '@/domain/weave/types';
import { SIZE } from '@/lib/theme';

import type { WeaveSession } from '../weave-session';

const VISIBLE_ROW_COUNT = 5.5;

/** One number can name several steps: a row of each strap, and a fringe strand. Blank text matches every step. */
function findMatchingRows(steps: WeaveStep[], text: string): number[] {
  const rows = [...steps.keys()];
  if (text.trim() === '') return rows;
  const number = Number(text);
  return rows.filter((row) => number >= steps[row].number && number < steps[row].number + steps[row].rowCount);
}

function RowPicker({ session, onSelect }: { session: WeaveSession; onSelect: (row: number) => void }): ReactNode {
  const { steps, progress } = session;
  const [text, setText] = useState('');
  const rows = findMatchingRows(steps, text);
  return (
    <>
      <TextField
        label="Row number"
        placeholder="Type it, or choose below"
        inputMode="numeric"
        returnKeyType="go"
        value={text}
        error={rows.length === 0 ? 'This pattern has no row with that number.' : undefined}
        onChangeText={setText}
        onSubmitEditing={() => {
          if (rows.length === 1) onSelect(rows[0]);
        }}
      />
      <View style={styles.list}>
        <FlashList
          key={text}
          data={rows}
          initialScrollIndex={text === '' ? Math.max(progress.currentRow - 2, 0) : undefined}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item: row }) => {
            const isDone = progress.doneRows.includes(row);
            return (
              <ListRow
                role="radio"
                label={formatStepLabel(steps[row])}
                color={row === progress.currentRow ? 'accentText' : 'text'}
                isSelected={row === progress.currentRow}
                onPress={() => onSelect(row)}
                value={isDone ? 'Done' : undefined}
              >
                {isDone ? (
                  <Icon icon={Check} size={SIZE.iconSmall} color="success" />
                ) : (
                  <Text color="textMuted">{formatCount(steps[row].beadCount, 'bead')}</Text>
                )}
              </ListRow>
            );
          }}
        />
      </View>
    </>
  );
}

export function openRowPicker(session: WeaveSession): void {
  openSheet({
    title: 'Jump to a row',
    isScrollable: false,
    renderContent: (close) => (
      <RowPicker
        session={session}
        onSelect={(row) => {
          close();
          session.updateProgress((latest) => moveToRow(latest, session.steps, row));
        }}
      />
    ),
  });
}

const styles = StyleSheet.create({
  list: { height: VISIBLE_ROW_COUNT * SIZE.row, flexShrink: 1 },
});
