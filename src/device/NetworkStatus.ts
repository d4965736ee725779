export interface NetworkStatus {
  /**
   * Calls `listener` with the current state and on each change; an unknown state
   * counts as connected. Returns the unsubscribe function.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
