export { useSyncNow } from './api';
export { SyncBadge } from './components/sync-badge';
export { SyncNotice } from './components/sync-notice';
export { SyncProvider } from './components/sync-provider';
export { SyncStatusCard } from './components/sync-status-card';
