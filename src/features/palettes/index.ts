export { promptAddPalette } from './palette-actions';
export { requestPalette, requestPaletteImport } from './request-palette';
export { PaletteScreen } from './components/palette-screen';
export { PalettesScreen } from './components/palettes-screen';
