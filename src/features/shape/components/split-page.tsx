import { type ReactNode, useMemo } from 'react';

import { ListRow } from '@/components/list-row';
import { Stepper } from '@/components/stepper';
import { clampNumber } from '@/domain/math';
import type { Section } from '@/domain/pattern/types';
import { splitSection } from '@/domain/shape/sections';

import { EditPage, type PageProps } from './edit-page';
import { Hint } from './fields';
import { createRowMark, usePublishCanvasState } from '../canvas/canvas-state';
import { useFitViewport } from '../canvas/use-fit-viewport';
import { formatRowRange } from '../labels';
import { usePendingValues } from '../use-pending-values';

/** `section` must have at least two rows. */
export function SplitPage({ section, ...props }: PageProps & { section: Section }): ReactNode {
  const { editor, controller, pattern } = props;
  const { startRow, endRow } = section;
  const [upperRows, changeUpperRows] = usePendingValues(editor, () => ({
    startRow,
    endRow: Math.floor((startRow + endRow) / 2),
  }));
  const lowerRows = { startRow: upperRows.endRow + 1, endRow };
  const result = useMemo(() => splitSection(pattern, section, upperRows.endRow + 1), [pattern, section, upperRows]);
  usePublishCanvasState({
    mark: createRowMark(upperRows),
    onTapCell: ({ row }) => changeUpperRows({ endRow: clampNumber(row, startRow, endRow - 1) }),
  });
  useFitViewport(editor, controller, {
    mark: createRowMark(section),
    alignY: (lowerRows.startRow - startRow) / (endRow - startRow),
  });

  return (
    <EditPage {...props} title="Split section" result={result}>
      <ListRow label="After row">
        <Stepper
          label="After row"
          min={startRow + 1}
          max={endRow}
          value={upperRows.endRow + 1}
          onChange={(rowNumber) => changeUpperRows({ endRow: rowNumber - 1 })}
        />
      </ListRow>
      <Hint
        text={`${formatRowRange(upperRows)} and ${formatRowRange(lowerRows).toLowerCase()} become two sections. No bead changes.`}
      />
    </EditPage>
  );
}
