export { AdCard } from './components/ad-card';
export { CurrentPlanCard } from './components/current-plan-card';
export { PlansScreen } from './components/plans-screen';
export {
  canUndoPatternDeletion,
  checkGridSize,
  checkNewPattern,
  checkPaletteCount,
  checkPatternCount,
} from './plan-checks';
export { showUpgradePrompt } from './upgrade-prompt';
