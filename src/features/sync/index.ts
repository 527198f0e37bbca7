export { useIsFirstSyncRunning, useSyncNow } from './api';
export { OtherTabScreen } from './components/other-tab-screen';
export { PaletteConflictScreen } from './components/palette-conflict-screen';
export { PatternConflictScreen } from './components/pattern-conflict-screen';
export { RecentlyDeletedScreen } from './components/recently-deleted-screen';
export { RecordCard } from './components/record-card';
export { SyncNotice } from './components/sync-notice';
export { SyncProvider } from './components/sync-provider';
export { SyncStatusCard } from './components/sync-status-card';
