export { ColorPanel } from './components/color-panel';
export { PaletteStrip } from './components/palette-strip';
export { useScrollToItem } from './use-scroll-to-item';
