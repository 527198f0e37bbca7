import { measureNecklace, OUTLINE_BUILDERS, type OutlineSettings } from './outlines';
import { buildGridLayout } from '../grid/grid-layout';
import { clampNumber } from '../math';
import { createPattern } from '../pattern/create-pattern';
import { resolveGridSettings, resolveWidth } from '../pattern/grid-settings';
import { type BeadShape, EMPTY_CELL, MAX_GRID_SIZE, type Pattern, type PieceType, type Stitch } from '../pattern/types';
import { attachToSide } from '../pendant/anchors';
import { addStrandBead } from '../pendant/strand-edits';

export type PresetSettings = OutlineSettings &
  Pick<Pattern, 'pieceType' | 'gridType' | 'rowOffset' | 'beadShape' | 'defaultBeadSize'>;

/** In millimeters. */
export const WRIST_LENGTHS = [150, 165, 180] as const;
/** The length of one necklace strap, in millimeters. */
export const STRAP_LENGTHS = { withChain: 190, overTheHead: 350 } as const;

const LOOP_BEAD_COUNT = 11;

function createDefaults(
  pieceType: PieceType,
  stitch: Stitch,
  [width, height]: [number, number],
  beadShape: BeadShape = 'cylinder',
  defaultBeadSize = '11/0',
): PresetSettings {
  const gridSettings = resolveGridSettings({}, { stitch });
  return { pieceType, ...gridSettings, width, height, beadShape, defaultBeadSize, hasShapedEdge: false };
}

export const PRESET_DEFAULTS: Record<PieceType, PresetSettings> = {
  bracelet: createDefaults('bracelet', 'loom', [11, 96]),
  earrings: createDefaults('earrings', 'brick', [11, 34]),
  necklace: createDefaults('necklace', 'loom', [21, 100], 'round', '8/0'),
  collar: createDefaults('collar', 'netting', [97, 15], 'round', '6/0'),
  pendant: createDefaults('pendant', 'brick', [13, 23]),
  bag: createDefaults('bag', 'peyote', [41, 48]),
  freeform: createDefaults('freeform', 'loom', [40, 40]),
};

/** Attaches a loop of unpainted beads to both ends of the top row. */
function addPendantLoop(pattern: Pattern): Pattern {
  let pendant = attachToSide(attachToSide(pattern, 'start', 'top'), 'end', 'top');
  while (pendant.pendantBeads.length < LOOP_BEAD_COUNT) pendant = addStrandBead(pendant, 'end', EMPTY_CELL);
  return pendant;
}

/** Returns a blank pattern with the preset's outline and the default palette. */
export function createPresetPattern(settings: PresetSettings): Pattern {
  const { pieceType, stitch, gridType, rowOffset, height, beadShape, defaultBeadSize } = settings;
  const width = resolveWidth(stitch, settings.width);
  const outline = OUTLINE_BUILDERS[pieceType]({ ...settings, width });
  const pattern = createPattern({
    pieceType,
    stitch,
    gridType,
    rowOffset,
    width,
    height,
    beadShape,
    defaultBeadSize,
    ...outline,
  });
  return pieceType === 'pendant' ? addPendantLoop(pattern) : pattern;
}

/** Returns the number of woven rows that is nearest to `length` millimeters. */
export function getRowCountForLength(settings: PresetSettings, length: number): number {
  const { rowPitch } = buildGridLayout({ ...settings, width: 1, height: 1, sections: [], fringeStartRow: null });
  return clampNumber(Math.round(length / rowPitch), 1, MAX_GRID_SIZE);
}

/** Returns the height of a necklace whose straps are each `strapLength` millimeters long. */
export function getNecklaceHeight(settings: PresetSettings, strapLength: number): number {
  const strapRowCount = getRowCountForLength(settings, strapLength);
  let height = MAX_GRID_SIZE;
  while (height > 1 && measureNecklace({ ...settings, height }).strapRowCount > strapRowCount) height -= 1;
  return height;
}
