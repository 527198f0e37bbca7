export const PLANS = ['free', 'pro', 'premium'] as const;

export type Plan = (typeof PLANS)[number];
export type PlanLimit = 'patternCount' | 'patternSize' | 'paletteCount' | 'pdfBranding';

export const FREE_PATTERN_COUNT = 5;
export const FREE_GRID_SIZE = 100;
export const FREE_PALETTE_COUNT = 3;

export interface GridSize {
  width: number;
  height: number;
}

export function isPaidPlan(plan: Plan): boolean {
  return plan !== 'free';
}

export function canAddPattern(plan: Plan, patternCount: number): boolean {
  return isPaidPlan(plan) || patternCount < FREE_PATTERN_COUNT;
}

export function canAddPalette(plan: Plan, paletteCount: number): boolean {
  return isPaidPlan(plan) || paletteCount < FREE_PALETTE_COUNT;
}

/** Limits apply to growth only: a dimension may keep its value from `currentSize` after a downgrade. */
export function canUseGridSize(plan: Plan, size: GridSize, currentSize: GridSize = { width: 0, height: 0 }): boolean {
  return (
    isPaidPlan(plan) ||
    (size.width <= Math.max(FREE_GRID_SIZE, currentSize.width) &&
      size.height <= Math.max(FREE_GRID_SIZE, currentSize.height))
  );
}
