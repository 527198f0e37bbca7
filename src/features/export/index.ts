export { ImportPatternRow } from './components/import-pattern-row';
