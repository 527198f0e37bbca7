import { findUnusedSymbol, getSymbolPath, SYMBOLS } from './symbols';
import { type Color, MAX_COLOR_COUNT, MAX_COLOR_NAME_LENGTH } from './types';
import { truncateText } from '../text';

export type ColorDraft = Pick<Color, 'hex' | 'name'> & Partial<Pick<Color, 'symbol' | 'productCode'>>;

/** Numbers the entries from 1 and assigns symbols in order. */
export function buildColors(entries: readonly (readonly [name: string, hex: string])[]): Color[] {
  return entries.map(([name, hex], position) => ({
    index: position + 1,
    hex,
    name,
    symbol: SYMBOLS[position],
    productCode: null,
  }));
}

/** The result exceeds `MAX_COLOR_COUNT` if `colors` uses every index. */
export function findUnusedIndex(colors: readonly Color[]): number {
  const usedIndexes = new Set(colors.map((color) => color.index));
  let index = 1;
  while (usedIndexes.has(index)) index += 1;
  return index;
}

/** Completes `draft` with an index and a symbol that `colors` does not use. Returns null if `colors` is full. */
export function createColor(colors: readonly Color[], draft: ColorDraft): Color | null {
  if (colors.length >= MAX_COLOR_COUNT) return null;
  const index = findUnusedIndex(colors);
  const { hex, name, symbol = '', productCode = null } = draft;
  const isSymbolAvailable = getSymbolPath(symbol) !== undefined && colors.every((color) => color.symbol !== symbol);
  return { index, hex, name, symbol: isSymbolAvailable ? symbol : findUnusedSymbol(colors), productCode };
}

export function mapColorsByIndex(colors: readonly Color[]): Map<number, Color> {
  return new Map(colors.map((color) => [color.index, color]));
}

/** Two colors of one hex are different beads if their shop codes differ. */
export function findMatchingColor(colors: readonly Color[], source: Color): Color | undefined {
  const matches = colors.filter((color) => color.hex === source.hex && color.productCode === source.productCode);
  return (
    matches.find((color) => color.index === source.index) ??
    matches.find((color) => color.name === source.name) ??
    matches[0]
  );
}

/** Replaces the color of the same index, or appends `color`. Another color that holds its symbol gets a free one. */
export function upsertColor(colors: readonly Color[], color: Color): Color[] {
  const previous = colors.find(({ index }) => index === color.index);
  const updatedColors = colors.map((other) => {
    if (other === previous) return color;
    return other.symbol === color.symbol ? { ...other, symbol: previous?.symbol ?? findUnusedSymbol(colors) } : other;
  });
  return previous ? updatedColors : [...updatedColors, color];
}

/** Numbers `name` if it is in `usedNames`, because dictation tells colors apart by name. */
export function createUniqueName(name: string, usedNames: readonly string[]): string {
  let uniqueName = name;
  for (let number = 2; usedNames.includes(uniqueName); number += 1) {
    const suffix = ` ${number}`;
    uniqueName = truncateText(name, MAX_COLOR_NAME_LENGTH - suffix.length).trimEnd() + suffix;
  }
  return uniqueName;
}

/** Returns `source` with an index, a symbol and a name that `colors` does not use, or null if `colors` is full. */
export function copyColor(colors: readonly Color[], source: Color): Color | null {
  const usedNames = colors.map(({ name }) => name);
  return createColor(colors, { ...source, name: createUniqueName(source.name, usedNames) });
}

/** Appends a copy of each of `sourceColors` that `colors` lacks, up to `MAX_COLOR_COUNT`. */
export function appendColors(colors: readonly Color[], sourceColors: readonly Color[]): Color[] {
  const mergedColors = [...colors];
  for (const source of sourceColors) {
    if (findMatchingColor(colors, source)) continue;
    const color = copyColor(mergedColors, source);
    if (color) mergedColors.push(color);
  }
  return mergedColors;
}

/** Returns a copy of `items` with the item at `sourcePosition` moved to `targetPosition`. */
export function moveItem<Item>(items: readonly Item[], sourcePosition: number, targetPosition: number): Item[] {
  'worklet';
  const movedItems = items.slice();
  const [item] = movedItems.splice(sourcePosition, 1);
  movedItems.splice(targetPosition, 0, item);
  return movedItems;
}
