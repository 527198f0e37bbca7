export { WeaveScreen } from './components/weave-screen';
export { useWeaveProgress } from './use-weave-progress';
