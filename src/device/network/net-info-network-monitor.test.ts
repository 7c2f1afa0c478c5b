import NetInfo from '@react-native-community/netinfo';

import { NetInfoNetworkMonitor } from './net-info-network-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  NetInfoStateType: { wifi: 'wifi', ethernet: 'ethernet' },
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

/** With the probe off, iOS always reports `isInternetReachable: false`. */
function createState(type: string, isConnected: boolean | null, isConnectionExpensive = false) {
  return { type, isConnected, isInternetReachable: false, details: { isConnectionExpensive } };
}

test('turns the reachability probe off', () => {
  new NetInfoNetworkMonitor();

  const [configuration] = (NetInfo.configure as jest.Mock).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['Wi-Fi', 'wifi', createState('wifi', true)],
  ['Ethernet', 'wifi', createState('ethernet', true)],
  ['metered Wi-Fi', 'cellular', createState('wifi', true, true)],
  ['a mobile network', 'cellular', createState('cellular', true, true)],
  ['a VPN', 'cellular', createState('vpn', true)],
  ['an unknown state', 'cellular', createState('unknown', null)],
  ['no connection', 'offline', createState('none', false)],
])('reports %s as %s', async (_name, expectedType, state) => {
  (NetInfo.refresh as jest.Mock).mockResolvedValue(state);

  expect(await new NetInfoNetworkMonitor().getConnectionType()).toBe(expectedType);
});

test('notifies only when the connection type changes', () => {
  const listener = jest.fn();
  new NetInfoNetworkMonitor().subscribe(listener);
  const [emitState] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;

  emitState(createState('wifi', true));
  emitState(createState('wifi', true));
  emitState(createState('none', false));

  expect(listener.mock.calls).toEqual([['wifi'], ['offline']]);
});
