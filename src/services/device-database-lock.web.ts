import type { DatabaseLock } from './database-lock';

const LOCK_NAME = 'picot.database';
const TRANSFER_TIMEOUT_MS = 15_000;

/** A Web Lock that a tab holds until it unloads, because only unloading closes SQLite's file handles. */
export function createDeviceDatabaseLock(): DatabaseLock {
  const channel = new BroadcastChannel(LOCK_NAME);
  let isHeld = false;

  async function acquireLock(options: LockOptions): Promise<boolean> {
    isHeld ||= await new Promise<boolean>((resolve) => {
      navigator.locks
        .request(LOCK_NAME, options, (lock) => {
          resolve(lock !== null);
          return lock && new Promise(() => undefined);
        })
        .catch(() => resolve(false));
    });
    return isHeld;
  }

  return {
    tryAcquire: () => acquireLock({ ifAvailable: true }),
    requestTransfer() {
      // The request is queued first, so that the reloading holder cannot acquire the lock again.
      const acquisition = acquireLock({ signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS) });
      channel.postMessage('transfer');
      return acquisition;
    },
    registerTransferHandler(prepareTransfer) {
      channel.onmessage = async () => {
        if (isHeld && (await prepareTransfer())) location.reload();
      };
      return () => {
        channel.onmessage = null;
      };
    },
  };
}
