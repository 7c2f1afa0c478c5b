import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { ExpoAppLifecycle } from './expo-app-lifecycle';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockRejectedValue(new Error('No activity')),
  deactivateKeepAwake: jest.fn().mockRejectedValue(new Error('No activity')),
}));

const lifecycle = new ExpoAppLifecycle();

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('in the state %s, isInForeground is %s', (state, expected) => {
  AppState.currentState = state;

  expect(lifecycle.isInForeground()).toBe(expected);
});

test("does not notify for iOS's inactive state", () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const [, emitState] = (AppState.addEventListener as jest.Mock).mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach((state) => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])('passes the tag on when isActive is %s', (isActive, expectedFunction) => {
  lifecycle.setKeepAwake('backup', isActive);

  expect(expectedFunction).toHaveBeenLastCalledWith('backup');
});
