import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

/** Must resolve before any module imports Skia. */
export function loadGraphics(): Promise<void> {
  return LoadSkiaWeb({ locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') });
}
