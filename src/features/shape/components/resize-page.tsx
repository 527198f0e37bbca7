import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '@/components/list-row';
import { SegmentedControl } from '@/components/segmented-control';
import { getOutlineBounds } from '@/domain/grid/positions';
import { formatLength } from '@/domain/pattern/labels';
import { MAX_GRID_SIZE } from '@/domain/pattern/types';
import { type Axis, getGroupSize, getLineCount, getPeriod } from '@/domain/shape/lines';
import {
  type AxisResize,
  getEdgeChanges,
  getResizeStep,
  type Resize,
  type ResizeEdge,
  resizePattern,
  snapLineCount,
} from '@/domain/shape/resize';
import { formatCount } from '@/domain/text';
import { useAlignedReference } from '@/features/reference';
import { useLengthUnit } from '@/stores/preferences';

import { EditPage, type PageProps } from './edit-page';
import { FieldRow, Hint, StepperField } from './fields';
import { usePublishCanvasState } from '../canvas/canvas-state';
import { useFitViewport } from '../canvas/use-fit-viewport';
import { AXIS_LABELS, describePeriod } from '../labels';
import { usePendingValues } from '../use-pending-values';

const AXES: readonly Axis[] = ['column', 'row'];
const EDGES: readonly ResizeEdge[] = ['start', 'both', 'end'];
const EDGE_ALIGNMENTS: Record<ResizeEdge, number> = { start: 0, both: 0, end: 1 };
const DIMENSIONS = {
  column: { field: 'width', label: 'Width', edgeLabels: { start: 'Left', both: 'Both', end: 'Right' } },
  row: { field: 'height', label: 'Height', edgeLabels: { start: 'Top', both: 'Both', end: 'Bottom' } },
} as const;

function describeChange(axis: Axis, change: number): string {
  if (change === 0) return `${AXIS_LABELS[axis]}s at`;
  return `${change > 0 ? '+' : '−'}${formatCount(Math.abs(change), axis)} at`;
}

export function ResizePage(props: PageProps): ReactNode {
  const { editor, controller, pattern } = props;
  const unit = useLengthUnit();
  const size = getOutlineBounds(useStore(editor.store, (state) => state.layout));
  const [resize, changeResize] = usePendingValues<Resize>(editor, () => ({
    // Sections are centered, so a change at one side alone would move the beads off their center line.
    column: { lineCount: pattern.width, edge: pattern.sections.length > 0 ? 'both' : 'end' },
    row: { lineCount: pattern.height, edge: 'end' },
  }));
  const resized = useMemo(() => resizePattern(pattern, resize), [pattern, resize]);
  const result = useAlignedReference(pattern, resized, {
    row: getEdgeChanges(pattern, 'row', resize.row).start,
    column: getEdgeChanges(pattern, 'column', resize.column).start,
  });
  usePublishCanvasState({});
  useFitViewport(editor, controller, {
    alignX: EDGE_ALIGNMENTS[resize.column.edge],
    alignY: EDGE_ALIGNMENTS[resize.row.edge],
  });

  function changeAxis(axis: Axis, change: Partial<AxisResize>): void {
    changeResize({ [axis]: { ...resize[axis], ...change } });
  }

  return (
    <EditPage {...props} title="Resize" result={result}>
      <FieldRow>
        {AXES.map((axis) => (
          <StepperField
            key={axis}
            label={DIMENSIONS[axis].label}
            detail={formatLength(size[DIMENSIONS[axis].field], unit)}
            min={1}
            max={MAX_GRID_SIZE}
            step={getResizeStep(pattern, axis, resize[axis].edge)}
            value={snapLineCount(pattern, axis, resize[axis])}
            onChange={(lineCount) => changeAxis(axis, { lineCount })}
          />
        ))}
      </FieldRow>
      <View>
        {AXES.map((axis) => (
          <ListRow key={axis} label={describeChange(axis, getLineCount(result, axis) - getLineCount(pattern, axis))}>
            <SegmentedControl
              label={`Edge that changes the ${DIMENSIONS[axis].field}`}
              options={EDGES.map((edge) => ({ value: edge, label: DIMENSIONS[axis].edgeLabels[edge] }))}
              value={resize[axis].edge}
              onChange={(edge) => changeAxis(axis, { edge })}
              style={styles.edges}
            />
          </ListRow>
        ))}
      </View>
      {AXES.map((axis) => {
        const period = resize[axis].edge === 'end' ? getGroupSize(pattern, axis) : getPeriod(pattern, axis);
        return period > 1 && <Hint key={axis} text={describePeriod(pattern, axis, period)} />;
      })}
    </EditPage>
  );
}

const styles = StyleSheet.create({
  edges: { minWidth: '64%' },
});
