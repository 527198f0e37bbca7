import { formatHex, interpolate, wcagLuminance } from 'culori';

import { type BeadStyle, INK } from './shapes';
import { getSymbolHex } from '../../color/contrast';
import type { Color } from '../../color/types';
import type { BeadShape } from '../../pattern/types';

type BeadInk = Pick<BeadStyle, 'fill' | 'stroke' | 'symbol' | 'symbolColor'>;

export interface InkOptions {
  isMonochrome: boolean;
  hasSymbols: boolean;
}

/** Fractions of the shorter half side. */
const CORNER_RADII: Record<Exclude<BeadShape, 'drop'>, number> = { cylinder: 0.5, round: 0.96, cube: 0.26, bugle: 0.4 };
/** Lightens the grays under black symbols, which also saves ink. */
const MONOCHROME_TINT = 0.62;
/** The share of white in each part of a faded bead. */
const FADED_TINTS = { fill: 0.72, stroke: 0.62, symbol: 0.52 };

function mixColors(hex: string, otherHex: string, fraction: number): string {
  return formatHex(interpolate([hex, otherHex])(fraction));
}

export function convertToGray(hex: string): string {
  const luminance = wcagLuminance(hex);
  return formatHex({ mode: 'lrgb', r: luminance, g: luminance, b: luminance });
}

/** `color` is undefined for an empty cell. */
export function getBeadInk(color: Color | undefined, { isMonochrome, hasSymbols }: InkOptions): BeadInk {
  if (!color) return { fill: null, stroke: INK.rule, symbol: null, symbolColor: INK.text };
  const fill = isMonochrome
    ? mixColors(convertToGray(color.hex), INK.paper, hasSymbols ? MONOCHROME_TINT : 0)
    : color.hex;
  return {
    fill,
    stroke: mixColors(fill, '#000000', hasSymbols ? 0.36 : 0.2),
    symbol: hasSymbols ? color.symbol : null,
    symbolColor: getSymbolHex(fill),
  };
}

/** Marks a bead that an earlier part of the chart already shows. */
export function fadeBeadInk({ fill, stroke, symbol }: BeadInk): BeadInk {
  return {
    fill: fill && mixColors(fill, INK.paper, FADED_TINTS.fill),
    stroke: mixColors(stroke, INK.paper, FADED_TINTS.stroke),
    symbol,
    symbolColor: mixColors(INK.text, INK.paper, FADED_TINTS.symbol),
  };
}

/** The bead that stands for `color` in the legend and the word chart. */
export function createSwatchStyle(color: Color | undefined, size: number, isMonochrome: boolean): BeadStyle {
  const ink = getBeadInk(color, { isMonochrome, hasSymbols: true });
  return { shape: 'cylinder', length: size * 0.9, diameter: size, angle: 0, ...ink };
}

export function getBeadStrokeWidth({ length, diameter }: BeadStyle): number {
  return Math.min(Math.min(length, diameter) * 0.06, 0.55);
}

/** Returns the side of the square that holds the symbol. */
export function getSymbolSize({ shape, length, diameter }: BeadStyle): number {
  return Math.min(length, diameter) * (shape === 'drop' ? 0.66 : 0.84);
}

/** Returns SVG path data with x along the hole. */
export function buildBeadPath({ shape, length, diameter }: BeadStyle): string {
  const [x, y] = [length / 2, diameter / 2];
  if (shape === 'drop') {
    const rightSide = `C${0.55 * x} ${-y} ${x} ${-0.3 * y} ${x} ${0.15 * y}`;
    const leftSide = `C${-x} ${-0.3 * y} ${-0.55 * x} ${-y} 0 ${-y}`;
    return `M0 ${-y}${rightSide}A${x} ${0.85 * y} 0 0 1 ${-x} ${0.15 * y}${leftSide}Z`;
  }
  const radius = CORNER_RADII[shape] * Math.min(x, y);
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${x - radius} ${-y}${arc} ${x} ${radius - y}`,
    `V${y - radius}${arc} ${x - radius} ${y}`,
    `H${radius - x}${arc} ${-x} ${y - radius}`,
    `V${radius - y}${arc} ${radius - x} ${-y}Z`,
  ].join('');
}
