import type { Database } from './database';

/** Identifies what a committed write changed. `entity` is a synced entity, `media`, `cache` or `cursor`. */
export interface ChangeEvent {
  entity: string;
  entityId: string;
  /** True if the sync engine wrote, so that there is nothing new to push. */
  isFromSync?: boolean;
}

type ChangeListener = (event: ChangeEvent) => void;

/** One account's view of the database. Every repository function takes it and filters by `userId`. */
export interface UserDatabase extends Database {
  userId: string;
  createId(): string;
  /** Returns the current time in ISO 8601 format. */
  getTimestamp(): string;
  emitChange(event: ChangeEvent): void;
  /** Returns the function that unsubscribes. */
  subscribeToChanges(listener: ChangeListener): () => void;
}

export function createUserDatabase(
  database: Database,
  userId: string,
  createId: () => string,
  getTimestamp: () => string = () => new Date().toISOString(),
): UserDatabase {
  const listeners = new Set<ChangeListener>();
  return {
    ...database,
    userId,
    createId,
    getTimestamp,
    emitChange: (event) => listeners.forEach((listener) => listener(event)),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
