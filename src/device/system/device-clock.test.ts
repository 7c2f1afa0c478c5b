import { Platform } from 'react-native';

import { DeviceClock, MAX_IOS_TIMER_DELAY_MS } from './device-clock';

const idleCallbacks: (() => void)[] = [];

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: false });
  idleCallbacks.length = 0;
  Object.assign(globalThis, {
    requestIdleCallback: (callback: () => void) => idleCallbacks.push(callback),
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['ios', 0],
  ['android', 0],
  ['android', MAX_IOS_TIMER_DELAY_MS],
] as const)('on %s, a yield after %d ms resolves without a timer', async (platform, elapsedMs) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const clock = new DeviceClock();
  jest.advanceTimersByTime(elapsedMs);

  const yielding = clock.yieldToEventLoop();
  idleCallbacks[0]();

  await expect(yielding).resolves.toBeUndefined();
});

describe('on iOS, once timers have been delayed for the maximum', () => {
  function createOverdueClock(): DeviceClock {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const clock = new DeviceClock();
    jest.advanceTimersByTime(MAX_IOS_TIMER_DELAY_MS);
    return clock;
  }

  test('a yield waits for a timer', () => {
    const clock = createOverdueClock();

    void clock.yieldToEventLoop();

    expect(jest.getTimerCount()).toBe(1);
  });

  test('the yield after that uses an idle callback again', async () => {
    const clock = createOverdueClock();
    await Promise.all([clock.yieldToEventLoop(), jest.runAllTimersAsync()]);

    void clock.yieldToEventLoop();

    expect(idleCallbacks).toHaveLength(1);
  });
});
