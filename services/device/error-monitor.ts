export interface ErrorMonitor {
  /**
   * Calls listener for each uncaught error and unhandled rejection, and returns the unsubscribe
   * function. After a fatal error, only the synchronous part of listener is certain to run.
   */
  subscribe(listener: (error: unknown) => void): () => void;
}
