/** Places one sprite for each bead, with Atlas. */
import { type SkCanvas, Skia, type SkRSXform } from '@shopify/react-native-skia';

import type { BeadPose } from '@/domain/piece/types';

import { type BeadAppearance, type BeadSprite, createBeadSprite } from './bead-sprite';
import type { Checkpoint } from './render-queue';
import { drawWithPaint } from '../canvas/canvas-layer';

const MAX_BATCH_BEAD_COUNT = 400;
const MAX_BATCH_PIXEL_COUNT = 100_000;
/** The hole angle at which a sprite's highlight faces the light, which comes from above and a little to the left. */
const LIT_ANGLE = -0.5;
/** No bead of real beadwork sits perfectly straight. */
const MAX_ANGLE_JITTER = 0.035;

export interface BeadGroup extends BeadAppearance {
  poses: BeadPose[];
}

function getSpriteAngle({ x, y, angle }: BeadPose, isSymmetric: boolean): number {
  const halfTurnCount = isSymmetric ? Math.round((angle - LIT_ANGLE) / Math.PI) : 0;
  return angle - halfTurnCount * Math.PI + MAX_ANGLE_JITTER * Math.sin(x * y * 91.7 + x * 37.3);
}

function setTransforms(transforms: SkRSXform[], sprite: BeadSprite, poses: BeadPose[], isSymmetric: boolean): void {
  const centerX = sprite.image.width() / 2;
  const centerY = sprite.image.height() / 2;
  poses.forEach((pose, index) => {
    const angle = getSpriteAngle(pose, isSymmetric);
    const cosine = (Math.cos(angle) * pose.scale) / sprite.pixelsPerMillimeter;
    const sine = (Math.sin(angle) * pose.scale) / sprite.pixelsPerMillimeter;
    transforms[index].set(
      cosine,
      sine,
      pose.x - cosine * centerX + sine * centerY,
      pose.y - sine * centerX - cosine * centerY,
    );
  });
}

function drawSprites(canvas: SkCanvas, { image }: BeadSprite, transforms: SkRSXform[]): void {
  const source = Skia.XYWHRect(0, 0, image.width(), image.height());
  const sources = transforms.map(() => source);
  drawWithPaint({}, (paint) => canvas.drawAtlas(image, sources, transforms, paint));
}

/** `canvas` is in millimeters, at `scale` pixels each. */
export async function drawBeads(
  canvas: SkCanvas,
  groups: BeadGroup[],
  scale: number,
  checkpoint: Checkpoint,
): Promise<void> {
  const beadCount = groups.reduce((sum, group) => sum + group.poses.length, 0);
  // On a phone each transform is a native object, so every batch reuses the same ones.
  const transforms = Array.from({ length: Math.min(beadCount, MAX_BATCH_BEAD_COUNT) }, () => Skia.RSXform(1, 0, 0, 0));
  let drawnCount = 0;
  for (const group of groups) {
    const beadPixelCount = group.length * group.diameter * scale ** 2;
    const batchSize = Math.min(Math.ceil(MAX_BATCH_PIXEL_COUNT / beadPixelCount), MAX_BATCH_BEAD_COUNT);
    const sprite = createBeadSprite(group, scale);
    try {
      for (let startIndex = 0; startIndex < group.poses.length; startIndex += batchSize) {
        const poses = group.poses.slice(startIndex, startIndex + batchSize);
        setTransforms(transforms, sprite, poses, group.shape !== 'drop');
        drawSprites(canvas, sprite, transforms.slice(0, poses.length));
        drawnCount += poses.length;
        await checkpoint(drawnCount / beadCount);
      }
    } finally {
      sprite.image.dispose();
    }
  }
}
