import { createStore } from 'zustand/vanilla';

import type { ConnectionType, NetworkMonitor } from '../../src/domain/ports/network-monitor';

export class ControllableNetworkMonitor implements NetworkMonitor {
  private readonly store = createStore<ConnectionType>(() => 'wifi');

  setConnectionType(connectionType: ConnectionType): void {
    this.store.setState(connectionType);
  }

  async getConnectionType(): Promise<ConnectionType> {
    return this.store.getState();
  }

  subscribe(listener: (connectionType: ConnectionType) => void): () => void {
    return this.store.subscribe((connectionType) => listener(connectionType));
  }
}
