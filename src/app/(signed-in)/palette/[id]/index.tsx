export { PaletteScreen as default } from '@/features/palettes';
