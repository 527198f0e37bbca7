import { DEFAULT_BEAD_SIZE_NAMES } from './beads';
import { resolveGridSettings, resolveWidth } from './grid-settings';
import type { Pattern, ReferenceTransform } from './types';
import { DEFAULT_PALETTE } from '../color/default-palette';

export const DEFAULT_REFERENCE_OPACITY = 0.5;
export const DEFAULT_REFERENCE_TRANSFORM: ReferenceTransform = { x: 0, y: 0, scale: 1 };

/** Builds a consistent pattern from `fields`. Omitted fields are those of a blank free-form loom pattern. */
export function createPattern(fields: Pick<Pattern, 'width' | 'height'> & Partial<Pattern>): Pattern {
  const gridSettings = resolveGridSettings({}, fields);
  const width = resolveWidth(gridSettings.stitch, fields.width);
  const beadShape = fields.beadShape ?? 'cylinder';
  return {
    name: 'Untitled',
    pieceType: 'freeform',
    beadShape,
    defaultBeadSize: DEFAULT_BEAD_SIZE_NAMES[beadShape],
    paletteId: fields.colors ? null : DEFAULT_PALETTE.id,
    colors: DEFAULT_PALETTE.colors,
    cells: new Uint16Array(width * fields.height),
    sections: [],
    fringeStartRow: null,
    pendantBeads: [],
    pendantAnchors: { start: null, end: null },
    referenceImageKey: null,
    referenceOpacity: DEFAULT_REFERENCE_OPACITY,
    referenceTransform: DEFAULT_REFERENCE_TRANSFORM,
    ...fields,
    ...gridSettings,
    width,
  };
}
