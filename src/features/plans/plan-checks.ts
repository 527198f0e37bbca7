/** Each check returns true if the plan allows the action. Otherwise it shows the upgrade prompt. */
import type { UserDatabase } from '@/data/database/user-database';
import { countRecords } from '@/data/records/read-records';
import {
  canAddPalette,
  canAddPattern,
  canUseGridSize,
  type GridSize,
  type Plan,
  type PlanLimit,
} from '@/domain/plans/limits';
import { getEffectivePlan, useSessionStore } from '@/stores/session';

import { showUpgradePrompt } from './upgrade-prompt';

function getCurrentPlan(): Plan {
  return getEffectivePlan(useSessionStore.getState().session?.user);
}

function checkLimit(limit: PlanLimit, isAllowed: boolean): boolean {
  if (!isAllowed) showUpgradePrompt(limit);
  return isAllowed;
}

export async function checkPatternCount(database: UserDatabase): Promise<boolean> {
  return checkLimit('patternCount', canAddPattern(getCurrentPlan(), await countRecords(database, 'pattern')));
}

export async function checkPaletteCount(database: UserDatabase): Promise<boolean> {
  return checkLimit('paletteCount', canAddPalette(getCurrentPlan(), await countRecords(database, 'palette')));
}

export function checkGridSize(size: GridSize, currentSize?: GridSize): boolean {
  return checkLimit('patternSize', canUseGridSize(getCurrentPlan(), size, currentSize));
}

/** Checks the count and the size of a pattern that is about to be added or restored. */
export async function checkNewPattern(database: UserDatabase, size: GridSize): Promise<boolean> {
  return (await checkPatternCount(database)) && checkGridSize(size);
}

/** Tells whether a pattern of `size` would pass `checkNewPattern` once it is deleted. Shows no prompt. */
export async function canUndoPatternDeletion(database: UserDatabase, size: GridSize): Promise<boolean> {
  const plan = getCurrentPlan();
  return canAddPattern(plan, (await countRecords(database, 'pattern')) - 1) && canUseGridSize(plan, size);
}
