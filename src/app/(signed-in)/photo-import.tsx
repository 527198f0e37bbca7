export { PhotoImportScreen as default } from '@/features/photo-import';
