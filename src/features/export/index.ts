export { BrandingScreen } from './components/branding-screen';
export { ExportScreen } from './components/export-screen';
export { ImportPatternRow } from './components/import-pattern-row';
