export { ColorPanel } from './components/color-panel';
export { PaletteStrip } from './components/palette-strip';
