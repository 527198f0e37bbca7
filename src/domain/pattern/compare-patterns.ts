import type { Pattern } from './types';

export interface PatternComparison {
  /** The size of the grid that covers both patterns, aligned at their top left corners. */
  width: number;
  height: number;
  /** Row-major over that grid: 1 where the beads differ. */
  differenceMask: Uint8Array;
  differenceCount: number;
}

const ASPECT_FIELDS: Record<string, (keyof Pattern)[]> = {
  'piece type': ['pieceType'],
  size: ['width', 'height'],
  stitch: ['stitch', 'gridType', 'rowOffset'],
  'bead type': ['beadShape', 'defaultBeadSize'],
  colors: ['colors'],
  shape: ['sections', 'fringeStartRow'],
  'pendant strand': ['pendantBeads', 'pendantAnchors'],
  'reference photo': ['referenceImageKey', 'referenceOpacity', 'referenceTransform'],
};

/** Returns a sparse array in which `EMPTY_CELL` has no entry. */
function listHexByIndex({ colors }: Pattern): string[] {
  const hexByIndex: string[] = [];
  for (const { index, hex } of colors) hexByIndex[index] = hex;
  return hexByIndex;
}

/** Compares beads by color, because one color index can mean a different color in each pattern. */
export function compareBeads(first: Pattern, second: Pattern): PatternComparison {
  const width = Math.max(first.width, second.width);
  const height = Math.max(first.height, second.height);
  const [firstHexes, secondHexes] = [listHexByIndex(first), listHexByIndex(second)];
  const differenceMask = new Uint8Array(width * height);
  let differenceCount = 0;
  for (let row = 0; row < height; row += 1) {
    const firstRow = first.cells.subarray(row * first.width, (row + 1) * first.width);
    const secondRow = second.cells.subarray(row * second.width, (row + 1) * second.width);
    for (let column = 0; column < width; column += 1) {
      if (firstHexes[firstRow[column]] === secondHexes[secondRow[column]]) continue;
      differenceMask[row * width + column] = 1;
      differenceCount += 1;
    }
  }
  return { width, height, differenceMask, differenceCount };
}

/** Names what differs besides the beads and the name, in the words that the user sees. */
export function listDifferingAspects(first: Pattern, second: Pattern): string[] {
  return Object.entries(ASPECT_FIELDS)
    .filter(([, fields]) => fields.some((field) => JSON.stringify(first[field]) !== JSON.stringify(second[field])))
    .map(([aspect]) => aspect);
}
