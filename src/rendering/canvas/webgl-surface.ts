/**
 * The browser's on-screen surface. Skia's own web view tags its sRGB pixels as Display P3, which oversaturates beads,
 * keeps a GPU context for each resize, and fails while its screen is hidden.
 */
import { Skia, type SkPicture } from '@shopify/react-native-skia';
import type { SkPicture as CanvasKitPicture, Surface } from 'canvaskit-wasm';

import type { CanvasLayer } from './canvas-layer';

/** Skia's default. */
const TEXTURE_CACHE_BYTES = 256 * 1024 * 1024;

interface WebGlSurface {
  /** A canvas element has one WebGL context for life, so each surface owns its element. */
  element: HTMLCanvasElement;
  drawLayers(layers: CanvasLayer[]): void;
  /** Frees the drawing buffer and the cached textures. The next draw allocates them again. */
  freePixels(): void;
  isContextLost(): boolean;
  dispose(): void;
}

/** Reusing a context saves compiling its shaders, which is most of the time that a chart takes to open. */
let idleSurface: WebGlSurface | null = null;

const recorder = Skia.PictureRecorder();

function recordLayers(layers: CanvasLayer[]): CanvasKitPicture {
  const canvas = recorder.beginRecording();
  canvas.scale(devicePixelRatio, devicePixelRatio);
  for (const layer of layers) layer.drawLayer(canvas);
  // In a browser, each Skia object wraps a CanvasKit object.
  const picture = recorder.finishRecordingAsPicture() as SkPicture & { ref: CanvasKitPicture };
  return picture.ref;
}

/** Renders on the CPU if the browser has no WebGL. */
function createWebGlSurface(): WebGlSurface {
  const element = document.createElement('canvas');
  const contextHandle = CanvasKit.GetWebGLContext(element);
  const context = contextHandle ? CanvasKit.MakeWebGLContext(contextHandle) : null;
  let surface: Surface | null = null;

  function resizeSurface(width: number, height: number): void {
    context?.setResourceCacheLimitBytes(TEXTURE_CACHE_BYTES);
    surface?.dispose();
    element.width = width;
    element.height = height;
    surface = context
      ? CanvasKit.MakeOnScreenGLSurface(context, width, height, CanvasKit.ColorSpace.SRGB)
      : CanvasKit.MakeSWCanvasSurface(element);
  }

  return {
    element,
    drawLayers(layers) {
      const width = Math.round(element.clientWidth * devicePixelRatio);
      const height = Math.round(element.clientHeight * devicePixelRatio);
      if (width === 0 || height === 0) return;
      if (!surface || element.width !== width || element.height !== height) resizeSurface(width, height);
      const picture = recordLayers(layers);
      const canvas = surface?.getCanvas();
      canvas?.clear(CanvasKit.TRANSPARENT);
      canvas?.drawPicture(picture);
      surface?.flush();
      picture.delete();
    },
    freePixels() {
      context?.setResourceCacheLimitBytes(0);
      surface?.dispose();
      surface = null;
      Object.assign(element, { width: 1, height: 1 });
    },
    isContextLost: () => context !== null && element.getContext('webgl2')?.isContextLost() !== false,
    dispose() {
      context?.releaseResourcesAndAbandonContext();
      surface?.dispose();
      if (!context) return;
      context.delete();
      element.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext();
      CanvasKit.deleteContext(contextHandle);
    },
  };
}

export function acquireWebGlSurface(): WebGlSurface {
  const surface = idleSurface;
  idleSurface = null;
  if (surface && !surface.isContextLost()) return surface;
  surface?.dispose();
  return createWebGlSurface();
}

export function releaseWebGlSurface(surface: WebGlSurface): void {
  surface.freePixels();
  idleSurface?.dispose();
  idleSurface = surface;
}
