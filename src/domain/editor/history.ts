import { applyPatch, createPatch, type Patch } from './patch';
import type { Pattern } from '../pattern/types';

export const MAX_UNDO_STEP_COUNT = 200;

export class History {
  private undoPatches: Patch[] = [];
  private redoPatches: Patch[] = [];
  private lastMergeKey: string | undefined;

  get canUndo(): boolean {
    return this.undoPatches.length > 0;
  }

  get canRedo(): boolean {
    return this.redoPatches.length > 0;
  }

  /** Returns false if nothing changed. Consecutive edits with the same `mergeKey` form one step. */
  recordEdit(before: Pattern, after: Pattern, mergeKey?: string): boolean {
    let patch = createPatch(before, after);
    if (!patch) return false;
    const mergedPatch = mergeKey !== undefined && mergeKey === this.lastMergeKey ? this.undoPatches.pop() : undefined;
    if (mergedPatch) patch = createPatch(applyPatch(before, mergedPatch, 'before'), after);
    if (patch) this.undoPatches.push(patch);
    if (this.undoPatches.length > MAX_UNDO_STEP_COUNT) this.undoPatches.shift();
    this.redoPatches = [];
    this.lastMergeKey = patch ? mergeKey : undefined;
    return true;
  }

  undoEdit(pattern: Pattern): Pattern {
    return this.transferPatch(pattern, this.undoPatches, this.redoPatches, 'before');
  }

  redoEdit(pattern: Pattern): Pattern {
    return this.transferPatch(pattern, this.redoPatches, this.undoPatches, 'after');
  }

  private transferPatch(pattern: Pattern, source: Patch[], destination: Patch[], target: 'before' | 'after'): Pattern {
    const patch = source.pop();
    if (!patch) return pattern;
    destination.push(patch);
    this.lastMergeKey = undefined;
    return applyPatch(pattern, patch, target);
  }
}
