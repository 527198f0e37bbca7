import { type ReactNode, useMemo, useState } from 'react';

import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { MAX_GRID_SIZE, type Pattern } from '@/domain/pattern/types';
import {
  editLines,
  getLineStep,
  getMaxLineCount,
  getMaxLineIndex,
  type LineAction,
  type LineEdit,
  snapLineEdit,
} from '@/domain/shape/edit-lines';
import { type Axis, getGroupSize, getLineCount } from '@/domain/shape/lines';
import { useAlignedReference } from '@/features/reference';

import { EditPage, type PageProps } from './edit-page';
import { FieldRow, Hint, StepperField } from './fields';
import { usePublishCanvasState } from '../canvas/canvas-state';
import { CELL_SIZES, useFitViewport } from '../canvas/use-fit-viewport';
import { AXIS_LABELS, describePeriod, formatLines } from '../labels';
import { usePendingValues } from '../use-pending-values';

const ACTION_OPTIONS: SegmentOption<LineAction>[] = [
  { value: 'insert', label: 'Insert' },
  { value: 'delete', label: 'Delete' },
];

function describeEdit(pattern: Pattern, edit: LineEdit): string {
  const { action, axis, count } = edit;
  if (count === 0) {
    return action === 'insert' ? `A pattern holds at most ${MAX_GRID_SIZE} ${axis}s.` : `No ${axis}s would be left.`;
  }
  const step = getLineStep(pattern, edit);
  const outcome = `${formatLines(axis, edit)} will be ${action === 'insert' ? 'new' : 'deleted'}.`;
  const periodNote = step > 1 ? ` ${describePeriod(pattern, axis, step)}` : '';
  return `${outcome} Tap the chart to choose where.${periodNote}`;
}

/** Inserts or deletes rows or columns at a position. */
export function LinesPage({ axis, ...props }: PageProps & { axis: Axis }): ReactNode {
  const { editor, controller, pattern } = props;
  const [requestedEdit, changeEdit] = usePendingValues<LineEdit>(editor, () => ({
    action: 'insert',
    axis,
    index: Math.floor(getLineCount(pattern, axis) / 2),
    count: 1,
  }));
  const edit = snapLineEdit(pattern, requestedEdit);
  const isDeleting = edit.action === 'delete';
  const resized = useMemo(() => editLines(pattern, requestedEdit), [pattern, requestedEdit]);
  const startChange = edit.index === 0 ? { [axis]: isDeleting ? -edit.count : edit.count } : {};
  const result = useAlignedReference(pattern, resized, startChange);
  const maxCount = getMaxLineCount(pattern, edit);
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  usePublishCanvasState({
    mark: { ...edit, isDestructive: isDeleting },
    onTapCell(cell) {
      setTappedIndex(cell[axis]);
      changeEdit({ index: cell[axis] });
    },
  });
  useFitViewport(editor, controller, {
    [axis === 'row' ? 'alignY' : 'alignX']: edit.index / Math.max(getMaxLineIndex(pattern, edit), 1),
    minCellSize: CELL_SIZES.tappable,
    isPaused: tappedIndex === requestedEdit.index,
  });

  return (
    <EditPage {...props} title={`${AXIS_LABELS[axis]}s`} result={result} preview={isDeleting ? pattern : result}>
      <SegmentedControl
        label="Change"
        options={ACTION_OPTIONS}
        value={edit.action}
        onChange={(action) => changeEdit({ action })}
      />
      <FieldRow>
        <StepperField
          label={`At ${axis}`}
          min={1}
          max={getMaxLineIndex(pattern, edit) + 1}
          step={getGroupSize(pattern, axis)}
          value={edit.index + 1}
          onChange={(lineNumber) => changeEdit({ index: lineNumber - 1 })}
        />
        <StepperField
          label="How many"
          min={Math.min(1, maxCount)}
          max={maxCount}
          step={getLineStep(pattern, edit)}
          value={edit.count}
          onChange={(count) => changeEdit({ count })}
        />
      </FieldRow>
      <Hint text={describeEdit(pattern, edit)} />
    </EditPage>
  );
}
