export interface Network {
  isOnline(): Promise<boolean>;
  /** Calls `listener` on each change, and possibly once at first. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
