import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Stepper } from '@/components/stepper';
import { SwitchRow } from '@/components/switch-row';
import { resolveWidth } from '@/domain/pattern/grid-settings';
import { formatLength } from '@/domain/pattern/labels';
import { gridSizeSchema } from '@/domain/pattern/schema';
import { MAX_GRID_SIZE, type PieceType } from '@/domain/pattern/types';
import { canUseGridSize, FREE_GRID_SIZE } from '@/domain/plans/limits';
import { getNecklaceHeight, getRowCountForLength, STRAP_LENGTHS, WRIST_LENGTHS } from '@/domain/presets/presets';
import { findErrorMessage } from '@/domain/validation';
import { useLengthUnit } from '@/stores/preferences';
import { usePlan } from '@/stores/session';

import type { NewPatternForm } from '../use-new-pattern-form';
import { LengthRow } from './length-row';
import { StitchRow } from './stitch-setting-rows';

const DIMENSION_LABELS = { width: 'Width', height: 'Height' };
const SHAPED_EDGE_LABELS: Partial<Record<PieceType, string>> = { bracelet: 'Tapered ends', collar: 'Pointed edge' };

function DimensionRow({ form, dimension }: { form: NewPatternForm; dimension: 'width' | 'height' }): ReactNode {
  const lengthUnit = useLengthUnit();
  const { settings } = form.values;
  const label = DIMENSION_LABELS[dimension];
  const value = settings[dimension];
  const beadCount = dimension === 'width' ? resolveWidth(settings.stitch, value) : value;
  const pairNote = beadCount === value ? '' : `, woven in pairs as ${beadCount} beads`;
  const changeValue = (nextValue: number): void => form.changeSettings({ [dimension]: nextValue });
  return (
    <ListRow
      label={label}
      detail={form.finishedSize ? formatLength(form.finishedSize[dimension], lengthUnit) + pairNote : undefined}
      error={findErrorMessage(gridSizeSchema, value)}
    >
      <Stepper
        label={label}
        value={value}
        min={1}
        max={MAX_GRID_SIZE}
        onChange={changeValue}
        onInvalidInput={changeValue}
      />
    </ListRow>
  );
}

/** The stitch, the size in beads and the options of the preset. */
export function SizeCard({ form }: { form: NewPatternForm }): ReactNode {
  const lengthUnit = useLengthUnit();
  const { settings } = form.values;
  const shapedEdgeLabel = SHAPED_EDGE_LABELS[settings.pieceType];
  return (
    <ListCard>
      <StitchRow settings={settings} onChange={form.changeSettings} />
      <DimensionRow form={form} dimension="width" />
      <DimensionRow form={form} dimension="height" />
      {settings.pieceType === 'bracelet' && (
        <LengthRow
          form={form}
          label="Wrist"
          options={WRIST_LENGTHS.map((length) => ({
            label: formatLength(length, lengthUnit),
            height: getRowCountForLength(settings, length),
          }))}
        />
      )}
      {settings.pieceType === 'necklace' && form.finishedSize && (
        <LengthRow
          form={form}
          label="Length"
          options={[
            { label: 'With a chain', height: getNecklaceHeight(settings, STRAP_LENGTHS.withChain) },
            { label: 'Over the head', height: getNecklaceHeight(settings, STRAP_LENGTHS.overTheHead) },
          ]}
        />
      )}
      {shapedEdgeLabel && (
        <SwitchRow
          label={shapedEdgeLabel}
          value={settings.hasShapedEdge}
          onChange={(hasShapedEdge) => form.changeSettings({ hasShapedEdge })}
        />
      )}
    </ListCard>
  );
}

export function SizeLimitNotice({ form }: { form: NewPatternForm }): ReactNode {
  const plan = usePlan();
  if (!form.finishedSize || canUseGridSize(plan, form.values.settings)) return null;
  return (
    <Notice
      tone="warning"
      message={`The Free plan goes up to ${FREE_GRID_SIZE} × ${FREE_GRID_SIZE} beads.`}
      action={{ label: 'Upgrade', onPress: () => router.navigate('/plans') }}
    />
  );
}
