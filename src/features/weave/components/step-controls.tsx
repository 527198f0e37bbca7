import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { moveToRow, moveToRun, toggleCurrentRow } from '@/domain/weave/progress';
import { playHaptic } from '@/lib/haptics';
import { RADIUS, SPACING } from '@/lib/theme';
import { useKeyPress } from '@/lib/use-key-press';

import type { WeaveSession } from '../weave-session';

/** Larger than other buttons, because the hand that presses them also holds a needle. */
const CONTROL_SIZE = 60;

/** Previous, done and next, as buttons and as keys. */
export function StepControls({ session, hasKeys }: { session: WeaveSession; hasKeys: boolean }): ReactNode {
  const { steps, progress, updateProgress } = session;
  const { currentRow } = progress;
  const isDone = progress.doneRows.includes(currentRow);
  const doneLabel = steps[currentRow].kind === 'row' ? 'Row done' : 'Strand done';

  const showPreviousRow = (): void => updateProgress((latest) => moveToRow(latest, steps, latest.currentRow - 1));
  const showNextRow = (): void => updateProgress((latest) => moveToRow(latest, steps, latest.currentRow + 1));
  const toggleRow = (): void => {
    playHaptic(isDone ? 'selection' : 'success');
    updateProgress((latest) => toggleCurrentRow(latest, steps));
  };

  const actionsByKey: Partial<Record<string, () => void>> = {
    arrowleft: showPreviousRow,
    arrowright: showNextRow,
    arrowup: () => updateProgress((latest) => moveToRun(latest, steps, latest.runIndex - 1)),
    arrowdown: () => updateProgress((latest) => moveToRun(latest, steps, latest.runIndex + 1)),
    ' ': toggleRow,
  };
  useKeyPress(({ key, hasCommand, isRepeat }) => {
    const runAction = hasCommand ? undefined : actionsByKey[key];
    // A held space bar must not mark row after row.
    if (!(isRepeat && key === ' ')) runAction?.();
    return runAction !== undefined;
  }, hasKeys);

  return (
    <View style={styles.controls}>
      <IconButton
        variant="raised"
        icon={ChevronLeft}
        label="Previous row"
        isDisabled={currentRow === 0}
        onPress={showPreviousRow}
        style={styles.arrow}
      />
      <Button
        icon={isDone ? Undo2 : Check}
        label={isDone ? 'Mark not done' : doneLabel}
        variant={isDone ? 'secondary' : 'primary'}
        onPress={toggleRow}
        style={styles.done}
      />
      <IconButton
        variant="raised"
        icon={ChevronRight}
        label="Next row"
        isDisabled={currentRow === steps.length - 1}
        onPress={showNextRow}
        style={styles.arrow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.small },
  arrow: { width: CONTROL_SIZE, height: CONTROL_SIZE, borderRadius: RADIUS.button },
  done: { flex: 1 },
});
