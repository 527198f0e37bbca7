export interface Connectivity {
  /** Tells whether the device has a network. It does not tell whether the server answers. */
  isOnline(): boolean;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
