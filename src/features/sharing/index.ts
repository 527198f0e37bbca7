export { openCodeEntry } from './components/code-entry';
