/** A compact form of `Pattern.sections` for the history. A mask of 500 × 500 booleans would take megabytes a step. */
import type { Section } from '../pattern/types';

interface MaskDiff {
  length: number;
  /** Pairs of start index and exclusive end index. In each run the mask is the inverse of its base. */
  runs: Uint32Array;
}

export interface SectionDiff extends Omit<Section, 'mask'> {
  mask: MaskDiff | null;
}

/** Returns the mask of the same section in `baseSections` if it has `length` values, else a mask without gaps. */
function getBaseMask(baseSections: Section[], id: string, length: number): boolean[] {
  const mask = baseSections.find((section) => section.id === id)?.mask;
  return mask?.length === length ? mask : new Array<boolean>(length).fill(true);
}

function encodeMask(mask: boolean[], baseMask: boolean[]): MaskDiff {
  const { length } = mask;
  const runs: number[] = [];
  for (let index = 0; index < length; index += 1) {
    if (mask[index] === baseMask[index]) continue;
    runs.push(index);
    while (index < length && mask[index] !== baseMask[index]) index += 1;
    runs.push(index);
  }
  return { length, runs: new Uint32Array(runs) };
}

function decodeMask({ runs }: MaskDiff, baseMask: boolean[]): boolean[] {
  const mask = baseMask.slice();
  for (let runIndex = 0; runIndex < runs.length; runIndex += 2) {
    const endIndex = runs[runIndex + 1];
    for (let index = runs[runIndex]; index < endIndex; index += 1) mask[index] = !mask[index];
  }
  return mask;
}

export function encodeSection({ mask, ...fields }: Section, baseSections: Section[]): SectionDiff {
  return { ...fields, mask: mask && encodeMask(mask, getBaseMask(baseSections, fields.id, mask.length)) };
}

/** `baseSections` must equal those that `encodeSection` received. */
export function decodeSection({ mask, ...fields }: SectionDiff, baseSections: Section[]): Section {
  return { ...fields, mask: mask && decodeMask(mask, getBaseMask(baseSections, fields.id, mask.length)) };
}
