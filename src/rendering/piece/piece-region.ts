/** Renders a rectangle of a piece, without its shadow. */
import { FilterMode, MipmapMode, type SkCanvas, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import { mapColorsByIndex } from '@/domain/color/color-list';
import type { Color } from '@/domain/color/types';
import type { GridRect } from '@/domain/grid/positions';
import { listVisibleTiles, type PieceTile, visitTileBeads } from '@/domain/piece/tiles';
import type { BeadPose, PieceLayout } from '@/domain/piece/types';

import { type BeadGroup, drawBeads } from './draw-beads';
import { drawFinding } from './draw-findings';
import { drawFlatTiles } from './draw-flat-tiles';
import { type Checkpoint, createCheckpoint, type RenderControl } from './render-queue';
import { renderImageAsync } from '../canvas/render-image';

/** On a grid of more than `MAX_SMALL_GRID_CELL_COUNT` cells, beads of fewer pixels than this are drawn flat. */
const MIN_SPRITE_PIXELS = 5;
const MAX_SMALL_GRID_CELL_COUNT = 10_000;

export interface PieceScene {
  layout: PieceLayout;
  colors: readonly Color[];
}

/** An image of `area`, which is in millimeters. Its owner disposes the image. */
export interface PieceRegion {
  image: SkImage;
  area: GridRect;
}

/** Groups the beads of `tiles` and of the strand by color and size, since each group shares one sprite. */
async function groupBeads(
  { layout, colors }: PieceScene,
  tiles: PieceTile[],
  checkpoint: Checkpoint,
): Promise<BeadGroup[]> {
  const { beadShape: shape, beadLength, beadDiameter } = layout.grid;
  const colorsByIndex = mapColorsByIndex(colors);
  const groups = new Map<number | string, BeadGroup>();
  function addBead(pose: BeadPose, colorIndex: number, length: number, diameter = beadDiameter): void {
    // Nearly every bead has the grid's size, and a numeric key saves building a string for each.
    const key = length === beadLength && diameter === beadDiameter ? colorIndex : `${colorIndex} ${length}`;
    const group = groups.get(key);
    if (group) group.poses.push(pose);
    else groups.set(key, { shape, length, diameter, hex: colorsByIndex.get(colorIndex)?.hex, poses: [pose] });
  }

  for (const tile of tiles) {
    visitTileBeads(layout, tile, addBead);
    await checkpoint(0);
  }
  for (const bead of layout.strandBeads) {
    addBead(bead, bead.colorIndex, bead.length, bead.diameter);
  }
  return [...groups.values()];
}

/** Fills `surface` with `area`. `scale` is the number of pixels a millimeter. */
export async function drawScene(
  surface: SkSurface,
  scene: PieceScene,
  area: GridRect,
  scale: number,
  checkpoint: Checkpoint,
): Promise<void> {
  const { grid, findings } = scene.layout;
  const tiles = listVisibleTiles(scene.layout, area);
  const isFlat = grid.outline.length > MAX_SMALL_GRID_CELL_COUNT && grid.beadDiameter * scale < MIN_SPRITE_PIXELS;
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.scale(surface.width() / area.width, surface.height() / area.height);
  canvas.translate(-area.x, -area.y);
  for (const finding of findings) {
    drawFinding(canvas, finding);
    await checkpoint(0);
  }
  if (isFlat) await drawFlatTiles(canvas, scene, tiles, checkpoint);
  await drawBeads(canvas, await groupBeads(scene, isFlat ? [] : tiles, checkpoint), scale, checkpoint);
  canvas.restore();
}

export async function renderRegion(
  scene: PieceScene,
  area: GridRect,
  scale: number,
  control: RenderControl,
): Promise<PieceRegion> {
  const checkpoint = createCheckpoint(control);
  const [width, height] = [area.width, area.height].map((side) => Math.max(Math.round(side * scale), 1));
  const image = await renderImageAsync(width, height, (_canvas, surface) =>
    drawScene(surface, scene, area, scale, checkpoint),
  );
  return { image, area };
}

/** `canvas` is in millimeters. */
export function drawRegion(canvas: SkCanvas, { image, area }: PieceRegion): void {
  'worklet';
  canvas.save();
  canvas.translate(area.x, area.y);
  canvas.scale(area.width / image.width(), area.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  canvas.restore();
}
