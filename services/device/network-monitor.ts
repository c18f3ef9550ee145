export interface NetworkMonitor {
  /** True if the phone has a network, which may still not reach the server. */
  checkConnection(): Promise<boolean>;
  /** Calls listener when the phone gains a network or switches to another kind. Returns the unsubscribe function. */
  subscribeToReconnect(listener: () => void): () => void;
}
