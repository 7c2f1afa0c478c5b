import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { BackgroundScheduler } from '../../domain/ports/background-scheduler';
import type { Clock } from '../../domain/ports/clock';

const TASK_NAME = 'backup';
/** The shortest interval that Android allows. Both systems treat it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;
/** WorkManager stops a worker after 10 minutes and sends JavaScript no event. */
const ANDROID_RUN_LIMIT_MS = 9 * 60_000;

export class ExpoBackgroundScheduler implements BackgroundScheduler {
  constructor(private readonly clock: Clock) {}

  defineTask(task: (signal: AbortSignal) => Promise<void>): void {
    defineTask(TASK_NAME, async () => {
      const controller = new AbortController();
      const unsubscribe = this.subscribeToExpiry(() => controller.abort());
      try {
        await task(controller.signal);
        return BackgroundTaskResult.Success;
      } catch {
        return BackgroundTaskResult.Failed;
      } finally {
        unsubscribe();
      }
    });
  }

  setEnabled(isEnabled: boolean): Promise<void> {
    return isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME);
  }

  private subscribeToExpiry(listener: () => void): () => void {
    if (Platform.OS === 'android') return this.clock.setTimer(ANDROID_RUN_LIMIT_MS, listener);
    const subscription = addExpirationListener(listener);
    return () => subscription.remove();
  }
}
