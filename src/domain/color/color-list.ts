import { findUnusedSymbol, getSymbolPath, SYMBOLS } from './symbols';
import { type Color, MAX_COLOR_COUNT } from './types';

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

/** Completes `draft` with an index and a symbol that `colors` does not use. Returns null if `colors` is full. */
export function createColor(colors: readonly Color[], draft: ColorDraft): Color | null {
  if (colors.length >= MAX_COLOR_COUNT) return null;
  const usedIndexes = new Set(colors.map((color) => color.index));
  let index = 1;
  while (usedIndexes.has(index)) index += 1;
  const { hex, name, symbol = '', productCode = null } = draft;
  const isSymbolAvailable = getSymbolPath(symbol) !== undefined && colors.every((color) => color.symbol !== symbol);
  return { index, hex, name, symbol: isSymbolAvailable ? symbol : findUnusedSymbol(colors), productCode };
}

export function mapColorsByIndex(colors: readonly Color[]): Map<number, Color> {
  return new Map(colors.map((color) => [color.index, color]));
}
