import { type ReactNode, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/button';
import { CanvasPanel } from '@/components/canvas-panel';
import { Text } from '@/components/text';
import type { Editor } from '@/domain/editor/types';
import type { Pattern } from '@/domain/pattern/types';
import { countRemovedBeads } from '@/domain/shape/normalize-shape';
import { formatCount } from '@/domain/text';
import { checkGridSize } from '@/features/plans';
import { playHaptic } from '@/lib/haptics';
import { usePatternPreview } from '@/rendering/grid/use-pattern-preview';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

export interface PageProps {
  editor: Editor;
  controller: ViewportController;
  /** The committed pattern. A page derives its result from it afresh, so no value on the way loses anything. */
  pattern: Pattern;
  onClose: () => void;
}

interface EditPageProps extends PageProps {
  title: string;
  /** Must be memoized. */
  result: Pattern;
  /** What the canvas shows instead of `result`. */
  preview?: Pattern;
  children: ReactNode;
}

/** Previews `result`, says how many beads it removes, and applies it as one undo step. */
export function EditPage({
  editor,
  pattern,
  title,
  result,
  preview = result,
  onClose,
  children,
}: EditPageProps): ReactNode {
  const removedCount = useMemo(() => countRemovedBeads(pattern, result), [pattern, result]);
  usePatternPreview(editor, preview);

  function applyResult(): void {
    Keyboard.dismiss();
    if (!checkGridSize(result, pattern)) return;
    playHaptic(removedCount > 0 ? 'warning' : 'selection');
    editor.applyEdit(() => result);
    onClose();
  }

  return (
    <CanvasPanel
      title={title}
      status={
        removedCount > 0 && (
          <Text role="alert" aria-live="polite" variant="caption" weight="medium" color="danger">
            {`Removes ${formatCount(removedCount, 'bead')}`}
          </Text>
        )
      }
      actions={
        <>
          <Button variant="plain" label="Cancel" onPress={onClose} />
          <Button isCompact variant={removedCount > 0 ? 'danger' : 'primary'} label="Apply" onPress={applyResult} />
        </>
      }
    >
      {children}
    </CanvasPanel>
  );
}
