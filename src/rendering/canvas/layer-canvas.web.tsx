import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

import type { LayerCanvasProps } from './canvas-layer';
import { acquireWebGlSurface, releaseWebGlSurface } from './webgl-surface';

const FILL_STYLE = { position: 'absolute', inset: '0', width: '100%', height: '100%', pointerEvents: 'none' } as const;

export function LayerCanvas({ layers }: LayerCanvasProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const requestDrawRef = useRef<() => void>(null);
  const [contextLossCount, setContextLossCount] = useState(0);
  const getLayers = useEffectEvent(() => layers);

  useEffect(() => {
    const surface = acquireWebGlSurface();
    const { element } = surface;
    let frameId: number | null = null;
    const drawLayers = (): void => surface.drawLayers(getLayers());
    const handleContextLoss = (): void => setContextLossCount(contextLossCount + 1);
    // Each finger changes the inputs in an event of its own, and a frame needs only one draw.
    requestDrawRef.current = () => {
      if (frameId !== null) return;
      frameId = requestAnimationFrame(() => {
        frameId = null;
        drawLayers();
      });
    };

    Object.assign(element.style, FILL_STYLE);
    containerRef.current?.append(element);
    element.addEventListener('webglcontextlost', handleContextLoss);
    const observer = new ResizeObserver(drawLayers);
    observer.observe(element);
    return () => {
      requestDrawRef.current = null;
      if (frameId !== null) cancelAnimationFrame(frameId);
      observer.disconnect();
      element.removeEventListener('webglcontextlost', handleContextLoss);
      element.remove();
      releaseWebGlSurface(surface);
    };
  }, [contextLossCount]);

  useAnimatedReaction(
    () => layers.flatMap((layer) => layer.inputs.map((input) => input.get())),
    () => requestDrawRef.current?.(),
  );

  return <div ref={containerRef} style={FILL_STYLE} />;
}
