import { type Chart, getRangeBounds } from '../chart/chart';
import { drawChartBeads } from '../chart/chart-beads';
import type { Tiling } from '../chart/chart-tiles';
import { type Block, buildHeadingBlock, SECTION_GAP } from '../drawing/blocks';
import {
  createGroup,
  createText,
  fitSize,
  INK,
  type Rect,
  type Shape,
  type Size,
  TEXT_STYLES,
} from '../drawing/shapes';
import { estimateTextWidth } from '../drawing/text-layout';

const MAX_OVERVIEW_BEAD_COUNT = 30_000;

/** A tile is named after its page, with a letter if it shares that page: "4" or "4b". */
export function formatTileName({ tilesPerPage }: Tiling, pageNumber: number, slotIndex: number): string {
  return tilesPerPage > 1 ? `${pageNumber}${formatLetters(slotIndex)}` : String(pageNumber);
}

/** Counts a, b, … z, aa, ab, … */
function formatLetters(index: number): string {
  const letter = String.fromCharCode('a'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : formatLetters(Math.floor(index / 26) - 1) + letter;
}

/** An odd stride keeps the alternation of offset lines. */
function findStride({ pattern }: Chart): number {
  const stride = Math.ceil(Math.sqrt(pattern.cells.length / MAX_OVERVIEW_BEAD_COUNT));
  return stride % 2 === 0 ? stride + 1 : stride;
}

function drawTileFrame(frame: Rect, name: string): Shape[] {
  const style = {
    ...TEXT_STYLES.strong,
    color: INK.paper,
    size: Math.min(9, Math.min(frame.width, frame.height) / 4 + 2),
  };
  const [width, height] = [estimateTextWidth(name, style) + style.size, 1.6 * style.size];
  const [centerX, centerY] = [frame.x + frame.width / 2, frame.y + frame.height / 2];
  const badge = { x: centerX - width / 2, y: centerY - height / 2, width, height, radius: height / 2 };
  return [
    { kind: 'rect', ...frame, stroke: INK.paper, strokeWidth: 3 },
    { kind: 'rect', ...frame, stroke: INK.text, strokeWidth: 0.6 },
    { kind: 'rect', ...badge, fill: INK.text, stroke: INK.paper, strokeWidth: 1.2 },
    createText(name, centerX, centerY + 0.35 * style.size, style, 'middle'),
  ];
}

function drawPageMap({ layout }: Chart, tiling: Tiling, scale: number, firstPageNumber: number): Shape[] {
  const { tiles, tilesPerPage } = tiling;
  return tiles.flatMap(({ ownRange }, index) => {
    // Without the room for offset lines, adjacent frames share their edges.
    const { x, y, width, height } = getRangeBounds({ ...layout, offsetLines: 'none' }, ownRange);
    const name = formatTileName(tiling, firstPageNumber + Math.floor(index / tilesPerPage), index % tilesPerPage);
    return drawTileFrame({ x: x * scale, y: y * scale, width: width * scale, height: height * scale }, name);
  });
}

/** The whole chart without symbols. With a `tiling`, it maps the tiles, which must start on the next page. */
export function buildOverviewBlock(chart: Chart, tiling: Tiling | null, area: Size, isMonochrome: boolean): Block {
  const heading = tiling
    ? buildHeadingBlock(
        'Page map',
        `The chart comes in ${tiling.tiles.length} parts, each marked with its page.`,
        area.width,
      )
    : buildHeadingBlock('At a glance', 'The full chart is on the next page.', area.width);
  const bounds = getRangeBounds(chart.layout, chart.range);
  const size = fitSize(bounds, { width: area.width, height: area.height - heading.height });
  const view = { range: chart.range, scale: size.width / bounds.width };
  return {
    height: Math.floor(heading.height + size.height),
    marginTop: SECTION_GAP,
    drawShapes: (pageNumber) => [
      ...heading.drawShapes(pageNumber),
      createGroup((area.width - size.width) / 2, heading.height, [
        ...drawChartBeads(chart, view, { isMonochrome, hasSymbols: false, stride: findStride(chart) }),
        ...(tiling ? drawPageMap(chart, tiling, view.scale, pageNumber + 1) : []),
      ]),
    ],
  };
}
