import { SYMBOL_GLYPHS } from './symbol-glyphs.generated';
import type { Color } from './types';

/** Side of the square in which each symbol path is centered. */
export const SYMBOL_BOX_SIZE = 100;

/** Every drawable symbol, in assignment order: the most distinct ones come first. */
export const SYMBOLS: readonly string[] = SYMBOL_GLYPHS.map(([symbol]) => symbol);

const pathDataBySymbol = new Map(SYMBOL_GLYPHS);

/** Returns SVG path data, or undefined if `symbol` is not in `SYMBOLS`. */
export function getSymbolPath(symbol: string): string | undefined {
  return pathDataBySymbol.get(symbol);
}

export function findUnusedSymbol(colors: readonly Pick<Color, 'symbol'>[]): string {
  const usedSymbols = new Set(colors.map((color) => color.symbol));
  const symbol = SYMBOLS.find((candidate) => !usedSymbols.has(candidate));
  if (symbol === undefined) throw new Error(`All ${SYMBOLS.length} symbols are in use`);
  return symbol;
}
