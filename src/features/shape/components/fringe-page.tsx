import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { SwitchRow } from '@/components/switch-row';
import { formatLength } from '@/domain/pattern/labels';
import { MAX_GRID_SIZE, type Pattern } from '@/domain/pattern/types';
import {
  type Fringe,
  type FringeEnds,
  getMaxFringeLength,
  listStrands,
  readFringe,
  setFringe,
  suggestFringe,
} from '@/domain/shape/fringe';
import { formatCount } from '@/domain/text';
import { useAlignedReference } from '@/features/reference';
import { useLengthUnit } from '@/stores/preferences';

import { EditPage, type PageProps } from './edit-page';
import { FieldRow, StepperField } from './fields';
import { usePublishCanvasState } from '../canvas/canvas-state';
import { useFitViewport } from '../canvas/use-fit-viewport';
import { usePendingValues } from '../use-pending-values';

const END_OPTIONS: SegmentOption<FringeEnds>[] = [
  { value: 'straight', label: 'Straight' },
  { value: 'v', label: 'V shape' },
  { value: 'invertedV', label: 'Inverted V' },
];

function describeFringe(pattern: Pattern): string {
  if (pattern.fringeStartRow !== null) return formatCount(listStrands(pattern).length, 'strand');
  return getMaxFringeLength(pattern) > 0
    ? 'Strands that hang from the last row'
    : `A pattern holds at most ${MAX_GRID_SIZE} rows`;
}

export function FringePage(props: PageProps): ReactNode {
  const { editor, controller, pattern } = props;
  const unit = useLengthUnit();
  const fringePitch = useStore(editor.store, (state) => state.layout.fringePitch);
  const [fringe, changeFringe] = usePendingValues<Fringe & { isEnabled: boolean }>(editor, () => {
    const currentFringe = readFringe(pattern);
    return { ...(currentFringe ?? suggestFringe(pattern)), isEnabled: currentFringe !== null };
  });
  const resized = useMemo(() => setFringe(pattern, fringe.isEnabled ? fringe : null), [pattern, fringe]);
  const result = useAlignedReference(pattern, resized);
  const maxDepth = fringe.length - 1;
  usePublishCanvasState({});
  useFitViewport(editor, controller, { alignY: 1 });

  return (
    <EditPage {...props} title="Fringe" result={result}>
      <SwitchRow
        label="Hang a fringe"
        detail={describeFringe(result)}
        isDisabled={getMaxFringeLength(pattern) === 0}
        value={fringe.isEnabled}
        onChange={(isEnabled) => changeFringe({ isEnabled })}
      />
      {fringe.isEnabled && (
        <>
          <SegmentedControl
            label="Ends"
            options={END_OPTIONS}
            value={fringe.ends}
            onChange={(ends) => changeFringe({ ends })}
          />
          <FieldRow>
            <StepperField
              label="Length"
              detail={formatLength(fringe.length * fringePitch, unit)}
              min={1}
              max={getMaxFringeLength(pattern)}
              value={fringe.length}
              onChange={(length) => changeFringe({ length })}
            />
            {fringe.ends !== 'straight' && (
              <StepperField
                label="Depth of the V"
                min={Math.min(1, maxDepth)}
                max={maxDepth}
                value={Math.min(fringe.depth, maxDepth)}
                onChange={(depth) => changeFringe({ depth })}
              />
            )}
          </FieldRow>
          <SwitchRow
            label="Space the strands"
            detail="One on every other bead"
            value={fringe.isSpaced}
            onChange={(isSpaced) => changeFringe({ isSpaced })}
          />
        </>
      )}
    </EditPage>
  );
}
