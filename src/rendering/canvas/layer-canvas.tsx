import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { LayerCanvasProps } from './canvas-layer';

/** Fills its parent, and records the layers on the UI thread. */
export function LayerCanvas({ layers }: LayerCanvasProps): ReactNode {
  // Reanimated subscribes to the shared values that it finds in the captured `layers`.
  const picture = useDerivedValue(() =>
    createPicture((canvas) => {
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
