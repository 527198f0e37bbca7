/** A zoomable piece: one image of all of it, and over that a sharp image of the part in view. */
import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import { useEffect, useMemo, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { drawRegion, type PieceRegion, type PieceScene, renderRegion } from './piece-region';
import { addShadowMargin, renderShadow } from './piece-shadow';
import { enqueueRender, type RenderControl } from './render-queue';
import type { CanvasLayer } from '../canvas/canvas-layer';
import type { ViewportController } from '../viewport/use-viewport';
import { getFitScale, type Viewport } from '../viewport/viewport';

/** Every GPU that runs the app holds textures of 4096 pixels a side. */
const MAX_IMAGE_PIXELS = 2800;
const SETTLE_DELAY_MS = 140;
const MIN_DETAIL_ZOOM = 1.05;

type RegionRenderer = (control: RenderControl) => Promise<PieceRegion[]>;

/** A number is the progress, from 0 to 1. `moving` lasts until the viewport has settled. */
export type RenderStatus = number | 'moving' | 'done' | 'failed';

function replaceRegions(sharedRegions: SharedValue<PieceRegion[]>, regions: PieceRegion[]): void {
  'worklet';
  const previousRegions = sharedRegions.get();
  sharedRegions.set(regions);
  for (const region of previousRegions) region.image.dispose();
}

/** Keeps the last result until `renderRegions` has produced the next. A render that is superseded is aborted. */
function useRegions(renderRegions: RegionRenderer | null): [SharedValue<PieceRegion[]>, RenderStatus] {
  const sharedRegions = useSharedValue<PieceRegion[]>([]);
  const [report, setReport] = useState<{ renderRegions: RegionRenderer; status: RenderStatus } | null>(null);

  useEffect(() => () => scheduleOnUI(replaceRegions, sharedRegions, []), [sharedRegions]);
  useEffect(() => {
    if (!renderRegions) return;
    const controller = new AbortController();
    const { signal } = controller;
    const reportStatus = (status: RenderStatus): void => {
      if (!signal.aborted) setReport({ renderRegions, status });
    };
    enqueueRender(signal, async () => {
      const regions = await renderRegions({ signal, onProgress: reportStatus });
      if (signal.aborted) regions.forEach((region) => region.image.dispose());
      else scheduleOnUI(replaceRegions, sharedRegions, regions);
      reportStatus('done');
    }).catch(() => reportStatus('failed'));
    return () => controller.abort();
  }, [renderRegions, sharedRegions]);

  if (!renderRegions) return [sharedRegions, 'moving'];
  return [sharedRegions, report?.renderRegions === renderRegions ? report.status : 0];
}

/** Returns the viewport once it has stopped moving, and null while it moves. */
function useSettledViewport(viewport: SharedValue<Viewport>): Viewport | null {
  const [settledViewport, setSettledViewport] = useState<Viewport | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  function restartTimer(currentViewport: Viewport): void {
    setSettledViewport(null);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setSettledViewport(currentViewport), SETTLE_DELAY_MS);
  }
  useEffect(() => () => clearTimeout(timer.current), []);
  useAnimatedReaction(
    () => ({ ...viewport.get() }),
    (current, previous) => {
      // The reaction also runs after a render, when nothing has moved.
      const hasMoved = current.x !== previous?.x || current.y !== previous.y || current.scale !== previous.scale;
      if (hasMoved) scheduleOnRN(restartTimer, current);
    },
  );
  return settledViewport;
}

export function usePieceLayer(
  scene: PieceScene,
  { viewport, frame, size }: ViewportController,
): { layer: CanvasLayer; status: RenderStatus } {
  const fitScale = getFitScale(frame);
  const maxPixelRatio = MAX_IMAGE_PIXELS / Math.max(size.width, size.height);
  const settledViewport = useSettledViewport(viewport);

  const renderOverview = useMemo((): RegionRenderer | null => {
    if (size.width === 0) return null;
    return async (control) => {
      const { bounds } = scene.layout;
      const pixelRatio = Math.min(Math.max(PixelRatio.get(), 2), maxPixelRatio);
      const piece = await renderRegion(scene, addShadowMargin(bounds), fitScale * pixelRatio, control);
      return [renderShadow(piece, bounds), piece];
    };
  }, [scene, size.width, fitScale, maxPixelRatio]);

  const renderDetail = useMemo((): RegionRenderer | null => {
    if (!settledViewport || size.width === 0) return null;
    return async (control) => {
      const { x, y, scale } = settledViewport;
      if (scale < fitScale * MIN_DETAIL_ZOOM) return [];
      const area = { x: -x / scale, y: -y / scale, width: size.width / scale, height: size.height / scale };
      return [await renderRegion(scene, area, scale * Math.min(PixelRatio.get(), maxPixelRatio), control)];
    };
  }, [scene, settledViewport, size, fitScale, maxPixelRatio]);

  const [overview, overviewStatus] = useRegions(renderOverview);
  const [details, detailStatus] = useRegions(renderDetail);

  const layer = useMemo(() => {
    const drawLayer = (canvas: SkCanvas): void => {
      'worklet';
      const [shadow, piece] = overview.get();
      const [detail] = details.get();
      if (!piece) return;
      const { x, y, scale } = viewport.get();
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(scale, scale);
      drawRegion(canvas, shadow);
      if (detail) {
        drawRegion(canvas, detail);
        canvas.clipRect(detail.area, ClipOp.Difference, false);
      }
      drawRegion(canvas, piece);
      canvas.restore();
    };
    return { drawLayer, inputs: [viewport, overview, details] };
  }, [viewport, overview, details]);

  return { layer, status: overviewStatus === 'done' ? detailStatus : overviewStatus };
}
