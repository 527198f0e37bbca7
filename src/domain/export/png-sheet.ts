/** The layouts of the two PNG exports. */
import { type Chart, getRangeBounds, getScaleForBeadSize } from './chart/chart';
import { drawChartBeads } from './chart/chart-beads';
import { drawChartLabels, LABEL_MARGIN } from './chart/chart-labels';
import { findFittingScale } from './chart/chart-tiles';
import { buildLegendBlocks, MIN_LEGEND_COLUMN_WIDTH } from './chart/legend-blocks';
import { buildStrandBlocks } from './chart/strand-blocks';
import { buildTitleBlock } from './chart/title-block';
import { drawBlocks, measureBlocks, SECTION_GAP } from './drawing/blocks';
import { createGroup, createText, INK, type Rect, type Shape, type Size, TEXT_STYLES } from './drawing/shapes';
import { countBeads } from '../pattern/count-beads';
import type { LengthUnit } from '../pattern/labels';
import { isPaidPlan, type Plan } from '../plans/limits';

/** The longest side that every phone's GPU accepts as a texture, in pixels. */
export const MAX_PNG_SIZE = 4096;
export const WATERMARK_TEXT = 'Made with Picot';

const MAX_PIXEL_RATIO = 3;
const MIN_SYMBOL_BEAD_PIXELS = 13;
const MAX_CHART_AREA = { width: 1280, height: 1280 };
const LEGEND_COLUMN_LENGTH = 50;
const MARGIN = 36;
const PIECE_SIZE = 512;
const PIECE_PIXEL_RATIO = 4;
const LOGO_BEADS = [
  { x: 0, y: -2.6, fill: '#EA6A2A' },
  { x: -3, y: 2.6, fill: '#1F7F7C' },
  { x: 3, y: 2.6, fill: '#DDA32F' },
];

/** Its size is in points. */
export interface PngSheet extends Size {
  /** Pixels for each point. */
  pixelRatio: number;
  /** The size of the `piece` image, or null if the sheet has none. */
  pieceSize: Size | null;
  hasSymbols: boolean;
  drawSheet: () => Shape[];
}

export function getPixelSize({ width, height }: Size, pixelRatio: number): Size {
  return { width: Math.max(Math.round(width * pixelRatio), 1), height: Math.max(Math.round(height * pixelRatio), 1) };
}

/** A faint wordmark across `subject`, and a credit in the corner of the sheet. */
function drawWatermark(plan: Plan, sheet: Size, subject: Rect): Shape[] {
  if (isPaidPlan(plan)) return [];
  const size = Math.min(subject.width / 3.4, subject.height);
  const [x, y] = [subject.x + subject.width / 2, subject.y + subject.height / 2 + 0.35 * size];
  const logo = LOGO_BEADS.map(({ x: beadX, y: beadY, fill }): Shape => {
    const ink = { fill, stroke: fill, symbol: null, symbolColor: INK.text };
    return {
      kind: 'beads',
      style: { shape: 'round', length: 5.8, diameter: 5.8, angle: 0, ...ink },
      centers: [beadX, beadY],
    };
  });
  return [
    createText('Picot', x + size / 60, y + size / 60, { font: 'serif', size, color: `${INK.text}1F` }, 'middle'),
    createText('Picot', x, y, { font: 'serif', size, color: `${INK.paper}4D` }, 'middle'),
    createGroup(sheet.width - 100, sheet.height - 19, [
      ...logo,
      createText(WATERMARK_TEXT, 11, 3.4, TEXT_STYLES.strong),
    ]),
  ];
}

export function buildPieceSheet(plan: Plan): PngSheet {
  const bounds = { x: 0, y: 0, width: PIECE_SIZE, height: PIECE_SIZE };
  return {
    width: PIECE_SIZE,
    height: PIECE_SIZE,
    pixelRatio: PIECE_PIXEL_RATIO,
    pieceSize: bounds,
    hasSymbols: false,
    drawSheet: () => [{ kind: 'image', name: 'piece', ...bounds }, ...drawWatermark(plan, bounds, bounds)],
  };
}

/** The title and the legend stand beside the chart, or below it if it is wide. */
export function buildChartSheet(chart: Chart, plan: Plan, lengthUnit: LengthUnit): PngSheet {
  const { pattern, layout, range } = chart;
  const view = { range, scale: findFittingScale(chart, MAX_CHART_AREA) };
  const bounds = getRangeBounds(layout, range);
  const beadArea = {
    x: MARGIN + LABEL_MARGIN.x,
    y: MARGIN + LABEL_MARGIN.y,
    width: bounds.width * view.scale,
    height: bounds.height * view.scale,
  };
  const chartRight = beadArea.x + beadArea.width + LABEL_MARGIN.x;
  const chartBottom = beadArea.y + beadArea.height + LABEL_MARGIN.y;

  const isWide = beadArea.width > 1.5 * beadArea.height;
  const legendColumnCount = Math.floor(countBeads(pattern).size / LEGEND_COLUMN_LENGTH) + 1;
  const textWidth = Math.max(legendColumnCount * MIN_LEGEND_COLUMN_WIDTH, isWide ? chartRight - MARGIN : 0);
  const textOrigin = isWide ? { x: MARGIN, y: chartBottom + SECTION_GAP } : { x: chartRight + SECTION_GAP, y: MARGIN };
  const blocks = [
    buildTitleBlock(chart, textWidth, lengthUnit),
    ...buildLegendBlocks(pattern, textWidth, false),
    ...buildStrandBlocks(pattern, textWidth, false),
  ];

  const size = {
    width: textOrigin.x + textWidth + MARGIN,
    height: Math.max(chartBottom, textOrigin.y + measureBlocks(blocks)) + MARGIN,
  };
  const pixelRatio = Math.min(MAX_PNG_SIZE / Math.max(size.width, size.height), MAX_PIXEL_RATIO);
  const hasSymbols = view.scale * pixelRatio >= getScaleForBeadSize(layout, MIN_SYMBOL_BEAD_PIXELS);
  const drawSheet = (): Shape[] => [
    createGroup(beadArea.x, beadArea.y, [
      ...drawChartBeads(chart, view, { isMonochrome: false, hasSymbols }),
      ...drawChartLabels(chart, view),
    ]),
    // The wordmark lies behind the text, so that it changes no bead color and fades no count.
    ...drawWatermark(plan, size, { ...textOrigin, width: textWidth, height: measureBlocks(blocks) }),
    createGroup(textOrigin.x, textOrigin.y, drawBlocks(blocks)),
  ];
  return { ...size, pixelRatio, pieceSize: null, hasSymbols, drawSheet };
}
