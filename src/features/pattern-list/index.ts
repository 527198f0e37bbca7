export { PatternsScreen } from './components/patterns-screen';
