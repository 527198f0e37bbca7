import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { LayerCanvasProps } from './canvas-layer';

/** Fills its parent, and records the layers on the UI thread. */
export function LayerCanvas({ layers }: LayerCanvasProps): ReactNode {
  // The first picture is recorded on the JavaScript thread, where a layer could read a texture that is being disposed.
  const isMounted = useSharedValue(false);
  useEffect(() => isMounted.set(true), [isMounted]);
  // Reanimated subscribes to the shared values that it finds in the captured `layers`.
  const picture = useDerivedValue(() =>
    createPicture((canvas) => {
      if (!isMounted.get()) return;
      for (const layer of layers) layer.drawLayer(canvas);
    }),
  );
  // The default P3 surface would color-convert the cell indexes that the grid shader reads from a texture.
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
}
