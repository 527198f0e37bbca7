export { PatternThumbnail } from './components/pattern-thumbnail';
export { PreviewScreen } from './components/preview-screen';
