import * as v from 'valibot';

import { DEFAULT_PALETTE } from '@/domain/color/default-palette';
import { paletteSchema } from '@/domain/color/schema';
import { PIECE_TYPE_LABELS } from '@/domain/pattern/labels';
import { nameSchema, patternFieldsSchema } from '@/domain/pattern/schema';
import type { PieceType } from '@/domain/pattern/types';
import { findDesign } from '@/domain/presets/designs';
import { getDesignSettings } from '@/domain/presets/designs/paint-design';
import { PRESET_DEFAULTS, type PresetSettings } from '@/domain/presets/presets';

export const settingsSchema = v.object({
  ...v.pick(patternFieldsSchema, [
    'pieceType',
    'stitch',
    'gridType',
    'rowOffset',
    'width',
    'height',
    'beadShape',
    'defaultBeadSize',
  ]).entries,
  hasShapedEdge: v.boolean(),
}) satisfies v.GenericSchema<PresetSettings>;

export const newPatternSchema = v.object({
  name: nameSchema,
  /** Null starts blank. */
  designId: v.nullable(v.string()),
  settings: settingsSchema,
  /** The colors of a blank pattern. A design brings its own. */
  palette: v.object({ ...paletteSchema.entries, id: v.string() }),
});

export type NewPatternValues = v.InferOutput<typeof newPatternSchema>;

/** A preset, blank or with one of its designs. */
export interface Template {
  pieceType: PieceType;
  designId: string | null;
}

function createDefaultName(pieceType: PieceType, existingNames: readonly string[]): string {
  let number = 1;
  while (existingNames.includes(`${PIECE_TYPE_LABELS[pieceType]} ${number}`)) number += 1;
  return `${PIECE_TYPE_LABELS[pieceType]} ${number}`;
}

export function getTemplateValues(
  { pieceType, designId }: Template,
  existingNames: readonly string[],
): NewPatternValues {
  const design = findDesign(designId);
  return {
    name: design?.name ?? createDefaultName(pieceType, existingNames),
    designId,
    settings: design ? getDesignSettings(design) : PRESET_DEFAULTS[pieceType],
    palette: DEFAULT_PALETTE,
  };
}
