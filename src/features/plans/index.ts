export { AdCard } from './components/ad-card';
export { canUndoPatternDeletion, checkGridSize, checkPaletteCount, checkPatternCount } from './plan-checks';
export { showUpgradePrompt } from './upgrade-prompt';
