export { PatternConflictScreen as default } from '@/features/sync';
