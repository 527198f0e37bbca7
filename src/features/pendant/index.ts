export { BeadSettings } from './components/bead-settings';
export { LoopHandles } from './components/loop-handles';
export { PendantMenu } from './components/pendant-menu';
export { PendantOverview } from './components/pendant-overview';
export { PendantPane } from './components/pendant-pane';
export { findStrandTool } from './find-strand-tool';
export { selectStrandBead, usePendantPreferences, useSelectedBead } from './store';
export { useStrandGeometry } from './use-strand-geometry';
export { useStrandLayer } from './use-strand-layer';
