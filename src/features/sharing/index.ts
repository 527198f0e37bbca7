export { openCodeEntry } from './components/code-entry';
export { ShareLoader } from './components/share-loader';
export { ShareScreen } from './components/share-screen';
export { SharedPatternScreen } from './components/shared-pattern-screen';
export { SharedWeaveScreen } from './components/shared-weave-screen';
export { describeShareFailure } from './failure-messages';
export { returnToShare } from './navigation';
export { isPatternShared, type Share, useOwnShares, useRevokeShares } from './own-shares';
export { useLibraryRefresh, useRemoveFromLibrary, useSavedShares } from './received-shares';
