/** Vertical flow: blocks are measured when they are built, and drawn only when their page is needed. */
import { createGroup, createText, type Shape, TEXT_STYLES } from './shapes';
import { layOutParagraph } from './text-layout';

export const SECTION_GAP = 26;

export interface Block {
  height: number;
  /** Dropped at the top of a page. */
  marginTop?: number;
  /** The block moves to a new page if less height remains. Defaults to `height`; Infinity always starts a page. */
  requiredHeight?: number;
  /** The origin is the block's top left corner. */
  drawShapes: (pageNumber: number) => Shape[];
}

/** Room that keeps a heading with the first lines of its section. */
const MIN_SECTION_HEIGHT = 80;

export function buildHeadingBlock(title: string, note: string, width: number): Block {
  const { lines, bottom } = layOutParagraph(note, TEXT_STYLES.caption, { x: 0, y: 19, width });
  return {
    height: bottom + 10,
    marginTop: SECTION_GAP,
    requiredHeight: bottom + MIN_SECTION_HEIGHT,
    drawShapes: () => [createText(title, 0, 13, TEXT_STYLES.heading), ...lines],
  };
}

export function measureBlocks(blocks: readonly Block[]): number {
  return blocks.reduce((sum, { height, marginTop = 0 }, index) => sum + height + (index > 0 ? marginTop : 0), 0);
}

export function drawBlocks(blocks: readonly Block[], pageNumber = 1): Shape[] {
  return blocks.map((block, index) =>
    createGroup(0, measureBlocks(blocks.slice(0, index + 1)) - block.height, block.drawShapes(pageNumber)),
  );
}

/** Joins `blocks` into one that starts a page. */
export function buildPageBlock(blocks: readonly Block[]): Block {
  return {
    height: measureBlocks(blocks),
    requiredHeight: Infinity,
    drawShapes: (pageNumber) => drawBlocks(blocks, pageNumber),
  };
}

export function paginateBlocks(blocks: readonly Block[], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  for (const block of blocks) {
    const page = pages.at(-1);
    const requiredHeight = (block.marginTop ?? 0) + (block.requiredHeight ?? block.height);
    if (page && measureBlocks(page) + requiredHeight <= pageHeight) page.push(block);
    else pages.push([block]);
  }
  return pages;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}
