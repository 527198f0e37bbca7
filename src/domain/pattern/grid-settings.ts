import type { Pattern, Stitch } from './types';

export type GridSettings = Pick<Pattern, 'stitch' | 'gridType' | 'rowOffset'>;

const VALID_GRID_SETTINGS: readonly GridSettings[] = [
  { stitch: 'loom', gridType: 'square', rowOffset: 'straight' },
  { stitch: 'square', gridType: 'square', rowOffset: 'straight' },
  { stitch: 'herringbone', gridType: 'square', rowOffset: 'straight' },
  { stitch: 'peyote', gridType: 'square', rowOffset: 'offset' },
  { stitch: 'peyote', gridType: 'hex', rowOffset: 'offset' },
  { stitch: 'brick', gridType: 'square', rowOffset: 'offset' },
  { stitch: 'brick', gridType: 'hex', rowOffset: 'offset' },
  { stitch: 'netting', gridType: 'hex', rowOffset: 'offset' },
];

/** A matching stitch outweighs both other fields. */
function scoreMatch(candidate: GridSettings, target: Partial<GridSettings>): number {
  return (
    (candidate.stitch === target.stitch ? 3 : 0) +
    (candidate.gridType === target.gridType ? 1 : 0) +
    (candidate.rowOffset === target.rowOffset ? 1 : 0)
  );
}

/** Returns the valid combination that matches `change` best and, among those, differs least from `current`. */
export function resolveGridSettings(current: Partial<GridSettings>, change: Partial<GridSettings>): GridSettings {
  const [best] = [...VALID_GRID_SETTINGS].sort(
    (first, second) =>
      scoreMatch(second, change) - scoreMatch(first, change) ||
      scoreMatch(second, current) - scoreMatch(first, current),
  );
  return best;
}

/** Herringbone is woven in column pairs, so its width rounds up to an even number. */
export function resolveWidth(stitch: Stitch, width: number): number {
  return stitch === 'herringbone' ? width + (width % 2) : width;
}
