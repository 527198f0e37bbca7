/**
 * Writes shapes as SVG. All beads of one style are the markers of one path, so a bead costs about six bytes and no
 * DOM node: an element for each bead would exhaust a phone's web view on a large chart.
 */
import { getSymbolPath, SYMBOL_BOX_SIZE } from '../../color/symbols';
import { isWebLink } from '../branding-schema';
import { buildBeadPath, convertToGray, getBeadStrokeWidth, getSymbolSize } from '../drawing/bead-style';
import type { BeadStyle, Shape, TextShape, TextStyle } from '../drawing/shapes';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

type Attributes = Record<string, string | number | undefined>;

export interface SvgContext {
  isMonochrome: boolean;
  /** The markers written so far, by the JSON of their bead style. Every page of a document shares them. */
  markers: Map<string, { id: string; markup: string }>;
}

export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** `content` must already be markup. Attribute values are escaped. */
export function writeElement(name: string, attributes: Attributes, content = ''): string {
  let markup = `<${name}`;
  for (const [key, value] of Object.entries(attributes)) {
    if (value === undefined) continue;
    markup += ` ${key}="${typeof value === 'number' ? Math.round(value * 100) / 100 : escapeMarkup(value)}"`;
  }
  return `${markup}>${content}</${name}>`;
}

function resolvePaint(color: string | null | undefined, context: SvgContext): string {
  if (!color) return 'none';
  return context.isMonochrome ? convertToGray(color) : color;
}

function writeMarker(id: string, style: BeadStyle, context: SvgContext): string {
  const body = writeElement('path', {
    d: buildBeadPath(style),
    transform: `rotate(${style.angle})`,
    fill: resolvePaint(style.fill, context),
    stroke: resolvePaint(style.stroke, context),
    'stroke-width': getBeadStrokeWidth(style),
  });
  const size = getSymbolSize(style);
  const symbol =
    style.symbol === null
      ? ''
      : writeElement('path', {
          d: getSymbolPath(style.symbol),
          transform: `translate(${-size / 2} ${-size / 2})scale(${size / SYMBOL_BOX_SIZE})`,
          fill: resolvePaint(style.symbolColor, context),
        });
  return writeElement('marker', { id, markerUnits: 'userSpaceOnUse', overflow: 'visible' }, body + symbol);
}

function registerMarker(style: BeadStyle, context: SvgContext): string {
  const key = JSON.stringify(style);
  const id = context.markers.get(key)?.id ?? `b${context.markers.size}`;
  if (!context.markers.has(key)) context.markers.set(key, { id, markup: writeMarker(id, style, context) });
  return id;
}

/** Each center is a middle vertex, relative to the one before. Rounding the absolute values keeps errors from adding up. */
function writeVertices(centers: readonly number[]): string {
  const deltas = centers.map(
    (value, index) => (Math.round(value * 10) - (index < 2 ? 0 : Math.round(centers[index - 2] * 10))) / 10,
  );
  return `m0 0 ${deltas.join(' ')} 1 0`;
}

function getTextAttributes({ font, size, color, letterSpacing }: TextStyle, context: SvgContext): Attributes {
  return { class: font, 'font-size': size, fill: resolvePaint(color, context), 'letter-spacing': letterSpacing };
}

function writeText({ text, x, y, style, anchor, link }: TextShape, context: SvgContext): string {
  // An isolate takes its direction from its first letter, and leaves the anchor as it is.
  const content = escapeMarkup(RIGHT_TO_LEFT_PATTERN.test(text) ? `\u2068${text}\u2069` : text);
  const markup = writeElement('text', { x, y, 'text-anchor': anchor, ...getTextAttributes(style, context) }, content);
  return link !== undefined && isWebLink(link) ? writeElement('a', { href: link }, markup) : markup;
}

function writeShape(shape: Shape, context: SvgContext): string {
  switch (shape.kind) {
    case 'group':
      return writeElement('g', { transform: `translate(${shape.x} ${shape.y})` }, writeShapes(shape.shapes, context));
    case 'rect': {
      const { x, y, width, height, radius, fill, stroke, strokeWidth } = shape;
      const paints = { fill: resolvePaint(fill, context), stroke: resolvePaint(stroke, context) };
      return writeElement('rect', { x, y, width, height, rx: radius, ...paints, 'stroke-width': strokeWidth });
    }
    case 'stroke': {
      const stroke = resolvePaint(shape.color, context);
      return writeElement('path', { d: shape.pathData, stroke, 'stroke-width': shape.width });
    }
    case 'image': {
      const { name, x, y, width, height } = shape;
      return writeElement('use', { href: `#${name}`, transform: `translate(${x} ${y})scale(${width} ${height})` });
    }
    case 'text':
      return writeText(shape, context);
    case 'digits': {
      const x = shape.offsets.map((offset) => Math.round(offset * 10) / 10).join(' ');
      return writeElement('text', { x, y: shape.y, ...getTextAttributes(shape.style, context) }, shape.digits);
    }
    case 'beads': {
      const marker = `url(#${registerMarker(shape.style, context)})`;
      return writeElement('path', { d: writeVertices(shape.centers), 'marker-mid': marker });
    }
  }
}

/** The enclosing element must set `fill="none"`. */
export function writeShapes(shapes: readonly Shape[], context: SvgContext): string {
  return shapes.map((shape) => writeShape(shape, context)).join('');
}
