export { addPattern, usePatternSummaries } from './api';
export { PatternLoader } from './components/pattern-loader';
