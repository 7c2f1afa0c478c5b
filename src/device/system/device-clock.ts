import { Platform } from 'react-native';

import { SystemClock } from '../../domain/system-clock';

/** On iOS, a chain of idle callbacks delays every timer until the chain ends. */
export const MAX_IOS_TIMER_DELAY_MS = 100;

/**
 * React Native fires even a 0 ms timer only at the next frame, and on Android not at all while the
 * activity is paused. An idle callback runs as soon as pending events and renders have.
 */
export class DeviceClock extends SystemClock {
  private lastTimerYieldAtMs = performance.now();

  override async yieldToEventLoop(): Promise<void> {
    const elapsedMs = performance.now() - this.lastTimerYieldAtMs;
    if (Platform.OS === 'ios' && elapsedMs >= MAX_IOS_TIMER_DELAY_MS) {
      await this.sleep(0);
      this.lastTimerYieldAtMs = performance.now();
    } else {
      await new Promise((resolve) => requestIdleCallback(resolve));
    }
  }
}
