import { wcagContrast } from 'culori';

const DARK_SYMBOL_HEX = '#1A1613';
const LIGHT_SYMBOL_HEX = '#FFFFFF';

/** Returns the symbol color that has the higher contrast on a bead of color `hex`. */
export function getSymbolHex(hex: string): string {
  return wcagContrast(hex, DARK_SYMBOL_HEX) > wcagContrast(hex, LIGHT_SYMBOL_HEX) ? DARK_SYMBOL_HEX : LIGHT_SYMBOL_HEX;
}
