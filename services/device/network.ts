export interface Network {
  /** Reads the connection state without sending a request. */
  isConnected(): Promise<boolean>;
  /** Calls `listener` when the connection may have changed, until the result is called. */
  addListener(listener: (isConnected: boolean) => void): () => void;
}
