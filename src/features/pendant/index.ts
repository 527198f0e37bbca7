export { LoopHandles } from './components/loop-handles';
export { PendantMenu } from './components/pendant-menu';
export { PendantOverview } from './components/pendant-overview';
export { findStrandTool } from './find-strand-tool';
export { usePendantPreferences } from './store';
export { useStrandGeometry } from './use-strand-geometry';
export { useStrandLayer } from './use-strand-layer';
