export { checkGridSize, checkPaletteCount, checkPatternCount } from './plan-checks';
export { showUpgradePrompt } from './upgrade-prompt';
