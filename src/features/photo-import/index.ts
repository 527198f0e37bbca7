export { PhotoImportScreen } from './components/photo-import-screen';
