import { drawPageNumber, layOutCover, layOutFooter } from './branding-shapes';
import { buildChartBlocks } from './chart-blocks';
import { PAPER_SIZES, type PdfOptions, type PrintedBranding } from './pdf-options';
import { buildWordChartBlocks } from './word-chart-blocks';
import { isPaidPlan } from '../../plans/limits';
import type { Chart } from '../chart/chart';
import { buildLegendBlocks } from '../chart/legend-blocks';
import { buildStrandBlocks } from '../chart/strand-blocks';
import { buildTitleBlock } from '../chart/title-block';
import { type Block, drawBlocks, measureBlocks, paginateBlocks, SECTION_GAP } from '../drawing/blocks';
import { createGroup, createText, type Shape, type Size, TEXT_STYLES } from '../drawing/shapes';
import { estimateTextWidth } from '../drawing/text-layout';
import { WATERMARK_TEXT } from '../png-sheet';

const MARGIN = { side: 44, top: 56, bottom: 30 };
const RUNNING_HEAD_BASELINE = -16;
const FOOTER_GAP = 12;
const FREE_BRANDING: PrintedBranding = { signature: WATERMARK_TEXT, link: null, logoSize: null };

export interface PdfDocument extends Size {
  title: string;
  isMonochrome: boolean;
  /** 0 if every section is turned off. */
  pageCount: number;
  /** The size of the `piece` image on the first page, or null without a cover. */
  pieceSize: Size | null;
  drawPage: (pageIndex: number) => Shape[];
}

/** Settings and branding outlive a downgrade, so the plan is applied here and not only in the screen. */
function applyPlan(options: PdfOptions): PdfOptions {
  return isPaidPlan(options.plan)
    ? options
    : { ...options, hasCover: false, hasWordChart: false, branding: FREE_BRANDING };
}

function buildBodyPages(chart: Chart, area: Size, options: PdfOptions): Block[][] {
  const { isMonochrome } = options;
  const blocks: Block[] = [];
  if (options.hasTitle) blocks.push(buildTitleBlock(chart, area.width, options.lengthUnit));
  if (options.hasLegend) blocks.push(...buildLegendBlocks(chart.pattern, area.width, isMonochrome));
  if (options.hasChart) {
    blocks.push(...buildStrandBlocks(chart.pattern, area.width, isMonochrome));
    const lastPage = paginateBlocks(blocks, area.height).at(-1);
    const remainingHeight = Math.floor(area.height - (lastPage ? measureBlocks(lastPage) + SECTION_GAP : 0));
    blocks.push(...buildChartBlocks(chart, area, remainingHeight, isMonochrome));
  }
  if (options.hasWordChart) blocks.push(...buildWordChartBlocks(chart, area, isMonochrome));
  return paginateBlocks(blocks, area.height);
}

/** A name too long for one line is set smaller. */
function drawRunningHead(name: string, width: number): Shape {
  const style = TEXT_STYLES.caption;
  const size = style.size * Math.min(width / estimateTextWidth(name, style), 1);
  return createText(name, 0, RUNNING_HEAD_BASELINE, { ...style, size });
}

/** Lays out the pages. Their shapes are built on demand, so a preview pays for one page only. */
export function buildPdfDocument(chart: Chart, requestedOptions: PdfOptions): PdfDocument {
  const options = applyPlan(requestedOptions);
  const paper = PAPER_SIZES[options.paper];
  const width = paper.width - 2 * MARGIN.side;
  const footer = layOutFooter(options.branding, width);
  const footerTop = paper.height - MARGIN.bottom - footer.height;
  const bodyPages = buildBodyPages(chart, { width, height: footerTop - FOOTER_GAP - MARGIN.top }, options);
  const cover = options.hasCover
    ? layOutCover(chart, { width, height: paper.height - 2 * MARGIN.side }, options)
    : null;
  const coverPageCount = cover ? 1 : 0;
  const pageCount = coverPageCount + bodyPages.length;

  function drawPage(pageIndex: number): Shape[] {
    if (cover && pageIndex === 0) return [createGroup(MARGIN.side, MARGIN.side, cover.shapes)];
    const bodyIndex = pageIndex - coverPageCount;
    const isTitlePage = options.hasTitle && bodyIndex === 0;
    return [
      createGroup(MARGIN.side, MARGIN.top, [
        ...(isTitlePage ? [] : [drawRunningHead(chart.pattern.name, width)]),
        ...drawBlocks(bodyPages[bodyIndex], pageIndex + 1),
      ]),
      createGroup(MARGIN.side, footerTop, [...footer.shapes, drawPageNumber(pageIndex + 1, pageCount, width)]),
    ];
  }

  const { isMonochrome } = options;
  return {
    ...paper,
    title: chart.pattern.name,
    isMonochrome,
    pageCount,
    pieceSize: cover?.pieceSize ?? null,
    drawPage,
  };
}
