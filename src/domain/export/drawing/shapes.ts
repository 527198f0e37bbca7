/** A display list, in points. `pdf/svg-writer.ts` writes it as SVG, and `src/rendering/export` draws it with Skia. */
import type { BeadShape } from '../../pattern/types';
import { getContainScale } from '../../photo/image';

/** Exports keep these colors in both themes. */
export const INK = {
  paper: '#FFFFFF',
  panel: '#F3F0EA',
  rule: '#DCD6D0',
  outline: '#B9B1A8',
  muted: '#6A625B',
  text: '#28231F',
  accent: '#B8440F',
} as const;

export const FONT_NAMES = ['regular', 'semibold', 'serif'] as const;

export type FontName = (typeof FONT_NAMES)[number];
export type ImageName = 'piece' | 'logo';

/** CSS fonts for the characters that the app's own fonts lack. */
export const SYSTEM_FONTS: Record<FontName, { weight: number; families: string }> = {
  regular: { weight: 400, families: 'system-ui,sans-serif' },
  semibold: { weight: 600, families: 'system-ui,sans-serif' },
  serif: { weight: 700, families: 'Georgia,"Noto Serif",serif' },
};

/** The share of a line's width that lies left of its x. */
export const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 } as const;

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export interface TextStyle {
  font: FontName;
  size: number;
  color: string;
  letterSpacing?: number;
}

export const TEXT_STYLES = {
  title: { font: 'serif', size: 28, color: INK.text },
  heading: { font: 'serif', size: 15, color: INK.text },
  value: { font: 'serif', size: 12, color: INK.text },
  body: { font: 'regular', size: 9.5, color: INK.text },
  strong: { font: 'semibold', size: 9.5, color: INK.text },
  caption: { font: 'regular', size: 8, color: INK.muted },
  ruler: { font: 'regular', size: 7, color: INK.muted },
  label: { font: 'semibold', size: 6.5, color: INK.muted, letterSpacing: 0.6 },
} as const satisfies Record<string, TextStyle>;

/** The look of one bead, centered on the origin. */
export interface BeadStyle {
  shape: BeadShape;
  length: number;
  diameter: number;
  /** Clockwise angle of the hole, in degrees. The symbol stays upright. */
  angle: number;
  /** Null for an empty cell. */
  fill: string | null;
  stroke: string;
  symbol: string | null;
  symbolColor: string;
}

export interface RectShape extends Rect {
  kind: 'rect';
  radius?: number;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** One line. `y` is its baseline. */
export interface TextShape {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  style: TextStyle;
  anchor: keyof typeof ANCHOR_FRACTIONS;
  link?: string;
}

/** Many identical beads. */
export interface BeadsShape {
  kind: 'beads';
  style: BeadStyle;
  /** x and y in turn. */
  centers: number[];
}

export type Shape =
  | BeadsShape
  | RectShape
  | TextShape
  | { kind: 'group'; x: number; y: number; shapes: Shape[] }
  | { kind: 'stroke'; pathData: string; color: string; width: number }
  | ({ kind: 'image'; name: ImageName } & Rect)
  /** Many numbers on one baseline: `offsets` holds the x of each digit. */
  | { kind: 'digits'; digits: string; offsets: number[]; y: number; style: TextStyle };

export function createText(
  text: string,
  x: number,
  y: number,
  style: TextStyle,
  anchor: TextShape['anchor'] = 'start',
): TextShape {
  return { kind: 'text', text, x, y, style, anchor };
}

export function createGroup(x: number, y: number, shapes: Shape[]): Shape {
  return { kind: 'group', x, y, shapes };
}

/** Lists the shapes inside all groups, each in the coordinates of its own group. */
export function flattenShapes(shapes: readonly Shape[]): Shape[] {
  return shapes.flatMap((shape) => (shape.kind === 'group' ? flattenShapes(shape.shapes) : shape));
}

export function createRule(y: number, width: number, color: string = INK.rule): Shape {
  return { kind: 'stroke', pathData: `M0 ${y}h${width}`, color, width: 0.5 };
}

/** Scales `size` to the largest one of the same proportions inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = getContainScale(size, bounds);
  return { width: size.width * scale, height: size.height * scale };
}
