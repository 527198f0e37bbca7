export { addPalette } from './api';
export { requestPalette, requestPaletteImport } from './request-palette';
