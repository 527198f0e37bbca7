export { BrandingScreen as default } from '@/features/export';
