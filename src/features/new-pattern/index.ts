export { NewPatternScreen } from './components/new-pattern-screen';
