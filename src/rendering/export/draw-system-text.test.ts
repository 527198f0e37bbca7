import { Skia } from '@shopify/react-native-skia';

import { createText, TEXT_STYLES } from '@/domain/export/drawing/shapes';

import { drawSystemText } from './draw-system-text';

test.each([
  ['start', 100],
  ['middle', 80],
  ['end', 60],
] as const)('a line anchored at its %s stands on its baseline', (anchor, expectedLeft) => {
  // CanvasKit, unlike a phone, has no system fonts.
  const paragraph = { layout() {}, dispose() {}, paint: jest.fn(), getLineMetrics: () => [{ width: 40, baseline: 9 }] };
  jest.spyOn(Skia.ParagraphBuilder, 'Make').mockReturnValue({ pushStyle() {}, addText() {}, build: () => paragraph });
  const canvas = {};
  drawSystemText(canvas, createText('Гердан', 100, 50, TEXT_STYLES.body, anchor));
  expect(paragraph.paint).toHaveBeenCalledWith(canvas, expectedLeft, 41);
});
