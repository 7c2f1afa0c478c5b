import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';

import type { ConnectionType, NetworkMonitor } from '../../domain/ports/network-monitor';

/** Ignores `isInternetReachable`, which is false on iOS while the reachability probe is off. */
function toConnectionType(state: NetInfoState): ConnectionType {
  if (state.isConnected === false) return 'offline';
  const isLocalNetwork =
    state.type === NetInfoStateType.wifi || state.type === NetInfoStateType.ethernet;
  return isLocalNetwork && !state.details.isConnectionExpensive ? 'wifi' : 'cellular';
}

export class NetInfoNetworkMonitor implements NetworkMonitor {
  constructor() {
    // This must precede every other NetInfo call: by default it probes a Google host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
  }

  async getConnectionType(): Promise<ConnectionType> {
    // `fetch` returns the last event, which is stale after the app was suspended.
    return toConnectionType(await NetInfo.refresh());
  }

  subscribe(listener: (connectionType: ConnectionType) => void): () => void {
    // NetInfo also notifies on every `refresh` and on changes of signal strength.
    let lastConnectionType: ConnectionType | null = null;
    return NetInfo.addEventListener((state) => {
      const connectionType = toConnectionType(state);
      if (connectionType === lastConnectionType) return;
      lastConnectionType = connectionType;
      listener(connectionType);
    });
  }
}
