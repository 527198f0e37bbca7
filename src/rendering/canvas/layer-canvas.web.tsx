import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

import type { LayerCanvasProps } from './canvas-layer';
import { createWebGlSurface, type WebGlSurface } from './webgl-surface';

const FILL_STYLE = { position: 'absolute', inset: '0', width: '100%', height: '100%', pointerEvents: 'none' } as const;

export function LayerCanvas({ layers }: LayerCanvasProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const surfaceRef = useRef<WebGlSurface>(null);
  const [contextLossCount, setContextLossCount] = useState(0);
  const handleResize = useEffectEvent(() => surfaceRef.current?.drawLayers(layers));

  // A canvas element has one WebGL context for life, so each surface gets a new element.
  useEffect(() => {
    const element = document.createElement('canvas');
    Object.assign(element.style, FILL_STYLE);
    containerRef.current?.append(element);
    const surface = createWebGlSurface(element);
    surfaceRef.current = surface;
    const handleContextLoss = (): void => setContextLossCount(contextLossCount + 1);
    element.addEventListener('webglcontextlost', handleContextLoss);
    const observer = new ResizeObserver(() => handleResize());
    observer.observe(element);
    return () => {
      observer.disconnect();
      element.removeEventListener('webglcontextlost', handleContextLoss);
      surfaceRef.current = null;
      surface.dispose();
      element.remove();
    };
  }, [contextLossCount]);

  useAnimatedReaction(
    () => layers.flatMap((layer) => layer.inputs.map((input) => input.get())),
    () => surfaceRef.current?.drawLayers(layers),
  );

  return <div ref={containerRef} style={FILL_STYLE} />;
}
