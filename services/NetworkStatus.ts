/** `wifi` includes Ethernet, and `cellular` includes any connection that may be metered. */
export type ConnectionType = 'none' | 'cellular' | 'wifi';

export interface NetworkStatus {
  getConnectionType(): Promise<ConnectionType>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}
