export { WeaveScreen } from './components/weave-screen';
export { useProgressRecovery } from './recovery-copy';
export { useWeaveProgress } from './use-weave-progress';
