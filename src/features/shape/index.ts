export { handleShapeTap, useIsShapePanelOpen } from './canvas/canvas-state';
export { useCutLayer } from './canvas/use-cut-layer';
export { useMarkLayer } from './canvas/use-mark-layer';
export { ShapePanel } from './components/shape-panel';
