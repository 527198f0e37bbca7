import { buildOverviewBlock, formatTileName } from './overview-block';
import { listOrderNotes } from '../../weave/step-labels';
import { type Chart, getRangeBounds } from '../chart/chart';
import { drawChartBeads } from '../chart/chart-beads';
import { drawChartLabels, LABEL_MARGIN, listRangeRowLabels } from '../chart/chart-labels';
import {
  canFitLegibly,
  findFittingScale,
  planTiling,
  type Tile,
  TILE_CAPTION_HEIGHT,
  type Tiling,
} from '../chart/chart-tiles';
import { type Block, buildHeadingBlock, buildPageBlock, splitIntoChunks } from '../drawing/blocks';
import { createGroup, createText, type Shape, type Size, TEXT_STYLES } from '../drawing/shapes';
import { estimateTextWidth } from '../drawing/text-layout';

const MIN_OVERVIEW_HEIGHT = 220;

function describeChart({ steps }: Chart, isTiled: boolean): string {
  return [
    'Rows are numbered in weaving order, on the side where each starts.',
    ...listOrderNotes(steps),
    steps.some((step) => step.kind === 'fringe') && 'The fringe hangs from the dark line, numbered at its tips.',
    isTiled && 'Pale beads repeat the neighboring part.',
  ]
    .filter(Boolean)
    .join(' ');
}

function describeTile(chart: Chart, { ownRange }: Tile): string {
  const numbers = listRangeRowLabels(chart, ownRange).map((label) => label.number);
  const rows = numbers.length > 0 ? `Rows ${Math.min(...numbers)}–${Math.max(...numbers)}` : 'Fringe';
  const hasAllColumns = ownRange.startColumn === 0 && ownRange.endColumn === chart.range.endColumn;
  return hasAllColumns ? rows : `${rows}, columns ${ownRange.startColumn + 1}–${ownRange.endColumn + 1}`;
}

function drawTile(chart: Chart, { range, ownRange }: Tile, scale: number, isMonochrome: boolean): Shape[] {
  const view = { range, scale };
  const ink = { isMonochrome, hasSymbols: true };
  const repeatedRanges = [
    { ...range, endRow: ownRange.startRow - 1 },
    { ...range, startRow: ownRange.startRow, endColumn: ownRange.startColumn - 1 },
  ];
  return [
    ...repeatedRanges.flatMap((repeated) => drawChartBeads(chart, view, { ...ink, range: repeated, isFaded: true })),
    ...drawChartBeads(chart, view, { ...ink, range: ownRange }),
    ...drawChartLabels(chart, view),
  ];
}

function buildWholeChartBlock(chart: Chart, area: Size, isMonochrome: boolean): Block {
  const scale = findFittingScale(chart, area);
  const bounds = getRangeBounds(chart.layout, chart.range);
  const tile = { range: chart.range, ownRange: chart.range };
  return {
    height: Math.floor(bounds.height * scale) + 2 * LABEL_MARGIN.y,
    drawShapes: () => [
      createGroup((area.width - bounds.width * scale) / 2, LABEL_MARGIN.y, drawTile(chart, tile, scale, isMonochrome)),
    ],
  };
}

/** `tiles` are those of one page. */
function buildTilesBlock(chart: Chart, tiling: Tiling, tiles: Tile[], area: Size, isMonochrome: boolean): Block {
  const { scale, slotSize } = tiling;
  const columnCount = Math.min(tiling.slotColumnCount, tiling.tiles.length);
  const columnWidth = area.width / columnCount;

  function drawSlot(tile: Tile, slotIndex: number, pageNumber: number): Shape {
    const name = formatTileName(tiling, pageNumber, slotIndex);
    const captionX = estimateTextWidth(name, TEXT_STYLES.value) + 5;
    const caption = createText(describeTile(chart, tile), captionX, 13, TEXT_STYLES.caption);
    const hasRoomForCaption = captionX + estimateTextWidth(caption.text, caption.style) < columnWidth;
    return createGroup(
      ((slotIndex % columnCount) + 0.5) * columnWidth - slotSize.width / 2 + LABEL_MARGIN.x,
      Math.floor(slotIndex / columnCount) * slotSize.height,
      [
        createText(name, 0, 13, TEXT_STYLES.value),
        ...(hasRoomForCaption ? [caption] : []),
        createGroup(0, TILE_CAPTION_HEIGHT + LABEL_MARGIN.y, drawTile(chart, tile, scale, isMonochrome)),
      ],
    );
  }

  return {
    height: area.height,
    drawShapes: (pageNumber) => tiles.map((tile, index) => drawSlot(tile, index, pageNumber)),
  };
}

/**
 * A chart that is legible within `remainingHeight` stays on the current page. Any other takes its own pages, and an
 * overview takes its place. The overview of a tiled chart is its page map.
 */
export function buildChartBlocks(chart: Chart, page: Size, remainingHeight: number, isMonochrome: boolean): Block[] {
  const { width } = page;
  const heading = buildHeadingBlock('Chart', describeChart(chart, false), width);
  const remainingArea = { width, height: remainingHeight - heading.height };
  if (canFitLegibly(chart, remainingArea)) return [heading, buildWholeChartBlock(chart, remainingArea, isMonochrome)];

  const hasRoomForOverview = remainingHeight >= MIN_OVERVIEW_HEIGHT;
  const overviewArea = hasRoomForOverview ? { width, height: remainingHeight } : page;
  const pageArea = { width, height: page.height - heading.height };
  if (canFitLegibly(chart, pageArea)) {
    const chartPage = buildPageBlock([heading, buildWholeChartBlock(chart, pageArea, isMonochrome)]);
    return hasRoomForOverview ? [buildOverviewBlock(chart, null, overviewArea, isMonochrome), chartPage] : [chartPage];
  }

  const tiledHeading = buildHeadingBlock('Chart', describeChart(chart, true), width);
  const tiledArea = { width, height: page.height - tiledHeading.height };
  const tiling = planTiling(chart, tiledArea);
  return [
    buildOverviewBlock(chart, tiling, overviewArea, isMonochrome),
    ...splitIntoChunks(tiling.tiles, tiling.tilesPerPage).map((tiles) =>
      buildPageBlock([tiledHeading, buildTilesBlock(chart, tiling, tiles, tiledArea, isMonochrome)]),
    ),
  ];
}
