export { NewPatternScreen as default } from '@/features/new-pattern';
