export interface Network {
  /** Reads the connection state without sending a request. */
  isConnected(): Promise<boolean>;
}
