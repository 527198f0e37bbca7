export { PaletteConflictScreen as default } from '@/features/sync';
