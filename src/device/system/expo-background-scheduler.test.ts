import {
  addExpirationListener,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { FakeClock } from '../../../test/fakes/fake-clock';
import { ExpoBackgroundScheduler } from './expo-background-scheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const clock = new FakeClock();
const scheduler = new ExpoBackgroundScheduler(clock);

function runTask(task: (signal: AbortSignal) => Promise<void>): Promise<string> {
  scheduler.defineTask(task);
  const [, executeTask] = (defineTask as jest.Mock).mock.lastCall;
  return executeTask();
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}

test('aborts the task when iOS announces its expiry', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const run = runTask(waitForAbort);
  const [announceExpiry] = (addExpirationListener as jest.Mock).mock.lastCall;

  announceExpiry();

  expect(await run).toBe('success');
});

test("aborts the task before Android's 10-minute limit", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const run = runTask(waitForAbort);

  clock.advanceTime(9 * 60_000);

  expect(await run).toBe('success');
});

test('leaves no timer after the task ends', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await runTask(async () => undefined);

  expect(clock.timerCount).toBe(0);
});

test('reports a rejected task as failed', async () => {
  expect(await runTask(() => Promise.reject(new Error('Offline')))).toBe('failed');
});

test('registers the task when enabled', async () => {
  await scheduler.setEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith('backup', { minimumInterval: 15 });
});

test('unregisters the task when disabled', async () => {
  await scheduler.setEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith('backup');
});
