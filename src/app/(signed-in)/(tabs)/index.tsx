export { PatternsScreen as default } from '@/features/pattern-list';
