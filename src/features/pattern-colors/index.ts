export { ColorPanel } from './components/color-panel';
export { PaletteStrip } from './components/palette-strip';
export { useRevealItem } from './use-reveal-item';
