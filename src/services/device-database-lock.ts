import type { DatabaseLock } from './database-lock';

/** A phone runs one instance of the app, so the lock is always available. */
export function createDeviceDatabaseLock(): DatabaseLock {
  return {
    tryAcquire: async () => true,
    requestTransfer: async () => true,
    registerTransferHandler: () => () => undefined,
  };
}
