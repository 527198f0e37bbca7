/** Lets one instance of the app at a time open SQLite. */
export interface DatabaseLock {
  /** Resolves to false if another instance holds the lock. */
  tryAcquire(): Promise<boolean>;
  /** Asks the holder to release the lock. Resolves to false if it has not within the timeout. */
  requestTransfer(): Promise<boolean>;
  /**
   * Registers what the holder does before a transfer. It keeps the lock unless `prepareTransfer` resolves to true.
   * Returns the function that unregisters it.
   */
  registerTransferHandler(prepareTransfer: () => Promise<boolean>): () => void;
}
