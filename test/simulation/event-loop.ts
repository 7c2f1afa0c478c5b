import { setImmediate } from 'node:timers/promises';

interface ScheduledEvent {
  dueAtMs: number;
  callback: () => void;
}

/** Far above what a scenario needs, so that only a busy loop in the app reaches it. */
const MAX_EVENT_COUNT = 50_000;

/** Virtual time. Events run in order of due time, then of scheduling, so a run is repeatable. */
export class EventLoop {
  timeMs = 0;
  /** Runs whenever every device is waiting for an event. */
  onIdle: () => void = () => undefined;
  private events: ScheduledEvent[] = [];
  private eventCount = 0;

  /** Returns a function that cancels the event. */
  schedule(delayMs: number, callback: () => void): () => void {
    const event = { dueAtMs: this.timeMs + Math.max(0, delayMs), callback };
    const index = this.events.findLastIndex(({ dueAtMs }) => dueAtMs <= event.dueAtMs) + 1;
    this.events.splice(index, 0, event);
    return () => {
      this.events = this.events.filter((other) => other !== event);
    };
  }

  sleep(durationMs: number): Promise<void> {
    return new Promise((resolve) => this.schedule(durationMs, resolve));
  }

  runFor(durationMs: number): Promise<void> {
    return this.runUntilSettled(this.sleep(durationMs));
  }

  async runUntilSettled<Result>(task: Promise<Result>): Promise<Result> {
    let isSettled = false;
    void Promise.allSettled([task]).then(() => (isSettled = true));
    for (;;) {
      // Every pending promise callback runs before an immediate does.
      await setImmediate();
      this.onIdle();
      if (isSettled) return task;
      this.runNextEvent();
    }
  }

  private runNextEvent(): void {
    const event = this.events.shift();
    if (!event) throw new Error('Deadlock: a task is pending and no event is scheduled');
    this.eventCount += 1;
    if (this.eventCount > MAX_EVENT_COUNT) {
      throw new Error(`Busy loop: the scenario exceeded ${MAX_EVENT_COUNT} events`);
    }
    this.timeMs = event.dueAtMs;
    event.callback();
  }
}
