/** `cellular` covers every connection that may be metered. */
export type ConnectionType = 'offline' | 'cellular' | 'wifi';

export interface NetworkMonitor {
  getConnectionType(): Promise<ConnectionType>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (connectionType: ConnectionType) => void): () => void;
}
