export { addPattern, usePatternRecord, usePatternSummaries } from './api';
export { PatternLoader } from './components/pattern-loader';
